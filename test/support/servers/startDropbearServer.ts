import { writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';

import { createServerDirectory } from './createServerDirectory';
import { LOOPBACK_HOST } from './listenOnLoopback';
import { findProgram, requirePreloadLibrary, runProgram } from './programs';
import { startInetd } from './startInetd';
import type { TestServer } from './TestServer';

const NSS_WRAPPER_LIBRARY = 'libnss_wrapper.so';

/** Starts Dropbear on loopback, with key login for the current user, and password login if `password` is set. */
export async function startDropbearServer(password?: string): Promise<TestServer> {
  const programPath = findProgram('dropbear', 'dropbear-bin');
  await requirePreloadLibrary(NSS_WRAPPER_LIBRARY, 'libnss-wrapper');
  const { rootDirectory, homeDirectory, userKey, hostKeys, remove } = await createServerDirectory();
  const { username, uid, gid } = userInfo();

  const hostKeyPath = path.join(rootDirectory, 'dropbear_host_key');
  const convertArgs = ['openssh', 'dropbear', ...hostKeys.map((key) => key.privateKeyPath), hostKeyPath];
  await runProgram(findProgram('dropbearconvert', 'dropbear-bin'), convertArgs);

  // Dropbear reads authorized_keys only from the account's home, so it gets its own passwd file.
  const env = {
    LD_PRELOAD: NSS_WRAPPER_LIBRARY,
    NSS_WRAPPER_PASSWD: path.join(rootDirectory, 'passwd'),
    NSS_WRAPPER_GROUP: path.join(rootDirectory, 'group'),
    NSS_WRAPPER_SHADOW: path.join(rootDirectory, 'shadow'),
  };
  await writeFile(env.NSS_WRAPPER_PASSWD, `${username}:x:${uid}:${gid}::${homeDirectory}:/bin/sh\n`);
  await writeFile(env.NSS_WRAPPER_GROUP, `${username}:x:${gid}:\n`);
  const passwordHash = password
    ? await runProgram(findProgram('openssl', 'openssl'), ['passwd', '-6', password])
    : '*';
  await writeFile(env.NSS_WRAPPER_SHADOW, `${username}:${passwordHash.trim()}:1:0:99999:7:::\n`);

  const inetd = await startInetd({ programPath, args: ['-i', '-m', '-r', hostKeyPath], env });
  return {
    host: LOOPBACK_HOST,
    port: inetd.port,
    username,
    homeDirectory,
    userKey,
    hostKeys,
    getLog: inetd.getLog,
    async stop() {
      await inetd.stop();
      await remove();
    },
  };
}
