import { setTimeout as sleep } from 'node:timers/promises';
import { type SFTPWrapper, utils } from 'ssh2';

import { sharedBufferQuota } from '../../../src/lib/ssh/sftp/BufferQuota';
import { readContent, writeContent } from '../../contracts/streams';
import { connectTransport } from '../../support/servers/connectTransport';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { startScriptedServer } from '../../support/servers/startScriptedServer';

const track = registerCleanups(afterEach);
const { OK, EOF } = utils.sftp.STATUS_CODE;
const KIB = 1024;
const FILE_SIZE = 1024 * KIB;
/** The size of a request before the link has been measured. A connection starts with eight of them. */
const REQUEST_SIZE = 16 * KIB;

async function connectToNewServer(serveSftp: (sftp: SFTPWrapper) => void) {
  const server = await startScriptedServer({
    serveSftp(sftp) {
      sftp.on('OPEN', (id, path) => sftp.handle(id, Buffer.from(path)));
      sftp.on('CLOSE', (id) => sftp.status(id, OK));
      serveSftp(sftp);
    },
  });
  return track(await connectTransport(track(server)));
}

function serveFile(sftp: SFTPWrapper) {
  sftp.on('WRITE', (id) => sftp.status(id, OK));
  sftp.on('READ', (id, _handle, offset, length) =>
    offset < FILE_SIZE ? sftp.data(id, Buffer.alloc(length)) : sftp.status(id, EOF),
  );
}

describe('the shared buffer quota', () => {
  it('limits the reads and writes of all connections together', async () => {
    const freeBytes = 10 * REQUEST_SIZE;
    const occupiedBytes = sharedBufferQuota.capacity - freeBytes;
    sharedBufferQuota.usedBytes += occupiedBytes;
    track({ stop: async () => void (sharedBufferQuota.usedBytes -= occupiedBytes) });
    let unansweredBytes = 0;
    const connectToStalledServer = () =>
      connectToNewServer((sftp) => {
        sftp.on('READ', (_id, _handle, _offset, length) => (unansweredBytes += length));
        sftp.on('WRITE', (_id, _handle, _offset, data) => (unansweredBytes += data.length));
      });
    const transports = await Promise.all(Array.from({ length: 4 }, connectToStalledServer));

    const transfers = Promise.allSettled(
      transports.map((transport, index) =>
        index % 2 === 0
          ? readContent(transport, '/a', { expectedSize: FILE_SIZE })
          : writeContent(transport, '/a', Buffer.alloc(FILE_SIZE)),
      ),
    );
    while (unansweredBytes < freeBytes) await sleep(10);
    // Each reply follows every request that its connection has sent before.
    for (const transport of transports) await (await transport.writeStream('/b')).close();

    expect(unansweredBytes).toBeLessThanOrEqual(freeBytes + transports.length * REQUEST_SIZE);
    for (const transport of transports) transport.disconnect();
    await transfers;
    expect(sharedBufferQuota.usedBytes).toBe(occupiedBytes);
  });

  it('is released by transfers that complete or stop early', async () => {
    const transport = await connectToNewServer(serveFile);
    await readContent(transport, '/a', { expectedSize: FILE_SIZE });
    await writeContent(transport, '/a', Buffer.alloc(FILE_SIZE));
    const reader = await transport.readStream('/a', { expectedSize: FILE_SIZE });
    const writer = await transport.writeStream('/a');
    await writer.write(Buffer.alloc(FILE_SIZE));
    expect(sharedBufferQuota.usedBytes).toBeGreaterThan(0);

    await Promise.all([reader.close(), writer.abort()]);

    expect(sharedBufferQuota.usedBytes).toBe(0);
  });
});
