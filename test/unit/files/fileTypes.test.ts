import type { FileEntry } from '../../../src/lib/files/FileSystem';
import { getFileType } from '../../../src/lib/files/fileTypes';

function getType(name: string, fields: Partial<FileEntry> = {}) {
  return getFileType({ name, path: `/${name}`, kind: 'file', size: 0, modifiedAt: 0, ...fields });
}

it.each([
  ['deploy.sh', 'Shell script', 'text'],
  ['backup.tar.gz', 'Archive', null],
  ['PHOTO.JPG', 'JPEG image', 'image'],
  ['Dockerfile', 'Dockerfile', 'text'],
  ['.bashrc', 'Shell script', 'text'],
  ['access.log.1', 'Log file', 'text'],
  ['constructor', 'File', 'text'],
])('describes %s as "%s"', (name, description, viewer) => {
  expect(getType(name)).toMatchObject({ description, viewer });
});

it.each([
  [{ kind: 'dir' }, 'directory'],
  [{ kind: 'symlink', targetKind: 'dir' }, 'directoryLink'],
  [{ kind: 'symlink' }, 'brokenLink'],
  [{ kind: 'special' }, 'special'],
  [{ kind: 'symlink', targetKind: 'special' }, 'special'],
] as const)('offers no viewer for %j, whatever its name', (fields, category) => {
  expect(getType('notes.txt', fields)).toMatchObject({ category, viewer: null });
});
