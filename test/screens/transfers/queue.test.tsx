import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { directoryTable } from '@/lib/storage/tables';

import { ROOT_ACCOUNT } from '../../../dev/fakes/MemoryTree';
import { getSha256 } from '../../contracts/streams';
import { openTab, pressElement, runInAct } from '../../support/app/actions';
import { answerDialog } from '../../support/app/dialogs';
import { renderApp } from '../../support/app/renderApp';
import { FILE_SIZE, renderWithHeldFiles } from '../../support/app/renderWithHeldFiles';
import { TestDevice } from '../../support/app/TestDevice';
import {
  findInTransferRow,
  leaveWorkspaceForTransfers,
  openTransferQueue,
  queryTransferRow,
  queueTransfers,
} from '../../support/app/transferActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** Starts the downloads, and waits on the queue until the first is held halfway. */
async function startDownloads(...names: [string, ...string[]]) {
  const app = await renderWithHeldFiles(names);
  await queueTransfers('Download', ...names);
  await openTransferQueue();
  await findInTransferRow(names[0], '52% · 1.0 of 2.0 MB');
  return app;
}

async function downloadEntry(name: string, device: TestDevice) {
  await renderWithHeldFiles([], device);
  await queueTransfers('Download', name);
  await leaveWorkspaceForTransfers();
}

function expectDownloaded({ localFileSystem }: TestDevice, name: string) {
  expect(getSha256(localFileSystem.tree.readBytes(`/documents/${name}`))).toBe(
    getSha256(Buffer.alloc(FILE_SIZE, name)),
  );
}

it('shows the empty state, which leads to the connections', async () => {
  await renderApp();
  await openTab('Transfers');
  expect(await screen.findByText('No transfers')).toBeOnTheScreen();

  await pressElement('Open a connection');

  expect(await screen.findByText('No connections yet')).toBeOnTheScreen();
});

it.each(['Resume', 'Retry'])('disables %s while offline', async (label) => {
  const { device } = await startDownloads('a.bin');
  await runInAct(() => device.networkMonitor.setOnline(false));
  expect(await screen.findByLabelText(`${label} a.bin`)).toBeDisabled();
});

it('counts the unfinished transfers on the tab', async () => {
  await renderWithHeldFiles(['a.bin', 'b.bin', 'c.bin']);
  await queueTransfers('Download', 'a.bin', 'b.bin', 'c.bin');
  await pressElement('Back');
  expect(await screen.findByLabelText('Transfers, 3 unfinished')).toBeOnTheScreen();
});

it('pauses and resumes a transfer', async () => {
  const { device, server } = await startDownloads('dump.sql');

  await pressElement('Pause dump.sql');
  await findInTransferRow('dump.sql', 'Paused');
  await findInTransferRow('dump.sql', /^52%/);
  server.releaseStreams();
  await pressElement('Resume dump.sql');

  await findInTransferRow('dump.sql', /^Completed/);
  expectDownloaded(device, 'dump.sql');
});

it('pauses and resumes all transfers', async () => {
  await startDownloads('a.bin', 'b.bin', 'c.bin');

  await pressElement('Pause all');
  await waitFor(() => expect(screen.getAllByText('Paused')).toHaveLength(3));
  await pressElement('Resume all');

  await findInTransferRow('b.bin', /^Downloading/);
  await findInTransferRow('c.bin', 'Queued');
});

it('retries a failed transfer from zero', async () => {
  const { server } = await startDownloads('dump.sql');
  server.dropConnections();
  await findInTransferRow('dump.sql', 'Connection to srv.example.test:22 lost');
  server.holdStreams(0);

  await pressElement('Retry dump.sql');

  await findInTransferRow('dump.sql', /^Downloading/);
  await findInTransferRow('dump.sql', '0% · 0 of 2.0 MB');
});

it('lets a queued transfer wait for a lost connection, and connects on request', async () => {
  const { device, server } = await startDownloads('a.bin', 'b.bin', 'c.bin');
  server.dropConnections();
  await findInTransferRow('c.bin', 'Waiting for connection');
  expect(screen.getByText('2 transfers failed')).toBeOnTheScreen();
  server.releaseStreams();

  await pressElement('Connect c.bin');

  await findInTransferRow('c.bin', /^Completed/);
  expectDownloaded(device, 'c.bin');
});

