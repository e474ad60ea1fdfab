import { mkdir, mkdtemp, readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createNodeSocket } from '../../../dev/bridge/createNodeSocket';
import { createSsh2Transport } from '../../../src/lib/ssh/createSsh2Transport';
import type { SshTransport } from '../../../src/lib/ssh/SshTransport';
import type { Timeouts } from '../../../src/lib/ssh/timeouts';
import type { StoredQueue } from '../../../src/lib/transfers/storedQueue';
import type { Transfer, TransferDirection } from '../../../src/lib/transfers/Transfer';
import { TransferQueue } from '../../../src/lib/transfers/TransferQueue';
import { createNodeLocalFileSystem, type NodeLocalFileSystem } from '../createNodeLocalFileSystem';
import { createConnectOptions, createProfile } from '../servers/connectTransport';
import type { LinkShape } from '../servers/createShapedPipe';
import { findProgram } from '../servers/programs';
import { startLinkProxy, type LinkProxy } from '../servers/startLinkProxy';
import { startOpenSshServer } from '../servers/startOpenSshServer';
import type { TestServer } from '../servers/TestServer';

const SESSION_ID = 'session';

/** A directory on this machine's disk, and the path that its FileSystem has for it. */
export class DiskSide {
  constructor(
    readonly diskPath: string,
    readonly path: string,
  ) {}

  getDiskPath(name: string) {
    return path.join(this.diskPath, name);
  }

  async addFile(name: string, content: string | Uint8Array = name) {
    await mkdir(path.dirname(this.getDiskPath(name)), { recursive: true });
    await writeFile(this.getDiskPath(name), content);
    return this.getDiskPath(name);
  }

  async listNames(name = '') {
    return (await readdir(this.getDiskPath(name))).sort();
  }
}

/** The production queue, transport and local adapter, with a link proxy before a real server. */
export class SshdFixture {
  queue!: TransferQueue;
  transport!: SshTransport;

  constructor(
    readonly direction: TransferDirection,
    private readonly server: TestServer,
    readonly proxy: LinkProxy,
    readonly localFileSystem: NodeLocalFileSystem,
    public local: DiskSide,
    readonly remote: DiskSide,
  ) {}

  get source() {
    return this.direction === 'upload' ? this.local : this.remote;
  }

  get destination() {
    return this.direction === 'upload' ? this.remote : this.local;
  }

  /** Replaces the queue, as a new run of the app does. */
  startQueue(stored: StoredQueue = { transfers: [], cleanups: [] }) {
    const settings = { maxConcurrent: 2, conflictPolicy: 'overwrite' } as const;
    this.queue = new TransferQueue({ localFileSystem: this.localFileSystem, settings });
    this.queue.restore(JSON.parse(JSON.stringify(stored)));
  }

  async connect(timeouts?: Timeouts) {
    const { queue } = this;
    const { host, port, username } = this.server;
    this.transport?.disconnect();
    this.transport = createSsh2Transport(createNodeSocket, timeouts);
    await this.transport.connect(createProfile(this.server, { port: this.proxy.port }), async () => {}, {
      ...createConnectOptions(this.server),
      onConnectionLost: (error) => queue.removeConnection(SESSION_ID, error),
    });
    const server = { host, port, username, hostKeyFingerprint: 'SHA256:test' };
    queue.addConnection({ sessionId: SESSION_ID, sessionName: 'sshd', server, fileSystem: this.transport });
  }

  /** Makes the local side a directory of the Android Storage Access Framework. */
  async useAndroidStorage() {
    await this.localFileSystem.mountDirectory('sd', this.local.diskPath, 'saf');
    this.local = new DiskSide(this.local.diskPath, '/sd');
  }

  async enqueue(name: string) {
    const fileSystem = this.direction === 'upload' ? this.localFileSystem : this.transport;
    const [id] = this.queue.enqueue({
      sessionId: SESSION_ID,
      direction: this.direction,
      entries: [await fileSystem.stat(`${this.source.path}/${name}`)],
      destinationDirectory: this.destination.path,
    });
    return id!;
  }

  async waitForTransfer(id: string) {
    await this.queue.waitUntilIdle();
    return this.queue.getTransfer(id) as Transfer;
  }

  async runTransfer(name: string) {
    return this.waitForTransfer(await this.enqueue(name));
  }

  /** Resets the connection after `byteCount` bytes of a new transfer. */
  async runUntilReset(name: string, byteCount: number) {
    this.proxy.resetAfter(this.direction, byteCount);
    return this.runTransfer(name);
  }

  async reconnectAndResume(id: string) {
    await this.connect();
    this.queue.resume([id]);
    return this.waitForTransfer(id);
  }
}

/** Returns an sftp-server command that is subject to file permissions even if the tests run as root. */
export function getUnprivilegedSftpCommand(...args: string[]): string {
  const isRoot = process.getuid?.() === 0;
  const prefix = isRoot
    ? [findProgram('setpriv', 'util-linux'), '--bounding-set=-all', '--inh-caps=-all']
    : [];
  return [...prefix, findProgram('sftp-server', 'openssh-sftp-server'), ...args].join(' ');
}

/** Registers a server for the enclosing `describe`. Returns a function that makes a connected fixture. */
export function setUpSshdFixtures(
  startServer: () => Promise<TestServer> = startOpenSshServer,
  linkShape?: LinkShape,
) {
  let server: TestServer;
  const fixtures: SshdFixture[] = [];

  beforeAll(async () => {
    server = await startServer();
  });
  afterEach(async () => {
    for (const { transport, queue, proxy } of fixtures.splice(0)) {
      transport?.disconnect();
      await queue.waitUntilIdle();
      await proxy.stop();
    }
  });
  afterAll(() => server.stop());

  return async (direction: TransferDirection, timeouts?: Timeouts) => {
    const localPath = await mkdtemp(path.join(server.homeDirectory, 'local-'));
    const remotePath = await mkdtemp(path.join(server.homeDirectory, 'remote-'));
    const fixture = new SshdFixture(
      direction,
      server,
      await startLinkProxy(server.port, linkShape),
      createNodeLocalFileSystem(localPath),
      new DiskSide(localPath, '/documents'),
      new DiskSide(remotePath, remotePath),
    );
    fixtures.push(fixture);
    fixture.startQueue();
    await fixture.connect(timeouts);
    return fixture;
  };
}
