import { ConnError } from '@/lib/errors';
import { canEnterEntry } from '@/lib/files/entryKinds';
import { isFileError } from '@/lib/files/FileError';
import type { FileEntry, FileSystem } from '@/lib/files/FileSystem';
import type { LocalFileSystem } from '@/lib/files/LocalFileSystem';
import { DOCUMENTS_PATH, getLocalRoots, getLocalSegments, resolveLocalPath } from '@/lib/files/localPaths';
import { getParentPath, joinPath, splitPath } from '@/lib/files/paths';
import { resolveTypedPath } from '@/lib/files/resolveTypedPath';

import type { CoreStores } from '../createCoreStores';
import type { Session } from '../sessions/sessionStore';
import type { ToastTone } from '../toastStore';
import type { TransferStore } from '../transferStore';
import { deleteEntries, formatEntries } from './deleteEntries';
import { createPaneStore, getOtherSide, type PaneState, type PaneStore, type Side } from './paneStore';

export interface WorkspaceContext extends CoreStores {
  localFileSystem: LocalFileSystem;
  transfers: TransferStore;
}

/** Returns the directory in which transfers to a pane land, or null if it shows none that exists. */
export function getDestinationPath(side: Side, { path, error }: PaneState): string | null {
  if (isFileError(error, 'notFound', 'accessLost')) return null;
  return side === 'local' && path === '/' ? DOCUMENTS_PATH : path;
}

/** The two panes of one session, and the file operations on them. */
export class Workspace {
  readonly sessionId: string;
  readonly panes: Record<Side, PaneStore>;
  private readonly context: WorkspaceContext;

  constructor(context: WorkspaceContext, sessionId: string) {
    this.context = context;
    this.sessionId = sessionId;
    this.panes = {
      local: createPaneStore(context.settings, {
        // The top level is the list of roots, which comes from the directory store.
        getFileSystem: (path) => (path === '/' ? null : context.localFileSystem),
        resolveStartPath: async () => DOCUMENTS_PATH,
      }),
      remote: createPaneStore(context.settings, {
        getFileSystem: () => this.getSession()?.transport ?? null,
        resolveStartPath: () =>
          this.resolvePath('remote', this.getSession()?.profile.defaultRemotePath || '~'),
      }),
    };
  }

  /** Throws a NETWORK_LOST error for the remote side while the session is not connected. */
  getFileSystem(side: Side): FileSystem {
    const fileSystem = side === 'local' ? this.context.localFileSystem : this.getSession()?.transport;
    if (!fileSystem) throw new ConnError('NETWORK_LOST', 'Disconnected — reconnect and try again', '');
    return fileSystem;
  }

  /** Returns `path` as the user knows it: a local path starts with the name of its root. */
  formatPath(side: Side, path: string): string {
    if (side === 'remote') return path;
    return getLocalSegments(path, getLocalRoots(this.context.directories.getState().directories)).join('/');
  }

  /**
   * Opens a typed path. For a file, it opens the parent directory and resolves with the file. It opens
   * nothing if `signal` aborts, or the user opens another directory, before the reply.
   */
  async openTypedPath(side: Side, text: string, signal?: AbortSignal): Promise<FileEntry | null> {
    const pane = this.panes[side];
    const initialPath = pane.getState().path;
    const path = await this.resolvePath(side, text);
    const entry = splitPath(path).length === 0 ? null : await this.getFileSystem(side).stat(path);
    if (signal?.aborted || (initialPath !== null && pane.getState().path !== initialPath)) return null;
    const file = entry && !canEnterEntry(entry) ? entry : null;
    pane.getState().openDirectory(file ? getParentPath(path) : path);
    return file;
  }

  async createDirectory(side: Side, parentPath: string, name: string): Promise<void> {
    await this.getFileSystem(side).mkdir(joinPath(parentPath, name));
    this.reportNewName(side, `Created “${name}”`, name);
  }

  async renameEntry(side: Side, entry: FileEntry, name: string): Promise<void> {
    if (name === entry.name) return;
    await this.getFileSystem(side).rename(entry.path, joinPath(getParentPath(entry.path), name));
    this.panes[side].getState().forgetListings(entry.path);
    this.reportNewName(side, `Renamed to “${name}”`, name);
  }

  async changeMode(entry: FileEntry, mode: number): Promise<void> {
    await this.getFileSystem('remote').setAttributes(entry.path, { mode });
    this.showToast('Permissions changed');
    void this.panes.remote.getState().refresh();
  }

  /** Asks for confirmation and reports the outcome. Rejects only if the session is not connected. */
  async deleteEntries(side: Side, entries: FileEntry[]): Promise<void> {
    const { dialogs, toasts } = this.context;
    const fileSystem = this.getFileSystem(side);
    const serverName = side === 'local' ? null : (this.getSession()?.profile.name ?? 'the server');
    await deleteEntries({ dialogs, toasts, pane: this.panes[side], fileSystem, serverName }, entries);
  }

  /** Queues `entries` of `side` for the directory that the other pane shows. */
  transferEntries(side: Side, entries: FileEntry[]): void {
    const otherSide = getOtherSide(side);
    const destinationDirectory = getDestinationPath(otherSide, this.panes[otherSide].getState());
    if (destinationDirectory === null) return this.showToast(`Open a ${otherSide} folder first`, 'error');
    const direction = side === 'local' ? 'upload' : 'download';
    const transferIds = this.context.transfers
      .getState()
      .enqueue({ sessionId: this.sessionId, direction, entries, destinationDirectory });
    // The queue has refused the entries, and has said why.
    if (transferIds.length === 0) return;
    this.panes[side].getState().setSelection(null);
    const verb = side === 'local' ? 'Uploading' : 'Downloading';
    const isConnected = this.getSession()?.state === 'connected';
    this.showToast(isConnected ? `${verb} ${formatEntries(entries)}` : 'Queued until you reconnect', 'info');
  }

  /** Enters selection mode on `side`, and leaves it on the other. */
  startSelection(side: Side, paths: string[]): void {
    this.panes[getOtherSide(side)].getState().setSelection(null);
    this.panes[side].getState().setSelection(paths);
  }

  private getSession(): Session | undefined {
    return this.context.sessions.getState().sessions[this.sessionId];
  }

  private async resolvePath(side: Side, text: string): Promise<string> {
    const currentPath = this.panes[side].getState().path;
    if (side === 'local') {
      const roots = getLocalRoots(this.context.directories.getState().directories);
      return resolveLocalPath(text, currentPath ?? DOCUMENTS_PATH, roots);
    }
    // An absolute path does not wait for the round trip that finds the home directory.
    const homePath = text.startsWith('/') ? '/' : await this.getFileSystem(side).resolvePath('.');
    return resolveTypedPath(text, currentPath ?? homePath, homePath);
  }

  private reportNewName(side: Side, message: string, name: string): void {
    const isHidden = name.startsWith('.') && !this.context.settings.getState().settings.isShowingHidden;
    this.showToast(isHidden ? `${message}, which is hidden` : message);
    void this.panes[side].getState().refresh();
  }

  private showToast(message: string, tone?: ToastTone): void {
    this.context.toasts.getState().showToast(message, tone);
  }
}
