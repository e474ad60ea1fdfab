import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/services/Services';

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    /** Counts events and the unsubscription, either of which makes a query in flight obsolete. */
    let revision = 0;
    let wasOnline: boolean | undefined;

    function reportState({ isConnected }: NetworkState): void {
      revision++;
      // `isInternetReachable` is false on a LAN without internet, where servers are still reachable.
      const isOnline = isConnected !== false;
      if (isOnline === wasOnline) return;
      wasOnline = isOnline;
      listener(isOnline);
    }

    async function queryState(): Promise<void> {
      const queryRevision = revision;
      // An unknown state counts as online, so that it never disables Connect.
      const state = await getNetworkStateAsync().catch((): NetworkState => ({}));
      if (revision === queryRevision) reportState(state);
    }

    const subscriptions = [
      addNetworkStateListener(reportState),
      // A suspended app misses events.
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void queryState();
      }),
    ];
    void queryState();

    return () => {
      revision++;
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
