import { createStore, type StoreApi } from 'zustand/vanilla';

export interface NetworkState {
  isOnline: boolean;
}

export type NetworkStore = StoreApi<NetworkState>;

export function createNetworkStore(): NetworkStore {
  return createStore<NetworkState>(() => ({ isOnline: true }));
}
