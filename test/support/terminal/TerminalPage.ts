import { setTimeout as sleep } from 'node:timers/promises';

import type { Browser, CDPSession, Page } from 'playwright-core';

import { TERMINAL_PAGE_HTML } from '../../../src/generated/terminalPage';
import type { SshTransport } from '../../../src/lib/ssh/SshTransport';
import {
  type PageEvent,
  type ShellState,
  TerminalController,
} from '../../../src/lib/terminal/TerminalController';

const WAIT_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 10;

const USER_AGENTS = {
  android: 'Mozilla/5.0 (Linux; Android 15; wv) AppleWebKit/537.36 Chrome/140.0.0.0 Mobile Safari/537.36',
  ios: 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Mobile/15E148',
};

export type PagePlatform = keyof typeof USER_AGENTS;

interface Point {
  x: number;
  y: number;
}

/** The production page in a phone-sized Chromium tab, wired to the production controller as the WebView is. */
export class TerminalPage {
  readonly events: PageEvent[] = [];
  readonly copiedTexts: string[] = [];
  shellState: ShellState = { type: 'starting' };
  readonly controller = new TerminalController({
    onShellState: (state) => (this.shellState = state),
    onPageEvent: (event) => this.events.push(event),
  });

  private constructor(
    readonly page: Page,
    readonly devTools: CDPSession,
  ) {}

  /** Resolves once a shell of `transport` runs and the page has the keyboard focus. */
  static async open(
    browser: Browser,
    transport: Pick<SshTransport, 'openShell'>,
    platform: PagePlatform = 'android',
  ): Promise<TerminalPage> {
    const viewport = { width: 390, height: 480 };
    const page = await browser.newPage({ viewport, hasTouch: true, userAgent: USER_AGENTS[platform] });
    const terminal = new TerminalPage(page, await page.context().newCDPSession(page));
    const { controller, devTools } = terminal;

    devTools.on('Runtime.bindingCalled', ({ payload }) => controller.handlePageMessage(payload));
    await devTools.send('Runtime.enable');
    await devTools.send('Runtime.addBinding', { name: 'postToApp' });
    await page.addInitScript('window.ReactNativeWebView = { postMessage: (message) => postToApp(message) }');
    const eventTarget = platform === 'android' ? 'document' : 'window';
    controller.attachPage({
      copyToClipboard: (text) => terminal.copiedTexts.push(text),
      postMessage(data) {
        const expression = `${eventTarget}.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data })}))`;
        // It rejects if the page closes or reloads meanwhile, and a WebView then drops the message too.
        devTools.send('Runtime.evaluate', { expression }).catch(() => {});
      },
    });
    controller.configurePage({ fontSize: 13, isScreenReaderEnabled: false });
    controller.setTransport(transport);

    await terminal.loadPage();
    await terminal.waitUntil(() => terminal.shellState.type !== 'starting');
    controller.postToPage({ type: 'setFocus', isFocused: true });
    await page.locator('.input-field:focus').waitFor({ state: 'attached' });
    return terminal;
  }

  async loadPage(): Promise<void> {
    await this.page.goto(`data:text/html;base64,${Buffer.from(TERMINAL_PAGE_HTML).toString('base64')}`);
  }

  async close(): Promise<void> {
    this.controller.dispose();
    await this.page.close();
  }

  /** Returns the rendered rows, joined by newlines and without trailing blanks. */
  async getScreenText(): Promise<string> {
    const rows = await this.page.locator('.xterm-rows > div').allTextContents();
    return rows
      .map((row) => row.replaceAll('\u00a0', ' ').trimEnd())
      .join('\n')
      .trimEnd();
  }

  async waitUntil(condition: () => unknown): Promise<void> {
    const deadline = Date.now() + WAIT_TIMEOUT_MS;
    while (!(await condition())) {
      if (Date.now() > deadline) {
        throw new Error(`Timed out waiting for ${condition}. Screen:\n${await this.getScreenText()}`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  /** Resolves with the match once the screen matches `pattern`. */
  async waitForText(pattern: RegExp): Promise<RegExpExecArray> {
    let match: RegExpExecArray | null = null;
    await this.waitUntil(async () => (match = pattern.exec(await this.getScreenText())));
    return match!;
  }

  /** Resolves with the first event of `type`, and removes it from `events`. */
  async takeEvent<Type extends PageEvent['type']>(type: Type): Promise<PageEvent & { type: Type }> {
    const findIndex = (): number => this.events.findIndex((event) => event.type === type);
    await this.waitUntil(() => findIndex() >= 0);
    return this.events.splice(findIndex(), 1)[0] as PageEvent & { type: Type };
  }

  /** Resolves with what the Copy action puts on the clipboard. */
  async copyText(): Promise<string> {
    this.controller.postToPage({ type: 'requestCopy' });
    await this.waitUntil(() => this.copiedTexts.length > 0);
    return this.copiedTexts.pop()!;
  }

  async typeLine(text: string): Promise<void> {
    await this.page.keyboard.insertText(text);
    await this.page.keyboard.press('Enter');
  }

  /** Returns the bounds of the last occurrence of `text`, which must have one style, on the screen. */
  async getTextBounds(text: string): Promise<Point & { width: number; height: number }> {
    return this.page
      .locator('.xterm-rows span', { hasText: text })
      .last()
      .evaluate((span, searchText) => {
        const range = document.createRange();
        const offset = span.textContent.lastIndexOf(searchText);
        range.setStart(span.firstChild!, offset);
        range.setEnd(span.firstChild!, offset + searchText.length);
        return range.getBoundingClientRect().toJSON();
      }, text);
  }

  async dispatchTouch(type: 'touchStart' | 'touchMove' | 'touchEnd', point?: Point): Promise<void> {
    await this.devTools.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [] });
  }

  /** Drags a finger from `start` to `end`. The first move is sent at once, so that no long press begins. */
  async swipe(start: Point, end: Point): Promise<void> {
    const stepCount = 5;
    const touches = [this.dispatchTouch('touchStart', start)];
    for (let step = 1; step <= stepCount; step++) {
      const x = start.x + ((end.x - start.x) * step) / stepCount;
      const y = start.y + ((end.y - start.y) * step) / stepCount;
      touches.push(this.dispatchTouch('touchMove', { x, y }));
      await Promise.all(touches);
    }
    await this.dispatchTouch('touchEnd');
  }
}
