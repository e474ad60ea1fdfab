import { Duplex } from 'node:stream';

import type TcpSocket from 'react-native-tcp-socket';

import { getSocketErrorCode } from './getSocketErrorCode';

const HIGH_WATER_MARK_BYTES = 256 * 1024;

type Callback = (error?: Error | null) => void;

/** Adds Node's `code` to an error of react-native-tcp-socket. */
export function addErrorCode(error: Error): Error {
  return Object.assign(error, { code: getSocketErrorCode(error.message) });
}

/** A Node stream over a connected react-native-tcp-socket socket, which is only an event emitter. */
export class TcpSocketStream extends Duplex {
  private readonly socket: TcpSocket.Socket;
  /** Android throws a fatal native exception on `write`, `pause` or `resume` of a destroyed socket. */
  private isSocketOpen = true;

  constructor(socket: TcpSocket.Socket) {
    super({ highWaterMark: HIGH_WATER_MARK_BYTES });
    this.socket = socket;
    // The library would otherwise close the native socket at EOF, before `closeSocket` has resumed it.
    socket.allowHalfOpen = true;
    // On resume, the library re-encodes its whole backlog once per this many bytes.
    socket.readableHighWaterMark = Infinity;

    socket.on('data', (chunk) => {
      if (!this.push(chunk) && this.isSocketOpen) socket.pause();
    });
    socket.on('error', (error) => this.destroy(addErrorCode(error)));
    // At the server's EOF, Android emits only `end` and iOS only `close`.
    socket.on('end', () => this.closeSocket());
    socket.on('close', () => this.closeSocket());
    this.on('end', () => this.destroy());
  }

  /** Joins the writes of one turn, at least three per SSH packet, into one native call. */
  override write(chunk: Uint8Array, encoding?: BufferEncoding | Callback, callback?: Callback): boolean {
    if (this.writableCorked === 0) {
      this.cork();
      queueMicrotask(() => this.uncork());
    }
    return super.write(chunk, encoding as BufferEncoding, callback);
  }

  override _read(): void {
    if (this.isSocketOpen) this.socket.resume();
  }

  override _writev(writes: { chunk: Buffer }[], callback: Callback): void {
    // A write after EOF stays pending, so that no error discards the data that is still unread.
    if (!this.isSocketOpen) return;
    const data = Buffer.concat(writes.map(({ chunk }) => chunk));
    this.socket.write(data, undefined, (error) => callback(error && addErrorCode(error)));
  }

  /** Neither platform can shut down one direction. Every write has reached the kernel by now. */
  override _final(callback: Callback): void {
    this.closeSocket();
    callback();
  }

  override _destroy(error: Error | null, callback: Callback): void {
    this.closeSocket();
    callback(error);
  }

  private closeSocket(): void {
    if (!this.isSocketOpen) return;
    this.isSocketOpen = false;
    // Delivers the data held back by `pause`, and releases Android's waiting reader thread.
    if (!this.socket.destroyed) this.socket.resume();
    this.socket.destroy();
    if (!this.destroyed) this.push(null);
  }
}
