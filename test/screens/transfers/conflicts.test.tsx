import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressElement } from '../../support/app/actions';
import { renderWithHeldFiles } from '../../support/app/renderWithHeldFiles';
import { TestDevice } from '../../support/app/TestDevice';
import {
  findInTransferRow,
  leaveWorkspaceForTransfers,
  openTransferQueue,
  queueTransfers,
} from '../../support/app/transferActions';

const LOCAL_TIME = new Date(2024, 0, 4, 17, 20).getTime();
const REMOTE_TIME = new Date(2024, 2, 9, 8, 5).getTime();

/** Creates each of `paths` on both sides, and downloads the entry `name`. Returns the local tree. */
async function downloadOverExisting(name: string, paths = [name], device = new TestDevice()) {
  const { tree } = device.localFileSystem;
  for (const path of paths) {
    tree.addFile(`/documents/${path}`, 'old', { modifiedAt: LOCAL_TIME });
    device.server.tree.addFile(`/home/deploy/${path}`, 'new text', { modifiedAt: REMOTE_TIME });
  }
  await renderWithHeldFiles([], device);
  await queueTransfers('Download', name);
  await screen.findByText(/already exists$/);
  return tree;
}

it('shows both sizes and dates, and marks the newer file', async () => {
  await downloadOverExisting('app.conf');

  expect(screen.getByText('“app.conf” already exists')).toBeOnTheScreen();
  expect(screen.getByText('in Documents')).toBeOnTheScreen();
  expect(screen.getByText('3 B · Jan 4, 2024, 17:20')).toBeOnTheScreen();
  expect(screen.getByText('8 B · Mar 9, 2024, 08:05')).toBeOnTheScreen();
  expect(screen.getAllByText('Newer')).toHaveLength(1);
  expect(screen.queryByText('Apply to all')).toBeNull();
});

it('overwrites the existing file', async () => {
  const tree = await downloadOverExisting('app.conf');
  await pressElement('Overwrite');
  await waitFor(() => expect(tree.readText('/documents/app.conf')).toBe('new text'));
});

it('keeps both files, and names the copy in the row', async () => {
  const tree = await downloadOverExisting('app.conf');
  await pressElement('Rename and keep both');
  await leaveWorkspaceForTransfers();

  await findInTransferRow('app.conf', 'Saved as app (1).conf');
  expect(tree.readText('/documents/app.conf')).toBe('old');
  expect(tree.readText('/documents/app (1).conf')).toBe('new text');
});

it('skips the file, and says so in the row', async () => {
  const tree = await downloadOverExisting('app.conf');
  await pressElement('Skip');
  await leaveWorkspaceForTransfers();

  await findInTransferRow('app.conf', /^Skipped: /);
  expect(tree.readText('/documents/app.conf')).toBe('old');
});

it('applies one answer to every conflict of a folder', async () => {
  const paths = ['site/a', 'site/b', 'site/c'];
  const tree = await downloadOverExisting('site', paths);

  fireEvent(screen.getByLabelText('Apply to all'), 'valueChange', true);
  await pressElement('Overwrite');

  await waitFor(() =>
    expect(paths.map((path) => tree.readText(`/documents/${path}`))).toEqual(paths.map(() => 'new text')),
  );
});

it('does not offer to overwrite a folder with a file', async () => {
  const device = new TestDevice();
  device.localFileSystem.tree.addDirectory('/documents/logs');
  device.server.tree.addFile('/home/deploy/logs', 'text');
  await downloadOverExisting('logs', [], device);

  expect(screen.getByText('Skip')).toBeOnTheScreen();
  expect(screen.queryByText('Overwrite')).toBeNull();
});

it('pauses the transfer when the question is dismissed', async () => {
  const tree = await downloadOverExisting('app.conf');
  await pressElement('Dismiss');
  await openTransferQueue();

  await findInTransferRow('app.conf', 'Paused');
  expect(tree.readText('/documents/app.conf')).toBe('old');
});
