import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { startWorkspace, waitForState } from '../../support/stores/startWorkspace';

const HOST = 'srv.example.test';
const HOME = '/home/deploy';

async function connectWorkspace(defaultRemotePath?: string) {
  const device = new FakeDevice();
  const { tree } = device.network.addServer(HOST);
  for (const name of ['logs/a', 'logs/old/b', 'notes.txt']) tree.addFile(`${HOME}/${name}`);
  tree.addDirectory(`${HOME}/empty`);
  tree.addSymlink(`${HOME}/link`, 'logs');
  device.trustHost(HOST);
  const profile = device.addProfile({ name: 'web', host: HOST, defaultRemotePath });
  const fixture = await startWorkspace(device, 'web');
  await fixture.core.connect('web');
  await waitForState(fixture.pane, ({ entries }) => entries);
  return { ...fixture, profile, tree };
}

/** Caches the listing of `path`, and returns to the home directory. */
async function visitDirectory(pane, path: string) {
  pane.getState().openDirectory(path);
  await waitForState(pane, ({ entries }) => entries);
  pane.getState().openDirectory(HOME);
}

it.each([
  [undefined, HOME],
  ['~/logs', `${HOME}/logs`],
  ['logs/', `${HOME}/logs`],
  ['/home', '/home'],
])('starts in the default remote path %s', async (defaultRemotePath, expectedPath) => {
  const { pane } = await connectWorkspace(defaultRemotePath);
  expect(pane.getState().path).toBe(expectedPath);
});

it('forgets the listings of a server when the profile points at another', async () => {
  const { core, pane, profile } = await connectWorkspace();
  core.profiles.setState({ profiles: [{ ...profile, host: 'other.example.test' }] });
  pane.getState().openDirectory(HOME);
  expect(pane.getState().entries).toBeNull();
});

it('forgets the listing of a renamed directory, whose name another may take', async () => {
  const { pane, workspace } = await connectWorkspace();
  const directory = pane.getState().rows.find(({ name }) => name === 'logs');
  await visitDirectory(pane, `${HOME}/logs`);
  await workspace.renameEntry('remote', directory, 'archive');
  pane.getState().openDirectory(`${HOME}/logs`);
  expect(pane.getState().entries).toBeNull();
});

describe('deletion', () => {
  it('forgets the listings of a deleted tree', async () => {
    const { answerDialog, deleteEntries, pane } = await connectWorkspace();
    await visitDirectory(pane, `${HOME}/logs/old`);
    await Promise.all([deleteEntries('logs'), answerDialog().then(() => answerDialog())]);
    pane.getState().openDirectory(`${HOME}/logs/old`);
    expect(pane.getState().entries).toBeNull();
  });

  it('counts the contents of every selected directory, but not through a link', async () => {
    const { answerDialog, deleteEntries, tree } = await connectWorkspace();
    const deletion = deleteEntries('logs', 'empty', 'link', 'notes.txt');
    expect((await answerDialog()).title).toBe('Delete 4 items?');
    expect((await answerDialog()).title).toBe('2 folders contain 3 items');
    await deletion;
    expect(tree.listNames(HOME)).toEqual([]);
  });

  it('says how much was deleted before a failure', async () => {
    const { answerDialog, deleteEntries, tree } = await connectWorkspace();
    tree.onOperation = (operation, path) => {
      if (operation === 'delete' && path === `${HOME}/logs`) throw new Error('Device or resource busy');
    };
    void deleteEntries('logs');
    await answerDialog();
    await answerDialog();
    expect((await answerDialog()).title).toBe('Stopped after deleting 3 items');
  });

  it('deletes nothing if the second confirmation is declined', async () => {
    const { answerDialog, deleteEntries, tree, pane } = await connectWorkspace();
    const deletion = deleteEntries('logs', 'notes.txt');
    await answerDialog();
    await answerDialog(false);
    await deletion;
    expect([`${HOME}/logs/old/b`, `${HOME}/notes.txt`].map((path) => tree.hasEntry(path))).toEqual([
      true,
      true,
    ]);
    expect(pane.getState().deletion).toBeNull();
  });

  it('deletes a link to a directory, and not its target', async () => {
    const { answerDialog, deleteEntries, tree } = await connectWorkspace();
    await Promise.all([deleteEntries('link'), answerDialog()]);
    expect(tree.hasEntry(`${HOME}/link`)).toBe(false);
    expect(tree.hasEntry(`${HOME}/logs/a`)).toBe(true);
  });

  it('keeps a file that appears in a directory after it was found empty', async () => {
    const { answerDialog, deleteEntries, tree } = await connectWorkspace();
    tree.onOperation = (operation) => {
      if (operation === 'delete') tree.addFile(`${HOME}/empty/late`);
    };
    void deleteEntries('empty');
    await answerDialog();
    expect((await answerDialog()).title).toBe('Could not delete “empty”');
    expect(tree.hasEntry(`${HOME}/empty/late`)).toBe(true);
  });

  it('does not delete a directory that has replaced the selected file', async () => {
    const { answerDialog, deleteEntries, tree } = await connectWorkspace();
    void deleteEntries('notes.txt');
    tree.removeNode(`${HOME}/notes.txt`);
    tree.addFile(`${HOME}/notes.txt/inner`);
    await answerDialog();
    expect((await answerDialog()).title).toBe('Could not delete “notes.txt”');
    expect(tree.hasEntry(`${HOME}/notes.txt/inner`)).toBe(true);
  });
});
