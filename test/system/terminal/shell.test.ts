import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import type { SshTransport } from '@/lib/ssh/SshTransport';

import { launchChromium } from '../../../dev/browser/launchChromium';
import { connectTransport } from '../../support/servers/connectTransport';
import { findProgram, runProgram } from '../../support/servers/programs';
import type { TestServer } from '../../support/servers/TestServer';
import { startBashServer } from '../../support/terminal/startBashServer';
import { TerminalPage } from '../../support/terminal/TerminalPage';

const PROMPT = /^\$$(?!\n)/m;

let browser: Browser;
let server: TestServer;
let transport: SshTransport;
let terminal: TerminalPage;

beforeAll(async () => {
  findProgram('vi', 'vim-tiny');
  findProgram('tmux', 'tmux');
  [browser, server] = await Promise.all([launchChromium(), startBashServer()]);
});
afterAll(() => Promise.all([browser.close(), server.stop()]));

beforeEach(async () => {
  transport = await connectTransport(server);
  terminal = await TerminalPage.open(browser, transport);
  await terminal.waitForText(PROMPT);
});
afterEach(async () => {
  await terminal.close();
  transport.disconnect();
});

let commandCount = 0;

/** Runs `command`, waits for the next prompt, and returns the command's one line of output. */
async function readCommandOutput(command: string) {
  const marker = `result${++commandCount}`;
  await terminal.typeLine(`echo "${marker}" "$(${command})"`);
  return (await terminal.waitForText(new RegExp(`^${marker} (.*)\n\\$$`, 'm')))[1];
}

async function getRenderedRowCount() {
  return terminal.page.locator('.xterm-rows > div').count();
}

async function readPtySize() {
  const [rows, cols] = (await readCommandOutput('stty size')).split(' ').map(Number);
  return { rows, cols };
}

test('the shell runs on an xterm-256color PTY', async () => {
  expect(await readCommandOutput('echo $TERM')).toBe('xterm-256color');
});

test('vi saves a file that was edited with the key bar', async () => {
  await terminal.typeLine('vi -N -u NONE note.txt');
  await terminal.waitForText(/^~$/m);
  await terminal.page.keyboard.type('ifirst\nthird');
  terminal.controller.postToPage({ type: 'pressKey', key: 'ArrowUp' });
  terminal.controller.postToPage({ type: 'pressKey', key: 'Enter' });
  await terminal.waitForText(/^first\n\nthird/);
  await terminal.page.keyboard.type('second');
  await terminal.page.keyboard.press('Escape');
  await terminal.typeLine(':wq');
  await terminal.waitForText(PROMPT);
  expect(await readFile(path.join(server.homeDirectory, 'note.txt'), 'utf8')).toBe('first\nsecond\nthird\n');
});

test.each([
  ['a rotation', () => terminal.page.setViewportSize({ width: 844, height: 200 })],
  ['a smaller font', () => terminal.controller.configurePage({ fontSize: 9, isScreenReaderEnabled: false })],
])('stty size follows %s', async (_, resize) => {
  const initialSize = await readPtySize();
  await resize();
  await terminal.waitUntil(async () => (await getRenderedRowCount()) !== initialSize.rows);
  const size = await readPtySize();
  expect(size.rows).toBe(await getRenderedRowCount());
  expect(size.cols).toBeGreaterThan(initialSize.cols);
});

test('a character whose UTF-8 bytes arrive in separate chunks is drawn whole', async () => {
  await terminal.typeLine(String.raw`printf 'a\342\202'; read -s; printf '\254b\n'`);
  await terminal.waitForText(/^a$/m);
  await terminal.page.keyboard.press('Enter');
  expect((await terminal.waitForText(/^a.*b$/m))[0]).toBe('a€b');
});

test('a wide character takes two cells', async () => {
  await writeFile(path.join(server.homeDirectory, 'wide.txt'), '日本😀X\n123456Y\n');
  await terminal.typeLine('cat wide.txt');
  await terminal.waitForText(/^日本😀X\n123456Y$/m);
  const [afterWideText, afterDigits] = await Promise.all(
    ['X', 'Y'].map((text) => terminal.getTextBounds(text)),
  );
  expect(Math.abs(afterWideText.x - afterDigits.x)).toBeLessThan(1);
});

test('a swipe scrolls back, and typing returns to the prompt', async () => {
  await terminal.typeLine('seq 500');
  await terminal.waitForText(/500\n\$$/);
  const getTopLine = async () => parseInt(await terminal.getScreenText());
  const initialTopLine = await getTopLine();
  await terminal.swipe({ x: 200, y: 100 }, { x: 200, y: 400 });
  await terminal.waitUntil(async () => (await getTopLine()) < initialTopLine - 10);
  await terminal.page.touchscreen.tap(200, 200);
  expect(await readCommandOutput('echo back')).toBe('back');
});

