import { type ReactElement, useState } from 'react';

import { TextPromptSheet } from '@/components/ui/TextPromptSheet';
import { joinPath } from '@/lib/files/paths';

import type { PaneController } from '../usePaneController';

const HINTS = {
  local: 'Start with the name of a folder that you added, or with ~ for Documents.',
  remote: 'An absolute path, a relative one, or one that starts with ~ for your home folder.',
};

interface GoToPathSheetProps {
  controller: PaneController;
  onClose: () => void;
}

export function GoToPathSheet({ controller, onClose }: GoToPathSheetProps): ReactElement {
  const { pane, side, workspace } = controller;
  const { path } = pane.getState();
  const [abortController] = useState(() => new AbortController());

  async function openPath(text: string): Promise<void> {
    const file = await workspace.openTypedPath(side, text, abortController.signal);
    if (file) controller.showSheet({ type: 'details', entry: file });
  }

  function closeSheet(): void {
    abortController.abort();
    onClose();
  }

  return (
    <TextPromptSheet
      title="Go to path"
      message={HINTS[side]}
      field={{ label: 'Path', isMono: true, selectTextOnFocus: true, returnKeyType: 'go' }}
      initialText={path === null ? '' : joinPath(workspace.formatPath(side, path), '')}
      submitLabel="Go"
      onSubmit={openPath}
      onClose={closeSheet}
    />
  );
}
