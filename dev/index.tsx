import { registerRootComponent } from 'expo';
import { type ReactElement, use } from 'react';

import { App } from '@/App';
import { profileTable } from '@/lib/storage/tables';
import type { Services } from '@/services/Services';

import { connectToBridge } from './bridge/connectToBridge';
import { addDemoRecords } from './demo/addDemoRecords';
import { addDemoServers, isDemoHost } from './demo/addDemoServers';
import { addDemoTransfers } from './demo/addDemoTransfers';
import { addLocalFiles } from './demo/demoFiles';
import { FakeDevice } from './fakes/FakeDevice';
import { addPageStyle } from './standIns/addPageStyle';
import { BrowserMenuView } from './standIns/BrowserMenuView';
import { pickBrowserFile } from './standIns/pickBrowserFile';
import { simulateFontScale } from './standIns/simulateFontScale';
import { TerminalFrame } from './standIns/TerminalFrame';
import type { StartOption } from './startOptions';

declare global {
  /** Lets the browser console, the screenshot scenes and the system tests control the fakes. */
  var fakeDevice: FakeDevice;
}

function hasOption(option: StartOption): boolean {
  return new URLSearchParams(location.search).has(option);
}

async function createPreviewServices(device: FakeDevice): Promise<Services> {
  const bridge = await connectToBridge(new WebSocket(process.env.EXPO_PUBLIC_BRIDGE_URL ?? ''));
  const { localFileSystem, keyValueStore, secretStore, networkMonitor, backgroundTask } = device;
  const shareText = async (text: string): Promise<void> => alert(`Share sheet\n\n${text}`);

  addDemoServers(device.network);
  if (!hasOption('fresh')) {
    addLocalFiles(localFileSystem.tree);
    await addDemoRecords(device, bridge.keyOperations, hasOption('many'));
    await addDemoTransfers(device, {
      hasPausedTransfers: hasOption('paused'),
      hasManyItems: hasOption('many'),
    });
  }
  if (hasOption('corruptStorage')) keyValueStore.items.set(profileTable.key, '{"version":1,"da');
  keyValueStore.isRefusingWrites = hasOption('writesFail');
  secretStore.isRefusing = hasOption('secretsFail');
  networkMonitor.setOnline(!hasOption('offline'));
  localFileSystem.pickerResult = localFileSystem.addGrant('Downloads');
  localFileSystem.shareFile = shareText;

  return {
    createTransport: (profile) =>
      isDemoHost(profile.host) ? device.network.createTransport(profile) : bridge.createTransport(),
    keyOperations: bridge.keyOperations,
    localFileSystem,
    keyValueStore,
    secretStore,
    networkMonitor,
    backgroundTask,
    pickFile: pickBrowserFile,
    shareText,
    MenuView: BrowserMenuView,
    TerminalView: TerminalFrame,
  };
}

addPageStyle(hasOption('insets'));
if (hasOption('largeText')) simulateFontScale(2);
globalThis.fakeDevice = new FakeDevice();
const pendingServices = createPreviewServices(fakeDevice);

function Preview(): ReactElement {
  return <App services={use(pendingServices)} />;
}

registerRootComponent(Preview);
