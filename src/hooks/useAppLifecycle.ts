import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/Services';
import { type AppStores, loadAppStores } from '@/stores/createAppStores';

/** Loads `stores` and feeds them the device's events while mounted. Returns whether they are loaded. */
export function useAppLifecycle(services: Services, stores: AppStores): boolean {
  const [isLoaded, setIsLoaded] = useState(false);

  useEffect(() => {
    void loadAppStores(stores).then(() => setIsLoaded(true));
  }, [stores]);

  useEffect(
    () => services.networkMonitor.subscribe((isOnline) => stores.network.setState({ isOnline })),
    [services, stores],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'inactive') stores.transfers.getState().setInBackground(status === 'background');
      if (status !== 'active') return;
      stores.sessions.getState().checkConnections();
      void stores.directories.getState().checkAccess();
    });
    return () => subscription.remove();
  }, [stores]);

  useEffect(
    () => () => {
      const { sessions, disconnect } = stores.sessions.getState();
      Object.keys(sessions).forEach(disconnect);
    },
    [stores],
  );

  return isLoaded;
}
