import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { isDocumentUri, type NativeLocation } from '@/lib/files/local/DirectoryAccess';

import { directoryAccess } from '../../../modules/directory-access';

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

export function shareLocation(location: NativeLocation): Promise<void> {
  if (isDocumentUri(location)) return directoryAccess.shareDocument(location);
  return shareAsync(`file://${location.split('/').map(encodeURIComponent).join('/')}`);
}
