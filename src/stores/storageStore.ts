import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '@/lib/storage/KeyValueStore';
import { Table, type TableDefinition, type TableProblem } from '@/lib/storage/Table';

export interface StorageProblem {
  tableKey: string;
  label: string;
  type: TableProblem;
  /** See `Table.recover`. */
  recover: () => Promise<boolean>;
}

export interface StorageState {
  problems: StorageProblem[];
  /** Creates a table whose failures appear in `problems`. Call its `load` before its `save`. */
  openTable<Value>(definition: TableDefinition<Value>): Table<Value>;
}

export type StorageStore = StoreApi<StorageState>;

export function createStorageStore(keyValueStore: KeyValueStore): StorageStore {
  return createStore<StorageState>((set, get) => ({
    problems: [],

    openTable<Value>(definition: TableDefinition<Value>): Table<Value> {
      const { key: tableKey, label } = definition;
      const table: Table<Value> = new Table(keyValueStore, definition, (type) => {
        const currentType = get().problems.find((problem) => problem.tableKey === tableKey)?.type ?? null;
        if (type === currentType) return;
        const problems = get().problems.filter((problem) => problem.tableKey !== tableKey);
        if (type !== null) problems.push({ tableKey, label, type, recover: () => table.recover() });
        set({ problems });
      });
      return table;
    },
  }));
}
