export const CONN_ERROR_CODES = [
  'DNS',
  'REFUSED',
  'TIMEOUT',
  'HOSTKEY_MISMATCH',
  'AUTH_FAILED',
  'PERMISSION',
  'NO_SPACE',
  'NETWORK_LOST',
  'PROTOCOL',
] as const;

export type ConnErrorCode = (typeof CONN_ERROR_CODES)[number];

/** A failure shown to the user. `message` is the one-line cause; `detail` has host:port and the server's reason. */
export class ConnError extends Error {
  override name = 'ConnError';
  readonly code: ConnErrorCode;
  readonly detail: string;

  constructor(code: ConnErrorCode, message: string, detail: string) {
    super(message);
    this.code = code;
    this.detail = detail;
  }
}

/** The operation was stopped by its AbortSignal or by the user. It is not shown as an error. */
export class CancelledError extends Error {
  override name = 'CancelledError';

  constructor() {
    super('The operation was cancelled');
  }
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Returns `error` itself if it is a ConnError, and otherwise a PROTOCOL error with its message. */
export function toConnError(error: unknown): ConnError {
  return error instanceof ConnError ? error : new ConnError('PROTOCOL', getErrorMessage(error), '');
}
