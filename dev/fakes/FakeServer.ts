import type { HostKey } from '../../src/lib/ssh/SshTransport';
import { MemoryTree } from './MemoryTree';

export const FAKE_HOST_KEY: HostKey = {
  keyType: 'ssh-ed25519',
  fingerprintSha256: 'SHA256:nThbg6kXUpJWGl7E1IGOCspRomTxdCARLviKw6E5SY8',
};

/** The key that a server presents with `failure: 'HOSTKEY_MISMATCH'`. */
export const CHANGED_HOST_KEY: HostKey = {
  keyType: 'ssh-ed25519',
  fingerprintSha256: 'SHA256:7Qm2vXc9LrT4eKpZs1HdYw8uBnA3fJgN6oVxC5tRiE0',
};

export const FAKE_PASSWORD = 'correct horse';

export type ConnectFailure = 'DNS' | 'REFUSED' | 'TIMEOUT' | 'PROTOCOL' | 'AUTH_FAILED' | 'HOSTKEY_MISMATCH';

/** The server's side of one established connection. */
export interface FakeConnection {
  dropConnection(): void;
}

/** The files and behaviour of one fake host. Every public field may be changed at any time. */
export class FakeServer {
  readonly tree: MemoryTree;
  readonly homePath: string;
  readonly connections = new Set<FakeConnection>();
  hostKey = FAKE_HOST_KEY;
  failure: ConnectFailure | null = null;
  acceptedMethods = ['publickey', 'password'];
  password = FAKE_PASSWORD;
  /** The unencrypted private keys that may log in, or null to accept any key. */
  authorizedPrivateKeys: string[] | null = null;
  /** If set, the server asks for this code after the password or key. */
  oneTimeCode: string | null = null;
  banner: string | null = null;
  /** If false, the account has only SFTP. */
  hasShell = true;
  /** The output of shell commands beyond the built-in ones, by command line. */
  commandOutputs: Record<string, string> = {};
  /** Every byte that a shell received, as text. */
  shellInput = '';
  /** The delay of each connect step and file operation. */
  latencyMs = 0;
  /** The speed of each stream. */
  bytesPerSecond = Infinity;
  /** The connection drops, once, when a stream reaches this offset. */
  dropOffset: number | null = null;
  private holdOffset = Infinity;
  private releasedNames: string[] = [];
  private holdListeners: (() => void)[] = [];

  /** The account `username` owns the files. The server accepts its credentials under any user name. */
  constructor(username: string = 'deploy') {
    this.tree = new MemoryTree(username);
    this.homePath = `/home/${username}`;
    this.tree.addDirectory(this.homePath);
  }

  /** Ends every connection with NETWORK_LOST. */
  dropConnections(): void {
    for (const connection of this.connections) connection.dropConnection();
  }

  /** Suspends each stream when it reaches `offset`. Call it again with a higher offset to let them advance. */
  holdStreams(offset: number = 0): void {
    this.holdOffset = offset;
    this.releasedNames = [];
    this.notifyHeldStreams();
  }

  /** Resumes the held streams whose path contains `name`, or all of them. */
  releaseStreams(name: string = ''): void {
    this.releasedNames.push(name);
    this.notifyHeldStreams();
  }

  async waitWhileHeld(path: string, offset: number): Promise<void> {
    while (offset >= this.holdOffset && !this.releasedNames.some((name) => path.includes(name))) {
      await new Promise<void>((resolve) => this.holdListeners.push(resolve));
    }
  }

  private notifyHeldStreams(): void {
    for (const listener of this.holdListeners.splice(0)) listener();
  }
}
