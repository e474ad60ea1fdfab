import type { Browser } from 'playwright-core';

import { launchChromium } from '../../../dev/browser/launchChromium';
import { openPreviewPage, type PageOptions, type PreviewPage } from '../../../dev/browser/openPreviewPage';

/**
 * Call at the top of a test file under test/system/app. Returns a function that opens the app in
 * Chromium. A test fails if one of its pages logs a console error or throws.
 */
export function setUpPreview() {
  let browser: Browser;
  const openPages: PreviewPage[] = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });

  afterEach(async () => {
    const pages = openPages.splice(0);
    const errors = pages.flatMap((previewPage) => previewPage.errors);
    await Promise.all(pages.map(({ page }) => page.close()));
    expect(errors).toEqual([]);
  });

  afterAll(() => browser?.close());

  return async function openApp(options?: PageOptions) {
    const previewPage = await openPreviewPage(browser, process.env.TWINPORT_PREVIEW_URL!, options);
    openPages.push(previewPage);
    return previewPage.page;
  };
}
