import type { KeyValueStore } from '../../src/lib/storage/KeyValueStore';

export class MemoryKeyValueStore implements KeyValueStore {
  readonly items = new Map<string, string>();
  isRefusingReads = false;
  isRefusingWrites = false;

  async getItem(key: string): Promise<string | null> {
    if (this.isRefusingReads) throw new Error('disk I/O error');
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    if (this.isRefusingWrites) throw new Error('database or disk is full');
    this.items.set(key, value);
  }
}
