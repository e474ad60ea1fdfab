import { createHash } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { colors } from '../src/constants/theme';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/generated/terminalPage.ts');

/** Bundles `entryPath` with its imports and fonts. esbuild escapes `</script` and `</style` in the result. */
async function bundleEntry(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome90'],
    loader: { '.ttf': 'dataurl' },
  });
  return outputFiles.map((file) => file.text).join('');
}

/** Returns the terminal page as one HTML document that may run only its own script and load nothing. */
async function buildTerminalPage(): Promise<string> {
  const [script, style] = await Promise.all([
    bundleEntry('terminal/main.ts'),
    bundleEntry('terminal/page.css'),
  ]);
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
    // xterm writes its colours and cell sizes into style elements at run time.
    "style-src 'unsafe-inline'",
    'font-src data:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return [
    `<!doctype html><html lang="en" style="--background: ${colors.background}; --accent: ${colors.accent}">`,
    '<head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">',
    `<title>Terminal</title><style>${style}</style></head><body><script>${script}</script></body></html>`,
  ].join('');
}

/** Writes src/generated/terminalPage.ts, which exports the page as `TERMINAL_PAGE_HTML`. */
export async function generateTerminalPage(): Promise<void> {
  const html = await buildTerminalPage();
  await mkdir(path.dirname(OUTPUT_PATH), { recursive: true });
  await writeFile(OUTPUT_PATH, `export const TERMINAL_PAGE_HTML: string = ${JSON.stringify(html)};\n`);
}
