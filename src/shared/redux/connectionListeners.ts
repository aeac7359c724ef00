import {
  healthCheckRequested,
  reachabilityChanged,
  selectConnectionStatus,
  selectIsOffline,
} from './connectionSlice';
import type {StartListening} from './store';

const HEALTH_POLL_INTERVAL_MS = 5000;

export const addConnectionListeners = (startListening: StartListening) => {
  // One failed request does not make the server unreachable; a failed health check does.
  startListening({
    actionCreator: healthCheckRequested,
    effect: async (_action, listener) => {
      const {dispatch, getState, extra} = listener;
      const isUnreachable = () =>
        selectConnectionStatus(getState()) === 'unreachable';
      const checkHealth = async () =>
        dispatch(reachabilityChanged(await extra.httpClient.checkHealth()));

      listener.unsubscribe();
      await checkHealth();
      while (isUnreachable()) {
        await listener.delay(HEALTH_POLL_INTERVAL_MS);
        await checkHealth();
      }
      listener.subscribe();
    },
  });

  // Aborted reads fall back to the cache without waiting for their timeout.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsOffline(state) && !selectIsOffline(previousState),
    effect: (_action, {extra}) => extra.httpClient.abortReads(),
  });
};
