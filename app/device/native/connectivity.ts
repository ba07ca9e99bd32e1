import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '@/device/types';

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google host to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not count as offline.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
