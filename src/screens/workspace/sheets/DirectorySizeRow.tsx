import { type ReactElement, useEffect, useState } from 'react';

import { FormRow } from '@/components/ui/FormRow';
import type { FileEntry, FileSystem } from '@/lib/files/FileSystem';
import { walkTree } from '@/lib/files/walkTree';
import { formatBytes, formatCount } from '@/lib/text/format';

import type { PaneController } from '../usePaneController';

async function describeContents(
  fileSystem: FileSystem,
  entry: FileEntry,
  signal: AbortSignal,
): Promise<string> {
  const nodes = await walkTree(fileSystem, [entry], { signal });
  if (nodes[0]?.error) throw nodes[0].error;
  const byteCount = nodes.reduce(
    (total, node) => total + (node.entry.kind === 'file' ? node.entry.size : 0),
    0,
  );
  const prefix = nodes.some(({ error }) => error) ? 'At least ' : '';
  return `${prefix}${formatBytes(byteCount)} · ${formatCount(nodes.length - 1, 'item')}`;
}

interface DirectorySizeRowProps {
  controller: PaneController;
  /** A new object restarts the calculation. */
  entry: FileEntry;
}

/** The size of a directory takes a walk of its whole tree, so it is calculated only on request. */
export function DirectorySizeRow({
  controller: { side, workspace },
  entry,
}: DirectorySizeRowProps): ReactElement {
  const [isRequested, setIsRequested] = useState(false);
  const [sizeText, setSizeText] = useState('Calculating…');

  useEffect(() => {
    if (!isRequested) return;
    const abortController = new AbortController();
    const calculateSize = async (): Promise<string> =>
      describeContents(workspace.getFileSystem(side), entry, abortController.signal);
    calculateSize().then(setSizeText, () => setSizeText('Could not be read'));
    return () => abortController.abort();
  }, [entry, isRequested, side, workspace]);

  return (
    <FormRow
      label="Size"
      labelColor="textSecondary"
      value={isRequested ? sizeText : 'Calculate'}
      valueColor={isRequested ? 'textPrimary' : 'accent'}
      onPress={isRequested ? undefined : () => setIsRequested(true)}
    />
  );
}
