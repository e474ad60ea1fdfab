import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createNodeLocalFileSystem } from '../../support/createNodeLocalFileSystem';
import type { GrantKind } from '../../support/directoryAccess/createNodeDirectoryAccess';

export type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Mounts an empty directory as `/root`, beside an empty `/documents`. */
export async function createFixture(kind: GrantKind) {
  const temporaryPath = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'twinport-local-')));
  const documentsPath = path.join(temporaryPath, 'documents');
  const rootPath = path.join(temporaryPath, 'root');
  fs.mkdirSync(documentsPath);
  fs.mkdirSync(rootPath);
  const fileSystem = createNodeLocalFileSystem(documentsPath);

  return {
    fileSystem,
    native: fileSystem.nativeModule,
    temporaryPath,
    rootPath,
    uri: await fileSystem.mountDirectory('root', rootPath, kind),
    /** Writes a file as another app would. */
    addFile: (name: string, content: string | Uint8Array = '') =>
      fs.writeFileSync(path.join(rootPath, name), content),
    /** Returns the text of each file in the root, by name. */
    readFiles: () =>
      Object.fromEntries(
        fs.readdirSync(rootPath).map((name) => [name, fs.readFileSync(path.join(rootPath, name), 'utf8')]),
      ),
    dispose: () => fs.rmSync(temporaryPath, { recursive: true, force: true }),
  };
}
