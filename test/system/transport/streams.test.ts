import { randomBytes } from 'node:crypto';
import { readFile, rename, truncate, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getSha256, readContent, writeContent } from '../../contracts/streams';
import { connectTransport } from '../../support/servers/connectTransport';
import { openTestShell } from '../../support/servers/openTestShell';
import { registerCleanups } from '../../support/servers/registerCleanups';
import { startLinkProxy } from '../../support/servers/startLinkProxy';
import { startOpenSshServer } from '../../support/servers/startOpenSshServer';

const track = registerCleanups(afterEach);
const CONTENT = randomBytes(30_000_000);
const expectedSize = CONTENT.length;

async function connectThroughProxy(timeouts = {}) {
  const server = track(await startOpenSshServer({ configLines: ['LogLevel VERBOSE'] }));
  const proxy = track(await startLinkProxy(server.port, { roundTripMs: 20 }));
  const transport = track(await connectTransport(server, { profile: { port: proxy.port }, timeouts }));
  return { server, proxy, transport, filePath: path.join(server.homeDirectory, 'a') };
}

it('stripes a large upload over several channels', async () => {
  const { server, transport, filePath } = await connectThroughProxy();
  await writeContent(transport, filePath, CONTENT, { expectedSize });
  expect(getSha256(await readFile(filePath))).toBe(getSha256(CONTENT));
  expect(getSha256(await readContent(transport, filePath, { expectedSize }))).toBe(getSha256(CONTENT));
  expect(server.getLog().match(/Starting session: subsystem/g)).toHaveLength(10);
});

it('downloads a large file on one channel', async () => {
  const { server, transport, filePath } = await connectThroughProxy();
  // Twice the 32 MiB receive window, so that the window must be refilled.
  const content = Buffer.alloc(64 * 1024 * 1024, CONTENT);
  await writeFile(filePath, content);
  const copy = await readContent(transport, filePath, { expectedSize: content.length });
  expect(getSha256(copy)).toBe(getSha256(content));
  expect(server.getLog().match(/Starting session: subsystem/g)).toHaveLength(1);
});

it('never mixes in a file that took the place of the one being read', async () => {
  const { transport, filePath } = await connectThroughProxy();
  await writeFile(filePath, CONTENT);
  await writeFile(`${filePath}.new`, Buffer.alloc(expectedSize + 1));

  const stream = await transport.readStream(filePath, { expectedSize });
  await rename(`${filePath}.new`, filePath);
  const chunks = [];
  for (let chunk; (chunk = await stream.read());) chunks.push(chunk);

  expect(getSha256(Buffer.concat(chunks))).toBe(getSha256(CONTENT));
});

it('resumes an upload from its confirmed offset after a reset', async () => {
  const { server, proxy, transport, filePath } = await connectThroughProxy();
  let offset = 0;
  proxy.resetAfter('upload', 25_000_000);
  await expect(
    writeContent(transport, filePath, CONTENT, {
      expectedSize,
      onProgress: (confirmed) => (offset = confirmed),
    }),
  ).rejects.toMatchObject({ code: 'NETWORK_LOST' });
  expect(offset).toBeGreaterThan(0);

  const newTransport = track(await connectTransport(server));
  await writeContent(newTransport, filePath, CONTENT.subarray(offset), { offset, expectedSize });

  expect(getSha256(await readFile(filePath))).toBe(getSha256(CONTENT));
});

it('fails a download on a reset instead of ending it early', async () => {
  const { proxy, transport, filePath } = await connectThroughProxy();
  await writeFile(filePath, CONTENT);
  proxy.resetAfter('download', 10_000_000);
  await expect(readContent(transport, filePath, { expectedSize })).rejects.toMatchObject({
    code: 'NETWORK_LOST',
  });
});

it('fails an upload and ends the shell when the link goes silent', async () => {
  const { proxy, transport, filePath } = await connectThroughProxy({ silenceMs: 100, probeMs: 2000 });
  const { result } = await openTestShell(transport);
  await expect(
    writeContent(transport, filePath, CONTENT, { onProgress: proxy.goSilent }),
  ).rejects.toMatchObject({
    code: 'NETWORK_LOST',
  });
  expect((await result).end).toEqual({ type: 'connectionLost' });
});

it('reads and writes beyond 4 GiB', async () => {
  const { transport, filePath } = await connectThroughProxy();
  const offset = 2 ** 32 - 5_000_000;
  const options = { offset, expectedSize: offset + CONTENT.length };
  await writeFile(filePath, '');
  await truncate(filePath, offset);

  await writeContent(transport, filePath, CONTENT, options);

  expect((await transport.stat(filePath)).size).toBe(options.expectedSize);
  expect(getSha256(await readContent(transport, filePath, options))).toBe(getSha256(CONTENT));
});

it('refuses a write after close, whose handle may belong to another file by then', async () => {
  const { transport, filePath } = await connectThroughProxy();
  const closedStream = await transport.writeStream(filePath);
  await closedStream.close();
  const otherStream = await transport.writeStream(`${filePath}.other`);

  await expect(closedStream.write(Buffer.from('late'))).rejects.toThrow();

  await otherStream.close();
  expect(await readFile(`${filePath}.other`, 'utf8')).toBe('');
});
