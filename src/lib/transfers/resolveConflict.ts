import { createFileContent, startsWithContent } from '../files/content';
import { isEntryError } from '../files/entryLookup';
import type { FileEntry } from '../files/FileSystem';
import type { PendingItem } from './Journal';
import type { RunContext } from './RunContext';
import type { ConflictResolution } from './Transfer';

/** Decides what happens to `source`, whose name `destination` has already. Links must be followed first. */
export async function resolveConflict(
  context: RunContext,
  source: FileEntry,
  destination: FileEntry,
): Promise<ConflictResolution> {
  const canOverwrite = source.kind === 'file' && destination.kind === 'file';
  const policy = context.getConflictPolicy();
  const resolution =
    policy === 'ask' ? await context.askUser({ source, destination, canOverwrite }, context.signal) : policy;
  return resolution === 'overwrite' && !canOverwrite ? 'rename' : resolution;
}

/**
 * Returns whether `destination` is a copy of `source` that an earlier run finished but could not record.
 * Such a file must cause no question, no renamed duplicate and no "skipped" note.
 */
export async function isEarlierCopy(
  context: RunContext,
  source: FileEntry,
  destination: FileEntry,
  { partial }: PendingItem,
): Promise<boolean> {
  if (!context.isResumed || destination.kind !== 'file' || destination.size !== source.size) return false;
  const policy = context.getConflictPolicy();
  // A comparison costs as much as a copy. It is pointless for a file that is to be skipped, unless it was begun.
  if (policy === 'overwrite' || (policy === 'skip' && !partial)) return false;
  const sourceContent = createFileContent(context.source, source.path, source.size);
  const destinationContent = createFileContent(context.destination, destination.path, destination.size);
  try {
    return await context.limitOpenFiles(() =>
      startsWithContent(destinationContent, sourceContent, context.signal),
    );
  } catch (error) {
    if (isEntryError(error)) return false;
    throw error;
  }
}
