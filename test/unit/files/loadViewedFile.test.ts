import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import {
  detectFileChange,
  loadViewedFile,
  MAX_EDITABLE_BYTES,
  MAX_IMAGE_BYTES,
  TAIL_BYTES,
} from '../../../src/lib/files/loadViewedFile';

let fileSystem: MemoryFileSystem;

beforeEach(() => {
  fileSystem = new MemoryFileSystem();
});

describe('loadViewedFile', () => {
  it('loads a file of exactly the editable size for editing', async () => {
    fileSystem.tree.addFile('/a.txt', 'x'.repeat(MAX_EDITABLE_BYTES));
    expect(await loadViewedFile(fileSystem, '/a.txt')).toMatchObject({ document: { readOnlyReason: null } });
  });

  it('loads only the end of a larger file, through a link too', async () => {
    fileSystem.tree.addFile('/a.log', `${'line\n'.repeat(500_000)}last\n`);
    fileSystem.tree.addSymlink('/current', 'a.log');
    const { document } = await loadViewedFile(fileSystem, '/current');
    expect(document.readOnlyReason).toBe('truncated');
    expect(document.text.length).toBeLessThanOrEqual(TAIL_BYTES);
    expect(document.text.slice(-10)).toBe('line\nlast\n');
  });

  it('loads an image as a data URI', async () => {
    fileSystem.tree.addFile('/a.JPG', Uint8Array.of(0xff, 0xd8, 0));
    expect(await loadViewedFile(fileSystem, '/a.JPG')).toMatchObject({
      dataUri: 'data:image/jpeg;base64,/9gA',
    });
  });

  it('refuses an oversized image and a FIFO without reading them', async () => {
    fileSystem.tree.addFile('/a.png', { size: MAX_IMAGE_BYTES + 1 });
    fileSystem.tree.addSpecial('/pipe.txt');
    const readStream = jest.spyOn(fileSystem, 'readStream');
    expect((await loadViewedFile(fileSystem, '/a.png')).type).toBe('oversized');
    expect((await loadViewedFile(fileSystem, '/pipe.txt')).type).toBe('binary');
    expect(readStream).not.toHaveBeenCalled();
  });
});

it.each([
  ['abc', null],
  ['abd', 'changed'],
  ['abcd', 'changed'],
  ['ab', 'changed'],
  [null, 'deleted'],
])('detectFileChange reports the content %j in place of "abc" as %s', async (content, expectedChange) => {
  if (content !== null) fileSystem.tree.addFile('/a.txt', content);
  expect(await detectFileChange(fileSystem, '/a.txt', Buffer.from('abc'))).toBe(expectedChange);
});
