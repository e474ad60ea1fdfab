import { MemoryFileSystem } from '../../../dev/fakes/MemoryFileSystem';
import { CancelledError } from '../../../src/lib/errors';
import { readFile } from '../../../src/lib/files/readFile';
import { createBytes, hashBytes, MIB } from '../../support/transfers/testData';

describe('readFile', () => {
  const content = createBytes(MIB);
  const fileSystem = new MemoryFileSystem();
  fileSystem.tree.addFile('/file', content);

  it.each([
    { offset: 0, maxBytes: MIB + 1, isTruncated: false },
    { offset: 0, maxBytes: MIB, isTruncated: false },
    { offset: 0, maxBytes: MIB - 1, isTruncated: true },
    { offset: 0, maxBytes: MIB / 2, isTruncated: true },
    { offset: MIB - 10, maxBytes: 100, isTruncated: false },
    { offset: MIB + 10, maxBytes: 100, isTruncated: false },
  ])('reads at most $maxBytes bytes from $offset', async ({ offset, maxBytes, isTruncated }) => {
    const result = await readFile(fileSystem, '/file', { offset, maxBytes, expectedSize: 0 });

    expect(hashBytes(result.bytes)).toBe(hashBytes(content.subarray(offset, offset + maxBytes)));
    expect(result.isTruncated).toBe(isTruncated);
    expect(fileSystem.openStreamCount).toBe(0);
  });

  it('releases the file when the signal aborts', async () => {
    const reading = readFile(fileSystem, '/file', { maxBytes: MIB, signal: AbortSignal.abort() });

    await expect(reading).rejects.toThrow(CancelledError);
    expect(fileSystem.openStreamCount).toBe(0);
  });
});
