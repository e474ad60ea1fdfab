import { createLocalFileSystem } from '../../../src/lib/files/local/createLocalFileSystem';
import { createCodedError } from '../../../src/lib/files/local/nativeErrors';
import { createFixture, type Fixture } from './createFixture';

let fixture: Fixture;

beforeEach(async () => {
  fixture = await createFixture('saf');
});

afterEach(() => {
  jest.restoreAllMocks();
  fixture.dispose();
});

/** Starts to replace `name`, and suspends the operation after `renameCount` renames, as if the app was killed. */
async function interruptReplace(name: string, renameCount: number) {
  fixture.addFile(name, 'old');
  fixture.addFile('a.part', 'new');
  const { renameDocument } = fixture.native;
  let callCount = 0;
  await new Promise<void>((resolve) => {
    jest.spyOn(fixture.native, 'renameDocument').mockImplementation(async (...parameters) => {
      const document = await renameDocument(...parameters);
      if (++callCount < renameCount) return document;
      resolve();
      return new Promise(() => {});
    });
    void fixture.fileSystem.replace('/root/a.part', `/root/${name}`);
  });
  jest.restoreAllMocks();
}

async function relaunchApp() {
  const fileSystem = createLocalFileSystem(fixture.native, async () => {});
  await fileSystem.mountRoot('root', fixture.uri);
  return fileSystem;
}

it.each(['a.txt', '.env', `${'é'.repeat(100)}.txt`])(
  'restores %s after a kill between the two renames',
  async (name) => {
    await interruptReplace(name, 1);
    const fileSystem = await relaunchApp();

    expect(await fileSystem.stat(`/root/${name}`)).toMatchObject({ size: 3 });
    expect(fixture.readFiles()).toEqual({ [name]: 'old', 'a.part': 'new' });
  },
);

it('leaves the backup of a replacement that is still running', async () => {
  await interruptReplace('a.txt', 1);

  await fixture.fileSystem.listDir('/root');

  expect(Object.keys(fixture.readFiles()).sort()).toEqual([
    'a.part',
    expect.stringMatching(/\.twinport-old$/),
  ]);
});

it('keeps both files after a kill that follows the second rename', async () => {
  await interruptReplace('a.txt', 2);

  await (await relaunchApp()).listDir('/root');

  expect(Object.entries(fixture.readFiles()).sort()).toEqual([
    ['a.txt', 'new'],
    [expect.stringMatching(/^a\.txt\.\w+\.old$/), 'old'],
  ]);
});

it('does not restore the old file when the user deletes the new one', async () => {
  await interruptReplace('a.txt', 2);
  const fileSystem = await relaunchApp();

  await fileSystem.remove('/root/a.txt', 'file');

  expect((await fileSystem.listDir('/root')).map(({ name }) => name)).not.toContain('a.txt');
});

it('lists a backup that the provider refuses to rename', async () => {
  await interruptReplace('a.txt', 1);
  jest.spyOn(fixture.native, 'renameDocument').mockRejectedValue(createCodedError('EROFS', 'Read-only'));

  expect(await (await relaunchApp()).listDir('/root')).toHaveLength(2);
});

it('replaces a file whose name has the maximum length', async () => {
  const name = 'a'.repeat(255);
  fixture.addFile(name, 'old');
  fixture.addFile('a.part', 'new');

  await fixture.fileSystem.replace('/root/a.part', `/root/${name}`);

  expect(fixture.readFiles()).toEqual({ [name]: 'new' });
});
