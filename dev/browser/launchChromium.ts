import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser at CHROMIUM_PATH, or else the Chromium on PATH. */
export function launchChromium(): Promise<Browser> {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = PROGRAM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  // In a process of its own, the terminal's iframe would ignore deviceScaleFactor.
  return chromium.launch({ executablePath, args: ['--disable-site-isolation-trials'] });
}