test('Ctrl-C from the key bar interrupts a flood', async () => {
  await terminal.typeLine('yes');
  await terminal.waitForText(/^(y\n){20}/);
  terminal.controller.postToPage({ type: 'toggleModifier', modifier: 'isCtrl' });
  terminal.controller.postToPage({ type: 'typeText', text: 'c' });
  await terminal.waitForText(PROMPT);
  expect(await readCommandOutput('echo $?')).toBe('130');
});

test('no line of a flood is lost without Ctrl-C', async () => {
  await terminal.typeLine('seq 300000');
  await terminal.waitForText(/300000\n\$$/);
  terminal.controller.postToPage({ type: 'selectAll' });
  const lines = (await terminal.copyText()).split('\n').slice(-10_001, -1);
  expect(lines).toEqual(Array.from({ length: 10_000 }, (_, index) => String(290_001 + index)));
});

describe('tmux', () => {
  beforeEach(async () => {
    await terminal.typeLine('tmux -S tmux.socket -f /dev/null set -g mouse on \\; new sh');
    await terminal.waitForText(/\[0\] /);
  });
  afterEach(async () => {
    await runProgram('tmux', ['-S', path.join(server.homeDirectory, 'tmux.socket'), 'kill-server']);
  });

  test('splits its window on a latched Ctrl-B', async () => {
    terminal.controller.postToPage({ type: 'toggleModifier', modifier: 'isCtrl' });
    await terminal.takeEvent('modifiersChanged');
    await terminal.page.keyboard.type('b%');
    await terminal.waitForText(/│/);
    await terminal.typeLine('echo pane$TMUX_PANE');
    expect((await terminal.waitForText(/│pane%(\d)/))[1]).toBe('1');
  });

  test('scrolls its own history on a swipe', async () => {
    await terminal.typeLine('seq 500');
    await terminal.waitForText(/^500$/m);
    await terminal.swipe({ x: 200, y: 100 }, { x: 200, y: 300 });
    expect(Number((await terminal.waitForText(/\[([1-9]\d*)\/\d+\]/))[1])).toBeGreaterThan(0);
  });
});

describe('opening a directory', () => {
  const HOSTILE_NAME = `it's "$(touch x)" \`id\` \\ !! %s é\t\x03\x1b[A\n`;

  test.each(['plain $HOME; name', HOSTILE_NAME])('enters %j', async (name) => {
    const directoryPath = path.join(server.homeDirectory, name);
    await mkdir(directoryPath);
    await writeFile(path.join(directoryPath, 'marker'), 'found');
    terminal.controller.changeDirectory(directoryPath);
    await terminal.waitForText(/cd [^]*\n\$$/);
    expect(await readCommandOutput('cat marker')).toBe('found');
  });

  test('works at the prompt of a shell that was used', async () => {
    await readCommandOutput('echo used');
    terminal.controller.changeDirectory('/usr');
    await terminal.waitForText(/cd '\/usr'\n\$$/);
    expect(await readCommandOutput('pwd')).toBe('/usr');
  });

  test.each([
    ['a full-screen program', 'vi -u NONE\n', /^~$/m],
    ['a running command', 'echo started; cat\n', /^started$/m],
    ['a half-typed command', 'ls -d ', /ls -d/],
    ['a continued command', 'ls -d \\\n', /^>$/m],
  ])('is declined during %s', async (_, input, pattern) => {
    await terminal.page.keyboard.type(input);
    await terminal.waitForText(pattern);
    terminal.controller.changeDirectory('/usr');
    expect((await terminal.takeEvent('commandDeclined')).isShellUnused).toBe(false);
    expect(await terminal.getScreenText()).not.toContain('/usr');
  });

  test('works in a new shell', async () => {
    terminal.controller.restartShell('/usr');
    await terminal.waitForText(/cd '\/usr'\n\$$/);
    expect(await readCommandOutput('pwd')).toBe('/usr');
  });
});

test('an exit is reported with its code', async () => {
  await terminal.typeLine('exit 3');
  await terminal.waitUntil(() => terminal.shellState.type !== 'running');
  expect(terminal.shellState).toEqual({ type: 'exited', exitCode: 3 });
});

test('a reconnect from inside vi returns to the earlier output and a usable prompt', async () => {
  await readCommandOutput('echo earlier');
  await terminal.typeLine('vi -u NONE');
  await terminal.waitForText(/^~$/m);
  transport.disconnect();
  await terminal.waitUntil(() => terminal.shellState.type === 'connectionLost');
  transport = await connectTransport(server);
  terminal.controller.setTransport(transport);
  await terminal.waitForText(/ earlier\n\$ vi -u NONE\n\n\$$/);
  expect(await readCommandOutput('echo later')).toBe('later');
});
