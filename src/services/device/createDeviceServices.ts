import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLocalFileSystem } from '@/lib/files/local/createLocalFileSystem';
import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import { createSsh2Transport } from '@/lib/ssh/createSsh2Transport';
import type { Services } from '@/services/Services';

import { directoryAccess } from '../../../modules/directory-access';
import { createBackgroundTask } from './createBackgroundTask';
import { createTcpSocket } from './createTcpSocket';
import { NativeMenuView } from './NativeMenuView';
import { networkMonitor } from './networkMonitor';
import { pickFile } from './pickFile';
import { secretStore } from './secretStore';
import { shareLocation, shareText } from './share';
import { TerminalWebView } from './TerminalWebView';

export function createDeviceServices(): Services {
  return {
    createTransport: () => createSsh2Transport(createTcpSocket),
    localFileSystem: createLocalFileSystem(directoryAccess, shareLocation),
    keyValueStore: AsyncStorage,
    secretStore,
    keyOperations,
    pickFile,
    shareText,
    networkMonitor,
    backgroundTask: createBackgroundTask(),
    MenuView: NativeMenuView,
    TerminalView: TerminalWebView,
  };
}
