import type { Services } from '@/services/Services';

import { type CoreStores, createCoreStores, loadCoreStores } from './createCoreStores';
import { createTerminalStore, type TerminalStore } from './terminalStore';
import { createTransferStore, type TransferStore } from './transferStore';
import { createWorkspaceStore, type WorkspaceStore } from './workspaceStore';

export interface AppStores extends CoreStores {
  transfers: TransferStore;
  workspaces: WorkspaceStore;
  terminals: TerminalStore;
}

export function createAppStores(services: Services): AppStores {
  const core = createCoreStores(services);
  const transfers = createTransferStore(core, services);
  return {
    ...core,
    transfers,
    workspaces: createWorkspaceStore(core, services, transfers),
    terminals: createTerminalStore(core),
  };
}

/** Reads the stored tables. It never rejects: an unreadable table is reported by the storage store. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await loadCoreStores(stores);
  await stores.transfers.getState().load();
}
