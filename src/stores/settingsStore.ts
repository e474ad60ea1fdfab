import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings } from '@/lib/storage/records';
import { settingsTable } from '@/lib/storage/tables';

import type { StorageStore } from './storageStore';

export interface SettingsState {
  settings: Settings;
  load(): Promise<void>;
  updateSettings(changes: Partial<Settings>): void;
}

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(storage: StorageStore): SettingsStore {
  const table = storage.getState().openTable(settingsTable);

  return createStore<SettingsState>((set, get) => ({
    settings: settingsTable.initialValue,

    async load(): Promise<void> {
      set({ settings: await table.load() });
    },

    updateSettings(changes: Partial<Settings>): void {
      set({ settings: { ...get().settings, ...changes } });
      void table.save(get().settings);
    },
  }));
}
