import { screen, waitFor, within } from '@testing-library/react-native';

import { chooseMenuItem, openMenu, pressElement } from './actions';
import { renderApp, type RenderOptions } from './renderApp';
import { TestDevice } from './TestDevice';

export const HOME = '/home/deploy';

/** Opens the Workspace of web-prod, whose home directory holds `files`. A name that ends in `/` is a directory. */
export async function renderWorkspace(
  files: Record<string, string | Uint8Array> = {},
  { device = new TestDevice(), ...options }: RenderOptions = {},
) {
  const { tree } = device.server;
  device.addTrustedProfile('web-prod');
  for (const [name, content] of Object.entries(files)) {
    if (name.endsWith('/')) tree.addDirectory(`${HOME}/${name.slice(0, -1)}`);
    else tree.addFile(`${HOME}/${name}`, content);
  }
  const app = await renderApp({ device, ...options });
  await pressElement('web-prod');
  await screen.findByTestId('remote-list');
  return { ...app, tree, localTree: device.localFileSystem.tree };
}

/** Waits until the rows of a pane have `expectedNames`, from top to bottom. */
export function expectRows(side: 'local' | 'remote', expectedNames: string[]) {
  return waitFor(() => {
    const rows = within(screen.getByTestId(`${side}-list`)).queryAllByTestId('file-row');
    // FlashList recycles its cells, so their order in the tree is not the order on screen.
    const getTop = (node: (typeof rows)[number]): number => node.props.style?.top ?? getTop(node.parent!);
    const names = rows
      .sort((first, second) => getTop(first) - getTop(second))
      .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
    expect(names).toEqual(expectedNames);
  });
}

export async function chooseEntryAction(name: string, label: string) {
  await openMenu(name);
  await chooseMenuItem(label);
}

export async function chooseToolbarItem(button: 'More' | 'Sort', label: string) {
  await pressElement(button);
  await chooseMenuItem(label);
}
