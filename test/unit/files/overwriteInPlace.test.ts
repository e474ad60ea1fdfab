import { FakeServer } from '../../../dev/fakes/FakeServer';
import { createMemoryContent } from '../../../src/lib/files/content';
import { overwriteInPlace } from '../../../src/lib/files/overwriteInPlace';
import { readContent } from '../../contracts/streams';
import { connectToFakeServer } from '../../support/connectToFakeServer';
import { MIB } from '../../support/transfers/testData';

it('holds at most 8 MiB of old content, over all servers', async () => {
  let heldCount = 0;
  let maxHeldCount = 0;

  async function overwriteOnNewServer() {
    const server = new FakeServer();
    server.tree.addFile('/srv/a', 'x'.repeat(3 * MIB));
    const transport = await connectToFakeServer(server);
    const { readStream } = transport;
    jest.spyOn(transport, 'readStream').mockImplementationOnce((path, options) => {
      maxHeldCount = Math.max(maxHeldCount, (heldCount += 1));
      return readStream.call(transport, path, options);
    });
    const content = createMemoryContent(Buffer.from('new'));
    const open = (offset: number) => {
      heldCount -= 1;
      return content.open(offset);
    };
    await overwriteInPlace(transport, await transport.stat('/srv/a'), { ...content, open });
    return String(await readContent(transport, '/srv/a'));
  }

  expect(await Promise.all(Array.from({ length: 5 }, overwriteOnNewServer))).toEqual(Array(5).fill('new'));
  expect(maxHeldCount).toBe(2);
});
