import type { Browser } from 'playwright-core';

import type { ShellListener } from '@/lib/ssh/SshTransport';

import { launchChromium } from '../../../dev/browser/launchChromium';
import { type PagePlatform, TerminalPage } from '../../support/terminal/TerminalPage';

let browser: Browser;
let terminal: TerminalPage;
let shellListener: ShellListener;
let inputChunks: Uint8Array[];

beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());
afterEach(() => terminal.close());

/** Opens the page on a shell that records its input, so that each byte can be checked. */
async function openPage(platform?: PagePlatform) {
  inputChunks = [];
  const openShell = async (_cols: number, _rows: number, listener: ShellListener) => {
    shellListener = listener;
    return {
      write: (bytes: Uint8Array) => inputChunks.push(bytes),
      resize() {},
      pause() {},
      resume() {},
      close() {},
    };
  };
  terminal = await TerminalPage.open(browser, { openShell }, platform);
}

async function printOutput(text: string) {
  shellListener.onData(Buffer.from(`${text}\r\nprinted`));
  await terminal.waitForText(/printed$/);
}

/** Returns all input so far. A final marker shows that nothing is still on its way. */
async function readInput() {
  const getText = () => Buffer.concat(inputChunks).toString();
  terminal.controller.postToPage({ type: 'typeText', text: '§' });
  await terminal.waitUntil(() => getText().endsWith('§'));
  return getText().slice(0, -1);
}

async function pressKeys(...keys: string[]) {
  for (const key of keys) await terminal.page.keyboard.press(key);
}

async function composeText(...steps: string[]) {
  for (const text of steps) {
    const caretIndex = text.length;
    await terminal.devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: caretIndex,
      selectionEnd: caretIndex,
    });
  }
}

describe.each(['android', 'ios'] as const)('typing on %s', (platform) => {
  beforeEach(() => openPage(platform));

  test('sends each key of a hardware keyboard once', async () => {
    await terminal.page.keyboard.type('ls  -A');
    await pressKeys('Backspace', 'Tab', 'Control+a', 'ArrowUp', 'Shift+Tab', 'F5', 'Escape', 'Enter');
    expect(await readInput()).toBe('ls  -A\x7f\t\x01\x1b[A\x1b[Z\x1b[15~\x1b\r');
  });

  test('sends text that arrives without key events, as from an on-screen keyboard', async () => {
    for (const text of ['c', 'd', ' ', 'é', '😀', '\n']) await terminal.page.keyboard.insertText(text);
    expect(await readInput()).toBe('cd é😀\r');
  });

  test('sends a composed word once, when it is committed', async () => {
    await composeText('に', 'にほ', 'にほん');
    expect(inputChunks).toEqual([]);
    await terminal.page.keyboard.insertText('日本');
    expect(await readInput()).toBe('日本');
  });

  test('keeps sending Backspace when nothing was typed', async () => {
    await pressKeys(...Array(10).fill('Backspace'));
    expect(await readInput()).toBe('\x7f'.repeat(10));
  });
});

