import { type ConnError, throwIfAborted } from '../../src/lib/errors';
import { createAuthError, toLoginError, toSocketError } from '../../src/lib/ssh/connectionErrors';
import type {
  ConnectOptions,
  ConnectStep,
  Credential,
  HostKey,
  HostKeyCallback,
  SshProfile,
} from '../../src/lib/ssh/SshTransport';
import { CHANGED_HOST_KEY, type FakeServer } from './FakeServer';
import { waitForDelay } from './waitForDelay';

const SOCKET_ERROR_CODES = { DNS: 'ENOTFOUND', REFUSED: 'ECONNREFUSED', TIMEOUT: 'ETIMEDOUT' };

function createUnreachableError({ failure }: FakeServer, hop: SshProfile): ConnError | null {
  if (failure === 'PROTOCOL') return toLoginError(new Error('Invalid identification string'), hop, null);
  if (failure !== 'DNS' && failure !== 'REFUSED' && failure !== 'TIMEOUT') return null;
  const code = SOCKET_ERROR_CODES[failure];
  return toSocketError(Object.assign(new Error(`connect ${code}`), { code }), hop);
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
  const reason = `Server accepts: ${acceptedMethods.join(', ')}`;
  const credential = await options.getCredential({ hop, acceptedMethods, isAdditionalFactor: false });
  const method = credential.type === 'password' ? 'password' : 'publickey';
  if (!acceptedMethods.includes(method) || !isCredentialValid(server, credential)) {
    throw createAuthError(hop, method, reason);
  }

  if (server.oneTimeCode !== null) {
    const prompts = [{ text: 'Verification code: ', isSecret: true }];
    const [code] = await options.answerChallenge({ hop, title: '', instructions: '', prompts });
    if (code !== server.oneTimeCode) throw createAuthError(hop, 'keyboard-interactive', reason);
  }
  return hostKey;
}
