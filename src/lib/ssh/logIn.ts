import type { Duplex } from 'node:stream';
import type { AuthHandlerMiddleware, VerifyCallback } from 'ssh2';

import { getAlgorithms } from './algorithms';
import { Authenticator } from './Authenticator';
import { createAuthError, createConnError, createTimeoutError, toLoginError } from './connectionErrors';
import { describeHostKey } from './describeHostKey';
import type { SshConnection } from './SshConnection';
import { type ConnectOptions, formatAddress, type HostKey, type HostKeyCallback } from './SshTransport';

/** Connects one hop, verifies its host key and authenticates. Resolves with the accepted host key. */
export async function logIn(
  connection: SshConnection,
  openSocket: () => Promise<Duplex>,
  onHostKey: HostKeyCallback,
  options: ConnectOptions,
): Promise<HostKey> {
  const { profile: hop, timeouts, client } = connection;
  const closeConnection = (error: Error): void => connection.close(error);
  let acceptedKeyBlob: Buffer | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function startTimeout(): void {
    const reason = `No response within ${timeouts.connectMs / 1000} s`;
    timer = setTimeout(() => closeConnection(createTimeoutError(hop, reason)), timeouts.connectMs);
  }

  /** Runs a callback with the timeout stopped. Rejects if the connection closes first. */
  async function runCallback<T>(getResult: () => Promise<T>): Promise<T> {
    clearTimeout(timer);
    const result = await connection.request<T>((callback) => {
      getResult().then((value) => callback(null, value), closeConnection);
    });
    startTimeout();
    return result;
  }

  function getAcceptedKeyBlob(): Buffer {
    if (acceptedKeyBlob) return acceptedKeyBlob;
    const message = `SSH handshake with ${formatAddress(hop)} failed`;
    throw createConnError('PROTOCOL', message, hop, 'The server skipped the key exchange');
  }

  async function verifyFirstHostKey(keyBlob: Buffer, verify: VerifyCallback): Promise<void> {
    options.onStep?.('verifyingHost', hop);
    await runCallback(() => onHostKey(describeHostKey(keyBlob), hop));
    acceptedKeyBlob = keyBlob;
    options.onStep?.('authenticating', hop);
    verify(true);
  }

  /** ssh2 calls this again on every rekey. Returning undefined defers the verdict to `verify`. */
  function verifyHostKey(keyBlob: Buffer, verify: VerifyCallback): boolean | undefined {
    if (acceptedKeyBlob) return acceptedKeyBlob.equals(keyBlob);
    verifyFirstHostKey(Buffer.from(keyBlob), verify).catch(closeConnection);
    return undefined;
  }

  const authenticator = new Authenticator(hop, {
    getCredential: (request) => runCallback(() => options.getCredential(request)),
    answerChallenge: (challenge) => runCallback(() => options.answerChallenge(challenge)),
    onError: closeConnection,
  });

  const authHandler: AuthHandlerMiddleware = (acceptedMethods, isPartialSuccess, sendRequest) => {
    Promise.resolve()
      .then(getAcceptedKeyBlob)
      .then(() => authenticator.chooseRequest(acceptedMethods, isPartialSuccess))
      .then(sendRequest)
      .catch(closeConnection);
  };

  client.on('banner', (text) => options.onBanner?.(text, hop));
  client.on('change password', (prompt) =>
    closeConnection(createAuthError(hop, 'password', `The password has expired: ${prompt}`)),
  );

  startTimeout();
  try {
    options.onStep?.('connecting', hop);
    await connection.start(
      await openSocket(),
      {
        username: hop.username,
        algorithms: getAlgorithms(hop.trustedKeyTypes),
        hostVerifier: verifyHostKey,
        authHandler,
      },
      (error) => toLoginError(error, hop, authenticator.lastMethod),
    );
    return describeHostKey(getAcceptedKeyBlob());
  } finally {
    clearTimeout(timer);
    authenticator.eraseSecrets();
  }
}