describe('keys', () => {
  beforeEach(() => openPage());

  test('a word that Gboard composes again is not repeated', async () => {
    await terminal.page.keyboard.insertText('git');
    const end = (await terminal.page.locator('.input-field').inputValue()).length;
    const recomposition = {
      selectionStart: 3,
      selectionEnd: 3,
      replacementStart: end - 3,
      replacementEnd: end,
    };
    await terminal.devTools.send('Input.imeSetComposition', { text: 'git', ...recomposition });
    await terminal.page.keyboard.insertText('gitk');
    expect(await readInput()).toBe('gitk');
  });

  test('a key of the key bar follows the text that is being composed', async () => {
    await composeText('ec');
    terminal.controller.postToPage({ type: 'pressKey', key: 'Tab' });
    expect(await readInput()).toBe('ec\t');
  });

  test.each([
    ['isCtrl', '\x03c'],
    ['isAlt', '\x1bcc'],
  ] as const)('latched %s applies to the next character only', async (modifier, expected) => {
    terminal.controller.postToPage({ type: 'toggleModifier', modifier });
    expect((await terminal.takeEvent('modifiersChanged')).modifiers[modifier]).toBe(true);
    await terminal.page.keyboard.type('cc');
    expect((await terminal.takeEvent('modifiersChanged')).modifiers[modifier]).toBe(false);
    expect(await readInput()).toBe(expected);
  });

  test('arrows follow application cursor mode', async () => {
    terminal.controller.postToPage({ type: 'pressKey', key: 'ArrowUp' });
    await printOutput('\x1b[?1h');
    terminal.controller.postToPage({ type: 'pressKey', key: 'ArrowUp' });
    expect(await readInput()).toBe('\x1b[A\x1bOA');
  });

  test('a tap focuses the input field', async () => {
    terminal.controller.postToPage({ type: 'setFocus', isFocused: false });
    await terminal.page.locator('.input-field:not(:focus)').waitFor({ state: 'attached' });
    await terminal.page.touchscreen.tap(200, 200);
    await terminal.page.keyboard.type('a');
    expect(await readInput()).toBe('a');
  });
});

describe('pasting', () => {
  beforeEach(() => openPage());

  test('cannot end the bracket', async () => {
    await printOutput('\x1b[?2004h');
    terminal.controller.postToPage({ type: 'paste', text: 'a\x1b[201~\nb\x9b201~', isConfirmed: false });
    expect(await readInput()).toBe('\x1b[200~a[201~\rb201~\x1b[201~');
  });

  test('asks before several lines if bracketed paste is off', async () => {
    terminal.controller.postToPage({ type: 'paste', text: 'a\nb', isConfirmed: false });
    const { text } = await terminal.takeEvent('pasteNeedsConfirmation');
    expect(inputChunks).toEqual([]);
    terminal.controller.postToPage({ type: 'paste', text, isConfirmed: true });
    expect(await readInput()).toBe('a\rb');
  });

  test("asks about several lines from the keyboard's clipboard panel too", async () => {
    await terminal.page.keyboard.insertText('a\nb');
    expect((await terminal.takeEvent('pasteNeedsConfirmation')).text).toBe('a\nb');
    expect(await readInput()).toBe('');
  });
});

describe('output', () => {
  beforeEach(() => openPage());

  test('is shown as text, never run', async () => {
    const text = `"});</script><img src=x onerror=alert(1)>`;
    await printOutput(text);
    expect(await terminal.getScreenText()).toContain(text);
  });

  test('cannot read or write the clipboard', async () => {
    await printOutput(`\x1b]52;c;${btoa('text')}\x07\x1b]52;c;?\x07`);
    expect(await readInput()).toBe('');
    expect(terminal.copiedTexts).toEqual([]);
  });

  test('keeps 10,000 lines of scrollback', async () => {
    await printOutput(Array.from({ length: 12_000 }, (_, index) => index).join('\r\n'));
    const rowCount = (await terminal.getScreenText()).split('\n').length;
    terminal.controller.postToPage({ type: 'selectAll' });
    expect((await terminal.copyText()).split('\n')).toHaveLength(10_000 + rowCount);
  });

  test('returns after the page is reloaded, without answering its queries again', async () => {
    await printOutput('\x1b[cbefore');
    await terminal.waitUntil(() => inputChunks.length === 1);
    inputChunks = [];
    await terminal.loadPage();
    await terminal.waitForText(/^before\nprinted$/);
    expect(await readInput()).toBe('');
  });
});

