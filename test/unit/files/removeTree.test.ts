import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { ROOT_ACCOUNT } from '../../../dev/fakes/MemoryTree';
import { CancelledError } from '../../../src/lib/errors';
import { removeTree } from '../../../src/lib/files/removeTree';
import { createNames } from '../../support/transfers/testData';

describe('removeTree', () => {
  let fileSystem: MemoryFileSystem;

  beforeEach(() => {
    fileSystem = new MemoryFileSystem();
    fileSystem.tree.addFile('/site/a/b/file');
    fileSystem.tree.addDirectory('/site/empty');
    fileSystem.tree.addFile('/shared/kept');
    fileSystem.tree.addSymlink('/site/link', '../shared');
  });

  it('removes a tree, but not the target of a link in it, and reports progress', async () => {
    const onProgress = jest.fn();

    await removeTree(fileSystem, '/site', { onProgress });

    expect(fileSystem.tree.listNames('/')).toEqual(['shared']);
    expect(fileSystem.tree.listNames('/shared')).toEqual(['kept']);
    expect(onProgress.mock.calls).toEqual([1, 2, 3, 4, 5, 6].map((removedCount) => [removedCount, 6]));
  });

  it('removes only the link if the path is a link to a directory', async () => {
    await removeTree(fileSystem, '/site/link');

    expect(fileSystem.tree.listNames('/site')).toEqual(['a', 'empty']);
    expect(fileSystem.tree.listNames('/shared')).toEqual(['kept']);
  });

  it('stops when the signal aborts', async () => {
    for (const name of createNames(1000)) fileSystem.tree.addFile(`/many/${name}`);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(removeTree(fileSystem, '/many', options)).rejects.toThrow(CancelledError);

    expect(fileSystem.tree.listNames('/many').length).toBeGreaterThan(500);
  });

  it.each([
    [0o755, 'Permission denied: cannot delete /site/a/b/file'],
    [0o700, 'Permission denied: cannot list /site/a/b'],
  ])('names the path and the operation that a directory of mode %d refuses', async (mode, message) => {
    fileSystem.tree.addDirectory('/site/a/b', { owner: ROOT_ACCOUNT, mode });
    await expect(removeTree(fileSystem, '/site')).rejects.toThrow(message);
  });

  it('ignores an entry that someone else removed meanwhile', async () => {
    fileSystem.tree.onOperation = (operation, path) => {
      if (operation === 'delete' && path === '/site/a/b/file') fileSystem.tree.removeNode(path);
    };

    await removeTree(fileSystem, '/site');

    expect(fileSystem.tree.hasEntry('/site')).toBe(false);
  });
});
