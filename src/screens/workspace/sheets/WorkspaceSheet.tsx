import type { ReactElement } from 'react';

import { getParentPath } from '@/lib/files/paths';

import type { PaneController, SheetRequest } from '../usePaneController';
import { DetailsSheet } from './DetailsSheet';
import { GoToPathSheet } from './GoToPathSheet';
import { NameSheet } from './NameSheet';
import { PermissionsSheet } from './PermissionsSheet';

interface WorkspaceSheetProps {
  controller: PaneController;
  request: SheetRequest;
  onClose: () => void;
}

export function WorkspaceSheet({ request, ...props }: WorkspaceSheetProps): ReactElement {
  switch (request.type) {
    case 'details':
      return <DetailsSheet {...props} entry={request.entry} />;
    case 'newDirectory':
      return <NameSheet {...props} directoryPath={request.parentPath} />;
    case 'rename':
      return <NameSheet {...props} directoryPath={getParentPath(request.entry.path)} entry={request.entry} />;
    case 'permissions':
      return (
        <PermissionsSheet
          workspace={props.controller.workspace}
          entry={request.entry}
          onClose={props.onClose}
        />
      );
    case 'goToPath':
      return <GoToPathSheet {...props} />;
  }
}
