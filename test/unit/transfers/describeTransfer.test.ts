import { getLocalRoots } from '../../../src/lib/files/localPaths';
import { createTransfers } from '../../../src/lib/transfers/createTransfers';
import {
  formatNoteSummary,
  formatProgress,
  formatRoute,
  formatTimeLeft,
  formatTransferName,
} from '../../../src/lib/transfers/describeTransfer';
import type { Transfer } from '../../../src/lib/transfers/Transfer';

const ROOTS = getLocalRoots([{ id: 'root-id', displayName: 'Projects' }]);

function createTransfer(fields: Partial<Transfer>): Transfer {
  const entry = {
    name: 'dump.sql',
    path: '/var/www/app/dump.sql',
    kind: 'file',
    size: 412e6,
    modifiedAt: 0,
  } as const;
  const server = { host: 'srv.example.test', port: 22, username: 'deploy', hostKeyFingerprint: '' };
  const request = {
    sessionId: 'id',
    direction: 'download',
    entries: [entry],
    destinationDirectory: '/root-id/db',
  } as const;
  return { ...createTransfers(request, { sessionName: 'web-prod', server })[0]!, ...fields };
}

it.each<[Partial<Transfer>, string]>([
  [{}, '0% · 0 of 412 MB'],
  [{ doneBytes: 880e3 }, '0% · 880 KB of 412 MB'],
  [{ doneBytes: 256e6 }, '62% · 256 of 412 MB'],
  [{ status: 'completed', totalBytes: 0 }, '100% · 0 B'],
  [{ isDirectory: true, totalFileCount: null, status: 'running' }, 'Counting files…'],
  [{ isDirectory: true, totalFileCount: 1204, doneFileCount: 341 }, '0% · 0 of 412 MB · 341 of 1,204 files'],
])('formats the progress of %j', (fields, expected) => {
  expect(formatProgress(createTransfer(fields))).toBe(expected);
});

it.each([
  [0, null],
  [9, '9 s left'],
  [245, '4 min left'],
  [3599, '1 h 0 min left'],
  [4800, '1 h 20 min left'],
])('formats %i s as the time left', (totalBytes, expected) => {
  expect(formatTimeLeft(createTransfer({ totalBytes, speedBps: 1 }))).toBe(expected);
});

it('names the root of a local path by its display name', () => {
  expect(formatRoute(createTransfer({}), ROOTS)).toEqual({
    source: 'web-prod:/var/www/app',
    destination: 'Projects/db',
  });
});

it('keeps the root and the last segment of a shortened path', () => {
  expect(formatRoute(createTransfer({}), ROOTS, 5)).toEqual({
    source: 'web-prod:/…/app',
    destination: 'Projects/db',
  });
});

it('formats the root directory of a server', () => {
  expect(formatRoute(createTransfer({ sourcePath: '/dump.sql' }), ROOTS).source).toBe('web-prod:/');
});

it('escapes control characters in names and paths', () => {
  const transfer = createTransfer({ sourcePath: '/a\nb/c\u202Ed' });
  expect([formatRoute(transfer, ROOTS).source, formatTransferName(transfer)]).toEqual([
    'web-prod:/a\\nb',
    'c\\u202Ed',
  ]);
});

it('counts the notes of a directory by type', () => {
  const noteCounts = { failed: 2, skipped: 0, renamed: 1, restarted: 0 };
  expect(formatNoteSummary(createTransfer({ isDirectory: true, noteCounts }))).toBe(
    '2 not copied · 1 renamed',
  );
});
