import NetInfo from '@react-native-community/netinfo';
import type { NetworkStatus } from '../client/services/network-status';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google URL on iOS to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) listeners.forEach((listener) => listener(isOnline));
  });

  return {
    isOnline: () => isOnline,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
