import { FakeServer } from '../../../dev/fakes/FakeServer';
import { ROOT_ACCOUNT, type MemoryTree } from '../../../dev/fakes/MemoryTree';
import { ConnError } from '../../../src/lib/errors';
import { FileError } from '../../../src/lib/files/FileError';
import type { FileEntry } from '../../../src/lib/files/FileSystem';
import { hashText } from '../../../src/lib/files/hashText';
import { getPartialName } from '../../../src/lib/files/partialNames';
import { saveFile } from '../../../src/lib/files/saveFile';
import { connectToFakeServer } from '../../support/connectToFakeServer';
import {
  hangForever,
  interceptFileSystem,
  type Interceptor,
} from '../../support/transfers/interceptFileSystem';
import { flushPromises } from '../../support/transfers/testData';

const PATH = '/srv/app.conf';
const OLD_TEXT = 'old text';
const NEW_TEXT = 'the new, longer text';
const LOST = new ConnError('NETWORK_LOST', 'Connection lost', '');

let server: FakeServer;
let tree: MemoryTree;

function resetServer() {
  server = new FakeServer();
  tree = server.tree;
  tree.addFile(PATH, OLD_TEXT);
  tree.addDirectory('/tmp', { mode: 0o555 });
}

async function saveNewText(intercept: Interceptor = (_call, proceed) => proceed(), path = PATH) {
  const fileSystem = interceptFileSystem(await connectToFakeServer(server), intercept);
  await saveFile(fileSystem, path, Buffer.from(NEW_TEXT));
}

function getNode(path: string) {
  return tree.locate(path, false)?.node;
}

function listOtherFiles() {
  const paths = ['/srv', server.homePath, '/tmp'].flatMap((path) =>
    tree.listNames(path).map((name) => `${path}/${name}`),
  );
  return paths.filter((path) => path !== PATH);
}

const LAYOUTS = {
  'an ordinary file': () => {},
  'a file of another owner': () => tree.addFile(PATH, OLD_TEXT, { owner: ROOT_ACCOUNT, mode: 0o666 }),
  'a file in a read-only directory': () => tree.addDirectory('/srv', { mode: 0o555 }),
  'a file of an account with a read-only home': () => {
    for (const path of ['/srv', server.homePath]) tree.addDirectory(path, { mode: 0o555 });
    tree.addDirectory('/tmp', { mode: 0o777 });
  },
  'a file with no writable directory at all': () => {
    for (const path of ['/srv', server.homePath]) tree.addDirectory(path, { mode: 0o555 });
  },
};

beforeEach(resetServer);

describe('saveFile', () => {
  it('creates a file under the umask', async () => {
    await saveNewText(undefined, '/srv/new.conf');
    expect([tree.readText('/srv/new.conf'), getNode('/srv/new.conf')?.mode]).toEqual([NEW_TEXT, 0o644]);
  });

  it.each([0o755, 0o640, 0o600, 0o604, 0o4750])(
    'keeps the mode %d, and exposes no more meanwhile',
    async (mode) => {
      tree.addFile(PATH, OLD_TEXT, { mode });
      let partialMode = 0o777;

      await saveNewText(({ method, path }, proceed) => {
        if (method === 'writeStream.write') partialMode = getNode(path)!.mode;
        return proceed();
      });

      expect([tree.readText(PATH), getNode(PATH)?.mode]).toEqual([NEW_TEXT, mode]);
      expect(partialMode & 0o077 & ~mode).toBe(0);
    },
  );

  it('asks for a flush to disk only when it replaces a file', async () => {
    const transport = await connectToFakeServer(server);
    const writeStream = jest.spyOn(transport, 'writeStream');

    for (const path of [PATH, '/srv/new.conf']) await saveFile(transport, path, Buffer.from(NEW_TEXT));

    expect(writeStream.mock.calls.map(([, options]) => options?.isDurable)).toEqual([true, false]);
  });

  it('does not follow a symlink that has the name of its partial file', async () => {
    tree.addFile('/srv/other', 'other text');
    tree.addSymlink(`/srv/${getPartialName('save', hashText(PATH))}`, 'other');

    await saveNewText();

    expect([tree.readText(PATH), tree.readText('/srv/other')]).toEqual([NEW_TEXT, 'other text']);
  });

  it('writes through a symlink', async () => {
    tree.addSymlink('/home/deploy/link', PATH);

    await saveNewText(undefined, '/home/deploy/link');

    expect([tree.readText(PATH), getNode('/home/deploy/link')?.kind]).toEqual([NEW_TEXT, 'symlink']);
  });

  it.each([
    ['a broken link', () => tree.addSymlink(PATH, 'missing')],
    ['a device', () => tree.addSpecial(PATH)],
  ])('refuses %s', async (_label, addEntry) => {
    addEntry();
    await expect(saveNewText()).rejects.toThrow(`Not supported: cannot replace ${PATH}`);
  });

  it("does not replace another owner's read-only file, although the directory allows it", async () => {
    tree.addFile(PATH, OLD_TEXT, { owner: ROOT_ACCOUNT });

    await expect(saveNewText()).rejects.toThrow(`Permission denied: cannot write ${PATH}`);

    expect([tree.readText(PATH), listOtherFiles()]).toEqual([OLD_TEXT, []]);
  });

  it('keeps the old file if the written size is wrong', async () => {
    const saving = saveNewText(async ({ method, path }, proceed) =>
      method === 'stat' && path !== PATH ? { ...((await proceed()) as FileEntry), size: 3 } : proceed(),
    );

    await expect(saving).rejects.toMatchObject({
      detail: '20 bytes were written, but the destination holds 3',
    });
    expect([tree.readText(PATH), listOtherFiles()]).toEqual([OLD_TEXT, []]);
  });
});

