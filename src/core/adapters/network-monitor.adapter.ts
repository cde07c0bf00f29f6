import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../interfaces/network-monitor.interface';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // The default address is Google's. A 503 also shows that the server is reachable.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async () => true,
  });
  return {
    onChange: listener =>
      // Each field is null until it is known, which must not display as offline.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
