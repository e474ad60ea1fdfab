import { FileError } from '@/lib/files/FileError';
import { installPublicKey } from '@/lib/keys/installPublicKey';

import { FakeServer } from '../../../dev/fakes/FakeServer';
import { connectToFakeServer } from '../../support/connectToFakeServer';

const PUBLIC_KEY = 'ssh-ed25519 AAAAnew phone';
const DIRECTORY_PATH = '/home/deploy/.ssh';
const FILE_PATH = `${DIRECTORY_PATH}/authorized_keys`;

async function createFixture(content: string | Uint8Array) {
  const server = new FakeServer();
  server.tree.addFile(FILE_PATH, content);
  return { tree: server.tree, transport: await connectToFakeServer(server) };
}

test.each([
  ['an empty file', '', ''],
  ['other keys', 'ssh-rsa AAAAold\n', 'ssh-rsa AAAAold\n'],
  ['a last line without a line break', 'ssh-rsa AAAAold', 'ssh-rsa AAAAold\n'],
  ['the same key commented out', `  # ${PUBLIC_KEY}\n`, `  # ${PUBLIC_KEY}\n`],
])('appends to %s', async (_name, content, expectedPrefix) => {
  const { tree, transport } = await createFixture(content);
  expect(await installPublicKey(transport, PUBLIC_KEY)).toBe('added');
  expect(tree.readText(FILE_PATH)).toBe(`${expectedPrefix}${PUBLIC_KEY}\n`);
});

test('does not add a key that is present with options and another comment', async () => {
  const content = 'from="10.0.0.0/8" ssh-ed25519\tAAAAnew\r\n';
  const { tree, transport } = await createFixture(content);
  expect(await installPublicKey(transport, PUBLIC_KEY)).toBe('alreadyPresent');
  expect(tree.readText(FILE_PATH)).toBe(content);
});

test('keeps bytes that are not UTF-8', async () => {
  const content = Buffer.from('ssh-rsa AAAAold café\n', 'latin1');
  const { tree, transport } = await createFixture(content);
  await installPublicKey(transport, PUBLIC_KEY);
  expect(Buffer.from(tree.readBytes(FILE_PATH))).toEqual(
    Buffer.concat([content, Buffer.from(`${PUBLIC_KEY}\n`)]),
  );
});

test('leaves the file as it was if the write fails', async () => {
  const { tree, transport } = await createFixture('ssh-rsa AAAAold\n');
  tree.capacityBytes = 40;
  await expect(installPublicKey(transport, PUBLIC_KEY)).rejects.toMatchObject({ code: 'NO_SPACE' });
  expect(tree.readText(FILE_PATH)).toBe('ssh-rsa AAAAold\n');
  expect(tree.listNames(DIRECTORY_PATH)).toEqual(['authorized_keys']);
});

test('does not replace a file that it cannot read', async () => {
  const { tree, transport } = await createFixture('ssh-rsa AAAAold\n');
  tree.onOperation = (operation, path) => {
    if (operation === 'read') throw new FileError('permission', operation, path, '');
  };
  await expect(installPublicKey(transport, PUBLIC_KEY)).rejects.toMatchObject({ code: 'PERMISSION' });
  expect(tree.readText(FILE_PATH)).toBe('ssh-rsa AAAAold\n');
});

test('refuses a file over 4 MB instead of truncating it', async () => {
  const { tree, transport } = await createFixture(new Uint8Array(4_000_001));
  await expect(installPublicKey(transport, PUBLIC_KEY)).rejects.toMatchObject({ reason: 'unsupported' });
  expect(tree.readBytes(FILE_PATH)).toHaveLength(4_000_001);
});
