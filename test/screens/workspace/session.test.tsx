import { act, screen, waitFor } from '@testing-library/react-native';

import { ConnError } from '@/lib/errors';

import { enterText, findElement, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { renderApp } from '../../support/app/renderApp';
import { chooseEntryAction, expectRows, HOME, renderWorkspace } from '../../support/app/renderWorkspace';
import { TestDevice } from '../../support/app/TestDevice';
import { renderTerminal } from '../../support/terminal/renderTerminal';

it('keeps the rows while disconnected, and refreshes them on Reconnect', async () => {
  const { server, tree } = await renderWorkspace({ a: '' });
  act(() => server.dropConnections());
  await findElement('Disconnected');
  await expectRows('remote', ['a']);

  tree.addFile(`${HOME}/b`);
  await pressElement('Reconnect');
  await expectRows('remote', ['a', 'b']);
});

it('keeps the connection and the path after the Workspace is left', async () => {
  const { server } = await renderWorkspace({ 'logs/a': '' });
  await pressElement('logs');
  await pressElement('Back');
  expect(server.connections.size).toBe(1);
  await pressElement('web-prod');
  await expectRows('remote', ['a']);
});

it('cancels a connection attempt when the Workspace is left', async () => {
  const device = new TestDevice();
  device.addTrustedProfile();
  device.server.latencyMs = 600_000;
  const transport = device.network.createTransport({ host: 'srv.example.test' });
  const disconnect = jest.spyOn(transport, 'disconnect');
  await renderApp({ device, services: { createTransport: () => transport } });
  await pressElement('web-prod');
  await findElement('Connecting to web-prod');

  await pressElement('Back');

  await waitFor(() => expect(disconnect).toHaveBeenCalled());
});

it('offers the terminal on a server without SFTP', async () => {
  const device = new TestDevice();
  const message = 'The server does not offer SFTP — files are unavailable';
  device.addTrustedProfile();
  device.server.tree.onOperation = () => Promise.reject(new ConnError('PROTOCOL', message, ''));
  await renderApp({ device });
  await pressElement('web-prod');
  await findElement(message);
  await pressElement('Open terminal');
  expect(await findElement('Hide terminal')).toBeOnTheScreen();
});

describe('leaving with an open terminal', () => {
  async function leaveWorkspace(answer: string) {
    await pressElement('Back');
    expect((await answerDialog(answer)).title).toBe('End the terminal too?');
  }

  beforeEach(async () => {
    await renderTerminal();
    await pressElement('Hide terminal');
  });

  it('stays on Cancel', async () => {
    await leaveWorkspace('Cancel');
    expect(screen.getByTestId('remote-pane')).toBeOnTheScreen();
  });

  it('asks again next time if the terminal was kept', async () => {
    await leaveWorkspace('Keep running');
    await pressElement('web-prod');
    await leaveWorkspace('Keep running');
  });

  it('does not ask again once the terminal was ended', async () => {
    await leaveWorkspace('End terminal');
    await pressElement('web-prod');
    await pressElement('Back');
    await waitFor(() => expect(screen.queryByTestId('remote-pane')).toBeNull());
  });
});

it('shows what changed while the terminal was open', async () => {
  const { server } = await renderTerminal();
  server.tree.addFile(`${HOME}/extracted`);
  await pressElement('Hide terminal');
  await expectRows('remote', ['extracted']);
});

it('keeps the panes of two servers apart', async () => {
  const device = new TestDevice();
  const otherTree = device.network.addServer('db.example.test').tree;
  otherTree.addFile(`${HOME}/shared.txt`);
  device.trustHost('db.example.test');
  device.addProfile({ name: 'db', host: 'db.example.test' });
  const { tree } = await renderWorkspace({ 'shared.txt': '' }, { device });
  await pressElement('Back');
  await pressElement('db');

  await chooseEntryAction('shared.txt', 'Delete');
  expect((await answerDialog('Delete')).message).toContain('from db.');
  await expectRows('remote', []);

  expect([tree.listNames(HOME), otherTree.listNames(HOME)]).toEqual([['shared.txt'], []]);
});

describe('editing the profile from above the Workspace', () => {
  async function openProfileEditor() {
    const app = await renderWorkspace({ 'old.txt': '' });
    app.server.failure = 'REFUSED';
    act(() => app.server.dropConnections());
    for (const name of ['Reconnect', 'Terminal', 'Edit connection']) await pressElement(name);
    return app;
  }

  it('drops the rows of the previous host', async () => {
    await openProfileEditor();
    await enterText('Host', 'other.example.test');
    await pressElement('Save');
    await waitFor(() => expect(screen.queryByText('old.txt', { hidden: true })).toBeNull());
  });

  it('returns to the list if the profile is deleted', async () => {
    await openProfileEditor();
    await pressElement('Delete connection');
    await answerDialog('Delete');
    expect(await findElement('No connections yet')).toBeOnTheScreen();
  });
});
