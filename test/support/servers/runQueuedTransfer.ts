import type { FileSystem } from '../../../src/lib/files/FileSystem';
import { settingsTable } from '../../../src/lib/storage/tables';
import type { TransferDirection } from '../../../src/lib/transfers/Transfer';
import { TransferQueue } from '../../../src/lib/transfers/TransferQueue';

export interface QueuedTransferRequest {
  transport: FileSystem;
  localFileSystem: FileSystem;
  direction: TransferDirection;
  sourcePath: string;
  destinationDirectory: string;
}

export interface QueuedTransfer {
  queue: TransferQueue;
  id: string;
}

/** Starts one transfer in a new queue with the app's default settings. */
export async function startQueuedTransfer(request: QueuedTransferRequest): Promise<QueuedTransfer> {
  const { transport, localFileSystem, direction, sourcePath, destinationDirectory } = request;
  const sessionId = 'session';
  const queue = new TransferQueue({ localFileSystem, settings: settingsTable.initialValue });
  const server = { host: 'server', port: 22, username: 'user', hostKeyFingerprint: 'SHA256:test' };
  queue.addConnection({ sessionId, sessionName: 'Server', server, fileSystem: transport });
  const entry = await (direction === 'upload' ? localFileSystem : transport).stat(sourcePath);
  const [id = ''] = queue.enqueue({ sessionId, direction, entries: [entry], destinationDirectory });
  return { queue, id };
}

/** Runs one transfer to its end. Rejects unless it completed. */
export async function runQueuedTransfer(request: QueuedTransferRequest): Promise<void> {
  const { queue, id } = await startQueuedTransfer(request);
  await queue.waitUntilIdle();
  const { status, error } = queue.getTransfer(id) ?? {};
  if (status !== 'completed') {
    throw new Error(`Transfer of ${request.sourcePath} is ${status}: ${error?.message} (${error?.detail})`);
  }
}
