import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkService } from '@/services/deviceServices';

// isInternetReachable is always false on iOS without reachability requests.
function hasConnection(state: NetInfoState): boolean {
  return state.isConnected === true;
}

/** Call once, before any other netinfo call: reconfiguring drops the listeners. */
export function createNetworkService(): NetworkService {
  // By default, netinfo on iOS requests a Google URL every 60 s.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isConnected: async () => hasConnection(await NetInfo.fetch()),
    subscribeToConnection: (listener) =>
      NetInfo.addEventListener((state) => listener(hasConnection(state))),
  };
}
