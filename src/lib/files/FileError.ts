import { ConnError, type ConnErrorCode } from '../errors';

const REASONS = {
  notFound: { code: 'PROTOCOL', text: 'No such file or folder' },
  exists: { code: 'PROTOCOL', text: 'Name already in use' },
  notEmpty: { code: 'PROTOCOL', text: 'Folder not empty' },
  invalidName: { code: 'PROTOCOL', text: 'Name not supported' },
  unsupported: { code: 'PROTOCOL', text: 'Not supported' },
  failure: { code: 'PROTOCOL', text: 'Failed' },
  permission: { code: 'PERMISSION', text: 'Permission denied' },
  accessLost: { code: 'PERMISSION', text: 'Access lost' },
  noSpace: { code: 'NO_SPACE', text: 'No space left' },
} as const satisfies Record<string, { code: ConnErrorCode; text: string }>;

export type FileErrorReason = keyof typeof REASONS;

/** The verb that completes "cannot … PATH" in an error message. */
export type FileOperation =
  'list' | 'inspect' | 'create' | 'rename' | 'replace' | 'delete' | 'read' | 'write' | 'change';

/** A failed file operation, such as "Permission denied: cannot delete /etc/hosts". */
export class FileError extends ConnError {
  override name = 'FileError';
  readonly reason: FileErrorReason;
  readonly operation: FileOperation;
  readonly path: string;

  constructor(reason: FileErrorReason, operation: FileOperation, path: string, detail: string) {
    super(REASONS[reason].code, `${REASONS[reason].text}: cannot ${operation} ${path}`, detail);
    this.reason = reason;
    this.operation = operation;
    this.path = path;
  }
}

export function isFileError(error: unknown, ...reasons: FileErrorReason[]): error is FileError {
  return error instanceof FileError && reasons.includes(error.reason);
}
