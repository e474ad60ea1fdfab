import { FakeServer } from '../../../dev/fakes/FakeServer';
import type { FakeSshTransport } from '../../../dev/fakes/FakeSshTransport';
import { MemoryLocalFileSystem } from '../../../dev/fakes/MemoryLocalFileSystem';
import type { FileContent, MemoryTree, NodeAttributes } from '../../../dev/fakes/MemoryTree';
import type { FileSystem } from '../../../src/lib/files/FileSystem';
import { transferTable, type StoredQueue } from '../../../src/lib/transfers/storedQueue';
import type {
  ServerIdentity,
  Transfer,
  TransferDirection,
  TransferSettings,
} from '../../../src/lib/transfers/Transfer';
import { TransferQueue } from '../../../src/lib/transfers/TransferQueue';
import { connectToFakeServer } from '../connectToFakeServer';
import { hangForever, interceptFileSystem, type Call, type Interceptor } from './interceptFileSystem';
import { hashBytes } from './testData';

export const DIRECTIONS = ['upload', 'download'] as const;
export const SESSION_ID = 'session';
export const SERVER: ServerIdentity = {
  host: 'srv.example.test',
  port: 22,
  username: 'deploy',
  hostKeyFingerprint: 'SHA256:first',
};

const startedQueues: TransferQueue[] = [];

// A transfer that a test leaves running would keep its progress timer alive for seconds.
afterEach(() => {
  for (const queue of startedQueues.splice(0)) queue.pause(queue.getTransfers().map(({ id }) => id));
});

/** One end of a transfer. Its methods take paths relative to `path`. */
export class Side {
  intercept: Interceptor = (_call, proceed) => proceed();
  calls: Call[] = [];

  constructor(
    readonly tree: MemoryTree,
    readonly path: string,
  ) {}

  getPath(name: string) {
    return `${this.path}/${name}`;
  }

  addFile(name: string, content: FileContent = name, attributes?: Partial<NodeAttributes>) {
    return this.tree.addFile(this.getPath(name), content, attributes);
  }

  readText(name: string) {
    return this.tree.readText(this.getPath(name));
  }

  hashFile(name: string) {
    return hashBytes(this.tree.readBytes(this.getPath(name)));
  }

  getNode(name: string) {
    return this.tree.locate(this.getPath(name), false)?.node;
  }

  /** Returns the sorted paths of everything below `name`. Those of directories end with a slash. */
  listPaths(name = ''): string[] {
    return this.tree.listNames(this.getPath(name)).flatMap((child) => {
      const path = `${name}${child}`;
      return this.getNode(path)?.kind === 'dir' ? [`${path}/`, ...this.listPaths(`${path}/`)] : [path];
    });
  }

  /** Returns the SHA-256 of each file, and null for each directory, by path. */
  hashTree() {
    const hashPath = (path: string) => [path, path.endsWith('/') ? null : this.hashFile(path)];
    return Object.fromEntries(this.listPaths().map(hashPath));
  }

  countCalls(method: string) {
    return this.calls.filter((call) => call.method === method).length;
  }
}

/** A queue between the in-memory device and a fake server. */
export class QueueFixture {
  readonly server = new FakeServer();
  readonly localFileSystem = new MemoryLocalFileSystem();
  readonly local = new Side(this.localFileSystem.tree, '/documents');
  readonly remote = new Side(this.server.tree, this.server.homePath);
  readonly source: Side;
  readonly destination: Side;
  queue!: TransferQueue;
  transport!: FakeSshTransport;
  onChange?: () => void;
  /** Calls of an earlier generation never settle, as if their process had ended. */
  private generation = 0;

  constructor(
    readonly direction: TransferDirection,
    private readonly settings: TransferSettings,
  ) {
    this.source = direction === 'upload' ? this.local : this.remote;
    this.destination = direction === 'upload' ? this.remote : this.local;
    this.startQueue();
  }

  async connect(server = SERVER) {
    const { queue } = this;
    this.transport = await connectToFakeServer(this.server, {
      onConnectionLost: (error) => queue.removeConnection(SESSION_ID, error),
    });
    const fileSystem = this.wrapFileSystem(this.transport, this.remote);
    queue.addConnection({ sessionId: SESSION_ID, sessionName: 'web-prod', server, fileSystem });
  }

  async enqueue(...names: string[]) {
    const fileSystem = this.direction === 'upload' ? this.localFileSystem : this.transport;
    const entries = await Promise.all(names.map((name) => fileSystem.stat(this.source.getPath(name))));
    return this.queue.enqueue({
      sessionId: SESSION_ID,
      direction: this.direction,
      entries,
      destinationDirectory: this.destination.path,
    });
  }

  /** Returns the first transfer of the selection, once the queue is idle. */
  async runTransfer(...names: string[]) {
    const [id] = await this.enqueue(...names);
    return this.waitForTransfer(id!);
  }

  async waitForTransfer(id: string) {
    await this.queue.waitUntilIdle();
    return this.queue.getTransfer(id) as Transfer;
  }

  /** Reconnects if necessary, lets every stream run, and resumes. */
  async resumeTransfer(id: string) {
    this.server.holdStreams(Infinity);
    if (!this.queue.findConnection(SERVER)) await this.connect();
    this.queue.resume([id]);
    return this.waitForTransfer(id);
  }

  getStatuses() {
    return this.queue.getTransfers().map(({ status }) => status);
  }

  /** Returns the stored queue, after a round trip through JSON and its schema. */
  saveQueue(): StoredQueue {
    return transferTable.schema.parse(JSON.parse(JSON.stringify(this.queue.getStoredQueue())));
  }

  /** Ends the app without warning, and starts it again, disconnected, from `stored`. */
  restartApp(stored = this.saveQueue()) {
    this.generation += 1;
    this.server.connections.clear();
    this.startQueue();
    this.queue.restore(stored);
  }

  private startQueue() {
    this.queue = new TransferQueue({
      localFileSystem: this.wrapFileSystem(this.localFileSystem, this.local),
      settings: this.settings,
      onChange: () => this.onChange?.(),
    });
    startedQueues.push(this.queue);
  }

  private wrapFileSystem(fileSystem: FileSystem, side: Side) {
    const { generation } = this;
    return interceptFileSystem(fileSystem, (call, proceed) => {
      if (generation !== this.generation) return hangForever();
      side.calls.push(call);
      return side.intercept(call, proceed);
    });
  }
}

export async function createQueueFixture(direction: TransferDirection, settings?: Partial<TransferSettings>) {
  const fixture = new QueueFixture(direction, { maxConcurrent: 2, conflictPolicy: 'ask', ...settings });
  await fixture.connect();
  return fixture;
}
