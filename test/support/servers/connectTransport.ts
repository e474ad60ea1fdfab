import { createNodeSocket } from '../../../dev/bridge/createNodeSocket';
import { createSsh2Transport } from '../../../src/lib/ssh/createSsh2Transport';
import type {
  ConnectOptions,
  Credential,
  HostKeyCallback,
  SshEndpoint,
  SshProfile,
  SshTransport,
} from '../../../src/lib/ssh/SshTransport';
import { DEFAULT_TIMEOUTS, type Timeouts } from '../../../src/lib/ssh/timeouts';

/** A server and the credential that it accepts. */
export type LoginTarget = SshEndpoint & ({ userKey: { privateKey: string } } | { password: string });

export interface ConnectOverrides extends Partial<ConnectOptions> {
  /** For example the `port` of a link proxy. */
  profile?: Partial<SshProfile>;
  onHostKey?: HostKeyCallback;
  timeouts?: Partial<Timeouts>;
}

export function createProfile(
  { host, port, username }: SshEndpoint,
  overrides?: Partial<SshProfile>,
): SshProfile {
  return { id: `${host}:${port}`, host, port, username, keepAliveSec: 0, trustedKeyTypes: [], ...overrides };
}

export function createConnectOptions(target: LoginTarget): ConnectOptions {
  const credential: Credential =
    'userKey' in target
      ? { type: 'privateKey', privateKey: target.userKey.privateKey }
      : { type: 'password', password: target.password };
  return {
    getCredential: async () => credential,
    answerChallenge: () => Promise.reject(new Error('Unexpected keyboard-interactive challenge')),
  };
}

/** Resolves with the production transport, logged in to `target`. It accepts any host key by default. */
export async function connectTransport(
  target: LoginTarget,
  { profile, onHostKey = async () => {}, timeouts, ...options }: ConnectOverrides = {},
): Promise<SshTransport> {
  const transport = createSsh2Transport(createNodeSocket, { ...DEFAULT_TIMEOUTS, ...timeouts });
  await transport.connect(createProfile(target, profile), onHostKey, {
    ...createConnectOptions(target),
    ...options,
  });
  return transport;
}
