import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import type { NativeLocation } from '@/lib/files/local/DirectoryAccess';
import { getErrorDetail } from '@/lib/files/local/nativeErrors';
import { formatBytes } from '@/lib/text/format';
import type { PickedFile } from '@/services/Services';

import { directoryAccess } from '../../../modules/directory-access';

async function readPrefix(location: NativeLocation, length: number): Promise<Uint8Array> {
  try {
    const handle = await directoryAccess.openFile(location, 'read', 0);
    return await directoryAccess.readChunk(handle, length).finally(() => directoryAccess.closeFile(handle));
  } catch (error) {
    throw new Error(`The file could not be read: ${getErrorDetail(error)}`);
  }
}

/** The file may be a private key, so no copy of it remains in the app's storage. */
export async function pickFile(maxBytes: number): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;

  // Android returns the original document. iOS always returns the file URL of a temporary copy.
  const isCopy = Platform.OS === 'ios';
  const location = isCopy ? decodeURIComponent(asset.uri.replace(/^file:\/\//, '')) : asset.uri;
  try {
    // A provider may omit the size, so the read is bounded too.
    const bytes = (asset.size ?? 0) > maxBytes ? null : await readPrefix(location, maxBytes + 1);
    if (!bytes || bytes.length > maxBytes) {
      throw new Error(`This file is too large. The limit is ${formatBytes(maxBytes)}.`);
    }
    return { name: asset.name, bytes };
  } finally {
    if (isCopy) await directoryAccess.removeEntry(location, false);
  }
}
