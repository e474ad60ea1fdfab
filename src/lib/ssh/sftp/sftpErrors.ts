import { FileError, type FileErrorReason, type FileOperation } from '../../files/FileError';
import { formatDetail } from '../connectionErrors';
import type { SshEndpoint } from '../SshTransport';

export const SFTP_STATUS = { endOfFile: 1, failure: 4, unsupported: 8 } as const;

/** Codes above 8 belong to later SFTP versions, but some version 3 servers send them too. */
const STATUS_REASONS: Record<number, FileErrorReason> = {
  2: 'notFound',
  3: 'permission',
  8: 'unsupported',
  10: 'notFound',
  11: 'exists',
  12: 'permission',
  14: 'noSpace',
  15: 'noSpace',
  18: 'notEmpty',
  20: 'invalidName',
};

/** The texts with which some servers qualify the generic failure status. */
const MESSAGE_REASONS: [RegExp, FileErrorReason][] = [
  [/no space left|disk (?:is )?full|quota exceeded/i, 'noSpace'],
  [/permission denied|read.only file ?system|operation not permitted/i, 'permission'],
  [/illegal seek/i, 'unsupported'],
];

/** An SFTP status other than OK. It becomes a FileError before it leaves the transport. */
export class SftpStatusError extends Error {
  override name = 'SftpStatusError';
  readonly status: number;
  readonly reason: FileErrorReason;

  constructor(status: number, message: string, reason?: FileErrorReason) {
    super(message);
    this.status = status;
    this.reason =
      reason ??
      STATUS_REASONS[status] ??
      MESSAGE_REASONS.find(([pattern]) => pattern.test(message))?.[1] ??
      'failure';
  }

  /** Returns the same error with a reason that the client established itself. */
  withReason(reason: FileErrorReason): SftpStatusError {
    return new SftpStatusError(this.status, this.message, reason);
  }
}

/** Returns an error for a request that the client refuses without sending it. */
export function createClientRefusal(reason: FileErrorReason, message: string): SftpStatusError {
  return new SftpStatusError(SFTP_STATUS.failure, message, reason);
}

export function isStatusError(error: unknown, reason?: FileErrorReason): error is SftpStatusError {
  return error instanceof SftpStatusError && (reason === undefined || error.reason === reason);
}

/** Resolves with null if the server answers `request` with an error status. Connection errors pass through. */
export async function getResultOrNull<T>(request: Promise<T>): Promise<T | null> {
  try {
    return await request;
  } catch (error) {
    if (isStatusError(error)) return null;
    throw error;
  }
}

/** Returns the FileError for an SftpStatusError, and any other error unchanged. */
export function toFileError(
  error: unknown,
  operation: FileOperation,
  path: string,
  endpoint: SshEndpoint,
): unknown {
  if (!isStatusError(error)) return error;
  return new FileError(error.reason, operation, path, formatDetail(endpoint, error.message));
}
