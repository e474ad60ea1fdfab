/** `npm run screenshots`: captures the scenes whose `AREA/NAME` matches a pattern. */
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import type { Browser, ViewportSize } from 'playwright-core';

import { getErrorMessage } from '../../src/lib/errors';
import { launchChromium } from '../browser/launchChromium';
import { openPreviewPage } from '../browser/openPreviewPage';
import { startPreviewServer } from '../browser/startPreviewServer';
import { VIEWPORTS } from '../browser/viewports';
import type { Scene } from './Scene';

const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const ACTION_TIMEOUT_MS = 20_000;
const ANIMATION_DURATION_MS = 600;
const USAGE = 'Usage: npm run screenshots -- DIRECTORY [PATTERN] [--phone-only] [--large-text]';

interface Display {
  viewport: ViewportSize;
  isLargeText: boolean;
}

function getDisplays({ isMain }: Scene, isPhoneOnly: boolean, isLargeText: boolean): Display[] {
  if (!isMain || isPhoneOnly) return [{ viewport: VIEWPORTS.phone, isLargeText }];
  const displays = Object.values(VIEWPORTS).map((viewport) => ({ viewport, isLargeText }));
  return isLargeText ? displays : [...displays, { viewport: VIEWPORTS.phone, isLargeText: true }];
}

function getFileName({ name }: Scene, { viewport, isLargeText }: Display): string {
  return `${name.replace('/', '-')}-${viewport.width}x${viewport.height}${isLargeText ? '-large-text' : ''}.png`;
}

/** Returns the scenes, each renamed to `AREA/NAME`. */
async function loadScenes(): Promise<Scene[]> {
  const allScenes: Scene[] = [];
  for (const fileName of await readdir(SCENE_DIRECTORY)) {
    const { scenes }: { scenes: Scene[] } = await import(
      pathToFileURL(path.join(SCENE_DIRECTORY, fileName)).href
    );
    allScenes.push(
      ...scenes.map((scene) => ({ ...scene, name: `${path.parse(fileName).name}/${scene.name}` })),
    );
  }
  return allScenes;
}

/** Saves the image even if the scene fails. Resolves with the errors of the scene and of the page. */
async function captureScene(
  browser: Browser,
  url: string,
  { startOptions = [], isErrorExpected, prepare }: Scene,
  { viewport, isLargeText }: Display,
  imagePath: string,
): Promise<string[]> {
  const { page, errors } = await openPreviewPage(browser, url, {
    startOptions: ['insets', ...startOptions, ...(isLargeText ? (['largeText'] as const) : [])],
    viewport,
    deviceScaleFactor: 2,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const failures = isErrorExpected ? [] : errors;
  await prepare?.(page).catch((error) => failures.push(getErrorMessage(error)));
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: imagePath });
  await page.close();
  return failures;
}

async function captureScenes(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      'phone-only': { type: 'boolean', default: false },
      'large-text': { type: 'boolean', default: false },
    },
  });
  const [outputDirectory, pattern = ''] = positionals;
  if (!outputDirectory) throw new Error(USAGE);
  const scenes = (await loadScenes()).filter(({ name }) => new RegExp(pattern).test(name));
  if (scenes.length === 0) throw new Error(`No scene matches "${pattern}"`);

  const browser = await launchChromium();
  const server = await startPreviewServer();
  try {
    for (const scene of scenes) {
      for (const display of getDisplays(scene, values['phone-only'], values['large-text'])) {
        const imagePath = path.join(outputDirectory, getFileName(scene, display));
        const errors = await captureScene(browser, server.url, scene, display, imagePath);
        console.log([errors.length > 0 ? `FAILED ${imagePath}` : imagePath, ...errors].join('\n  '));
        if (errors.length > 0) process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
    await server.stop();
  }
}

captureScenes().catch((error) => {
  console.error(getErrorMessage(error));
  process.exit(1);
});
