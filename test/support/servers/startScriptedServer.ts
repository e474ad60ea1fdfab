import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import { type AuthContext, type Connection, Server, type ServerConfig, type SFTPWrapper } from 'ssh2';

import type { SshEndpoint } from '../../../src/lib/ssh/SshTransport';
import { listenOnLoopback, LOOPBACK_HOST } from './listenOnLoopback';

const PASSWORD = 'correct horse';

export interface ScriptedServerOptions extends Partial<ServerConfig> {
  /** Defaults to accepting the server's `password`. */
  authenticate?: (context: AuthContext, connection: Connection) => void;
  /** Without it, the server has no SFTP subsystem. */
  serveSftp?: (sftp: SFTPWrapper) => void;
}

export interface ScriptedServer extends SshEndpoint {
  password: string;
  /** Every authentication request so far. */
  authRequests: AuthContext[];
  connections: Connection[];
  stop(): Promise<void>;
}

/** Returns a new ECDSA private key in PEM format. */
export function generatePrivateKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'prime256v1' });
  return privateKey.export({ type: 'sec1', format: 'pem' }).toString();
}

function acceptPassword(context: AuthContext): void {
  if (context.method === 'password' && context.password === PASSWORD) context.accept();
  else context.reject(['publickey', 'password']);
}

/** Starts an in-process ssh2 server on loopback whose behaviour the test scripts. It needs only Node. */
export async function startScriptedServer(options: ScriptedServerOptions = {}): Promise<ScriptedServer> {
  const { authenticate = acceptPassword, serveSftp, ...config } = options;
  const authRequests: AuthContext[] = [];
  const connections: Connection[] = [];
  const sockets = new Set<Socket>();

  const sshServer = new Server({ hostKeys: [generatePrivateKey()], ...config }, (connection) => {
    connections.push(connection);
    // Tests end connections abruptly.
    connection.on('error', () => {});
    connection.on('authentication', (context) => {
      authRequests.push(context);
      authenticate(context, connection);
    });
    connection.on('session', (acceptSession) => {
      const session = acceptSession();
      if (serveSftp) session.on('sftp', (acceptSftp) => serveSftp(acceptSftp()));
    });
  });
  const listener = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    sshServer.injectSocket(socket);
  });

  return {
    host: LOOPBACK_HOST,
    port: await listenOnLoopback(listener),
    username: 'deploy',
    password: PASSWORD,
    authRequests,
    connections,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await once(listener.close(), 'close');
    },
  };
}
