/** Appends one entry name to an absolute directory path. */
export function joinPath(directoryPath: string, name: string): string {
  return directoryPath.endsWith('/') ? `${directoryPath}${name}` : `${directoryPath}/${name}`;
}

/** Returns the parent of an absolute path. The parent of `/` is `/`. */
export function getParentPath(path: string): string {
  return path.slice(0, Math.max(path.lastIndexOf('/'), 1));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function splitPath(path: string): string[] {
  return path.split('/').filter((segment) => segment !== '');
}

/** Returns whether `path` is `directoryPath` or lies below it. */
export function isWithinPath(path: string, directoryPath: string): boolean {
  return path === directoryPath || path.startsWith(joinPath(directoryPath, ''));
}

/** Returns whether `name` addresses exactly one entry inside a directory. */
export function isEntryName(name: string): boolean {
  return name !== '' && name !== '.' && name !== '..' && !name.includes('/') && !name.includes('\0');
}
