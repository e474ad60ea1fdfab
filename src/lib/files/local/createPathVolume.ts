import { getParentPath, isWithinPath, joinPath, splitPath } from '../paths';
import type { NativeRoot, PathOperations, StreamOperations } from './DirectoryAccess';
import { createCodedError } from './nativeErrors';
import type { Volume } from './Volume';

/** Returns the volume of a root that has a POSIX path. */
export function createPathVolume(native: PathOperations & StreamOperations, root: NativeRoot): Volume {
  function getPath(segments: string[]): string {
    return segments.reduce(joinPath, root.location);
  }

  function moveEntry(segments: string[], name: string, canReplace: boolean): Promise<void> {
    const path = getPath(segments);
    return native.renameEntry(path, joinPath(getParentPath(path), name), canReplace);
  }

  return {
    nameRules: { reservedCharacters: '', isCaseSensitive: root.isCaseSensitive },
    listDirectory: (segments) => native.listDirectory(getPath(segments)),
    statEntry: (segments) => native.statEntry(getPath(segments)),
    async resolveSegments(segments) {
      const path = await native.resolvePath(getPath(segments));
      if (!isWithinPath(path, root.location)) {
        throw createCodedError('EACCES', 'The link points outside the authorised folder');
      }
      return splitPath(path.slice(root.location.length));
    },
    getLocation: async (segments) => getPath(segments),
    createDirectory: (segments) => native.createDirectory(getPath(segments)),
    renameEntry: (segments, name) => moveEntry(segments, name, false),
    replaceFile: (segments, name) => moveEntry(segments, name, true),
    removeEntry: (segments, isDirectory) => native.removeEntry(getPath(segments), isDirectory),
    setModifiedTime: (segments, modifiedAt) => native.setModifiedTime(getPath(segments), modifiedAt),
    openFile: (segments, mode, offset) => native.openFile(getPath(segments), mode, offset),
    getFreeBytes: (segments) => native.getFreeBytes(getPath(segments)),
  };
}
