import { setImmediate as flushPromises } from 'node:timers/promises';

import { ConnError } from '@/lib/errors';
import type { Shell, ShellListener } from '@/lib/ssh/SshTransport';
import type { AppMessage, PageMessage } from '@/lib/terminal/messages';
import { type ShellState, TerminalController } from '@/lib/terminal/TerminalController';

/** A transport whose `openShell` stays pending until the test accepts or refuses the request. */
function createTransport() {
  const shell = {
    write: jest.fn(),
    resize: jest.fn(),
    pause: jest.fn(),
    resume: jest.fn(),
    close: jest.fn(),
  };
  let request: { listener: ShellListener; resolve(shell: Shell): void; reject(error: Error): void };
  return {
    shell,
    openShell: jest.fn(
      (_cols: number, _rows: number, listener: ShellListener) =>
        new Promise<Shell>((resolve, reject) => (request = { listener, resolve, reject })),
    ),
    getListener: () => request.listener,
    acceptShell: () => flushPromises(request.resolve(shell)),
    refuseShell: (error: Error) => flushPromises(request.reject(error)),
  };
}

function createController() {
  const states: ShellState[] = [];
  const appMessages: AppMessage[] = [];
  const controller = new TerminalController({
    onShellState: (state) => states.push(state),
    onPageEvent() {},
  });
  controller.attachPage({ postMessage: (json) => appMessages.push(JSON.parse(json)), copyToClipboard() {} });
  const sendFromPage = (message: PageMessage) => controller.handlePageMessage(JSON.stringify(message));
  sendFromPage({ type: 'loaded' });
  return {
    controller,
    appMessages,
    sendFromPage,
    transport: createTransport(),
    getState: () => states.at(-1),
  };
}

function createStartingController() {
  const context = createController();
  context.sendFromPage({ type: 'resize', size: { cols: 50, rows: 30 } });
  context.controller.setTransport(context.transport);
  return context;
}

async function createRunningController() {
  const context = createStartingController();
  await context.transport.acceptShell();
  return context;
}

test('opens the shell only once the size is known', () => {
  const { controller, transport, sendFromPage } = createController();
  controller.setTransport(transport);
  expect(transport.openShell).not.toHaveBeenCalled();
  sendFromPage({ type: 'resize', size: { cols: 50, rows: 30 } });
  expect(transport.openShell.mock.calls).toEqual([[50, 30, expect.anything()]]);
});

test('applies a resize that happened while the shell was opening', async () => {
  const { transport, sendFromPage } = createStartingController();
  sendFromPage({ type: 'resize', size: { cols: 50, rows: 12 } });
  await transport.acceptShell();
  expect(transport.shell.resize.mock.calls).toEqual([[50, 12]]);
});

test('delivers what was typed while the shell was opening', async () => {
  const { transport, sendFromPage } = createStartingController();
  sendFromPage({ type: 'input', base64: btoa('l') });
  await transport.acceptShell();
  expect(transport.shell.write.mock.calls).toEqual([[Uint8Array.of(0x6c)]]);
});

test('does not deliver what was typed while disconnected to the next shell', async () => {
  const { controller, sendFromPage } = await createRunningController();
  controller.setTransport(null);
  sendFromPage({ type: 'input', base64: btoa('rm -r .\r') });
  const nextTransport = createTransport();
  controller.setTransport(nextTransport);
  await nextTransport.acceptShell();
  expect(nextTransport.shell.write).not.toHaveBeenCalled();
});

test('ignores the output and end of a superseded shell', async () => {
  const { controller, transport, appMessages, getState } = await createRunningController();
  const nextTransport = createTransport();
  controller.setTransport(nextTransport);
  await nextTransport.acceptShell();
  transport.getListener().onData(Buffer.from('stale'));
  transport.getListener().onEnd({ type: 'connectionLost' });
  expect(getState()).toEqual({ type: 'running' });
  expect(appMessages.map(({ type }) => type)).not.toContain('output');
});

test('closes a shell that opens after the terminal was ended', async () => {
  const { controller, transport } = createStartingController();
  controller.dispose();
  await transport.acceptShell();
  expect(transport.shell.close).toHaveBeenCalledTimes(1);
});

test('does not restart an exited shell on a resize', async () => {
  const { transport, sendFromPage, getState } = await createRunningController();
  transport.getListener().onEnd({ type: 'exited', exitCode: 3 });
  sendFromPage({ type: 'resize', size: { cols: 90, rows: 10 } });
  expect(getState()).toEqual({ type: 'exited', exitCode: 3 });
  expect(transport.openShell).toHaveBeenCalledTimes(1);
});

test.each([
  ['PROTOCOL', 'refused'],
  ['NETWORK_LOST', 'connectionLost'],
] as const)('reports a %s failure to open the shell as %s', async (code, expectedType) => {
  const { transport, getState } = createStartingController();
  await transport.refuseShell(new ConnError(code, 'No shell', ''));
  expect(getState()?.type).toBe(expectedType);
});

test('holds a directory change until the shell runs', async () => {
  const { controller, transport, appMessages } = createStartingController();
  controller.changeDirectory('/srv');
  expect(appMessages.at(-1)).toEqual({ type: 'prepareForShell' });
  await transport.acceptShell();
  expect(appMessages.at(-1)).toEqual({ type: 'runCommand', command: "cd '/srv'" });
});

test('configures and restores a page that reloads', async () => {
  const { controller, transport, appMessages, sendFromPage } = await createRunningController();
  const options = { fontSize: 15, isScreenReaderEnabled: false };
  controller.configurePage(options);
  transport.getListener().onData(Buffer.from('$ '));
  appMessages.length = 0;
  sendFromPage({ type: 'loaded' });
  expect(appMessages).toEqual([
    { type: 'configure', options },
    { type: 'restore', base64: btoa('$ ') },
  ]);
});
