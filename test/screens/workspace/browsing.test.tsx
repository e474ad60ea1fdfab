import { act, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { RefreshControl } from 'react-native';

import { ROOT_ACCOUNT } from '../../../dev/fakes/MemoryTree';
import { enterText, findElement, pressElement } from '../../support/app/actions';
import { setViewport } from '../../support/app/renderApp';
import {
  chooseEntryAction,
  chooseToolbarItem,
  expectRows,
  HOME,
  renderWorkspace,
} from '../../support/app/renderWorkspace';
import { TestDevice } from '../../support/app/TestDevice';

async function goToPath(path: string) {
  await chooseToolbarItem('More', 'Go to path');
  await enterText('Path', path);
  await pressElement('Go');
}

it('enters a directory and returns through the breadcrumb', async () => {
  await renderWorkspace({ file10: '', file2: '', 'logs/app.log': '' });
  await expectRows('remote', ['logs', 'file2', 'file10']);
  await pressElement('logs');
  await expectRows('remote', ['app.log']);
  await pressElement('Go to deploy');
  await expectRows('remote', ['logs', 'file2', 'file10']);
});

it('refreshes on a pull', async () => {
  const { tree } = await renderWorkspace({ a: '' });
  tree.addFile(`${HOME}/b`);
  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await expectRows('remote', ['a', 'b']);
});

it('keeps the sort order and Show hidden after a restart', async () => {
  const app = await renderWorkspace({ '.env': '12', large: '123', small: '1' });
  await chooseToolbarItem('Sort', 'Size');
  await expectRows('remote', ['large', 'small']);
  await chooseToolbarItem('More', 'Show hidden');
  await expectRows('remote', ['large', '.env', 'small']);

  await app.restart();
  await pressElement('web-prod');
  await expectRows('remote', ['large', '.env', 'small']);
});

it('filters the directory', async () => {
  await renderWorkspace({ 'App.log': '', 'notes.txt': '' });
  await pressElement('Filter');
  await enterText('Filter by name', 'app');
  await expectRows('remote', ['App.log']);
  await enterText('Filter by name', 'zzz');
  await findElement('No matches');
  await pressElement('Close filter');
  await expectRows('remote', ['App.log', 'notes.txt']);
});

it('offers to show the items of a directory that has only hidden ones', async () => {
  await renderWorkspace({ '.bashrc': '' });
  await pressElement('Show hidden');
  await expectRows('remote', ['.bashrc']);
});

it('goes to a typed path', async () => {
  await renderWorkspace({ 'logs/old/a.log': '' });
  await goToPath('~/logs/old');
  await expectRows('remote', ['a.log']);
});

it('shows the details of a typed file', async () => {
  await renderWorkspace({ 'logs/a.log': '' });
  await goToPath('logs/a.log');
  expect(await findElement('deploy:deploy')).toBeOnTheScreen();
});

it('keeps a typed path that does not exist, with the reason', async () => {
  await renderWorkspace();
  await goToPath('/srv/missing');
  await findElement('No such file or folder: cannot inspect /srv/missing');
  expect(screen.getByDisplayValue('/srv/missing')).toBeOnTheScreen();
});

it('names the path and the operation of a directory that cannot be listed', async () => {
  const device = new TestDevice();
  device.server.tree.addDirectory(`${HOME}/private`, { owner: ROOT_ACCOUNT, mode: 0o700 });
  await renderWorkspace({}, { device });
  await pressElement('private');
  await findElement(`Permission denied: cannot list ${HOME}/private`);
  await pressElement('Go up');
  await expectRows('remote', ['private']);
});

it('shows control characters in a name as codes, and copies the real path', async () => {
  await renderWorkspace({ 'a\u202Eb': '' });
  await chooseEntryAction('a\\u202Eb', 'Copy path');
  expect(await getStringAsync()).toBe(`${HOME}/a\u202Eb`);
});

it('shows one pane with the status of the other on a phone', async () => {
  const device = new TestDevice();
  device.localFileSystem.tree.addFile('/documents/notes.md');
  await renderWorkspace({ a: '' }, { device });
  expect(screen.queryByTestId('local-pane')).toBeNull();

  await pressElement('Downloads go here · 1 item');

  await expectRows('local', ['notes.md']);
  expect(screen.getByText('/ home / deploy')).toBeOnTheScreen();
});

it('keeps the path and the selection through a rotation', async () => {
  await renderWorkspace({ 'logs/a': '', 'logs/b': '' });
  await pressElement('logs');
  await chooseEntryAction('b', 'Select');

  setViewport('landscapePhone');

  await screen.findByTestId('local-pane');
  await expectRows('remote', ['a', 'b']);
  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^b,/);
});
