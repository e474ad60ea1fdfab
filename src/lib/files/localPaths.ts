import type { AuthorisedDirectory } from '../storage/records';
import { DOCUMENTS_ROOT_ID } from './LocalFileSystem';
import { isWithinPath, splitPath } from './paths';
import { resolveTypedPath } from './resolveTypedPath';

export type LocalRoot = Pick<AuthorisedDirectory, 'id' | 'displayName'>;

export const DOCUMENTS_PATH = `/${DOCUMENTS_ROOT_ID}`;

/** Returns Documents, followed by the authorised directories. */
export function getLocalRoots(directories: LocalRoot[]): LocalRoot[] {
  return [{ id: DOCUMENTS_ROOT_ID, displayName: 'Documents' }, ...directories];
}

/** Splits a local path, with the display name of its root in place of the id. */
export function getLocalSegments(path: string, roots: LocalRoot[]): string[] {
  const [rootId, ...names] = splitPath(path);
  if (rootId === undefined) return [];
  return [roots.find(({ id }) => id === rootId)?.displayName ?? 'Removed folder', ...names];
}

/** Resolves a typed local path. Its root is given by display name, and `~` is Documents. */
export function resolveLocalPath(text: string, currentPath: string, roots: LocalRoot[]): string {
  const isAbsolute = roots.some(({ displayName }) => `${text}/`.startsWith(`${displayName}/`));
  const [rootName, ...names] = splitPath(
    resolveTypedPath(text, isAbsolute ? '/' : currentPath, DOCUMENTS_PATH),
  );
  if (rootName === undefined) return '/';
  const namedRoots = roots.filter(({ id, displayName }) => rootName === id || rootName === displayName);
  // Display names are not unique: an authorised directory is often called Documents too.
  const root = namedRoots.find(({ id }) => isWithinPath(currentPath, `/${id}`)) ?? namedRoots[0];
  if (!root) throw new Error(`“${rootName}” is not an authorised folder`);
  return `/${[root.id, ...names].join('/')}`;
}
