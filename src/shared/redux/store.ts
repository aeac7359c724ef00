import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import {api} from '../../network/api';
import {createHttpClient, type HttpClient} from '../../network/httpClient';
import {
  createTokenManager,
  type TokenManager,
} from '../../network/tokenManager';
import type {Services} from '../services';
import {filtersReset, filtersSlice} from './filtersSlice';
import {preferencesSlice} from './preferencesSlice';
import {
  membershipEnded,
  selectOrganization,
  selectSessionKey,
  sessionExpired,
  sessionSlice,
} from './sessionSlice';

const rootReducer = combineSlices(
  api,
  sessionSlice,
  preferencesSlice,
  filtersSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<
  typeof createAppStore
>['store']['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export interface ThunkExtra {
  services: Services;
  httpClient: HttpClient;
  tokenManager: TokenManager;
}

/** Drops the cache and the filters whenever the user or the organization changes. */
const createSessionResetMiddleware = () => {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening({
    predicate: (action, state, previousState) =>
      action.type !== REHYDRATE &&
      selectSessionKey(state) !== selectSessionKey(previousState),
    effect: (_action, {dispatch}) => {
      dispatch(filtersReset());
      dispatch(api.util.resetApiState());
    },
  });
  return listener.middleware;
};

export const createAppStore = (services: Services) => {
  const tokenManager = createTokenManager(services, (): void => {
    store.dispatch(sessionExpired());
  });
  const httpClient = createHttpClient({
    apiUrl: services.apiUrl,
    tokenManager,
    getOrganizationId: (): string | undefined =>
      selectOrganization(store.getState())?.id,
    onMembershipEnded: (organizationId): void => {
      store.dispatch(membershipEnded(organizationId));
    },
  });
  const extraArgument: ThunkExtra = {services, httpClient, tokenManager};

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'settings',
        version: 1,
        storage: services.storage,
        whitelist: ['session', 'preferences'],
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createSessionResetMiddleware())
        .concat(api.middleware),
  });
  return {store, persistor: persistStore(store)};
};
