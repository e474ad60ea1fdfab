import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/Services';

import type { CoreStores } from './createCoreStores';
import type { TransferStore } from './transferStore';
import { Workspace } from './workspace/Workspace';

export interface WorkspaceState {
  /** Returns the same object for as long as the session exists, so its panes outlast the screen. */
  getWorkspace(sessionId: string): Workspace;
}

export type WorkspaceStore = StoreApi<WorkspaceState>;

export function createWorkspaceStore(
  core: CoreStores,
  services: Services,
  transfers: TransferStore,
): WorkspaceStore {
  const context = { ...core, localFileSystem: services.localFileSystem, transfers };
  const workspaces = new Map<string, Workspace>();

  core.sessions.subscribe(({ sessions }, { sessions: previousSessions }) => {
    for (const [sessionId, { panes }] of workspaces) {
      const session = sessions[sessionId];
      const previousSession = previousSessions[sessionId];
      if (!session) workspaces.delete(sessionId);
      const isServerChanged = previousSession?.serverInfo && !session?.serverInfo;
      const isStartPathChanged =
        session?.profile.defaultRemotePath !== previousSession?.profile.defaultRemotePath;
      if (isServerChanged || isStartPathChanged) panes.remote.getState().reset();
      if (isStartPathChanged || session?.transport !== previousSession?.transport)
        void panes.remote.getState().refresh();
    }
  });

  core.settings.subscribe(({ settings }, { settings: previousSettings }) => {
    const keys = ['sortKey', 'isSortDescending', 'isShowingHidden'] as const;
    if (keys.every((key) => settings[key] === previousSettings[key])) return;
    for (const { panes } of workspaces.values()) {
      panes.local.getState().applySettings();
      panes.remote.getState().applySettings();
    }
  });

  transfers.getState().subscribeToDirectoryChanges(({ sessionId, directoryPath }) => {
    for (const workspace of workspaces.values()) {
      if (sessionId === null) workspace.panes.local.getState().invalidateDirectory(directoryPath);
      if (sessionId === workspace.sessionId)
        workspace.panes.remote.getState().invalidateDirectory(directoryPath);
    }
  });

  return createStore<WorkspaceState>(() => ({
    getWorkspace(sessionId: string): Workspace {
      const workspace = workspaces.get(sessionId) ?? new Workspace(context, sessionId);
      workspaces.set(sessionId, workspace);
      return workspace;
    },
  }));
}
