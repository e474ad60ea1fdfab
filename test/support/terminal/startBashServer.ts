import { findProgram } from '../servers/programs';
import { startOpenSshServer } from '../servers/startOpenSshServer';
import type { TestServer } from '../servers/TestServer';

/** Starts an sshd whose shell is bash in UTF-8 with the prompt `$ `, whatever the account's own shell is. */
export function startBashServer(): Promise<TestServer> {
  const bashPath = findProgram('bash', 'bash');
  return startOpenSshServer({
    configLines: [`ForceCommand cd "$HOME"; exec env LANG=C.UTF-8 HISTFILE= PS1='$ ' ${bashPath} --norc`],
  });
}