describe.each(Object.entries(LAYOUTS))('saving %s', (layoutName, applyLayout) => {
  /** Saves once for each call that a save makes. `fault` replaces that call, and later ones if it is lasting. */
  async function* saveWithFaults(fault: Interceptor, isLasting: boolean) {
    for (let step = 1; ; step += 1) {
      resetServer();
      applyLayout();
      let callCount = 0;
      let error: ConnError | undefined;
      saveNewText((call, proceed) => {
        callCount += 1;
        if (callCount === step) return fault(call, proceed);
        return isLasting && callCount > step ? fault(call, async () => {}) : proceed();
      }).catch((saveError) => (error = saveError));
      await flushPromises();
      if (callCount < step) return expect(step).toBeGreaterThan(5);
      yield error;
    }
  }

  it('keeps the owner and leaves no other file', async () => {
    applyLayout();
    const { owner, mode } = getNode(PATH)!;

    await saveNewText();

    expect([tree.readText(PATH), listOtherFiles()]).toEqual([NEW_TEXT, []]);
    expect(getNode(PATH)).toMatchObject({ owner, mode });
  });

  it('keeps the old text if the disk is full', async () => {
    applyLayout();
    tree.capacityBytes = OLD_TEXT.length + 1;

    await expect(saveNewText()).rejects.toThrow(`No space left: cannot write ${PATH}`);

    expect([tree.readText(PATH), listOtherFiles()]).toEqual([OLD_TEXT, []]);
  });

  it.each(['noSpace', 'accessLost'] as const)('leaves a whole file after %s at any step', async (reason) => {
    const fault: Interceptor = ({ path }) => Promise.reject(new FileError(reason, 'write', path, ''));
    for await (const error of saveWithFaults(fault, false)) {
      expect([OLD_TEXT, NEW_TEXT]).toContain(tree.readText(PATH));
      if (tree.readText(PATH) === OLD_TEXT) expect(error).toMatchObject({ reason });
    }
  });

  it.each<[string, Interceptor]>([
    ['a lost connection', (_call, proceed) => proceed().finally(() => Promise.reject(LOST))],
    ['a kill', (_call, proceed) => proceed().finally(hangForever)],
  ])(
    'leaves a whole version where it can after %s at any step, and the next save tidies up',
    async (_label, fault) => {
      for await (const error of saveWithFaults(fault, true)) {
        expect(error?.code ?? 'NETWORK_LOST').toBe('NETWORK_LOST');
        if (![OLD_TEXT, NEW_TEXT].includes(tree.readText(PATH))) {
          const recoveryPaths = listOtherFiles();
          expect(layoutName).not.toBe('an ordinary file');
          expect(recoveryPaths.map((path) => tree.readText(path))).toEqual(
            layoutName.includes('at all') ? [] : [NEW_TEXT],
          );
          if (error)
            expect(error.detail).toMatch(new RegExp(`${PATH} is now incomplete.*${recoveryPaths.join()}`));
        }

        await saveNewText();

        expect([tree.readText(PATH), listOtherFiles()]).toEqual([NEW_TEXT, []]);
      }
    },
  );
});
