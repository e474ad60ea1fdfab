import { raceAbort } from '../../src/lib/concurrency/raceAbort';
import type { ConnError } from '../../src/lib/errors';
import { FileError, type FileErrorReason, type FileOperation } from '../../src/lib/files/FileError';
import { joinPath } from '../../src/lib/files/paths';
import { createConnectionLostError, createConnError, formatDetail } from '../../src/lib/ssh/connectionErrors';
import type {
  ConnectOptions,
  HostKey,
  HostKeyCallback,
  ServerInfo,
  Shell,
  ShellListener,
  SshProfile,
  SshTransport,
} from '../../src/lib/ssh/SshTransport';
import type { FakeConnection, FakeServer } from './FakeServer';
import { FakeShell } from './FakeShell';
import { logInToFakeServer } from './logInToFakeServer';
import { MemoryFileSystem, type ChunkRequest } from './MemoryFileSystem';
import { waitForDelay } from './waitForDelay';

const SFTP_STATUS_TEXTS: Partial<Record<FileErrorReason, string>> = {
  notFound: 'No such file',
  permission: 'Permission denied',
};

/** One connection to a FakeServer. */
export class FakeSshTransport extends MemoryFileSystem implements SshTransport, FakeConnection {
  private readonly server: FakeServer;
  private readonly getJumpServer: (hop: SshProfile) => FakeServer;
  /** Aborted when the connection ends. */
  private readonly lifetime = new AbortController();
  private readonly shells: FakeShell[] = [];
  private endpoint = { host: '', port: 0, username: '' };
  private onConnectionLost: ConnectOptions['onConnectionLost'];

  constructor(server: FakeServer, getJumpServer: (hop: SshProfile) => FakeServer = () => server) {
    super(server.tree);
    this.server = server;
    this.getJumpServer = getJumpServer;
  }

  async connect(
    profile: SshProfile,
    onHostKey: HostKeyCallback,
    options: ConnectOptions,
  ): Promise<ServerInfo> {
    this.endpoint = profile;
    const login = this.logIn(this.server, profile, onHostKey, options);
    const hostKey = await raceAbort(this.raceWithDisconnect(login), options.signal);
    this.onConnectionLost = options.onConnectionLost;
    this.server.connections.add(this);
    return { software: 'OpenSSH_9.6p1', hostKey };
  }

  async openShell(cols: number, rows: number, listener: ShellListener): Promise<Shell> {
    await this.waitForRoundTrip();
    if (!this.server.hasShell) {
      throw createConnError(
        'PROTOCOL',
        'The server does not allow a terminal for this account',
        this.endpoint,
        'Unable to open shell',
      );
    }
    const shell = new FakeShell(this.server, this.endpoint.host.replace(/\..*/, ''), listener);
    shell.resize(cols, rows);
    this.shells.push(shell);
    return shell;
  }

  /** A fake connection is never silently dead: `dropConnection` reports the loss at once. */
  checkConnection(): void {}

  disconnect(): void {
    this.server.connections.delete(this);
    this.lifetime.abort();
    for (const shell of this.shells) shell.end({ type: 'connectionLost' });
  }

  dropConnection(): void {
    if (!this.server.connections.has(this)) return;
    this.disconnect();
    this.onConnectionLost?.(this.createLostError());
  }

  override resolvePath(path: string): Promise<string> {
    return super.resolvePath(path.startsWith('/') ? path : joinPath(this.server.homePath, path));
  }

  protected override async beginOperation(operation: FileOperation, path: string): Promise<void> {
    await this.waitForRoundTrip();
    await this.raceWithDisconnect(super.beginOperation(operation, path));
  }

  protected override async beginChunk({
    operation,
    path,
    offset,
    byteCount,
    signal,
  }: ChunkRequest): Promise<void> {
    await raceAbort(this.raceWithDisconnect(this.server.waitWhileHeld(path, offset)), signal);
    if (this.server.dropOffset !== null && offset >= this.server.dropOffset) {
      this.server.dropOffset = null;
      this.dropConnection();
    }
    const durationMs = (byteCount / this.server.bytesPerSecond) * 1000;
    await this.raceWithDisconnect(waitForDelay(durationMs, this.lifetime.signal));
    await this.raceWithDisconnect(super.beginOperation(operation, path));
  }

  protected override createError(reason: FileErrorReason, operation: FileOperation, path: string): FileError {
    const detail = formatDetail(this.endpoint, SFTP_STATUS_TEXTS[reason] ?? 'Failure');
    return new FileError(reason, operation, path, detail);
  }

  private async logIn(
    server: FakeServer,
    hop: SshProfile,
    onHostKey: HostKeyCallback,
    options: ConnectOptions,
  ): Promise<HostKey> {
    if (hop.jumpHost) await this.logIn(this.getJumpServer(hop.jumpHost), hop.jumpHost, onHostKey, options);
    return logInToFakeServer(server, hop, onHostKey, options);
  }

  private async waitForRoundTrip(): Promise<void> {
    if (!this.server.connections.has(this)) throw this.createLostError();
    await this.raceWithDisconnect(waitForDelay(this.server.latencyMs, this.lifetime.signal));
  }

  /** Settles as `promise` does, or rejects with NETWORK_LOST as soon as the connection ends. */
  private async raceWithDisconnect<Result>(promise: Promise<Result>): Promise<Result> {
    try {
      return await raceAbort(promise, this.lifetime.signal);
    } catch (error) {
      throw this.lifetime.signal.aborted ? this.createLostError() : error;
    }
  }

  private createLostError(): ConnError {
    return createConnectionLostError(this.endpoint, 'read ECONNRESET');
  }
}
