import type { FileSystemFeatures } from '../../contracts/fileSystemContract';
import { startDropbearServer } from '../../support/servers/startDropbearServer';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';
import { startRcloneServer } from '../../support/servers/startRcloneServer';
import type { TestServer } from '../../support/servers/TestServer';

interface ServerCase {
  name: string;
  start: () => Promise<TestServer>;
  hasShell: boolean;
  features: FileSystemFeatures;
}

const UNIX_SERVER = {
  hasShell: true,
  features: { hasSymlinks: true, hasModes: true },
};

function createOpenSshCase(configLine: string): ServerCase {
  return {
    ...UNIX_SERVER,
    name: `OpenSSH with ${configLine}`,
    start: () => startOpenSshServer({ configLines: [configLine] }),
  };
}

export const SERVER_MATRIX: ServerCase[] = [
  { ...UNIX_SERVER, name: 'OpenSSH', start: () => startOpenSshServer() },
  {
    ...UNIX_SERVER,
    name: 'OpenSSH with an SFTP-only account',
    start: () => startOpenSshServer({ isSftpOnly: true }),
    hasShell: false,
  },
  createOpenSshCase('MaxSessions 1'),
  createOpenSshCase('RekeyLimit 1M'),
  createOpenSshCase('Ciphers aes128-ctr,aes256-ctr'),
  createOpenSshCase('Ciphers chacha20-poly1305@openssh.com'),
  { ...UNIX_SERVER, name: 'Dropbear', start: () => startDropbearServer() },
  {
    name: 'rclone serve sftp',
    start: startRcloneServer,
    hasShell: false,
    features: { hasSymlinks: false, hasModes: false, canSeek: false },
  },
];
