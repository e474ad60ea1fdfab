import { screen, waitFor } from '@testing-library/react-native';

import { enterText, findElement, openTab, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import {
  chooseEntryAction,
  chooseToolbarItem,
  expectRows,
  renderWorkspace,
} from '../../support/app/renderWorkspace';
import { TestDevice } from '../../support/app/TestDevice';

const ACCESS_LOST = 'Access lost — re-authorise';

async function renderLocalPane(device = new TestDevice()) {
  const app = await renderWorkspace({ 'remote.txt': 'x' }, { device });
  await pressElement('Local');
  return app;
}

function createDeviceWithDirectory() {
  const device = new TestDevice();
  const uri = device.addAuthorisedDirectory('Projects');
  device.localFileSystem.tree.addFile(`${uri}/plan.md`);
  device.localFileSystem.pickerResult = { displayName: 'Projects', uri };
  return { device, revokeGrant: () => device.localFileSystem.revokeGrant(uri) };
}

it('adds a directory through the system picker and opens it', async () => {
  const { device, localTree } = await renderLocalPane();
  device.localFileSystem.pickerResult = device.localFileSystem.addGrant('Photos');
  localTree.addFile('/external/Photos/cat.jpg');
  await pressElement('All folders');
  await pressElement('Add folder');
  await expectRows('local', ['cat.jpg']);
  await findElement('Current folder, Photos');
});

it('marks a directory whose grant is gone, and re-authorises it', async () => {
  const { device, revokeGrant } = createDeviceWithDirectory();
  await renderLocalPane(device);
  revokeGrant();
  await pressElement('All folders');
  await pressElement(`Projects, ${ACCESS_LOST}`);
  await expectRows('local', ['plan.md']);
});

it('says so if access is lost while the directory is open, and downloads nothing into it', async () => {
  const { device, revokeGrant } = createDeviceWithDirectory();
  await renderLocalPane(device);
  await pressElement('All folders');
  await pressElement('Projects');
  await expectRows('local', ['plan.md']);
  revokeGrant();
  await chooseToolbarItem('More', 'Refresh');
  await findElement(ACCESS_LOST);

  await pressElement('Remote');
  await chooseEntryAction('remote.txt', 'Download');
  expect(await findElement('Open a local folder first')).toBeOnTheScreen();
});

it('shows no files of a directory that was revoked in Settings', async () => {
  await renderLocalPane(createDeviceWithDirectory().device);
  for (const name of ['All folders', 'Projects', 'Back']) await pressElement(name);
  await openTab('Settings');
  for (const name of [/^Authorised folders/, 'Revoke Projects']) await pressElement(name);
  await answerDialog('Revoke');
  await pressElement('Back');
  await openTab('Connections');

  for (const name of ['web-prod', 'Local']) await pressElement(name);

  await findElement(ACCESS_LOST);
  expect(screen.queryByText('plan.md')).toBeNull();
});

it('downloads into Documents while the pane shows the top level', async () => {
  const { localTree } = await renderLocalPane();
  await pressElement('All folders');
  await pressElement('Remote');
  await chooseEntryAction('remote.txt', 'Download');
  await waitFor(() => expect(localTree.listNames('/documents')).toEqual(['remote.txt']));
});

it('creates, renames and deletes a directory, with one confirmation', async () => {
  const { localTree } = await renderLocalPane();
  await findElement('No documents yet');
  await pressElement('New folder');
  await enterText('Folder name', 'a');
  await pressElement('Create');
  await chooseEntryAction('a', 'Rename');
  await enterText('New name', 'b');
  await pressElement('Rename');
  await expectRows('local', ['b']);

  localTree.addFile('/documents/b/inner');
  await chooseEntryAction('b', 'Delete');
  expect((await answerDialog('Delete')).message).toContain('deleted from this device');
  await expectRows('local', []);
  expect(localTree.listNames('/documents')).toEqual([]);
});

it('shares a file', async () => {
  const device = new TestDevice();
  device.localFileSystem.tree.addFile('/documents/report.pdf');
  await renderLocalPane(device);
  await chooseEntryAction('report.pdf', 'Share');
  await waitFor(() => expect(device.localFileSystem.sharedPaths).toEqual(['/documents/report.pdf']));
});
