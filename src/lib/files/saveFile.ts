import { restoreBackup } from './backups';
import { createMemoryContent } from './content';
import { findEntry } from './entryLookup';
import type { FileEntry, FileSystem } from './FileSystem';
import { hashText } from './hashText';
import { getPartialName } from './partialNames';
import { writeFileSafely } from './writeFileSafely';

/** An earlier save that was cut between two renames left the file, with its mode, under a backup name. */
async function findSavedFile(fileSystem: FileSystem, path: string): Promise<FileEntry | null> {
  const entry = await findEntry(fileSystem, path);
  const isRestored = !entry && (await restoreBackup(fileSystem, path, { isOwnBackup: false }));
  return isRestored ? findEntry(fileSystem, path) : entry;
}

/** Creates or overwrites `path` with `bytes`, with the guarantees of `writeFileSafely`. */
export async function saveFile(fileSystem: FileSystem, path: string, bytes: Uint8Array): Promise<void> {
  let partialPath: string | undefined;
  try {
    await writeFileSafely(fileSystem, {
      path,
      existing: await findSavedFile(fileSystem, path),
      content: createMemoryContent(bytes),
      // The name repeats, so the next save of `path` removes what a lost connection left behind.
      partialName: getPartialName('save', hashText(path)),
      onPartial: (partial) => (partialPath = partial.path),
    });
  } catch (error) {
    if (partialPath) await fileSystem.remove(partialPath, 'file').catch(() => undefined);
    throw error;
  }
}
