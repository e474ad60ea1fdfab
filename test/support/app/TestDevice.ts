import { keyOperations } from '@/lib/keys/cryptoKeyOperations';
import type { SshTransport } from '@/lib/ssh/SshTransport';
import type { PickedFile, Services } from '@/services/Services';

import { FakeDevice } from '../../../dev/fakes/FakeDevice';
import { TestMenuView } from './TestMenuView';

export const TEST_HOST = 'srv.example.test';

/** A fresh install on a device that can reach one server, at TEST_HOST. */
export class TestDevice extends FakeDevice {
  readonly server = this.network.addServer(TEST_HOST);
  readonly sharedTexts: string[] = [];
  /** The file that the user chooses in the document picker, or null to cancel. */
  pickedFile: PickedFile | null = null;

  /** Stores a profile for `server` that connects without a prompt. */
  addTrustedProfile(name = 'web-prod') {
    this.trustHost(TEST_HOST);
    return this.addProfile({ name, host: TEST_HOST });
  }

  /** Returns the services of one run of the app. After `endProcess`, that run can store nothing more. */
  startProcess() {
    const transports: SshTransport[] = [];
    let isRunning = true;
    const services: Services = {
      createTransport: (profile) => {
        const transport = this.network.createTransport(profile);
        transports.push(transport);
        return transport;
      },
      keyValueStore: {
        getItem: (key) => this.keyValueStore.getItem(key),
        setItem: async (key, value) => (isRunning ? this.keyValueStore.setItem(key, value) : undefined),
      },
      localFileSystem: this.localFileSystem,
      secretStore: this.secretStore,
      networkMonitor: this.networkMonitor,
      backgroundTask: this.backgroundTask,
      keyOperations,
      pickFile: async (maxBytes) => {
        if ((this.pickedFile?.bytes.length ?? 0) > maxBytes) throw new Error('The file is too large.');
        return this.pickedFile;
      },
      shareText: async (text) => void this.sharedTexts.push(text),
      MenuView: TestMenuView,
      TerminalView: () => null,
    };
    const endProcess = () => {
      isRunning = false;
      for (const transport of transports) transport.disconnect();
      this.localFileSystem.unmountRoots();
    };
    return { services, endProcess };
  }
}
