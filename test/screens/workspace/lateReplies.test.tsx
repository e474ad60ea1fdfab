import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import type { MemoryTree } from '../../../dev/fakes/MemoryTree';
import { enterText, findElement, openMenu, pressElement, runInAct } from '../../support/app/actions';
import {
  chooseEntryAction,
  chooseToolbarItem,
  expectRows,
  HOME,
  renderWorkspace,
} from '../../support/app/renderWorkspace';

/** Holds every operation on `heldPath`. Returns a function that releases them. */
function holdOperations(tree: MemoryTree, heldPath: string) {
  let release: () => void;
  const promise = new Promise<void>((resolve) => (release = resolve));
  tree.onOperation = (_operation, path) => path === heldPath && promise;
  return () => runInAct(release);
}

it('does not open a typed path after its sheet was cancelled', async () => {
  const { tree } = await renderWorkspace({ 'logs/app.log': '' });
  const releaseOperations = holdOperations(tree, `${HOME}/logs/app.log`);
  await chooseToolbarItem('More', 'Go to path');
  await enterText('Path', 'logs/app.log');
  await pressElement('Go');
  await pressElement('Cancel');

  await releaseOperations();

  await expectRows('remote', ['logs']);
  expect(screen.queryByLabelText('Details')).toBeNull();
});

it('does not open the home directory after the user has opened another', async () => {
  const { tree } = await renderWorkspace({ 'logs/old/a': '' });
  await pressElement('logs');
  await findElement('old');
  const releaseOperations = holdOperations(tree, HOME);
  await chooseToolbarItem('More', 'Home folder');
  await pressElement('old');

  await releaseOperations();

  await expectRows('remote', ['a']);
});

it('closes an open menu whose row is recycled for another entry', async () => {
  const { tree } = await renderWorkspace({ 'temporary.txt': '' });
  const releaseOperations = holdOperations(tree, HOME);
  await chooseToolbarItem('More', 'Refresh');
  fireEvent(await findElement('temporary.txt'), 'pressIn');
  await openMenu('temporary.txt');
  tree.removeNode(`${HOME}/temporary.txt`);
  tree.addFile(`${HOME}/important.txt`);

  await releaseOperations();

  await expectRows('remote', ['important.txt']);
  expect(screen.queryByRole('menuitem', { name: 'Delete' })).toBeNull();
});

it('does not calculate the size of a directory again after a refresh', async () => {
  const { tree } = await renderWorkspace({ 'logs/a': '123' });
  await chooseEntryAction('logs', 'Details');
  await pressElement('Calculate');
  await findElement('3 B · 1 item');
  tree.onOperation = jest.fn();

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(tree.onOperation).not.toHaveBeenCalledWith('list', `${HOME}/logs`);
});
