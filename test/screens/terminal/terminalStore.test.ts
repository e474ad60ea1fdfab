import { setImmediate as flushPromises } from 'node:timers/promises';

import type { AppMessage, PageMessage } from '@/lib/terminal/messages';
import { createCoreStores, loadCoreStores } from '@/stores/createCoreStores';
import { createTerminalStore } from '@/stores/terminalStore';

import { TestDevice } from '../../support/app/TestDevice';

async function openConnectedTerminal(directoryPath?: string) {
  const device = new TestDevice();
  const profile = device.addTrustedProfile();
  const core = createCoreStores(device.startProcess().services);
  await loadCoreStores(core);
  const store = createTerminalStore(core);
  const isConnected = core.sessions.getState().connect(profile.id);
  store.getState().openTerminal(profile.id, directoryPath);

  const { controller } = store.getState().terminals[profile.id];
  const appMessages: AppMessage[] = [];
  const sendFromPage = (message: PageMessage) => controller.handlePageMessage(JSON.stringify(message));
  controller.attachPage({ postMessage: (json) => appMessages.push(JSON.parse(json)), copyToClipboard() {} });
  sendFromPage({ type: 'loaded' });
  sendFromPage({ type: 'resize', size: { cols: 80, rows: 24 } });
  await isConnected;
  await flushPromises();
  return {
    core,
    profile,
    server: device.server,
    actions: store.getState(),
    sendFromPage,
    getMessages: (type: AppMessage['type']) => appMessages.filter((message) => message.type === type),
  };
}

test('a directory that was requested while connecting is entered once the shell runs', async () => {
  const { getMessages } = await openConnectedTerminal('/var/www');
  expect(getMessages('runCommand')).toEqual([{ type: 'runCommand', command: "cd '/var/www'" }]);
});

test.each([
  ['confirm', 2],
  [null, 1],
])('a busy shell is replaced only if the user agrees (answer %s)', async (answer, expectedShellCount) => {
  const { core, sendFromPage, getMessages } = await openConnectedTerminal('/var/www');
  sendFromPage({ type: 'commandDeclined', isShellUnused: false });
  core.dialogs.getState().queue[0].respond(answer);
  await flushPromises();
  expect(getMessages('prepareForShell')).toHaveLength(expectedShellCount);
  expect(getMessages('runCommand')).toHaveLength(expectedShellCount);
});

test('hiding a terminal whose shell has exited discards it', async () => {
  const { actions, profile, sendFromPage } = await openConnectedTerminal();
  sendFromPage({ type: 'input', base64: btoa('exit\r') });
  await flushPromises();
  actions.hideTerminal();
  expect(actions.hasTerminal(profile.id)).toBe(false);
});

test('a hidden terminal outlasts a lost connection', async () => {
  const { actions, profile, server } = await openConnectedTerminal();
  actions.hideTerminal();
  server.dropConnections();
  await flushPromises();
  expect(actions.hasTerminal(profile.id)).toBe(true);
});

test('a hidden terminal ends when the user disconnects', async () => {
  const { core, actions, profile } = await openConnectedTerminal();
  actions.hideTerminal();
  core.sessions.getState().disconnect(profile.id);
  expect(actions.hasTerminal(profile.id)).toBe(false);
});

test('a terminal ends when its profile is deleted', async () => {
  const { core, actions, profile } = await openConnectedTerminal();
  await core.profiles.getState().deleteProfile(profile.id);
  expect(actions.hasTerminal(profile.id)).toBe(false);
});

test('an oversized paste is refused', async () => {
  const { core, actions, profile, getMessages } = await openConnectedTerminal();
  actions.pasteText(profile.id, 'a'.repeat(1_000_001));
  expect(getMessages('paste')).toEqual([]);
  expect(core.toasts.getState().toast?.tone).toBe('error');
});
