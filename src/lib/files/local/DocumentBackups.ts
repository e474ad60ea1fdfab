import type { DocumentOperations, NativeDocument } from './DirectoryAccess';

const MAX_NAME_BYTES = 255;
/** At 4 bytes a character, a shortened backup name stays below MAX_NAME_BYTES. */
const SHORTENED_NAME_LENGTH = 48;
/** Captures the original name, the launch id and the backup id. */
const BACKUP_NAME_PATTERN = /^(.+)\.([a-z\d]{6})([a-z\d]{4})\.twinport-old$/s;

function createRandomId(length: number): string {
  return Array.from({ length }, () => Math.floor(Math.random() * 36).toString(36)).join('');
}

/** Returns a name that BACKUP_NAME_PATTERN does not match, so that no recovery renames the file. */
function getPermanentName(name: string, backupId: string): string {
  return `${[...name].slice(0, SHORTENED_NAME_LENGTH).join('')}.${backupId}.old`;
}

/**
 * A document provider cannot replace a file atomically, so the old file has a backup name between two
 * renames. That name contains the original name and a launch id, from which a later launch restores it.
 */
export class DocumentBackups {
  private readonly native: DocumentOperations;
  private readonly launchId = createRandomId(6);

  constructor(native: DocumentOperations) {
    this.native = native;
  }

  /** A backup of a `name` that is too long to be contained whole is not restored. */
  createBackupName(name: string): string {
    const backupId = createRandomId(4);
    const backupName = `${name}.${this.launchId}${backupId}.twinport-old`;
    const isTooLong = new TextEncoder().encode(backupName).length > MAX_NAME_BYTES;
    return isTooLong ? getPermanentName(name, backupId) : backupName;
  }

  /** Lists `directoryUri` after it has recovered the backups of earlier launches. It deletes none. */
  async listRecoveredDocuments(directoryUri: string): Promise<NativeDocument[]> {
    const documents = await this.native.listDocuments(directoryUri);
    let hasBackup = false;
    for (const document of documents) {
      const [, originalName, launchId, backupId] = BACKUP_NAME_PATTERN.exec(document.name) ?? [];
      if (!originalName || !backupId || launchId === this.launchId) continue;
      hasBackup = true;
      const isReplaced = documents.some(({ name }) => name.toLowerCase() === originalName.toLowerCase());
      const name = isReplaced ? getPermanentName(originalName, backupId) : originalName;
      // A backup that cannot be renamed stays in the listing.
      await this.native.renameDocument(document.uri, name).catch(() => {});
    }
    return hasBackup ? this.native.listDocuments(directoryUri) : documents;
  }
}