it('restores a paused transfer after a restart, and completes it', async () => {
  const { device, server, restart } = await startDownloads('dump.sql');
  await pressElement('Pause dump.sql');
  await findInTransferRow('dump.sql', 'Paused');

  await restart();
  await openTab('Transfers');
  await findInTransferRow('dump.sql', /^52%/);
  server.releaseStreams();
  await pressElement('Resume dump.sql');

  await findInTransferRow('dump.sql', /^Completed/);
  expectDownloaded(device, 'dump.sql');
  expect(device.localFileSystem.tree.listNames('/documents')).toEqual(['dump.sql']);
});

it('clears the finished transfers and keeps the others', async () => {
  const { server } = await startDownloads('a.bin', 'b.bin');
  server.releaseStreams('a.bin');
  await findInTransferRow('a.bin', /^Completed/);

  await pressElement('Clear finished');

  await waitFor(() => expect(queryTransferRow('a.bin')).toBeNull());
  expect(queryTransferRow('b.bin')).toBeOnTheScreen();
});

it('asks before it clears progress that could be resumed', async () => {
  const { device, server } = await startDownloads('dump.sql');
  server.dropConnections();

  await pressElement('Clear finished');
  await answerDialog('Cancel');
  expect(queryTransferRow('dump.sql')).toBeOnTheScreen();
  await pressElement('Clear finished');
  await answerDialog('Clear');

  expect(await screen.findByText('No transfers')).toBeOnTheScreen();
  await waitFor(() => expect(device.localFileSystem.tree.listNames('/documents')).toEqual([]));
});

it('shows 100% for a completed empty file', async () => {
  const device = new TestDevice();
  device.server.tree.addFile('/home/deploy/empty.txt');
  await downloadEntry('empty.txt', device);
  expect(await findInTransferRow('empty.txt', '100% · 0 B')).toBeOnTheScreen();
});

it('lists what a folder transfer did not copy', async () => {
  const device = new TestDevice();
  device.server.tree.addFile('/home/deploy/site/index.html', 'page');
  device.server.tree.addFile('/home/deploy/site/secret.key', 'key', { owner: ROOT_ACCOUNT, mode: 0o600 });
  await downloadEntry('site', device);
  await findInTransferRow('site', 'Failed · PERMISSION');

  await pressElement('Download of site');

  expect(await screen.findByText('Not copied')).toBeOnTheScreen();
  expect(screen.getByText('site/secret.key')).toBeOnTheScreen();
  expect(screen.getByText('Permission denied: cannot read /home/deploy/site/secret.key')).toBeOnTheScreen();
});

it('names an authorised folder in an error, in place of its id', async () => {
  const device = new TestDevice();
  const grant = device.localFileSystem.addGrant('Projects');
  device.addRecords(directoryTable, { id: 'root-id', ...grant, addedAt: 0 });
  device.localFileSystem.tree.addFile(`${grant.uri}/locked.txt`, 'text', { mode: 0o000 });
  await renderWithHeldFiles([], device);
  for (const name of ['Local', 'All folders', 'Projects']) await pressElement(name);

  await queueTransfers('Upload', 'locked.txt');
  await leaveWorkspaceForTransfers();

  expect(
    await findInTransferRow('locked.txt', 'Permission denied: cannot read Projects/locked.txt'),
  ).toBeOnTheScreen();
});

it('keeps the screen awake only while a transfer runs', async () => {
  let holderCount = 0;
  jest.mocked(useKeepAwake).mockImplementation(function useCountedKeepAwake() {
    useEffect(() => {
      holderCount += 1;
      return () => void (holderCount -= 1);
    }, []);
  });
  await startDownloads('dump.sql');
  expect(holderCount).toBe(1);

  await pressElement('Pause dump.sql');

  await waitFor(() => expect(holderCount).toBe(0));
});

it('announces the end of the queue to screen readers', async () => {
  const { server } = await startDownloads('a.bin', 'b.bin');
  server.releaseStreams();
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 transfers completed'),
  );
});
