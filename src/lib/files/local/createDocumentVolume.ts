import type { DocumentOperations, NativeDocument, StreamOperations } from './DirectoryAccess';
import type { DocumentBackups } from './DocumentBackups';
import { DocumentTree, RESERVED_CHARACTERS } from './DocumentTree';
import { createCodedError, getErrorCode } from './nativeErrors';
import type { Volume } from './Volume';

interface Child {
  directoryUri: string;
  name: string;
}

function assertFile(document: NativeDocument): void {
  if (document.kind === 'dir') throw createCodedError('EISDIR', 'Is a directory');
}

/** Returns the volume of a Storage Access Framework tree, whose top document is `rootUri`. */
export function createDocumentVolume(
  native: DocumentOperations & StreamOperations,
  backups: DocumentBackups,
  rootUri: string,
): Volume {
  const tree = new DocumentTree(native, backups);

  async function getChild(segments: string[]): Promise<Child> {
    const name = segments[segments.length - 1];
    if (name === undefined) throw createCodedError('EISDIR', 'Is a directory');
    return { directoryUri: await tree.getDirectoryUri(rootUri, segments.slice(0, -1)), name };
  }

  async function getDocument({ directoryUri, name }: Child): Promise<NativeDocument> {
    const document = await tree.findDocument(directoryUri, name);
    if (!document) throw createCodedError('ENOENT', 'No such file or directory');
    return document;
  }

  async function statEntry(segments: string[]): Promise<NativeDocument> {
    return segments.length === 0 ? native.statDocument(rootUri) : getDocument(await getChild(segments));
  }

  /** Renames `document` to a backup name, runs `operation`, and restores the name if that fails. */
  async function runWithBackup(
    directoryUri: string,
    document: NativeDocument,
    operation: (backup: NativeDocument) => Promise<unknown>,
  ): Promise<NativeDocument> {
    const backup = await tree.renameDocument(directoryUri, document, backups.createBackupName(document.name));
    try {
      await operation(backup);
      return backup;
    } catch (error) {
      await tree.renameDocument(directoryUri, backup, document.name).catch(() => {
        throw createCodedError(getErrorCode(error), `The previous file was kept as ${backup.name}`);
      });
      throw error;
    }
  }

  return {
    nameRules: { reservedCharacters: RESERVED_CHARACTERS, isCaseSensitive: false },
    statEntry,

    async listDirectory(segments) {
      const documents = await tree.listDocuments(await tree.getDirectoryUri(rootUri, segments));
      // Cloud providers allow duplicate names. Such a name is listed once, and operations on it fail.
      return [...new Map(documents.map((document) => [document.name, document])).values()];
    },

    async resolveSegments(segments) {
      await statEntry(segments);
      return segments;
    },

    getLocation: async (segments) => (await statEntry(segments)).uri,

    async createDirectory(segments) {
      const { directoryUri, name } = await getChild(segments);
      await tree.createDocument(directoryUri, name, true);
    },

    async renameEntry(segments, name) {
      const child = await getChild(segments);
      const { directoryUri } = child;
      const document = await getDocument(child);
      if (name !== document.name && name.toLowerCase() === document.name.toLowerCase()) {
        // A change of case alone collides with the document itself.
        await runWithBackup(directoryUri, document, (backup) =>
          tree.renameDocument(directoryUri, backup, name),
        );
      } else {
        await tree.renameDocument(directoryUri, document, name);
      }
    },

    async replaceFile(segments, name) {
      const child = await getChild(segments);
      const { directoryUri } = child;
      const source = await getDocument(child);
      const moveSource = (): Promise<unknown> => tree.renameDocument(directoryUri, source, name);
      const destination = await tree.findDocument(directoryUri, name);
      if (!destination) {
        await moveSource();
        return;
      }
      assertFile(destination);
      const backup = await runWithBackup(directoryUri, destination, moveSource);
      // The new file is in position, so a backup that cannot be deleted does not fail the replacement.
      await tree.deleteDocument(directoryUri, backup).catch(() => {});
    },

    async removeEntry(segments, isDirectory) {
      const child = await getChild(segments);
      const document = await getDocument(child);
      if (!isDirectory) assertFile(document);
      else if (document.kind !== 'dir') throw createCodedError('ENOTDIR', 'Not a directory');
      await tree.deleteDocument(child.directoryUri, document);
    },

    async setModifiedTime() {
      throw createCodedError('ENOTSUP', 'Android does not let an app set the date of a file in this folder');
    },

    async openFile(segments, mode, offset) {
      const child = await getChild(segments);
      const { directoryUri, name } = child;
      let document: NativeDocument | undefined;
      if (mode === 'truncate') document = await tree.findDocument(directoryUri, name);
      else if (mode !== 'exclusive') document = await getDocument(child);
      document ??= await tree.createDocument(directoryUri, name, false);
      assertFile(document);
      return native.openFile(document.uri, mode, offset);
    },

    getFreeBytes: async () => null,
  };
}
