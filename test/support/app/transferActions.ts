import { screen, waitFor, within } from '@testing-library/react-native';

import { chooseMenuItem, openMenu, openTab, pressElement } from './actions';

export function queryTransferRow(name: string) {
  return screen.queryByTestId(`transfer-row-${name}`);
}

/** Waits until the row of the transfer `name` shows `text`. */
export function findInTransferRow(name: string, text: string | RegExp) {
  return waitFor(() => within(screen.getByTestId(`transfer-row-${name}`)).getByText(text));
}

/** Chooses Download or Upload from the menu of each entry of the visible pane. */
export async function queueTransfers(command: 'Download' | 'Upload', ...names: string[]) {
  for (const name of names) {
    await openMenu(name);
    await chooseMenuItem(command);
  }
}

/** Opens the queue through the progress control of the Workspace. */
export function openTransferQueue() {
  return pressElement(/^Show [\d,]+ unfinished transfers?$/);
}

export async function leaveWorkspaceForTransfers() {
  await pressElement('Back');
  await openTab('Transfers');
}
