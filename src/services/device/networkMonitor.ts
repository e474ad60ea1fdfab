import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import type { NetworkMonitor } from '@/services/Services';

/** Android reports no network while it blocks an app in the background, and Expo has no event for the unblocking. */
export const OFFLINE_POLL_INTERVAL_MS = 2000;

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    /** Counts events and the unsubscription, either of which makes a query in flight obsolete. */
    let revision = 0;
    let wasOnline: boolean | undefined;
    let pollTimer: ReturnType<typeof setTimeout> | undefined;

    function reportState({ isConnected }: NetworkState): void {
      revision++;
      // `isInternetReachable` is false on a LAN without internet, where servers are still reachable.
      const isOnline = isConnected !== false;
      clearTimeout(pollTimer);
      if (!isOnline) pollTimer = setTimeout(() => void queryState(), OFFLINE_POLL_INTERVAL_MS);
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
      clearTimeout(pollTimer);
      for (const subscription of subscriptions) subscription.remove();
    };
  },
};
