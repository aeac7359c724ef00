import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../shared/services/connectivity.service';

export const createConnectivityService = (): ConnectivityService => {
  // The reachability probe contacts Google, and only `isConnected` is used.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
