import fs from 'node:fs';
import path from 'node:path';

import { describeFileSystemContract } from '../../contracts/fileSystemContract';
import { createFixture } from './createFixture';

for (const directoryPath of ['/documents', '/root']) {
  describeFileSystemContract(
    `POSIX root ${directoryPath}`,
    { hasSymlinks: true, hasModes: false },
    async () => {
      const { fileSystem, temporaryPath, dispose } = await createFixture('bookmark');
      return {
        fileSystem,
        directoryPath,
        createSymlink: (target, linkPath) => fs.symlinkSync(target, path.join(temporaryPath, linkPath)),
        dispose,
      };
    },
  );
}

for (const canSeek of [true, false]) {
  describeFileSystemContract(
    `Storage Access Framework root, canSeek ${canSeek}`,
    { hasSymlinks: false, hasModes: false, canSetModifiedAt: false, canSeek },
    async () => {
      const { fileSystem, native, dispose } = await createFixture('saf');
      native.conditions.canSeek = canSeek;
      return { fileSystem, directoryPath: '/root', dispose };
    },
  );
}
