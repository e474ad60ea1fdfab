import type { StoreApi } from 'zustand';

import { createTransferStore } from '@/stores/transferStore';
import { createWorkspaceStore } from '@/stores/workspaceStore';

import type { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { startCoreStores } from './startCoreStores';

export function waitForState<State>(store: StoreApi<State>, isReached: (state: State) => unknown) {
  return new Promise<State>((resolve) => {
    if (isReached(store.getState())) resolve(store.getState());
    store.subscribe((state) => isReached(state) && resolve(state));
  });
}

/** Creates the Workspace of `sessionId` without any screen. The caller connects the session. */
export async function startWorkspace(device: FakeDevice, sessionId: string) {
  const core = await startCoreStores(device);
  const workspaces = createWorkspaceStore(core, device, createTransferStore(core, device));
  const workspace = workspaces.getState().getWorkspace(sessionId);
  const pane = workspace.panes.remote;

  return {
    core,
    workspace,
    pane,
    deleteEntries: (...names: string[]) =>
      workspace.deleteEntries(
        'remote',
        pane.getState().rows.filter(({ name }) => names.includes(name)),
      ),
    async answerDialog(isConfirmed = true) {
      const [dialog] = (await waitForState(core.dialogs, ({ queue }) => queue.length > 0)).queue;
      dialog.respond(isConfirmed ? 'confirm' : null);
      return dialog;
    },
  };
}
