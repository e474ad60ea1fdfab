import { getBaseName, joinPath } from '../../src/lib/files/paths';
import { createConnectionLostError } from '../../src/lib/ssh/connectionErrors';
import { createTransfers } from '../../src/lib/transfers/createTransfers';
import { getVersion, Journal } from '../../src/lib/transfers/Journal';
import { type StoredTransfer, transferTable } from '../../src/lib/transfers/storedQueue';
import type { Transfer, TransferDirection } from '../../src/lib/transfers/Transfer';
import type { FakeDevice } from '../fakes/FakeDevice';
import { FAKE_HOST_KEY } from '../fakes/FakeServer';
import { MemoryFileSystem } from '../fakes/MemoryFileSystem';
import { getDemoHost } from './addDemoServers';
import { APP_PATH, DEPLOY_PATH } from './demoFiles';

const MINUTE_MS = 60_000;
const EXTRA_TRANSFER_COUNT = 1_000;
const SESSION_NAME = 'web-prod';
const SERVER = {
  host: getDemoHost('srv'),
  port: 22,
  username: 'deploy',
  hostKeyFingerprint: FAKE_HOST_KEY.fingerprintSha256,
};

interface DemoTransfer extends Partial<Transfer> {
  direction: TransferDirection;
  sourcePath: string;
  destinationDirectory: string;
  /** Above 0 and below 100, the partial file exists and Resume continues it. */
  percent?: number;
}

function createHistory(): DemoTransfer[] {
  const { code, message, detail } = createConnectionLostError(SERVER, 'read ECONNRESET');
  const completed = { status: 'completed', percent: 100, doneFileCount: 1 } as const;
  return [
    {
      direction: 'upload',
      sourcePath: `${DEPLOY_PATH}/release-2.14.0.zip`,
      destinationDirectory: `${APP_PATH}/releases`,
      percent: 71,
      status: 'failed',
      error: { code, message, detail },
      finishedAt: Date.now() - 4 * MINUTE_MS,
    },
    {
      ...completed,
      direction: 'upload',
      sourcePath: `${DEPLOY_PATH}/nginx.conf`,
      destinationDirectory: `${APP_PATH}/config`,
      finishedAt: Date.now() - 10 * MINUTE_MS,
    },
    {
      ...completed,
      direction: 'download',
      sourcePath: `${APP_PATH}/logs/access.log`,
      destinationDirectory: '/documents',
      finishedAt: Date.now() - 17 * MINUTE_MS,
    },
  ];
}

const PAUSED_TRANSFERS: DemoTransfer[] = [
  {
    direction: 'download',
    sourcePath: `${APP_PATH}/dump.sql`,
    destinationDirectory: DEPLOY_PATH,
    percent: 55,
  },
  {
    direction: 'upload',
    sourcePath: `${DEPLOY_PATH}/site-build`,
    destinationDirectory: `${APP_PATH}/releases`,
  },
  {
    direction: 'download',
    sourcePath: `${APP_PATH}/backup-2027-01-10.tar.gz`,
    destinationDirectory: DEPLOY_PATH,
  },
];

const EXTRA_TRANSFERS = Array.from({ length: EXTRA_TRANSFER_COUNT }, (_, index): DemoTransfer => ({
  direction: 'upload',
  sourcePath: `${DEPLOY_PATH}/site-build/assets/chunk-${index + 1}.js`,
  destinationDirectory: '/home/deploy/empty',
}));

async function createStoredTransfer(
  device: FakeDevice,
  { sourcePath, destinationDirectory, percent = 0, ...fields }: DemoTransfer,
): Promise<StoredTransfer> {
  const { direction } = fields;
  const trees = [device.localFileSystem.tree, device.network.servers.get(SERVER.host)!.tree] as const;
  const [sourceTree, destinationTree] = direction === 'upload' ? trees : [trees[1], trees[0]];
  const source = await new MemoryFileSystem(sourceTree).stat(sourcePath);
  const request = { sessionId: SESSION_NAME, direction, entries: [source], destinationDirectory };
  const [queuedTransfer] = createTransfers(request, { sessionName: SESSION_NAME, server: SERVER });
  const doneBytes = Math.ceil((source.size * percent) / 100);
  const transfer = { ...queuedTransfer!, doneBytes, ...fields };
  const journal = new Journal();
  if (percent === 0) return { transfer, checkpoint: journal.createCheckpoint() };
  if (percent === 100) return { transfer, checkpoint: null };

  const item = { path: getBaseName(sourcePath) };
  const partial = {
    path: joinPath(destinationDirectory, journal.createPartialName()),
    offset: doneBytes,
    source: getVersion(source),
  };
  destinationTree.addFile(partial.path, { size: doneBytes });
  const progress = { lastStartedPath: item.path, pendingItems: [{ ...item, partial }] };
  return { transfer, checkpoint: { ...journal.createCheckpoint(), ...progress } };
}

/** Stores a short history and, on request, unfinished transfers, which the app restores as paused. */
export async function addDemoTransfers(
  device: FakeDevice,
  { hasPausedTransfers, hasManyItems }: { hasPausedTransfers: boolean; hasManyItems: boolean },
): Promise<void> {
  const demoTransfers = [
    ...createHistory(),
    ...(hasPausedTransfers ? PAUSED_TRANSFERS : []),
    ...(hasManyItems ? EXTRA_TRANSFERS : []),
  ];
  const transfers = await Promise.all(
    demoTransfers.map((transfer) => createStoredTransfer(device, transfer)),
  );
  device.writeTable(transferTable, { transfers, cleanups: [] });
}
