import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { READ_CHUNK_BYTES } from '../../../src/lib/files/local/LocalReadStream';
import { WRITE_BATCH_BYTES } from '../../../src/lib/files/local/LocalWriteStream';
import { createCodedError } from '../../../src/lib/files/local/nativeErrors';
import { getSha256, readContent, writeContent } from '../../contracts/streams';
import { createFixture, type Fixture } from './createFixture';

const PACKET_BYTES = 32 * 1024;

let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture('bookmark');
});

afterEach(() => {
  jest.useRealTimers();
  fixture.dispose();
});

describe('reading', () => {
  it('reads a small file in one native call', async () => {
    fixture.addFile('a.txt', 'hello');
    const readChunk = jest.spyOn(fixture.native, 'readChunk');

    expect(String(await readContent(fixture.fileSystem, '/root/a.txt', { expectedSize: 5 }))).toBe('hello');
    expect(readChunk.mock.calls).toEqual([[expect.any(Number), 6]]);
  });

  it('stays one chunk ahead of the consumer', async () => {
    fixture.addFile('a.bin', new Uint8Array(4 * READ_CHUNK_BYTES));
    const readChunk = jest.spyOn(fixture.native, 'readChunk');
    const stream = await fixture.fileSystem.readStream('/root/a.bin');

    await stream.read();
    await stream.close();

    expect(readChunk).toHaveBeenCalledTimes(2);
    expect(fixture.native.getOpenFileCount()).toBe(0);
  });

  it('rejects a read after close', async () => {
    fixture.addFile('a.txt', 'unread');
    const stream = await fixture.fileSystem.readStream('/root/a.txt');
    await stream.close();

    await expect(stream.read()).rejects.toMatchObject({ name: 'CancelledError' });
  });

  it('reports a failed read-ahead, and not the end of file', async () => {
    fixture.addFile('a.bin', new Uint8Array(2 * READ_CHUNK_BYTES));
    const stream = await fixture.fileSystem.readStream('/root/a.bin');
    jest.spyOn(fixture.native, 'readChunk').mockRejectedValue(createCodedError('EIO', 'I/O error'));

    await stream.read();

    await expect(stream.read()).rejects.toMatchObject({ operation: 'read', detail: 'I/O error' });
    await stream.close();
  });
});

describe('writing', () => {
  it('coalesces packets into large native calls', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    const content = randomBytes(3 * WRITE_BATCH_BYTES + 1);
    const writeChunk = jest.spyOn(fixture.native, 'writeChunk');
    const stream = await fixture.fileSystem.writeStream('/root/a.bin');

    for (let offset = 0; offset < content.length; offset += PACKET_BYTES) {
      await stream.write(content.subarray(offset, offset + PACKET_BYTES));
    }
    await stream.close();

    expect(writeChunk).toHaveBeenCalledTimes(4);
    expect(getSha256(fs.readFileSync(path.join(fixture.rootPath, 'a.bin')))).toBe(getSha256(content));
  });

  it('confirms a partial batch without further input', async () => {
    let onProgress = (_offset: number) => {};
    const confirmedOffset = new Promise((resolve) => (onProgress = resolve));
    const stream = await fixture.fileSystem.writeStream('/root/a.txt', { onProgress });

    await stream.write(Buffer.from('slow'));

    expect(await confirmedOffset).toBe(4);
    expect(fixture.readFiles()).toEqual({ 'a.txt': 'slow' });
    await stream.abort();
  });

  it('confirms only the batches before a full disk', async () => {
    fixture.native.conditions.writableBytes = 1.5 * WRITE_BATCH_BYTES;
    const onProgress = jest.fn();
    const stream = await fixture.fileSystem.writeStream('/root/a.bin', { onProgress });

    await stream.write(new Uint8Array(WRITE_BATCH_BYTES));
    await stream.write(new Uint8Array(WRITE_BATCH_BYTES));

    await expect(stream.close()).rejects.toMatchObject({ code: 'NO_SPACE' });
    expect(onProgress.mock.calls).toEqual([[WRITE_BATCH_BYTES]]);
    expect(fixture.native.getOpenFileCount()).toBe(0);
  });

  it('fails if the native close fails', async () => {
    const { closeFile } = fixture.native;
    jest.spyOn(fixture.native, 'closeFile').mockImplementation(async (handle) => {
      await closeFile(handle);
      throw createCodedError('ENOSPC', 'No space left on device');
    });

    await expect(writeContent(fixture.fileSystem, '/root/a.txt', 'a')).rejects.toMatchObject({
      code: 'NO_SPACE',
    });
  });

  it('writes and reads at an offset above 4 GiB', async () => {
    const offset = 2 ** 32 + 1;
    fixture.addFile('sparse.bin');
    fs.truncateSync(path.join(fixture.rootPath, 'sparse.bin'), offset);

    await writeContent(fixture.fileSystem, '/root/sparse.bin', 'tail', { offset });

    expect(await fixture.fileSystem.stat('/root/sparse.bin')).toMatchObject({ size: offset + 4 });
    expect(String(await readContent(fixture.fileSystem, '/root/sparse.bin', { offset }))).toBe('tail');
  });
});
