import { ConnError } from '../errors';
import type { FileSystem } from '../files/FileSystem';
import { formatEndpoint, type SshEndpoint } from '../ssh/SshTransport';
import type { ServerIdentity, Transfer } from './Transfer';

/** A connected session, as the queue needs it. */
export interface TransferConnection {
  sessionId: string;
  sessionName: string;
  server: ServerIdentity;
  fileSystem: FileSystem;
}

export function isSameEndpoint(first: SshEndpoint, second: SshEndpoint): boolean {
  return (
    first.port === second.port &&
    first.username === second.username &&
    (first.host === second.host || first.host.toLowerCase() === second.host.toLowerCase())
  );
}

export function isSameServer(first: ServerIdentity, second: ServerIdentity): boolean {
  return first.hostKeyFingerprint === second.hostKeyFingerprint && isSameEndpoint(first, second);
}

/** Returns the error of a transfer whose profile now leads to `endpoint`, with another address or host key. */
export function createServerChangedError(
  { server, sessionName }: Transfer,
  endpoint: SshEndpoint,
): ConnError {
  const address = formatEndpoint(server);
  if (isSameEndpoint(server, endpoint)) {
    const detail = `${address} had the key ${server.hostKeyFingerprint}. Retry starts over with the new key.`;
    return new ConnError('HOSTKEY_MISMATCH', 'The host key changed since this transfer was queued', detail);
  }
  const detail = `This transfer belongs to ${address}, not to ${formatEndpoint(endpoint)}.`;
  return new ConnError('PROTOCOL', `${sessionName} now points to a different server`, detail);
}
