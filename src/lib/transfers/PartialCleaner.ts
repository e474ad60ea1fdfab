import pLimit from 'p-limit';
import { z } from 'zod';

import { runPool } from '../concurrency/runPool';
import { getOriginalPath, restoreBackup } from '../files/backups';
import { isEntryError } from '../files/entryLookup';
import type { FileEntry, FileSystem } from '../files/FileSystem';
import { isPartialName } from '../files/partialNames';
import { walkTree } from '../files/walkTree';
import type { Journal } from './Journal';
import {
  getDestinationDirectory,
  serverIdentitySchema,
  type ServerIdentity,
  type Transfer,
} from './Transfer';

const MAX_CONCURRENT_CLEANUPS = 4;
const MAX_CONCURRENT_REMOVALS = 128;

export const cleanupSchema = z.object({
  /** Null for this device. */
  server: serverIdentitySchema.nullable(),
  directoryPath: z.string(),
  partialPaths: z.array(z.string()),
  /** Files that an interrupted replacement may have left under their backup name. */
  replacedPaths: z.array(z.string()),
  /** Where to search for the partial files and backups that the lists may omit. */
  sweep: z.object({ partialTag: z.string(), path: z.string(), isRecursive: z.boolean() }).nullable(),
});

export type Cleanup = z.infer<typeof cleanupSchema>;

/** Returns null if `journal` can have left no partial file. */
export function createCleanup(transfer: Transfer, journal: Journal): Cleanup | null {
  const partialPaths = journal.getPartialPaths();
  if (partialPaths.length === 0 && !journal.isStale) return null;
  const { direction, server, isDirectory, destPath } = transfer;
  const directoryPath = getDestinationDirectory(transfer);
  const sweep = {
    partialTag: journal.partialTag,
    path: isDirectory ? destPath : directoryPath,
    isRecursive: isDirectory,
  };
  return {
    server: direction === 'upload' ? server : null,
    directoryPath,
    partialPaths,
    replacedPaths: direction === 'upload' ? journal.getReplacedPaths() : [],
    sweep: journal.isStale ? sweep : null,
  };
}

/** A file that is gone or protected stays so. Any other error leaves the clean-up for a later attempt. */
function ignoreEntryError(error: unknown): never[] {
  if (isEntryError(error)) return [];
  throw error;
}

async function listSweptEntries(fileSystem: FileSystem, { sweep }: Cleanup): Promise<FileEntry[]> {
  if (!sweep) return [];
  const root = await fileSystem.stat(await fileSystem.resolvePath(sweep.path));
  if (!sweep.isRecursive) return fileSystem.listDir(root.path);
  return (await walkTree(fileSystem, [root])).map(({ entry }) => entry);
}

async function removeLeftovers(fileSystem: FileSystem, cleanup: Cleanup): Promise<void> {
  const replacedPaths = new Set(cleanup.replacedPaths);
  const partialPaths = new Set(cleanup.partialPaths);
  for (const { name, path } of await listSweptEntries(fileSystem, cleanup).catch(ignoreEntryError)) {
    const originalPath = cleanup.server && getOriginalPath(path);
    if (originalPath) replacedPaths.add(originalPath);
    else if (isPartialName(name, cleanup.sweep?.partialTag)) partialPaths.add(path);
  }
  await runPool([...replacedPaths], { capacity: MAX_CONCURRENT_REMOVALS }, async (path) => {
    const isOwnBackup = cleanup.replacedPaths.includes(path);
    await restoreBackup(fileSystem, path, { isOwnBackup }).catch(ignoreEntryError);
  });
  await runPool([...partialPaths], { capacity: MAX_CONCURRENT_REMOVALS }, async (path) => {
    await fileSystem.remove(path, 'file').catch(ignoreEntryError);
  });
}

/** Removes abandoned partial files, now or when their file system is next within reach. */
export class PartialCleaner {
  private readonly cleanups = new Set<Cleanup>();
  /** The latest attempt at each clean-up that is under way. */
  private readonly attempts = new Map<Cleanup, Promise<void>>();
  private readonly limitAttempts = pLimit(MAX_CONCURRENT_CLEANUPS);

  constructor(
    private readonly findFileSystem: (server: ServerIdentity | null) => FileSystem | undefined,
    private readonly onCleaned: (cleanup: Cleanup) => void,
  ) {}

  getCleanups(): Cleanup[] {
    return [...this.cleanups];
  }

  /** The removal waits for `writerDone`, since a run that is still stopping may yet create the files. */
  addCleanup(cleanup: Cleanup, writerDone?: Promise<void>): void {
    this.cleanups.add(cleanup);
    this.startAttempt(cleanup, writerDone);
  }

  retryCleanups(): void {
    for (const cleanup of this.cleanups) this.startAttempt(cleanup, this.attempts.get(cleanup));
  }

  getAttempt(cleanup: Cleanup): Promise<void> | undefined {
    return this.attempts.get(cleanup);
  }

  getAttempts(): Promise<void>[] {
    return [...this.attempts.values()];
  }

  private startAttempt(cleanup: Cleanup, precondition: Promise<void> = Promise.resolve()): void {
    const attempt: Promise<void> = precondition
      .then(() => this.limitAttempts(() => this.runCleanup(cleanup)))
      .finally(() => this.attempts.get(cleanup) === attempt && this.attempts.delete(cleanup));
    this.attempts.set(cleanup, attempt);
  }

  private async runCleanup(cleanup: Cleanup): Promise<void> {
    const fileSystem = this.findFileSystem(cleanup.server);
    if (!fileSystem || !this.cleanups.has(cleanup)) return;
    try {
      await removeLeftovers(fileSystem, cleanup);
    } catch {
      return;
    }
    this.cleanups.delete(cleanup);
    this.onCleaned(cleanup);
  }
}
