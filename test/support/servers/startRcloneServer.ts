import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { createServerDirectory } from './createServerDirectory';
import { LOOPBACK_HOST } from './listenOnLoopback';
import { findProgram } from './programs';
import type { TestServer } from './TestServer';

/** Starts `rclone serve sftp` on loopback. It has no shell, and serves `homeDirectory` as `/`. */
export async function startRcloneServer(): Promise<TestServer> {
  const programPath = findProgram('rclone', 'rclone');
  const { rootDirectory, authorizedKeysPath, remove, ...files } = await createServerDirectory();
  const args = [
    ...['serve', 'sftp', files.homeDirectory, '--addr', `${LOOPBACK_HOST}:0`],
    ...['--authorized-keys', authorizedKeysPath, '--dir-cache-time', '0'],
    ...[
      '--config',
      path.join(rootDirectory, 'rclone.conf'),
      '--cache-dir',
      path.join(rootDirectory, 'cache'),
    ],
    ...files.hostKeys.flatMap((key) => ['--key', key.privateKeyPath]),
  ];
  const child = spawn(programPath, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  const exit = once(child, 'close');
  let log = '';

  const port = await new Promise<number>((resolve, reject) => {
    child.stderr.on('data', (chunk: Buffer) => {
      log += chunk.toString();
      const match = /listening on \S+:(\d+)\s/.exec(log);
      if (match) resolve(Number(match[1]));
    });
    exit.then(() => reject(new Error(`rclone exited before it listened: ${log}`)), reject);
  });

  return {
    ...files,
    host: LOOPBACK_HOST,
    port,
    username: 'deploy',
    getLog: () => log,
    async stop() {
      child.kill('SIGKILL');
      await exit;
      await remove();
    },
  };
}
