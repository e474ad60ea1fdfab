import { screen, waitFor } from '@testing-library/react-native';

import { ROOT_ACCOUNT } from '../../../dev/fakes/MemoryTree';
import { enterText, findElement, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import {
  chooseEntryAction,
  chooseToolbarItem,
  expectRows,
  HOME,
  renderWorkspace,
} from '../../support/app/renderWorkspace';
import { TestDevice } from '../../support/app/TestDevice';

describe('Details', () => {
  it('shows the name, path, type, size, time, permissions and owner', async () => {
    const device = new TestDevice();
    const modifiedAt = new Date(2021, 0, 4, 17, 20).getTime();
    device.server.tree.addFile(`${HOME}/deploy.sh`, { size: 2148 }, { mode: 0o755, modifiedAt });
    await renderWorkspace({}, { device });

    await pressElement('deploy.sh');

    await screen.findByRole('heading', { name: 'deploy.sh' });
    const expectedTexts = [
      `${HOME}/deploy.sh`,
      'Shell script · 2.1 KB',
      '2,148 bytes',
      'Jan 4, 2021, 17:20',
      '-rwxr-xr-x 755',
      'deploy:deploy',
    ];
    for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('calculates the size of a directory on request', async () => {
    await renderWorkspace({ 'logs/a': '123', 'logs/old/b': '45' });
    await chooseEntryAction('logs', 'Details');
    await pressElement('Calculate');
    expect(await findElement('5 B · 3 items')).toBeOnTheScreen();
  });

  it('changes permissions and keeps the special bits', async () => {
    const device = new TestDevice();
    const file = device.server.tree.addFile(`${HOME}/tool`, '', { mode: 0o2644 });
    await renderWorkspace({}, { device });
    await pressElement('tool');
    await pressElement(/^Permissions, /);
    await pressElement('Owner can execute');
    await pressElement('Apply');
    await waitFor(() => expect(file.mode).toBe(0o2744));
  });

  it('does not apply an invalid octal mode', async () => {
    await renderWorkspace({ tool: '' });
    await pressElement('tool');
    await pressElement(/^Permissions, /);
    await enterText('Octal', '789');
    await findElement('Enter three or four digits from 0 to 7');
    expect(screen.getByLabelText('Apply')).toBeDisabled();
  });
});

describe('Rename', () => {
  it('refuses the name of a hidden sibling as it is typed', async () => {
    await renderWorkspace({ '.env': '', a: '' });
    await chooseEntryAction('a', 'Rename');
    await enterText('New name', '.env');
    await findElement('An item with this name already exists');
    expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  });

  it('does not overwrite a file that appeared after the listing', async () => {
    const { tree } = await renderWorkspace({ a: 'first' });
    tree.addFile(`${HOME}/b`, 'second');
    await chooseEntryAction('a', 'Rename');
    await enterText('New name', 'b');
    await pressElement('Rename');
    await findElement(/^Name already in use/);
    expect([tree.readText(`${HOME}/a`), tree.readText(`${HOME}/b`)]).toEqual(['first', 'second']);
  });
});

describe('Delete', () => {
  it('keeps a file if the confirmation is declined', async () => {
    const { tree } = await renderWorkspace({ a: '' });
    await chooseEntryAction('a', 'Delete');
    expect((await answerDialog('Cancel')).message).toContain('deleted from web-prod');
    expect(tree.hasEntry(`${HOME}/a`)).toBe(true);
  });

  it('confirms a remote directory again, with its item count', async () => {
    const { tree } = await renderWorkspace({ 'logs/a': '', 'logs/old/.b': '', kept: '' });
    await chooseEntryAction('logs', 'Delete');
    await answerDialog('Delete');
    expect((await answerDialog('Delete everything')).title).toBe('“logs” contains 3 items');
    await expectRows('remote', ['kept']);
    expect(tree.listNames(HOME)).toEqual(['kept']);
  });

  it('shows the progress of a deletion, and can cancel it', async () => {
    const { tree } = await renderWorkspace({ 'logs/old/a': '' });
    let releaseRemoval = () => {};
    const removal = new Promise<void>((resolve) => (releaseRemoval = resolve));
    tree.onOperation = (operation) => (operation === 'delete' ? removal : undefined);
    await chooseEntryAction('logs', 'Delete');
    await answerDialog('Delete');
    await answerDialog('Delete everything');
    await findElement('Deleting 0 of 3');

    await pressElement('Cancel deleting');
    releaseRemoval();

    await findElement('Cancelled · 1 item deleted');
    expect(tree.hasEntry(`${HOME}/logs/old`)).toBe(true);
  });

  it('names the path and the operation that was denied', async () => {
    const { tree } = await renderWorkspace({ 'system/hosts': '' });
    tree.addDirectory(`${HOME}/system`, { owner: ROOT_ACCOUNT });
    await pressElement('system');
    await chooseEntryAction('hosts', 'Delete');
    await answerDialog('Delete');
    expect((await answerDialog('OK')).message).toContain(
      `Permission denied: cannot delete ${HOME}/system/hosts`,
    );
  });
});

describe('Selection', () => {
  it('downloads into the directory of the local pane, which then lists the files', async () => {
    const device = new TestDevice();
    device.localFileSystem.tree.addDirectory('/documents/inbox');
    await renderWorkspace({ a: '123', b: '45', c: '' }, { device, viewport: 'tablet' });
    await pressElement('inbox');
    await chooseEntryAction('a', 'Select');
    await pressElement('b');
    await findElement('2 selected');

    await pressElement('Download to inbox');

    await expectRows('local', ['a', 'b']);
    expect(screen.queryByText('2 selected')).toBeNull();
  });

  it('selects and deletes only the rows on show', async () => {
    const { tree } = await renderWorkspace({ '.env': '', a: '', b: '' });
    await chooseToolbarItem('More', 'Select');
    await pressElement('Select all');
    await pressElement('Delete selected');
    expect((await answerDialog('Delete')).title).toBe('Delete 2 items?');
    await waitFor(() => expect(tree.listNames(HOME)).toEqual(['.env']));
  });
});
