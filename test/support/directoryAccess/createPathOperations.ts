import { lstatSync, readlinkSync, statSync, type Stats } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { NativeEntry, PathOperations } from '../../../src/lib/files/local/DirectoryAccess';
import { createCodedError } from '../../../src/lib/files/local/nativeErrors';

function getKind(stats: Stats): NonNullable<NativeEntry['targetKind']> {
  if (stats.isDirectory()) return 'dir';
  return stats.isFile() ? 'file' : 'special';
}

function getTargetKind(linkPath: string): NativeEntry['targetKind'] {
  try {
    return getKind(statSync(linkPath));
  } catch {
    return undefined;
  }
}

export function describeEntry(entryPath: string, stats: Stats): NativeEntry {
  const entry = { name: path.basename(entryPath), size: stats.size, modifiedAt: Math.round(stats.mtimeMs) };
  if (!stats.isSymbolicLink()) return { ...entry, kind: getKind(stats) };
  return {
    ...entry,
    kind: 'symlink',
    linkTarget: readlinkSync(entryPath),
    targetKind: getTargetKind(entryPath),
  };
}

/** Omits an entry that disappears between `readdir` and `lstat`. */
export async function listEntries(directoryPath: string): Promise<NativeEntry[]> {
  return (await fs.readdir(directoryPath)).flatMap((name) => {
    const entryPath = path.join(directoryPath, name);
    const stats = lstatSync(entryPath, { throwIfNoEntry: false });
    return stats ? [describeEntry(entryPath, stats)] : [];
  });
}

/** Returns the POSIX half of the native module. `checkAccess` throws for a path whose grant is revoked. */
export function createPathOperations(checkAccess: (entryPath: string) => void): PathOperations {
  function guardAccess<Rest extends unknown[], Result>(
    operation: (entryPath: string, ...rest: Rest) => Promise<Result>,
  ): (entryPath: string, ...rest: Rest) => Promise<Result> {
    return async (entryPath, ...rest) => {
      checkAccess(entryPath);
      return operation(entryPath, ...rest);
    };
  }

  return {
    listDirectory: guardAccess(listEntries),
    statEntry: guardAccess(async (entryPath) => describeEntry(entryPath, await fs.lstat(entryPath))),
    resolvePath: guardAccess((entryPath) => fs.realpath(entryPath)),
    createDirectory: guardAccess((entryPath) => fs.mkdir(entryPath)),
    renameEntry: guardAccess(async (sourcePath, destinationPath: string, canReplace: boolean) => {
      if (!canReplace && lstatSync(destinationPath, { throwIfNoEntry: false })) {
        throw createCodedError('EEXIST', 'File exists');
      }
      await fs.rename(sourcePath, destinationPath);
    }),
    removeEntry: guardAccess((entryPath, isDirectory: boolean) =>
      isDirectory ? fs.rmdir(entryPath) : fs.unlink(entryPath),
    ),
    setModifiedTime: guardAccess((entryPath, modifiedAt: number) =>
      fs.utimes(entryPath, modifiedAt / 1000, modifiedAt / 1000),
    ),
    getFreeBytes: guardAccess(async (entryPath) => {
      const { bavail, bsize } = await fs.statfs(entryPath);
      return bavail * bsize;
    }),
  };
}
