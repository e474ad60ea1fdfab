/** `npm run dev [-- --port PORT]`: serves the app to a browser, with the bridge to real servers beside it. */
import { spawn } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { startBridgeServer } from './bridge/startBridgeServer';
import { findFreePort } from './findFreePort';

const DEFAULT_PORT = '8081';

async function startPreview(preferredPort: string): Promise<void> {
  // Expo would choose another port if this one is taken, and the bridge would then refuse its Origin.
  const port = String(await findFreePort(Number(preferredPort)));
  const bridge = await startBridgeServer([`http://localhost:${port}`, `http://127.0.0.1:${port}`]);
  const expo = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--web', '--localhost', '--port', port],
    {
      cwd: path.resolve(__dirname, '..'),
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_BRIDGE_URL: bridge.url },
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => process.exit(exitCode ?? 0));
}

void startPreview(parseArgs({ options: { port: { type: 'string', default: DEFAULT_PORT } } }).values.port);
