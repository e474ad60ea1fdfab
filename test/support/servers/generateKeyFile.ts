import { readFile } from 'node:fs/promises';

import type { KeyType } from '../../../src/lib/keys/KeyOperations';
import type { HostKey } from '../../../src/lib/ssh/SshTransport';
import { findProgram, runProgram } from './programs';

export interface KeyFile extends HostKey {
  privateKeyPath: string;
  /** Unencrypted, in OpenSSH format. */
  privateKey: string;
  /** One authorized_keys line. */
  publicKey: string;
}

/** Generates a key pair with ssh-keygen at `privateKeyPath` and `privateKeyPath.pub`. */
export async function generateKeyFile(privateKeyPath: string, type: KeyType = 'ed25519'): Promise<KeyFile> {
  const keygenPath = findProgram('ssh-keygen', 'openssh-client');
  const sizeArgs = type === 'rsa' ? ['-b', '2048'] : [];
  await runProgram(keygenPath, ['-q', '-t', type, ...sizeArgs, '-N', '', '-C', 'test', '-f', privateKeyPath]);
  const publicKey = (await readFile(`${privateKeyPath}.pub`, 'utf8')).trim();
  const [keyType = ''] = publicKey.split(' ');
  const [, fingerprintSha256 = ''] = (await runProgram(keygenPath, ['-l', '-f', privateKeyPath])).split(' ');
  const privateKey = await readFile(privateKeyPath, 'utf8');
  return { privateKeyPath, privateKey, publicKey, keyType, fingerprintSha256 };
}
