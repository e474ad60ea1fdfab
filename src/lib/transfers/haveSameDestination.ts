import { isWithinPath, joinPath } from '../files/paths';
import { isSameEndpoint } from './servers';
import { getDestinationDirectory, getSourceNames, type Transfer } from './Transfer';

function containsDestination(outer: Transfer, inner: Transfer): boolean {
  const path = joinPath(getDestinationDirectory(outer), getSourceNames(outer)[0] ?? '');
  return outer.isDirectory && isWithinPath(getDestinationDirectory(inner), path);
}

/** Returns whether two transfers may write the same path, and so must run one after the other. */
export function haveSameDestination(first: Transfer, second: Transfer): boolean {
  if (first.direction !== second.direction) return false;
  if (first.direction === 'upload' && !isSameEndpoint(first.server, second.server)) return false;
  if (getDestinationDirectory(first) !== getDestinationDirectory(second)) {
    return containsDestination(first, second) || containsDestination(second, first);
  }
  const names = new Set(getSourceNames(first).map((name) => name.toLowerCase()));
  return getSourceNames(second).some((name) => names.has(name.toLowerCase()));
}
