import NetInfo from '@react-native-community/netinfo';

import type { Network } from './types';

// The reachability probe would call Google from a phone, and the app's own server from a browser.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  // `isInternetReachable` stays false without the probe. An unknown state is worth an attempt.
  isOnline: async () => (await NetInfo.refresh()).isConnected !== false,

  onReconnect(listener) {
    let wasOffline = false;
    return NetInfo.addEventListener(({ isConnected }) => {
      const reconnected = wasOffline && isConnected !== false;
      wasOffline = isConnected === false;
      if (reconnected) listener();
    });
  },
};
