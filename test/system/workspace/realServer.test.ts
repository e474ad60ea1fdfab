import { mkdirSync, readdirSync, statSync, symlinkSync, writeFileSync } from 'node:fs';

import { loadViewedFile } from '@/lib/files/loadViewedFile';
import type { SshTransport } from '@/lib/ssh/SshTransport';

import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { connectTransport } from '../../support/servers/connectTransport';
import {
  type OpenSshOptions,
  type OpenSshServer,
  startOpenSshServer,
} from '../../support/servers/startOpenSshServer';
import { startWorkspace, waitForState } from '../../support/stores/startWorkspace';

let server: OpenSshServer;
let transport: SshTransport;

/** Starts sshd, and a Workspace whose session is connected to it and has finished its first listing. */
async function connectWorkspace(addFiles: (homePath: string) => void = () => {}, options?: OpenSshOptions) {
  server = await startOpenSshServer(options);
  addFiles(server.homeDirectory);
  transport = await connectTransport(server);
  const fixture = await startWorkspace(new FakeDevice(), 'real');
  const session = { id: 'real', profile: { name: 'real' }, state: 'connected', transport };
  fixture.core.sessions.setState({ sessions: { real: session } });

  async function waitForRows() {
    return (await waitForState(fixture.pane, ({ isLoading }) => !isLoading)).rows;
  }
  await waitForRows();
  return { ...fixture, waitForRows, homePath: server.homeDirectory };
}

afterEach(async () => {
  transport?.disconnect();
  await server?.stop();
});

it('creates, renames and changes the mode of a directory in the home directory', async () => {
  const { workspace, waitForRows, homePath } = await connectWorkspace();
  await workspace.createDirectory('remote', homePath, 'logs2');
  await workspace.renameEntry('remote', (await waitForRows())[0], 'logs3');
  await workspace.changeMode((await waitForRows())[0], 0o2750);
  expect(await waitForRows()).toMatchObject([{ name: 'logs3', mode: 0o2750, owner: server.username }]);
  expect(statSync(`${homePath}/logs3`).mode & 0o7777).toBe(0o2750);
});

it('deletes a tree after two confirmations, and nothing that a link in it points to', async () => {
  const { answerDialog, deleteEntries, waitForRows, homePath } = await connectWorkspace((homePath) => {
    for (const name of ['kept', 'old/nested']) mkdirSync(`${homePath}/${name}`, { recursive: true });
    for (const name of ['kept/a', 'old/nested/b']) writeFileSync(`${homePath}/${name}`, '');
    symlinkSync('../kept', `${homePath}/old/link`);
  });
  const deletion = deleteEntries('old');
  await answerDialog();
  expect((await answerDialog()).title).toBe('“old” contains 3 items');
  await deletion;
  expect(await waitForRows()).toMatchObject([{ name: 'kept' }]);
  expect(readdirSync(`${homePath}/kept`)).toEqual(['a']);
});

it('reads the end of a large log', async () => {
  const { homePath } = await connectWorkspace((homePath) =>
    writeFileSync(`${homePath}/app.log`, `${'é line\n'.repeat(500_000)}last\n`),
  );
  const { document } = await loadViewedFile(transport, `${homePath}/app.log`);
  expect(new Set(document.text.split('\n'))).toEqual(new Set(['é line', 'last', '']));
});

it('reports a server without SFTP', async () => {
  const { pane } = await connectWorkspace(undefined, { sftpCommand: null });
  expect(pane.getState().error?.message).toContain('does not offer SFTP');
});
