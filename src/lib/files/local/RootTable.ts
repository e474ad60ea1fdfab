import { FileError, type FileOperation } from '../FileError';
import { DOCUMENTS_ROOT_ID } from '../LocalFileSystem';
import { isEntryName, splitPath } from '../paths';
import { createDocumentVolume } from './createDocumentVolume';
import { createPathVolume } from './createPathVolume';
import { ACCESS_LOST_CODE, isDocumentUri, type DirectoryAccess, type NativeRoot } from './DirectoryAccess';
import { DocumentBackups } from './DocumentBackups';
import { createCodedError, getErrorDetail, getErrorReason } from './nativeErrors';
import type { Volume } from './Volume';

/** Routes `/ROOT_ID/…` paths to volumes, and converts native errors to FileErrors. */
export class RootTable {
  private readonly native: DirectoryAccess;
  private readonly backups: DocumentBackups;
  private readonly mounts = new Map<string, { uri: string; location: string; volume: Volume }>();
  private documentsVolume: Volume | undefined;

  constructor(native: DirectoryAccess) {
    this.native = native;
    this.backups = new DocumentBackups(native);
  }

  async mountRoot(rootId: string, uri: string): Promise<string> {
    try {
      const grant = await this.native.resolveRoot(uri);
      const mount = this.mounts.get(rootId);
      // The cached listings of a new volume would miss the changes that are in flight on the previous one.
      const volume = mount?.location === grant.location ? mount.volume : this.createVolume(grant);
      this.mounts.set(rootId, { uri: grant.uri, location: grant.location, volume });
      return grant.uri;
    } catch (error) {
      this.mounts.delete(rootId);
      throw new FileError('accessLost', 'list', `/${rootId}`, getErrorDetail(error));
    }
  }

  async releaseRoot(rootId: string, uri: string): Promise<void> {
    this.mounts.delete(rootId);
    // Android keeps one grant per directory, however often it was picked.
    const isShared = [...this.mounts.values()].some((mount) => mount.uri === uri);
    if (!isShared) await this.native.releaseRoot(uri);
  }

  /** Runs `action` on the volume that holds `path`. Rejects with a FileError for `operation`. */
  async runOperation<Result>(
    operation: FileOperation,
    path: string,
    action: (volume: Volume, segments: string[]) => Promise<Result>,
  ): Promise<Result> {
    const [rootId = '', ...segments] = splitPath(path);
    if (!segments.every(isEntryName)) throw new FileError('invalidName', operation, path, '');
    try {
      return await action(await this.getVolume(rootId), segments);
    } catch (error) {
      const reason = getErrorReason(error);
      // Conflict checks inspect many missing files, so their `notFound` is taken as it is.
      const isExpectedMiss = operation === 'inspect' && segments.length > 0;
      const isAmbiguous = reason === 'permission' || (reason === 'notFound' && !isExpectedMiss);
      const isAccessLost = isAmbiguous && (await this.isRootUnreachable(rootId));
      throw new FileError(isAccessLost ? 'accessLost' : reason, operation, path, getErrorDetail(error));
    }
  }

  /** A revoked grant, an ejected volume and a deleted root all surface as ordinary POSIX errors. */
  private async isRootUnreachable(rootId: string): Promise<boolean> {
    try {
      await this.mounts.get(rootId)?.volume.statEntry([]);
      return false;
    } catch {
      return true;
    }
  }

  private async getVolume(rootId: string): Promise<Volume> {
    if (rootId === DOCUMENTS_ROOT_ID) {
      this.documentsVolume ??= this.createVolume(await this.native.getDocumentsRoot());
      return this.documentsVolume;
    }
    const mount = this.mounts.get(rootId);
    if (!mount) throw createCodedError(ACCESS_LOST_CODE, 'The folder is not authorised');
    return mount.volume;
  }

  private createVolume(root: NativeRoot): Volume {
    return isDocumentUri(root.location)
      ? createDocumentVolume(this.native, this.backups, root.location)
      : createPathVolume(this.native, root);
  }
}
