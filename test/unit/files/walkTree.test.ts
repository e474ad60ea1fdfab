import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { CancelledError, ConnError } from '../../../src/lib/errors';
import { walkTree } from '../../../src/lib/files/walkTree';
import { flushPromises } from '../../support/transfers/testData';

function createFileSystem() {
  const fileSystem = new MemoryFileSystem();
  fileSystem.tree.addFile('/site/a/one', '1');
  fileSystem.tree.addFile('/site/b/two', '22');
  fileSystem.tree.addFile('/shared/three', '333');
  return fileSystem;
}

/** Returns "PATH KIND" for each node below `rootPath`, with the names of links instead of their targets'. */
async function listFollowingLinks(fileSystem: MemoryFileSystem, rootPath = '/site') {
  const nodes = await walkTree(fileSystem, [await fileSystem.stat(rootPath)], { isFollowingLinks: true });
  const getPath = (node: (typeof nodes)[number]): string =>
    node.parent ? `${getPath(node.parent)}/${node.name}` : '';
  return nodes.map((node) => `${getPath(node)} ${node.entry.kind}`);
}

async function walkPath(fileSystem: MemoryFileSystem, path: string, options = {}) {
  return walkTree(fileSystem, [await fileSystem.stat(path)], options);
}

describe('walkTree', () => {
  it('lists sibling directories at the same time', async () => {
    const fileSystem = createFileSystem();
    const listedPaths: string[] = [];
    fileSystem.tree.onOperation = (operation, path) => {
      if (operation === 'list') listedPaths.push(path);
      return path.startsWith('/site/') ? new Promise(() => {}) : undefined;
    };

    void walkPath(fileSystem, '/site');
    await flushPromises();

    expect(listedPaths).toEqual(['/site', '/site/a', '/site/b']);
  });

  it('replaces links to files and directories with their targets, and keeps a broken link', async () => {
    const fileSystem = createFileSystem();
    fileSystem.tree.addSymlink('/site/directory', '../shared');
    fileSystem.tree.addSymlink('/site/file', 'a/one');
    fileSystem.tree.addSymlink('/site/broken', 'missing');

    expect(await listFollowingLinks(fileSystem)).toEqual(
      expect.arrayContaining(['/directory dir', '/directory/three file', '/file file', '/broken symlink']),
    );
  });

  it('follows no link into a loop', async () => {
    const fileSystem = createFileSystem();
    fileSystem.tree.addSymlink('/site/a/up', '..');
    fileSystem.tree.addSymlink('/site/a/root', '/');
    fileSystem.tree.addSymlink('/site/a/self', 'self');
    fileSystem.tree.addSymlink('/site/a/to-b', '../b');
    fileSystem.tree.addSymlink('/site/b/to-a', '../a');

    expect(await listFollowingLinks(fileSystem)).toEqual(
      expect.arrayContaining(
        ['/a/up', '/a/root', '/a/self', '/a/to-b/to-a'].map((path) => `${path} symlink`),
      ),
    );
  });

  it('follows links below a root that is a link itself', async () => {
    const fileSystem = createFileSystem();
    fileSystem.tree.addSymlink('/current', 'site');
    fileSystem.tree.addSymlink('/site/storage', '../shared');

    expect(await listFollowingLinks(fileSystem, '/current')).toContain('/storage/three file');
  });

  it('stops when the signal aborts', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(walkPath(createFileSystem(), '/site', options)).rejects.toThrow(CancelledError);
  });

  it('rejects if the connection fails', async () => {
    const fileSystem = createFileSystem();
    fileSystem.tree.onOperation = (_operation, path) => {
      if (path === '/site/b') throw new ConnError('NETWORK_LOST', 'Connection lost', '');
    };
    await expect(walkPath(fileSystem, '/site')).rejects.toThrow('Connection lost');
  });

  it('returns a link as one node by default, and nothing behind it', async () => {
    const fileSystem = createFileSystem();
    fileSystem.tree.addSymlink('/site/link', '../shared');

    expect(await walkPath(fileSystem, '/site')).toHaveLength(6);
    expect(await walkPath(fileSystem, '/site/link')).toHaveLength(1);
  });
});
