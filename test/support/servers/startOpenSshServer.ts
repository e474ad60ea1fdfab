import { mkdir, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';

import type { KeyType } from '../../../src/lib/keys/KeyOperations';
import { createServerDirectory } from './createServerDirectory';
import { LOOPBACK_HOST } from './listenOnLoopback';
import { findProgram, runProgram } from './programs';
import { startInetd } from './startInetd';
import type { TestServer } from './TestServer';

/** sshd refuses to run as root without this empty directory, which its system service would create. */
const PRIVILEGE_SEPARATION_DIRECTORY = '/run/sshd';

export interface OpenSshOptions {
  /** sshd_config lines. They override the defaults, since sshd keeps the first value of a keyword. */
  configLines?: string[];
  /** Defaults to ed25519 only. */
  hostKeyTypes?: KeyType[];
  /** The SFTP subsystem, which is given `-d homeDirectory`. Defaults to `internal-sftp`; null for none. */
  sftpCommand?: string | null;
  /** Forces `internal-sftp` for every session, so that the account has no shell. */
  isSftpOnly?: boolean;
  /** Defaults to a free port. */
  port?: number;
}

export interface OpenSshServer extends TestServer {
  /** `homeDirectory/.ssh/authorized_keys`, which holds `userKey`. */
  authorizedKeysPath: string;
}

/** Starts OpenSSH's sshd on loopback, with key login for the current user. */
export async function startOpenSshServer(options: OpenSshOptions = {}): Promise<OpenSshServer> {
  const { configLines = [], hostKeyTypes, sftpCommand = 'internal-sftp', isSftpOnly = false, port } = options;
  const programPath = findProgram('sshd', 'openssh-server');
  const { username, uid } = userInfo();
  if (uid === 0) await mkdir(PRIVILEGE_SEPARATION_DIRECTORY, { recursive: true, mode: 0o755 });

  const { rootDirectory, remove, ...files } = await createServerDirectory(hostKeyTypes);
  const configPath = path.join(rootDirectory, 'sshd_config');
  const lines = [
    ...configLines,
    ...files.hostKeys.map((hostKey) => `HostKey ${hostKey.privateKeyPath}`),
    `AuthorizedKeysFile ${files.authorizedKeysPath}`,
    `SetEnv HOME=${files.homeDirectory}`,
    sftpCommand === null ? '' : `Subsystem sftp ${sftpCommand} -d ${files.homeDirectory}`,
    isSftpOnly ? `ForceCommand internal-sftp -d ${files.homeDirectory}` : '',
    'PasswordAuthentication no',
    'KbdInteractiveAuthentication no',
    'PermitUserRC no',
    'PrintLastLog no',
    'PrintMotd no',
    'StrictModes no',
  ];
  await writeFile(configPath, `${lines.join('\n')}\n`);
  await runProgram(programPath, ['-t', '-f', configPath]);

  const inetd = await startInetd({ programPath, args: ['-i', '-e', '-f', configPath], port });
  return {
    ...files,
    host: LOOPBACK_HOST,
    port: inetd.port,
    username,
    getLog: inetd.getLog,
    async stop() {
      await inetd.stop();
      await remove();
    },
  };
}
