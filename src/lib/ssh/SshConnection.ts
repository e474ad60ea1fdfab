import type { Duplex } from 'node:stream';
import { Client, type ConnectConfig } from 'ssh2';

import { createConnectionLostError, type Ssh2Error } from './connectionErrors';
import { LivenessMonitor } from './LivenessMonitor';
import type { SshProfile } from './SshTransport';
import type { Timeouts } from './timeouts';

export type RequestCallback<T> = (error?: Error | null, result?: T) => void;

/** RFC 4253 lets a server send other lines before its identification string. */
const IDENTIFICATION_PATTERN = /^SSH-(?:2\.0|1\.99)-(\S+).*\r?\n/m;
const MAX_GREETING_LENGTH = 16_384;

/** One hop's ssh2 client and socket, with the table of its pending requests. */
export class SshConnection {
  readonly client = new Client();
  readonly profile: SshProfile;
  readonly timeouts: Timeouts;
  /** From the server's identification string. Empty until that has arrived. */
  software = '';
  private readonly pendingRejections = new Set<(error: Error) => void>();
  private readonly closeListeners = new Set<(error: Error) => void>();
  private closeError: Error | null = null;
  private socket: Duplex | null = null;
  private monitor: LivenessMonitor | null = null;
  private greeting = '';

  constructor(profile: SshProfile, timeouts: Timeouts) {
    this.profile = profile;
    this.timeouts = timeouts;
  }

  get isOpen(): boolean {
    return this.closeError === null;
  }

  get isOpenSsh(): boolean {
    return this.software.startsWith('OpenSSH');
  }

  get isDropbear(): boolean {
    return this.software.startsWith('dropbear');
  }

  /** Runs the handshake and the login over `socket`. `mapLoginError` maps what ssh2 emits meanwhile. */
  async start(
    socket: Duplex,
    config: ConnectConfig,
    mapLoginError: (error: Ssh2Error) => Error,
  ): Promise<void> {
    const { keepAliveSec } = this.profile;
    this.socket = socket;
    if (this.closeError) socket.destroy();
    await this.request<void>((callback) => {
      const handleEnd = (): void => this.closeAsLost('The server closed the connection');
      this.client
        .on('error', (error) =>
          this.monitor ? this.closeAsLost(error.message) : this.close(mapLoginError(error)),
        )
        .on('end', handleEnd)
        .on('close', handleEnd)
        .once('ready', () => {
          this.startMonitor();
          callback();
        })
        .connect({
          ...config,
          sock: socket,
          readyTimeout: 0,
          keepaliveInterval: keepAliveSec * 1000,
          keepaliveCountMax: Math.ceil(this.timeouts.probeMs / 1000 / Math.max(keepAliveSec, 1)),
        });
      // ssh2 has paused the socket, so this listener does not start the flow of data before ssh2 reads it.
      socket.on('data', (data: Buffer) => this.handleData(data));
    });
  }

  /** Adapts one callback-style call. The promise settles exactly once, at the latest when the connection closes. */
  request<T>(send: (callback: RequestCallback<T>) => void): Promise<T> {
    return new Promise<T>((resolve, reject) => {
      if (this.closeError) throw this.closeError;
      const callback: RequestCallback<T> = (error, result) => {
        this.pendingRejections.delete(reject);
        if (error) reject(error);
        else resolve(result as T);
      };
      this.pendingRejections.add(reject);
      this.coalesceWrites();
      try {
        send(callback);
      } catch (error) {
        callback(error as Error);
      }
    });
  }

  expectReply(): void {
    this.monitor?.expectReply();
  }

  checkLiveness(): void {
    this.monitor?.startProbe();
  }

  /** Calls `listener` once when the connection closes. Returns a function that removes it. */
  addCloseListener(listener: (error: Error) => void): () => void {
    if (this.closeError) listener(this.closeError);
    else this.closeListeners.add(listener);
    return () => this.closeListeners.delete(listener);
  }

  /** Closes the socket and rejects every pending and later request with `error`. Only the first call counts. */
  close(error: Error): void {
    if (this.closeError) return;
    this.closeError = error;
    this.monitor?.stop();
    this.monitor = null;
    this.client.end();
    this.socket?.destroy();
    for (const reject of this.pendingRejections) reject(error);
    for (const listener of this.closeListeners) listener(error);
    this.pendingRejections.clear();
    this.closeListeners.clear();
  }

  private closeAsLost(reason: string): void {
    this.close(createConnectionLostError(this.profile, reason));
  }

  /** ssh2 writes each packet in several parts. This sends the writes of the current tick as one. */
  private coalesceWrites(): void {
    const { socket } = this;
    if (!socket || socket.writableCorked > 0) return;
    socket.cork();
    process.nextTick(() => socket.uncork());
  }

  private handleData(data: Buffer): void {
    this.monitor?.recordData();
    this.coalesceWrites();
    if (this.software !== '' || this.greeting.length > MAX_GREETING_LENGTH) return;
    this.greeting += data.toString('latin1');
    this.software = IDENTIFICATION_PATTERN.exec(this.greeting)?.[1] ?? '';
  }

  private startMonitor(): void {
    if (this.closeError) return;
    this.monitor = new LivenessMonitor(
      {
        hasPendingRequests: () => this.pendingRejections.size > 0,
        // ssh2 has no public ping. Cancelling a forwarding that does not exist has no effect, and
        // the server must answer it.
        sendProbe: () =>
          void this.request((callback) => this.client.unforwardIn('localhost', 0, callback)).catch(() => {}),
        handleSilence: () => this.closeAsLost('The server stopped responding'),
      },
      this.timeouts,
    );
  }
}
