import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { findFreePort } from '../findFreePort';

const POLL_INTERVAL_MS = 250;
const START_TIMEOUT_MS = 120_000;

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Resolves with the page's HTML, or with null while the server does not answer. */
function fetchPage(url: string): Promise<string | null> {
  return fetch(url).then(
    (response) => response.text(),
    () => null,
  );
}

/** Builds the bundle, so that no page load has to wait for it. */
async function buildBundle(url: string, html: string): Promise<void> {
  const [, bundlePath = ''] = /<script src="([^"]+)"/.exec(html) ?? [];
  const response = await fetch(new URL(bundlePath, url));
  const text = await response.text();
  if (!response.ok) throw new Error(`The preview does not bundle: ${JSON.parse(text).message}`);
}

/** Runs `npm run dev` on a free port, or reuses the preview at the URL in TWINPORT_PREVIEW_URL. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const runningUrl = process.env.TWINPORT_PREVIEW_URL;
  if (runningUrl) return { url: runningUrl, stop: async () => {} };

  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', '--port', String(port)], {
    cwd: path.resolve(__dirname, '../..'),
    stdio: ['ignore', 'ignore', 'inherit'],
    // Jest sets NODE_ENV to "test", and CI turns off the file watcher.
    env: { ...process.env, NODE_ENV: 'development', BROWSER: 'none', CI: '1' },
  });
  const exit = once(child, 'exit');
  const stop = async (): Promise<void> => {
    child.kill();
    await exit;
  };

  try {
    const deadline = Date.now() + START_TIMEOUT_MS;
    let html: string | null;
    while ((html = await fetchPage(url)) === null) {
      if (child.exitCode !== null || Date.now() > deadline)
        throw new Error(`The preview did not start at ${url}`);
      await waitForDelay(POLL_INTERVAL_MS);
    }
    await buildBundle(url, html);
  } catch (error) {
    await stop();
    throw error;
  }
  return { url, stop };
}
