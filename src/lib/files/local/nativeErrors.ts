import { getErrorMessage } from '../../errors';
import type { FileErrorReason } from '../FileError';
import { ACCESS_LOST_CODE } from './DirectoryAccess';

const REASONS_BY_CODE: Record<string, FileErrorReason> = {
  [ACCESS_LOST_CODE]: 'accessLost',
  ENOENT: 'notFound',
  ENOTDIR: 'notFound',
  EEXIST: 'exists',
  ENOTEMPTY: 'notEmpty',
  EACCES: 'permission',
  EPERM: 'permission',
  EROFS: 'permission',
  ENOSPC: 'noSpace',
  EDQUOT: 'noSpace',
  ENAMETOOLONG: 'invalidName',
  EILSEQ: 'invalidName',
  ENOTSUP: 'unsupported',
  EOPNOTSUPP: 'unsupported',
  ESPIPE: 'unsupported',
};

/** Returns an error with the same shape as a rejection of the native module. */
export function createCodedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function getErrorCode(error: unknown): string {
  return typeof error === 'object' && error !== null && 'code' in error ? String(error.code) : '';
}

export function getErrorReason(error: unknown): FileErrorReason {
  return REASONS_BY_CODE[getErrorCode(error)] ?? 'failure';
}

/** Returns the root cause, without the call chain and the Swift source position that Expo adds. */
export function getErrorDetail(error: unknown): string {
  return getErrorMessage(error)
    .replace(/^[^]*→ Caused by: /, '')
    .replace(/ \(at \S+\.swift:\d+\)$/, '');
}
