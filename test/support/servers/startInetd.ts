import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { listenOnLoopback } from './listenOnLoopback';

export interface InetdOptions {
  programPath: string;
  args: string[];
  env?: Record<string, string>;
  port?: number;
}

export interface Inetd {
  port: number;
  getLog(): string;
  /** Ends the process of every open connection. */
  dropConnections(): Promise<void>;
  stop(): Promise<void>;
}

/**
 * Listens on loopback and runs one process per connection, with the socket as its standard input and
 * output. Unlike a daemon, this has no race for a free port and leaves no process behind.
 */
export async function startInetd({ programPath, args, env, port }: InetdOptions): Promise<Inetd> {
  const children = new Set<ChildProcess>();
  let log = '';

  const server = createServer({ pauseOnConnect: true, noDelay: true }, (socket) => {
    const child = spawn(programPath, args, {
      stdio: [socket, socket, 'pipe'],
      env: { ...process.env, ...env },
      detached: true,
    });
    socket.destroy();
    children.add(child);
    child.stderr?.on('data', (chunk: Buffer) => (log += chunk.toString()));
    child.once('exit', () => {
      children.delete(child);
      child.stderr?.destroy();
    });
  });

  async function dropConnections(): Promise<void> {
    await Promise.all([...children].map(killProcessGroup));
  }

  return {
    port: await listenOnLoopback(server, port),
    getLog: () => log,
    dropConnections,
    async stop() {
      await Promise.all([once(server.close(), 'close'), dropConnections()]);
    },
  };
}

async function killProcessGroup(child: ChildProcess): Promise<void> {
  const exit = once(child, 'exit');
  if (child.pid !== undefined) process.kill(-child.pid, 'SIGKILL');
  await exit;
}
