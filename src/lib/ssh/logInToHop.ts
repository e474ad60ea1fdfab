import type { Duplex } from 'node:stream';
import type { AuthHandlerMiddleware } from 'ssh2';

import { getAlgorithms } from './algorithms';
import { Authenticator } from './Authenticator';
import { createAuthError, createTimeoutError, toLoginError } from './connectionErrors';
import { describeHostKey } from './describeHostKey';
import type { SshConnection } from './SshConnection';
import type { ConnectOptions, HostKey, HostKeyCallback } from './SshTransport';

/** Connects one hop, verifies its host key and authenticates. Resolves with the accepted host key. */
export async function logInToHop(
  connection: SshConnection,
  openSocket: () => Promise<Duplex>,
  onHostKey: HostKeyCallback,
  options: ConnectOptions,
): Promise<HostKey> {
  const { profile: hop, timeouts, client } = connection;
  const closeConnection = (error: Error): void => connection.close(error);
  let pinnedKeyBlob: Buffer | undefined;
  let acceptedHostKey: HostKey | undefined;
  let verification: Promise<void> | undefined;
  let timeoutMs = timeouts.connectMs;
  let pendingCallbackCount = 0;
  let hasEnded = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timer);
    if (pendingCallbackCount > 0 || hasEnded) return;
    const reason = `No response within ${timeoutMs / 1000} s`;
    timer = setTimeout(() => closeConnection(createTimeoutError(hop, reason)), timeoutMs);
  }

  function extendTimeout(): void {
    timeoutMs = timeouts.approvalMs;
    restartTimeout();
  }

  /** Runs a callback with the timeout stopped. Rejects if the connection closes first. */
  async function runCallback<T>(getResult: () => Promise<T>): Promise<T> {
    pendingCallbackCount += 1;
    clearTimeout(timer);
    const result = await connection.request<T>((callback) => {
      getResult().then((value) => callback(null, value), closeConnection);
    });
    pendingCallbackCount -= 1;
    restartTimeout();
    return result;
  }

  /**
   * Pins the key of the first key exchange for every rekey. The verdict on it comes later, in
   * `verifyHostKey`: ssh2 2.1.0 corrupts the stream at the first rekey if this function defers.
   */
  function pinHostKey(keyBlob: Buffer): boolean {
    pinnedKeyBlob ??= Buffer.from(keyBlob);
    return pinnedKeyBlob.equals(keyBlob);
  }

  /** Runs once the server has proved that it holds the key, and before even the user name is sent. */
  async function verifyHostKey(): Promise<void> {
    if (!pinnedKeyBlob) throw createOutOfOrderError();
    const hostKey = describeHostKey(pinnedKeyBlob);
    options.onStep?.('verifyingHost', hop);
    await runCallback(() => onHostKey(hostKey, hop));
    acceptedHostKey = hostKey;
    options.onStep?.('authenticating', hop);
  }

  function createOutOfOrderError(): Error {
    return toLoginError(new Error('The server sent its messages out of order'), hop, null);
  }

  const authenticator = new Authenticator(hop, {
    getCredential: (request) => runCallback(() => options.getCredential(request)),
    answerChallenge: (challenge) => runCallback(() => options.answerChallenge(challenge)),
    onError: closeConnection,
  });

  const authHandler: AuthHandlerMiddleware = (acceptedMethods, isPartialSuccess, sendRequest) => {
    verification ??= verifyHostKey();
    verification
      .then(() => authenticator.chooseRequest(acceptedMethods, isPartialSuccess))
      .then((request) => {
        if (request.type === 'keyboard-interactive') extendTimeout();
        sendRequest(request);
      })
      .catch(closeConnection);
  };

  client.on('banner', (text) => {
    extendTimeout();
    // The text of a server that is not verified yet must not reach the user.
    verification?.then(() => options.onBanner?.(text, hop)).catch(closeConnection);
  });
  client.on('change password', (prompt) =>
    closeConnection(createAuthError(hop, 'password', `The password has expired: ${prompt}`)),
  );

  restartTimeout();
  try {
    options.onStep?.('connecting', hop);
    await connection.start(
      await openSocket(),
      {
        username: hop.username,
        algorithms: getAlgorithms(hop.trustedKeyTypes),
        hostVerifier: pinHostKey,
        authHandler,
      },
      (error) => toLoginError(error, hop, authenticator.lastMethod),
    );
    if (!acceptedHostKey) throw createOutOfOrderError();
    return acceptedHostKey;
  } finally {
    hasEnded = true;
    clearTimeout(timer);
    authenticator.eraseSecrets();
  }
}
