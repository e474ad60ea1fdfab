import AsyncStorage from '@react-native-async-storage/async-storage';

import { createLocalFileSystem } from '@/lib/files/local/createLocalFileSystem';
import type { Services } from '@/services/Services';

import { directoryAccess } from '../../../modules/directory-access';
import { createBackgroundTask } from './createBackgroundTask';
import { NativeMenuView } from './NativeMenuView';
import { networkMonitor } from './networkMonitor';
import { pickFile } from './pickFile';
import { secretStore } from './secretStore';
import { shareLocation, shareText } from './share';
import { createTransport, keyOperations } from './sshEngine';
import { TerminalWebView } from './TerminalWebView';

export function createDeviceServices(): Services {
  return {
    createTransport,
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
