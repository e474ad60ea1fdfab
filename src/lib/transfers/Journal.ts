import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import { hashText } from '../files/hashText';
import { getPartialName } from '../files/partialNames';
import type { PlanItem } from './planTransfer';

/** Omitted items make the checksum differ, so the next run examines every file again. */
const MAX_STORED_ITEM_COUNT = 400;

const versionSchema = z.object({ size: z.number(), modifiedAt: z.number() });

const pendingItemSchema = z.object({
  path: z.string(),
  /** The outcome of a conflict: the name to write, and the file that may be overwritten there. */
  decision: z
    .object({ name: z.string(), overwritten: versionSchema.extend({ path: z.string() }).nullable() })
    .optional(),
  partial: z.object({ path: z.string(), offset: z.number(), source: versionSchema }).optional(),
});

export const checkpointSchema = z.object({
  partialTag: z.string(),
  nextPartialIndex: z.number(),
  /** Every item up to this path is settled, except for `pendingItems`. */
  lastStartedPath: z.string().nullable(),
  /** The sum of `hashItem` over the settled items. */
  settledChecksum: z.number(),
  pendingItems: z.array(pendingItemSchema),
  /** For each directory that met a file of its name: its new name, or null if it is skipped. */
  directoryNames: z.array(z.tuple([z.string(), z.string().nullable()])),
  /** True if the transfer may have run on after this checkpoint, and made partial files that it omits. */
  isStale: z.boolean(),
});

export type Checkpoint = z.infer<typeof checkpointSchema>;
export type PendingItem = z.infer<typeof pendingItemSchema>;
export type FileVersion = z.infer<typeof versionSchema>;

export function getVersion({ size, modifiedAt }: FileVersion): FileVersion {
  return { size, modifiedAt };
}

export function isSameVersion(first: FileVersion, second: FileVersion): boolean {
  return first.size === second.size && first.modifiedAt === second.modifiedAt;
}

/** Returns the file whose replacement may have begun, because the partial file of the item is complete. */
export function getReplacedPath({ decision, partial }: PendingItem): string | null {
  return partial && partial.offset >= partial.source.size ? (decision?.overwritten?.path ?? null) : null;
}

function hashItem({ path, node: { entry } }: PlanItem): number {
  return hashText(entry.kind === 'file' ? `${path}/${entry.size}/${entry.modifiedAt}` : path);
}

/**
 * What a transfer has done so far. Items start in path order, so one path and the few items in
 * flight describe a directory of any size.
 */
export class Journal {
  readonly partialTag: string;
  readonly isStale: boolean;
  readonly directoryNames: Map<string, string | null>;
  private readonly pendingItems: Map<string, PendingItem>;
  private nextPartialIndex: number;
  private lastStartedPath: string | null;
  private settledChecksum: number;

  constructor(checkpoint?: Checkpoint) {
    this.partialTag = checkpoint?.partialTag ?? createUuid().slice(-12);
    this.isStale = checkpoint?.isStale ?? false;
    this.directoryNames = new Map(checkpoint?.directoryNames);
    this.pendingItems = new Map(checkpoint?.pendingItems.map((item) => [item.path, { ...item }]));
    this.nextPartialIndex = checkpoint?.nextPartialIndex ?? 0;
    this.lastStartedPath = checkpoint?.lastStartedPath ?? null;
    this.settledChecksum = checkpoint?.settledChecksum ?? 0;
  }

  /** Returns whether `item` was copied or skipped. */
  isSettled({ path }: PlanItem): boolean {
    return this.lastStartedPath !== null && path <= this.lastStartedPath && !this.pendingItems.has(path);
  }

  /** Returns whether `settledItems` have the paths, sizes and dates that they had when they were settled. */
  matchesChecksum(settledItems: readonly PlanItem[]): boolean {
    return settledItems.reduce((sum, item) => (sum + hashItem(item)) >>> 0, 0) === this.settledChecksum;
  }

  /** Makes every item unsettled. Partial files and decisions stay. */
  forgetSettledItems(): void {
    this.lastStartedPath = null;
    this.settledChecksum = 0;
  }

  /** Must be called in path order for items that are not settled. The caller updates the result in place. */
  beginItem(item: PlanItem): PendingItem {
    const { path } = item;
    if (this.isSettled(item)) this.settledChecksum = (this.settledChecksum - hashItem(item)) >>> 0;
    if (this.lastStartedPath === null || path > this.lastStartedPath) this.lastStartedPath = path;
    const pendingItem = this.pendingItems.get(path) ?? { path };
    this.pendingItems.set(path, pendingItem);
    return pendingItem;
  }

  settleItem(item: PlanItem): void {
    this.pendingItems.delete(item.path);
    this.settledChecksum = (this.settledChecksum + hashItem(item)) >>> 0;
  }

  /**
   * No name is used twice. An outdated checkpoint, or a late request of a dead connection, can therefore
   * not take a partial file that started over for the one that it knew.
   */
  createPartialName(): string {
    return getPartialName(this.partialTag, this.nextPartialIndex++);
  }

  getPartialOffset({ path }: PlanItem): number {
    return this.pendingItems.get(path)?.partial?.offset ?? 0;
  }

  getPartialPaths(): string[] {
    return [...this.pendingItems.values()].flatMap(({ partial }) => (partial ? [partial.path] : []));
  }

  getReplacedPaths(): string[] {
    return [...this.pendingItems.values()].flatMap((item) => getReplacedPath(item) ?? []);
  }

  createCheckpoint(): Checkpoint {
    const items = [...this.pendingItems.values()];
    const itemsWithPartial = items.filter(({ partial }) => partial);
    const storedItems = [...itemsWithPartial, ...items.filter(({ partial }) => !partial)];
    return {
      partialTag: this.partialTag,
      nextPartialIndex: this.nextPartialIndex,
      lastStartedPath: this.lastStartedPath,
      settledChecksum: this.settledChecksum,
      pendingItems: storedItems.slice(0, MAX_STORED_ITEM_COUNT).map((item) => ({ ...item })),
      directoryNames: [...this.directoryNames],
      isStale: this.isStale || itemsWithPartial.length > MAX_STORED_ITEM_COUNT,
    };
  }
}
