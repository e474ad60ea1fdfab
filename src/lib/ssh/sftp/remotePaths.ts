/** ssh2 decodes names as UTF-8, and puts this character in place of each invalid byte. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

const WINDOWS_PATH_PATTERN = /^[A-Za-z]:(?:[\\/]|$)/;
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

/** Returns false if the bytes that would be sent for `path` could name a different file. */
export function isAddressablePath(path: string): boolean {
  return (
    !path.includes(REPLACEMENT_CHARACTER) && !path.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(path)
  );
}

/** Converts `C:\Users` or `C:/Users` to `/C:/Users`, the form that SFTP servers on Windows use. */
export function toSftpPath(path: string): string {
  return WINDOWS_PATH_PATTERN.test(path) ? `/${path.replaceAll('\\', '/')}` : path;
}
