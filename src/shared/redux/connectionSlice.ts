import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ConnectionStatus} from '../../network/httpClient';

const initialState: {status: ConnectionStatus} = {status: 'online'};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged: (state, {payload: isConnected}: PayloadAction<boolean>) => {
      if (!isConnected) {
        state.status = 'disconnected';
      } else if (state.status === 'disconnected') {
        state.status = 'online';
      }
    },
    reachabilityChanged: (
      state,
      {payload: isReachable}: PayloadAction<boolean>,
    ) => {
      if (state.status !== 'disconnected') {
        state.status = isReachable ? 'online' : 'unreachable';
      }
    },
  },
  selectors: {
    selectConnectionStatus: state => state.status,
    selectIsOffline: state => state.status !== 'online',
  },
});

export const healthCheckRequested = createAction(
  'connection/healthCheckRequested',
);

export const {networkChanged, reachabilityChanged} = connectionSlice.actions;
export const {selectConnectionStatus, selectIsOffline} =
  connectionSlice.selectors;
