import type { Duplex } from 'node:stream';

/**
 * Opens a TCP connection with Nagle's algorithm off. `host` has no IPv6 brackets. Rejects with an
 * Error whose `code` is Node's (ENOTFOUND, ECONNREFUSED, ETIMEDOUT, EHOSTUNREACH, ENETUNREACH) where
 * the cause is known. Aborting `signal` before the promise settles closes the socket and rejects.
 */
export type SocketFactory = (host: string, port: number, signal: AbortSignal) => Promise<Duplex>;
