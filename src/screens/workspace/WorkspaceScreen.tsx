import { type ReactElement, useState } from 'react';

import { SessionStatusLine } from '@/components/session/SessionStatusLine';
import { SessionStatusView } from '@/components/session/SessionStatusView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useAppStore } from '@/hooks/useApp';
import type { RootScreenProps } from '@/navigation/routes';

import { useLeaveGuard } from './useLeaveGuard';
import { WorkspacePanes } from './WorkspacePanes';

export function WorkspaceScreen({ navigation, route }: RootScreenProps<'Workspace'>): ReactElement {
  const { sessionId } = route.params;
  const session = useAppStore('sessions', (state) => state.sessions[sessionId]);
  // Once the panes were shown, they stay through a lost connection, under a banner.
  const [hasConnected, setHasConnected] = useState(false);
  if (!hasConnected && session?.state === 'connected') setHasConnected(true);

  useLeaveGuard(sessionId);

  if (!session) {
    return (
      <Screen>
        <Header title="" />
        <EmptyState icon="server" title="Connection deleted" message="It is no longer in your list.">
          <Button label="Back to connections" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen isFullWidth>
      {hasConnected && session.serverInfo ? (
        <WorkspacePanes session={session} />
      ) : (
        <>
          <Header title={session.profile.name} subtitle={<SessionStatusLine session={session} />} />
          <SessionStatusView session={session} onCancel={() => navigation.goBack()} />
        </>
      )}
    </Screen>
  );
}
