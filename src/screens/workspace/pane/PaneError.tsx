import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorDetail } from '@/components/ui/DetailBox';
import { EmptyState } from '@/components/ui/EmptyState';
import { useMessageText } from '@/hooks/useMessageText';
import type { ConnError } from '@/lib/errors';
import { FileError, isFileError } from '@/lib/files/FileError';
import { getParentPath, splitPath } from '@/lib/files/paths';

import type { PaneController } from '../usePaneController';
import { ACCESS_LOST_LABEL } from './LocalRootList';

interface PaneErrorProps {
  controller: PaneController;
  path: string | null;
  error: ConnError;
}

/** Shown in place of the rows if there is no listing. */
export function PaneError({ controller, path, error }: PaneErrorProps): ReactElement {
  const { openDirectory, refresh } = controller.pane.getState();
  const formatMessage = useMessageText();
  const [rootId] = splitPath(path ?? '');
  const message = formatMessage(error.message);
  const retryButton = <Button label="Try again" variant="secondary" onPress={refresh} />;

  if (isFileError(error, 'accessLost') && rootId !== undefined) {
    return (
      <EmptyState
        icon="directoryLost"
        iconColor="warning"
        title={ACCESS_LOST_LABEL}
        message="The folder was moved or removed, or its permission was revoked. Choose it again to continue."
      >
        <Button label="Re-authorise" onPress={() => controller.reauthoriseDirectory(rootId)} />
        <Button label="Show all folders" variant="secondary" onPress={() => openDirectory('/')} />
      </EmptyState>
    );
  }

  // No operation on a path failed: SFTP itself is unavailable.
  if (controller.side === 'remote' && !(error instanceof FileError)) {
    return (
      <EmptyState icon="server" iconColor="warning" title="Cannot browse this server" message={message}>
        <ErrorDetail error={error} />
        <Button label="Open terminal" icon="terminal" onPress={() => controller.openTerminal()} />
        {retryButton}
      </EmptyState>
    );
  }

  return (
    <EmptyState
      icon={error.code === 'PERMISSION' ? 'lock' : 'directoryLost'}
      iconColor="warning"
      title="Cannot open this folder"
      message={message}
    >
      <ErrorDetail error={error} />
      {path === null || path === '/' ? (
        <Button label="Open the home folder" onPress={controller.openHome} />
      ) : (
        <Button label="Go up" onPress={() => openDirectory(getParentPath(path))} />
      )}
      {retryButton}
    </EmptyState>
  );
}
