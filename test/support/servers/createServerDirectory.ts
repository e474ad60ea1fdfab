import { mkdir, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { KeyType } from '../../../src/lib/keys/KeyOperations';
import { generateKeyFile, type KeyFile } from './generateKeyFile';

export interface ServerDirectory {
  rootDirectory: string;
  homeDirectory: string;
  /** `homeDirectory/.ssh/authorized_keys`, which holds `userKey`. */
  authorizedKeysPath: string;
  userKey: KeyFile;
  hostKeys: KeyFile[];
  remove(): Promise<void>;
}

/** Creates the temporary home directory and the keys of one test server. */
export async function createServerDirectory(hostKeyTypes: KeyType[] = ['ed25519']): Promise<ServerDirectory> {
  const rootDirectory = await realpath(await mkdtemp(path.join(tmpdir(), 'twinport-server-')));
  const homeDirectory = path.join(rootDirectory, 'home');
  const authorizedKeysPath = path.join(homeDirectory, '.ssh', 'authorized_keys');
  const [userKey, hostKeys] = await Promise.all([
    generateKeyFile(path.join(rootDirectory, 'user_key')),
    Promise.all(hostKeyTypes.map((type) => generateKeyFile(path.join(rootDirectory, `host_${type}`), type))),
  ]);
  await mkdir(path.dirname(authorizedKeysPath), { recursive: true, mode: 0o700 });
  await writeFile(authorizedKeysPath, `${userKey.publicKey}\n`, { mode: 0o600 });
  // sshd starts a login shell in the account's real home directory, whatever HOME is.
  await writeFile(path.join(homeDirectory, '.profile'), 'cd "$HOME"\n');
  return {
    rootDirectory,
    homeDirectory,
    authorizedKeysPath,
    userKey,
    hostKeys,
    remove: () => rm(rootDirectory, { recursive: true, force: true, maxRetries: 3 }),
  };
}
