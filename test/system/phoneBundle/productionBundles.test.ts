import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo';

const EXPORT_TIMEOUT_MS = 600_000;

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'twinport-export-'));
  await runExpo([
    'export',
    ...['--platform', 'ios', '--platform', 'android', '--no-bytecode', '--no-minify', '--source-maps'],
    ...['--output-dir', outputDirectory],
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

/** Returns the path of each module in the bundle of `platform`, such as `/src/App.tsx`. */
async function readModulePaths(platform: string): Promise<string[]> {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(mapNames.map((name) => readFile(path.join(bundleDirectory, name), 'utf8')));
  return maps.flatMap((map) => JSON.parse(map).sources);
}

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let modulePaths: string[];

  beforeAll(async () => {
    modulePaths = await readModulePaths(platform);
  });

  it.each([
    '/src/App.tsx',
    '/src/polyfills/node/crypto.ts',
    '/node_modules/ssh2/lib/client.js',
    '/node_modules/react-native-quick-crypto/src/index.ts',
    '/node_modules/react-native-tcp-socket/src/Socket.js',
  ])('contains %s', (modulePath) => {
    expect(modulePaths).toContain(modulePath);
  });

  it('contains nothing from dev/, test/ or bench/', () => {
    expect(modulePaths.filter((modulePath) => /^\/(dev|test|bench)\//.test(modulePath))).toEqual([]);
  });

  it('contains neither the slow `buffer` package nor the timer-based `process` package', () => {
    const slowPackagePattern = /\/node_modules\/(buffer|process)\//;
    expect(modulePaths.filter((modulePath) => slowPackagePattern.test(modulePath))).toEqual([]);
  });
});
