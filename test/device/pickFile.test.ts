import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { pickFile } from '@/services/device/pickFile';

import { directoryAccess } from '../../modules/directory-access';
import { toDocumentUri } from '../support/directoryAccess/createDocumentOperations';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../modules/directory-access', () => ({
  directoryAccess: jest
    .requireActual('../support/directoryAccess/createNodeDirectoryAccess')
    .createNodeDirectoryAccess(''),
}));

const NAME = 'id ed25519 #1';

let directoryPath: string;

/** iOS hands over a temporary copy, and Android the original document. */
function preparePick(content: string, size: number | undefined) {
  const filePath = path.join(directoryPath, NAME);
  fs.writeFileSync(filePath, content);
  const uri = Platform.OS === 'ios' ? pathToFileURL(filePath).href : toDocumentUri(filePath);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ name: NAME, uri, size, lastModified: 0 }] });
}

beforeEach(() => {
  directoryPath = fs.mkdtempSync(path.join(os.tmpdir(), 'twinport-pick-'));
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(directoryPath, { recursive: true });
});

it('returns the name and bytes of a file at the limit', async () => {
  preparePick('abc', 3);

  const file = await pickFile(3);

  expect([file?.name, [...(file?.bytes ?? [])]]).toEqual([NAME, [97, 98, 99]]);
});

it('returns null on cancel', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile(3)).toBeNull();
});

it('refuses a larger file without opening it', async () => {
  preparePick('abcd', 4);
  const openFile = jest.spyOn(directoryAccess, 'openFile');

  await expect(pickFile(3)).rejects.toThrow('too large');
  expect(openFile).not.toHaveBeenCalled();
});

it('refuses a larger file of unknown size', async () => {
  preparePick('abcd', undefined);

  await expect(pickFile(3)).rejects.toThrow('too large');
});

it.each([3, 1])('leaves no copy and keeps the original with a limit of %i bytes', async (maxBytes) => {
  preparePick('abc', 3);

  await pickFile(maxBytes).catch(() => {});

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  expect(fs.readdirSync(directoryPath)).toEqual(Platform.OS === 'ios' ? [] : [NAME]);
});