describe('a change of directory', () => {
  async function printPrompt(prompt: string) {
    shellListener.onData(Buffer.from(`\r\n\x1b[?2004h${prompt} `));
    await terminal.waitUntil(async () =>
      (await terminal.getScreenText()).replaceAll('\n', '').endsWith(prompt),
    );
  }

  async function requestDirectory() {
    terminal.controller.changeDirectory('/usr');
    await terminal.waitUntil(
      () =>
        Buffer.concat(inputChunks).includes('cd') ||
        terminal.events.some(({ type }) => type === 'commandDeclined'),
    );
  }

  test('does not answer a question of the login', async () => {
    await openPage();
    await printPrompt('Current password:');
    await requestDirectory();
    expect(await readInput()).toBe('');
  });

  test('is typed at a prompt that has wrapped', async () => {
    await openPage();
    await printPrompt('deploy@srv:~$');
    await terminal.typeLine('');
    await printPrompt(`deploy@srv:${'/long'.repeat(12)}$`);
    await requestDirectory();
    expect(await readInput()).toBe("\rcd '/usr'\r");
  });

  test('is not typed into a program that has a line editor of its own', async () => {
    await openPage();
    await printPrompt('deploy@srv:~$');
    await terminal.typeLine('psql');
    await printPrompt('shop=#');
    await requestDirectory();
    expect(await readInput()).toBe('psql\r');
  });
});

test('the page refuses to load or run anything else', async () => {
  await openPage();
  const results = await terminal.page.evaluate(`(async () => {
    const script = Object.assign(document.createElement('script'), { text: 'document.title = "changed"' });
    document.body.append(script);
    return [document.title, await fetch('data:,text').then(() => 'loaded', () => 'refused')];
  })()`);
  expect(results).toEqual(['Terminal', 'refused']);
});

describe('touch', () => {
  beforeEach(() => openPage());

  async function getCentre(text: string) {
    const { x, y, width, height } = await terminal.getTextBounds(text);
    return { x: x + width / 2, y: y + height / 2 };
  }

  async function longPress(text: string) {
    await terminal.dispatchTouch('touchStart', await getCentre(text));
    await terminal.waitUntil(() => terminal.page.locator('.selection-handle.end').isVisible());
  }

  test('a long press selects a word', async () => {
    await printOutput('see /var/log/app.log now');
    await longPress('app');
    await terminal.dispatchTouch('touchEnd');
    expect((await terminal.takeEvent('selectionChanged')).hasSelection).toBe(true);
    expect(await terminal.copyText()).toBe('/var/log/app.log');
  });

  test('a drag after the long press extends the selection', async () => {
    await printOutput('one two\r\nthree four5 six');
    await longPress('two');
    await terminal.dispatchTouch('touchMove', await getCentre('5'));
    await terminal.dispatchTouch('touchEnd');
    expect(await terminal.copyText()).toBe('two\nthree four5');
  });

  test('a handle moves the end of the selection', async () => {
    await printOutput('one two three four');
    await longPress('two');
    await terminal.dispatchTouch('touchEnd');
    const handle = (await terminal.page.locator('.selection-handle.end').boundingBox())!;
    const start = { x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 };
    const { width } = await terminal.getTextBounds(' three');
    await terminal.swipe(start, { x: start.x + width, y: start.y });
    expect(await terminal.copyText()).toBe('two three');
  });

  test('copy without a selection takes the screen', async () => {
    await printOutput('one two');
    expect(await terminal.copyText()).toBe('one two\nprinted');
  });

  test('a swipe in the alternate screen sends arrows', async () => {
    await printOutput('\x1b[?1049h');
    await terminal.swipe({ x: 200, y: 300 }, { x: 200, y: 200 });
    expect(await readInput()).toMatch(/^(\x1b\[B)+/);
  });

  test('a tap is a click for a program that tracks the mouse', async () => {
    await printOutput('\x1b[?1000;1006h  X');
    const { x, y } = await getCentre('X');
    await terminal.page.touchscreen.tap(x, y);
    expect(await readInput()).toBe('\x1b[<0;3;1M\x1b[<0;3;1m');
  });
});
