import type { Browser, Page, ViewportSize } from 'playwright-core';

import type { StartOption } from '../startOptions';
import { VIEWPORTS } from './viewports';

const LOAD_TIMEOUT_MS = 120_000;

export interface PageOptions {
  startOptions?: StartOption[];
  viewport?: ViewportSize;
  deviceScaleFactor?: number;
}

export interface PreviewPage {
  page: Page;
  /** The console errors and uncaught exceptions so far. */
  errors: string[];
}

/** Opens the preview at `url` in a new browser context, and waits for the app's first screen. */
export async function openPreviewPage(
  browser: Browser,
  url: string,
  { startOptions = [], viewport = VIEWPORTS.phone, deviceScaleFactor }: PageOptions = {},
): Promise<PreviewPage> {
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  const errors: string[] = [];
  page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  // Metro's sockets stay unconnected, so that an edit to the source does not reload the page.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  try {
    await page.goto(`${url}/?${startOptions.join('&')}`, { timeout: LOAD_TIMEOUT_MS });
    await page.getByText('Connections').first().waitFor();
  } catch (error) {
    await page.close();
    throw new Error(`The preview did not load:\n${errors.join('\n')}`, { cause: error });
  }
  return { page, errors };
}
