import { getLocalSegments, type LocalRoot } from '../files/localPaths';
import { splitPath } from '../files/paths';
import { escapeControlCharacters } from '../text/escapeControlCharacters';
import { formatBytes, formatCount, formatInteger } from '../text/format';
import {
  getDestinationDirectory,
  getPercent,
  getRemainingSeconds,
  getSourceDirectory,
  getTransferName,
  type Transfer,
} from './Transfer';

export interface TransferRoute {
  source: string;
  destination: string;
}

const STATUS_LABELS = {
  queued: 'Queued',
  paused: 'Paused',
  completed: 'Completed',
  failed: 'Failed',
  cancelled: 'Cancelled',
};

/** Joins the parts that are present with a middle dot. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatTransferName(transfer: Transfer): string {
  return escapeControlCharacters(getTransferName(transfer));
}

export function formatStatus({ status, direction }: Transfer): string {
  if (status !== 'running') return STATUS_LABELS[status];
  return direction === 'upload' ? 'Uploading' : 'Downloading';
}

export function formatSpeed(bytesPerSecond: number): string {
  return `${formatBytes(bytesPerSecond)}/s`;
}

/** Returns "9 s left", "4 min left" or "1 h 20 min left", or null while there is no estimate. */
export function formatTimeLeft(transfer: Transfer): string | null {
  const secondCount = getRemainingSeconds(transfer);
  if (!secondCount) return null;
  if (secondCount < 60) return `${secondCount} s left`;
  const minuteCount = Math.round(secondCount / 60);
  if (minuteCount < 60) return `${minuteCount} min left`;
  return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min left`;
}

/** Returns "255 of 412 MB" or "880 KB of 1.84 GB", and only the total once every byte is done. */
function formatByteProgress({ doneBytes, totalBytes }: Transfer): string {
  const total = formatBytes(totalBytes);
  if (doneBytes === totalBytes) return total;
  const [doneValue, doneUnit] = formatBytes(doneBytes).split(' ');
  const isUnitImplied = doneBytes === 0 || total.endsWith(` ${doneUnit}`);
  return `${isUnitImplied ? doneValue : formatBytes(doneBytes)} of ${total}`;
}

/** Returns "62% · 255 of 412 MB", followed by "341 of 1,204 files" for a directory or a group. */
export function formatProgress(transfer: Transfer): string {
  const { status, isDirectory, groupedNames, doneFileCount, totalFileCount } = transfer;
  if (totalFileCount === null) return status === 'running' ? 'Counting files…' : 'Folder';
  const doneFilesPrefix = doneFileCount === totalFileCount ? '' : `${formatInteger(doneFileCount)} of `;
  return joinFacts(
    `${getPercent(transfer)}%`,
    formatByteProgress(transfer),
    (isDirectory || groupedNames !== null) && doneFilesPrefix + formatCount(totalFileCount, 'file'),
  );
}

/** Returns the note of a single file, or counts such as "2 not copied · 1 renamed". Empty without notes. */
export function formatNoteSummary({ isDirectory, groupedNames, notes, noteCounts }: Transfer): string {
  if (!isDirectory && groupedNames === null) {
    const messages = notes
      .filter(({ type }) => type !== 'failed')
      .map(({ type, message }) => (type === 'skipped' ? `Skipped: ${message}` : message));
    return escapeControlCharacters(joinFacts(...messages));
  }
  const counts = [
    [noteCounts.failed, 'not copied'],
    [noteCounts.skipped, 'skipped'],
    [noteCounts.renamed, 'renamed'],
    [noteCounts.restarted, 'started over'],
  ] as const;
  return joinFacts(...counts.map(([count, label]) => count > 0 && `${formatInteger(count)} ${label}`));
}

/** Replaces leading segments with "…" until the text fits `maxLength`. The root and the last segment stay. */
function formatLocation(root: string, segments: string[], maxLength: number): string {
  const formatSegments = (keptSegments: string[]): string => [root, ...keptSegments].join('/');
  let text = root.endsWith(':') && segments.length === 0 ? `${root}/` : formatSegments(segments);
  for (let index = 1; index < segments.length && text.length > maxLength; index += 1) {
    text = formatSegments(['…', ...segments.slice(index)]);
  }
  return escapeControlCharacters(text);
}

/** Returns the two directories, as "web-prod:/var/www" and "Documents/deploy", each shortened to `maxLength`. */
export function formatRoute(
  transfer: Transfer,
  localRoots: LocalRoot[],
  maxLength: number = Infinity,
): TransferRoute {
  const isUpload = transfer.direction === 'upload';
  const sourcePath = getSourceDirectory(transfer);
  const destinationPath = getDestinationDirectory(transfer);
  const [localRoot = '', ...localSegments] = getLocalSegments(
    isUpload ? sourcePath : destinationPath,
    localRoots,
  );
  const local = formatLocation(localRoot, localSegments, maxLength);
  const remote = formatLocation(
    `${transfer.sessionName}:`,
    splitPath(isUpload ? destinationPath : sourcePath),
    maxLength,
  );
  return isUpload ? { source: local, destination: remote } : { source: remote, destination: local };
}
