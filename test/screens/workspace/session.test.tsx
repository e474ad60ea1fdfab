import { act, screen, waitFor } from '@testing-library/react-native';

import { ConnError } from '@/lib/errors';

import { findElement, pressElement } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { renderApp } from '../../support/app/renderApp';
import { expectRows, HOME, renderWorkspace } from '../../support/app/renderWorkspace';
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
