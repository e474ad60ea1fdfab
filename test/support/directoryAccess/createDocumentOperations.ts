import { mkdirSync, readdirSync, renameSync, statSync, writeFileSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';

import type { DocumentOperations, NativeDocument } from '../../../src/lib/files/local/DirectoryAccess';
import { describeEntry, listEntries } from './createPathOperations';

const URI_PREFIX = 'content://documents.test/document/';
const MAX_NAME_BYTES = 255;

export function toDocumentUri(entryPath: string): string {
  return `${URI_PREFIX}${encodeURIComponent(entryPath)}`;
}

export function toDocumentPath(uri: string): string {
  return decodeURIComponent(uri.slice(URI_PREFIX.length));
}

/** Replaces reserved characters, shortens a long name, and numbers a name that is taken in any case. */
function choosePath(directoryPath: string, requestedName: string): string {
  let name = requestedName.replace(/[\x00-\x1f\x7f"*/:<>?\\|]/g, '_');
  while (Buffer.byteLength(name) > MAX_NAME_BYTES) name = [...name].slice(1).join('');
  const { name: stem, ext: extension } = path.parse(name);
  const takenNames = new Set(readdirSync(directoryPath).map((takenName) => takenName.toLowerCase()));
  for (let number = 1; takenNames.has(name.toLowerCase()); number++) name = `${stem} (${number})${extension}`;
  return path.join(directoryPath, name);
}

function describeDocument(entryPath: string): NativeDocument {
  return { ...describeEntry(entryPath, statSync(entryPath)), uri: toDocumentUri(entryPath) };
}

/** Returns a provider that behaves as Android's ExternalStorageProvider, whose URIs encode the path. */
export function createDocumentOperations(checkAccess: (uri: string) => void): DocumentOperations {
  function getPath(uri: string): string {
    checkAccess(uri);
    return toDocumentPath(uri);
  }

  return {
    async listDocuments(directoryUri) {
      const directoryPath = getPath(directoryUri);
      return (await listEntries(directoryPath)).map((entry) => ({
        ...entry,
        uri: toDocumentUri(path.join(directoryPath, entry.name)),
      }));
    },
    statDocument: async (uri) => describeDocument(getPath(uri)),
    async createDocument(directoryUri, name, isDirectory) {
      const entryPath = choosePath(getPath(directoryUri), name);
      if (isDirectory) mkdirSync(entryPath);
      else writeFileSync(entryPath, '');
      return describeDocument(entryPath);
    },
    async renameDocument(uri, name) {
      const sourcePath = getPath(uri);
      const destinationPath = choosePath(path.dirname(sourcePath), name);
      renameSync(sourcePath, destinationPath);
      return describeDocument(destinationPath);
    },
    deleteDocument: async (uri) => fs.rm(getPath(uri), { recursive: true }),
  };
}
