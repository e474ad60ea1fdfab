import { ConnError, type ConnErrorCode, getErrorMessage } from '../errors';
import { formatAddress, type SshEndpoint } from './SshTransport';

/** SSH_DISCONNECT_NO_MORE_AUTH_METHODS_AVAILABLE (RFC 4253). */
const NO_MORE_AUTH_METHODS = 14;
/** SSH_OPEN_ADMINISTRATIVELY_PROHIBITED (RFC 4254). */
const ADMINISTRATIVELY_PROHIBITED = 1;

/** The fields that ssh2 and the sockets add to their errors. */
export interface Ssh2Error extends Error {
  /** A socket error's name, an SSH disconnect reason or an SFTP status. */
  code?: string | number;
  level?: string;
  /** Set if the server refused to open a channel. */
  reason?: number | '';
}

/** Returns the detail line of an error: `host:port · reason`. */
export function formatDetail(endpoint: SshEndpoint, reason: string): string {
  return `${formatAddress(endpoint)} · ${reason}`;
}

export function createConnError(
  code: ConnErrorCode,
  message: string,
  endpoint: SshEndpoint,
  reason: string,
): ConnError {
  return new ConnError(code, message, formatDetail(endpoint, reason));
}

export function createTimeoutError(endpoint: SshEndpoint, reason: string): ConnError {
  return createConnError('TIMEOUT', `Connection to ${formatAddress(endpoint)} timed out`, endpoint, reason);
}

export function createConnectionLostError(endpoint: SshEndpoint, reason: string): ConnError {
  return createConnError('NETWORK_LOST', `Connection to ${formatAddress(endpoint)} lost`, endpoint, reason);
}

export function createAuthError(endpoint: SshEndpoint, method: string, reason: string): ConnError {
  const message = `Authentication failed for ${endpoint.username} (${method})`;
  return createConnError('AUTH_FAILED', message, endpoint, reason);
}

/** Returns whether `error` is what `createAuthError` returns for `method`. */
export function isRefusedCredential(error: unknown, method: 'password' | 'publickey'): boolean {
  return error instanceof ConnError && error.code === 'AUTH_FAILED' && error.message.endsWith(`(${method})`);
}

/** Maps the rejection of a SocketFactory. */
export function toSocketError(error: Ssh2Error, endpoint: SshEndpoint, reason = error.message): ConnError {
  const address = formatAddress(endpoint);
  switch (error.code) {
    case 'ENOTFOUND':
    case 'EAI_AGAIN':
      return createConnError(
        'DNS',
        `Could not resolve ${endpoint.host} — check the host name`,
        endpoint,
        reason,
      );
    case 'ECONNREFUSED':
      return createConnError(
        'REFUSED',
        `Connection refused at ${address} — is sshd running?`,
        endpoint,
        reason,
      );
    case 'ETIMEDOUT':
      return createTimeoutError(endpoint, reason);
    case 'EHOSTUNREACH':
    case 'ENETUNREACH':
      return createConnError(
        'TIMEOUT',
        `No route to ${address} — check the network or VPN`,
        endpoint,
        reason,
      );
    default:
      return createConnError('NETWORK_LOST', `Could not connect to ${address}`, endpoint, reason);
  }
}

/** Maps the refusal of `jumpHost` to forward to `endpoint`. Only its text tells the causes apart. */
export function toForwardingError(error: Ssh2Error, jumpHost: SshEndpoint, endpoint: SshEndpoint): ConnError {
  const reason = `Through ${formatAddress(jumpHost)}: ${error.message}`;
  if (error.reason === ADMINISTRATIVELY_PROHIBITED) {
    const message = `${formatAddress(jumpHost)} does not allow forwarding to ${formatAddress(endpoint)}`;
    return createConnError('PERMISSION', message, endpoint, reason);
  }
  const causes: [RegExp, string][] = [
    [/refused/i, 'ECONNREFUSED'],
    [/timed out/i, 'ETIMEDOUT'],
    [/no route|unreachable/i, 'EHOSTUNREACH'],
    [/not known|resol|no such host|no address/i, 'ENOTFOUND'],
  ];
  const code = causes.find(([pattern]) => pattern.test(error.message))?.[1];
  return toSocketError({ ...error, code }, endpoint, reason);
}

/** Maps an error that ssh2 emits before the login is complete. `method` is the last one that was tried. */
export function toLoginError(error: Ssh2Error, endpoint: SshEndpoint, method: string | null): ConnError {
  const address = formatAddress(endpoint);
  const reason = getErrorMessage(error);
  if (method !== null && (error.code === NO_MORE_AUTH_METHODS || /authentication/i.test(reason))) {
    return createAuthError(endpoint, method, reason);
  }
  if (error.level === 'client-socket') return createConnectionLostError(endpoint, reason);
  if (/no matching/.test(reason)) {
    return createConnError('PROTOCOL', `${address} offers no supported algorithm`, endpoint, reason);
  }
  return createConnError('PROTOCOL', `SSH handshake with ${address} failed`, endpoint, reason);
}
