import { ConnError, throwIfAborted } from '../../src/lib/errors';
import {
  formatAddress,
  type ConnectOptions,
  type ConnectStep,
  type Credential,
  type HostKey,
  type HostKeyCallback,
  type SshProfile,
} from '../../src/lib/ssh/SshTransport';
import { CHANGED_HOST_KEY, type FakeServer } from './FakeServer';
import { waitForDelay } from './timing';

function createUnreachableError(server: FakeServer, hop: SshProfile): ConnError | null {
  const address = formatAddress(hop);
  switch (server.failure) {
    case 'DNS':
      return new ConnError(
        'DNS',
        `Cannot resolve ${hop.host} — check the host name`,
        `${address}: ENOTFOUND`,
      );
    case 'REFUSED':
      return new ConnError(
        'REFUSED',
        `Connection refused at ${address} — is sshd running?`,
        `${address}: ECONNREFUSED`,
      );
    case 'TIMEOUT':
      return new ConnError('TIMEOUT', `Connection to ${address} timed out`, `${address}: ETIMEDOUT`);
    case 'PROTOCOL':
      return new ConnError(
        'PROTOCOL',
        `${address} is not an SSH server`,
        `${address}: HTTP/1.1 400 Bad Request`,
      );
    default:
      return null;
  }
}

function createAuthError(server: FakeServer, hop: SshProfile, method: string): ConnError {
  return new ConnError(
    'AUTH_FAILED',
    `Authentication failed for ${hop.username} (${method})`,
    `${formatAddress(hop)}: the server accepts ${server.acceptedMethods.join(', ')}`,
  );
}

function isCredentialValid(server: FakeServer, credential: Credential): boolean {
  if (server.failure === 'AUTH_FAILED') return false;
  if (credential.type === 'password') return credential.password === server.password;
  return server.authorizedPrivateKeys?.includes(credential.privateKey) ?? true;
}

/** Runs the connect steps of one hop, and resolves with the host key that the server presented. */
export async function logInToFakeServer(
  server: FakeServer,
  hop: SshProfile,
  onHostKey: HostKeyCallback,
  options: ConnectOptions,
): Promise<HostKey> {
  async function beginStep(step: ConnectStep): Promise<void> {
    throwIfAborted(options.signal);
    options.onStep?.(step, hop);
    await waitForDelay(server.latencyMs, options.signal);
  }

  await beginStep('connecting');
  const unreachableError = createUnreachableError(server, hop);
  if (unreachableError) throw unreachableError;

  await beginStep('verifyingHost');
  const hostKey = server.failure === 'HOSTKEY_MISMATCH' ? CHANGED_HOST_KEY : server.hostKey;
  await onHostKey(hostKey, hop);

  await beginStep('authenticating');
  if (server.banner) options.onBanner?.(server.banner, hop);
  const { acceptedMethods } = server;
  const credential = await options.getCredential({ hop, acceptedMethods, isAdditionalFactor: false });
  const method = credential.type === 'password' ? 'password' : 'publickey';
  if (!acceptedMethods.includes(method) || !isCredentialValid(server, credential)) {
    throw createAuthError(server, hop, method);
  }

  if (server.oneTimeCode !== null) {
    const prompts = [{ text: 'Verification code: ', isSecret: true }];
    const [code] = await options.answerChallenge({ hop, title: '', instructions: '', prompts });
    if (code !== server.oneTimeCode) throw createAuthError(server, hop, 'keyboard-interactive');
  }
  return hostKey;
}
