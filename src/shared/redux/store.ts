import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {setupListeners} from '@reduxjs/toolkit/query';
import {persistReducer, persistStore, REHYDRATE} from 'redux-persist';
import {api} from '../../network/api';
import {
  createHttpClient,
  type ConnectionStatus,
  type HttpClient,
} from '../../network/httpClient';
import {
  createTokenManager,
  type TokenManager,
} from '../../network/tokenManager';
import type {Services} from '../services';
import type {StorageService} from '../services/storage.service';
import {addCacheListeners} from './cacheListeners';
import {cacheReset, cacheSlice} from './cacheSlice';
import {addConnectionListeners} from './connectionListeners';
import {
  connectionSlice,
  healthCheckRequested,
  networkChanged,
  reachabilityChanged,
  selectConnectionStatus,
  selectIsOffline,
} from './connectionSlice';
import {filtersReset, filtersSlice} from './filtersSlice';
import {preferencesSlice} from './preferencesSlice';
import {addQueueListeners} from './queueListeners';
import {QUEUE_VERSION, queueReset, queueSlice} from './queueSlice';
import {
  membershipEnded,
  selectOrganization,
  selectSessionKey,
  selectUser,
  sessionExpired,
  sessionSlice,
} from './sessionSlice';

const CACHE_WRITE_THROTTLE_MS = 500;
/** When a read times out, redux-persist overwrites the stored state with the initial one. */
const NO_READ_TIMEOUT = {timeout: 0};

/** The queue and the cache have their own storage keys, so a failed cache write cannot lose a draft. */
const createRootReducer = (storage: StorageService) =>
  combineSlices(
    api,
    sessionSlice,
    preferencesSlice,
    filtersSlice,
    connectionSlice,
    {
      queue: persistReducer(
        {key: 'queue', version: QUEUE_VERSION, storage, ...NO_READ_TIMEOUT},
        queueSlice.reducer,
      ),
      cache: persistReducer(
        {
          key: 'cache',
          version: 1,
          storage,
          throttle: CACHE_WRITE_THROTTLE_MS,
          ...NO_READ_TIMEOUT,
        },
        cacheSlice.reducer,
      ),
    },
  );

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
export type StartListening = TypedStartListening<
  RootState,
  AppDispatch,
  ThunkExtra
>;

export interface ThunkExtra {
  services: Services;
  httpClient: HttpClient;
  tokenManager: TokenManager;
}

/** Runs once the stored state is loaded. */
const resumeSession = (): AppThunk => (dispatch, getState) => {
  const state = getState();
  const user = selectUser(state);
  // The app can be killed between the writes of the session, the cache and the queue.
  if (state.cache.sessionKey !== selectSessionKey(state)) {
    dispatch(cacheReset(selectSessionKey(state)));
  }
  if (user && state.queue.userId !== user.id) {
    dispatch(queueReset(user.id));
  }
  if (user) {
    dispatch(healthCheckRequested());
  }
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
    getConnectionStatus: (): ConnectionStatus =>
      selectConnectionStatus(store.getState()),
    onMembershipEnded: (organizationId): void => {
      store.dispatch(membershipEnded(organizationId));
    },
    onSuccess: (): void => {
      store.dispatch(reachabilityChanged(true));
    },
    onNetworkError: (): void => {
      store.dispatch(healthCheckRequested());
    },
  });
  const extra: ThunkExtra = {services, httpClient, tokenManager};
  const {middleware, startListening} = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkExtra
  >({extra});

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'settings',
        version: 1,
        storage: services.storage,
        whitelist: ['session', 'preferences'],
        ...NO_READ_TIMEOUT,
      },
      createRootReducer(services.storage),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(middleware)
        .concat(api.middleware),
  });

  addCacheListeners(startListening);
  addConnectionListeners(startListening);
  addQueueListeners(startListening);
  // Drops the cache and the filters whenever the user or the organization changes.
  startListening({
    predicate: (action, state, previousState) =>
      action.type !== REHYDRATE &&
      selectSessionKey(state) !== selectSessionKey(previousState),
    effect: async (_action, {dispatch, getState}) => {
      dispatch(filtersReset());
      dispatch(api.util.resetApiState());
      dispatch(cacheReset(selectSessionKey(getState())));
      await persistor.flush();
    },
  });
  // Drives RTK Query's refetchOnReconnect.
  setupListeners(store.dispatch, (dispatch, {onOnline, onOffline}) =>
    startListening({
      predicate: (_action, state, previousState) =>
        selectIsOffline(state) !== selectIsOffline(previousState),
      effect: (_action, {getState}) => {
        dispatch(selectIsOffline(getState()) ? onOffline() : onOnline());
      },
    }),
  );

  const persistor = persistStore(store, null, () =>
    store.dispatch(resumeSession()),
  );
  services.connectivity.subscribe(isConnected =>
    store.dispatch(networkChanged(isConnected)),
  );
  return {store, persistor};
};
