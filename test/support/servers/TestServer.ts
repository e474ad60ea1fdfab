import type { SshEndpoint } from '../../../src/lib/ssh/SshTransport';
import type { KeyFile } from './generateKeyFile';

/** A real SSH server on loopback that accepts `userKey` for the current user. */
export interface TestServer extends SshEndpoint {
  /** A temporary directory that is both the SFTP start directory and the shell's HOME. */
  homeDirectory: string;
  userKey: KeyFile;
  /** In the order of the requested host key types. */
  hostKeys: KeyFile[];
  /** Returns what the server has logged so far. */
  getLog(): string;
  /** Closes every connection, ends the server and deletes its temporary directory. */
  stop(): Promise<void>;
}
