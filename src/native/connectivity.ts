import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityService} from '../shared/services/connectivity.service';

export const createConnectivityService = (
  apiUrl: string,
): ConnectivityService => {
  // The default reachability probe contacts Google.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
  });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
};
