import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { findKnownHosts } from '@/lib/ssh/hostKeyPolicy';
import type { HostKey, SshEndpoint } from '@/lib/ssh/SshTransport';
import type { KnownHost } from '@/lib/storage/records';
import { knownHostTable } from '@/lib/storage/tables';

import type { StorageStore } from './storageStore';

export interface KnownHostState {
  knownHosts: KnownHost[];
  load(): Promise<void>;
  /** Makes `hostKey` the only trusted key of the endpoint's host and port. */
  trustHostKey(endpoint: SshEndpoint, hostKey: HostKey): void;
  deleteKnownHost(knownHostId: string): void;
}

export type KnownHostStore = StoreApi<KnownHostState>;

export function createKnownHostStore(storage: StorageStore): KnownHostStore {
  const table = storage.getState().openTable(knownHostTable);

  return createStore<KnownHostState>((set, get) => {
    function commitKnownHosts(knownHosts: KnownHost[]): void {
      set({ knownHosts });
      void table.save(knownHosts);
    }

    return {
      knownHosts: [],

      async load(): Promise<void> {
        set({ knownHosts: await table.load() });
      },

      trustHostKey(endpoint: SshEndpoint, { keyType, fingerprintSha256 }: HostKey): void {
        const replacedHosts = findKnownHosts(get().knownHosts, endpoint);
        const address = { host: endpoint.host.toLowerCase(), port: endpoint.port };
        commitKnownHosts([
          ...get().knownHosts.filter((knownHost) => !replacedHosts.includes(knownHost)),
          { id: createUuid(), ...address, keyType, fingerprintSha256, addedAt: Date.now() },
        ]);
      },

      deleteKnownHost(knownHostId: string): void {
        commitKnownHosts(get().knownHosts.filter(({ id }) => id !== knownHostId));
      },
    };
  });
}
