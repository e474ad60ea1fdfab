import { joinPath, splitPath } from './paths';

const WINDOWS_DRIVE_PATH = /^\/?[A-Za-z]:([/\\]|$)/;

function toAbsolutePath(text: string, currentPath: string, homePath: string): string {
  if (WINDOWS_DRIVE_PATH.test(text)) return `/${text.replaceAll('\\', '/')}`;
  if (text === '~' || text.startsWith('~/')) return joinPath(homePath, text.slice(1));
  return text.startsWith('/') ? text : joinPath(currentPath, text);
}

/**
 * Returns the normalised absolute path for `text`, which may be absolute, relative to `currentPath`,
 * start with `~`, or name a Windows drive (`C:/Users`). As in a shell's `cd`, `..` is resolved lexically.
 */
export function resolveTypedPath(text: string, currentPath: string, homePath: string): string {
  const segments: string[] = [];
  for (const segment of splitPath(toAbsolutePath(text, currentPath, homePath))) {
    if (segment === '..') segments.pop();
    else if (segment !== '.') segments.push(segment);
  }
  return `/${segments.join('/')}`;
}
