import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { createShapedPipe, type LinkShape } from './createShapedPipe';
import { listenOnLoopback, LOOPBACK_HOST } from './listenOnLoopback';

/** `upload` is from the client to the server. */
export type LinkDirection = 'upload' | 'download';

export interface LinkProxy {
  port: number;
  /** Returns the bytes forwarded in `direction`, over all connections. */
  getByteCount(direction: LinkDirection): number;
  getConnectionCount(): number;
  /** Resets every connection now. New connections are still accepted. */
  reset(): void;
  /** Resets every connection, once, when `byteCount` more bytes have been forwarded in `direction`. */
  resetAfter(direction: LinkDirection, byteCount: number): void;
  /** Discards everything on the open connections, including their close, from now on. */
  goSilent(): void;
  stop(): Promise<void>;
}

/** Starts a TCP proxy on loopback to the loopback port `targetPort`. All connections share its bandwidth. */
export async function startLinkProxy(targetPort: number, shape: LinkShape = {}): Promise<LinkProxy> {
  const connections = new Set<{ client: Socket; server: Socket; isSilent: boolean }>();
  const pipes = { upload: createShapedPipe(shape), download: createShapedPipe(shape) };
  const byteCounts = { upload: 0, download: 0 };
  const resetThresholds = { upload: Infinity, download: Infinity };

  function reset(): void {
    for (const { client, server } of connections) {
      client.resetAndDestroy();
      server.destroy();
    }
    connections.clear();
  }

  const listener = createServer({ noDelay: true, allowHalfOpen: true }, (client) => {
    const server = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true, allowHalfOpen: true });
    const connection = { client, server, isSilent: false };
    connections.add(connection);

    function forwardData(direction: LinkDirection, source: Socket, destination: Socket): void {
      function deliverChunk(chunk: Buffer): void {
        if (connection.isSilent || !destination.writable) return;
        const allowedChunk = chunk.subarray(0, resetThresholds[direction] - byteCounts[direction]);
        byteCounts[direction] += allowedChunk.length;
        destination.write(allowedChunk);
        if (byteCounts[direction] < resetThresholds[direction]) return;
        resetThresholds[direction] = Infinity;
        reset();
      }

      function closeConnection(): void {
        if (connection.isSilent) return;
        connections.delete(connection);
        source.destroy();
        destination.destroySoon();
      }

      source.on('data', (chunk: Buffer) => pipes[direction].send(chunk, deliverChunk));
      source.on('end', () => pipes[direction].send(Buffer.alloc(0), closeConnection));
      source.on('error', () => pipes[direction].send(Buffer.alloc(0), closeConnection));
    }

    forwardData('upload', client, server);
    forwardData('download', server, client);
  });

  return {
    port: await listenOnLoopback(listener),
    getByteCount: (direction) => byteCounts[direction],
    getConnectionCount: () => connections.size,
    reset,
    resetAfter(direction, byteCount) {
      resetThresholds[direction] = byteCounts[direction] + byteCount;
    },
    goSilent() {
      for (const connection of connections) connection.isSilent = true;
    },
    async stop() {
      reset();
      pipes.upload.close();
      pipes.download.close();
      await once(listener.close(), 'close');
    },
  };
}
