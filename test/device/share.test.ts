import { shareAsync } from 'expo-sharing';

import { shareLocation } from '@/services/device/share';

import { directoryAccess } from '../../modules/directory-access';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../modules/directory-access', () => ({ directoryAccess: { shareDocument: jest.fn() } }));

it('shares a path as an encoded file URL', async () => {
  await shareLocation('/data/Documents/50% #1?.txt');

  expect(shareAsync).toHaveBeenCalledWith('file:///data/Documents/50%25%20%231%3F.txt');
});

it('shares a document through the native module', async () => {
  await shareLocation('content://provider/document/1');

  expect(directoryAccess.shareDocument).toHaveBeenCalledWith('content://provider/document/1');
});
