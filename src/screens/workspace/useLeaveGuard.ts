import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppStore, useStores } from '@/hooks/useApp';
import { isConnecting } from '@/stores/sessions/sessionStore';

/** On leaving the Workspace: asks about an open terminal, and cancels a connection attempt. */
export function useLeaveGuard(sessionId: string): void {
  const navigation = useNavigation();
  const { dialogs, sessions, terminals } = useStores();
  const hasTerminal = useAppStore('terminals', (state) => state.hasTerminal(sessionId));

  usePreventRemove(hasTerminal, async ({ data }) => {
    const choice = await dialogs.getState().choose({
      title: 'End the terminal too?',
      message: 'Ending it stops whatever runs in its shell. The connection and its transfers continue.',
      choices: [
        { label: 'Keep running', value: 'keep' },
        { label: 'End terminal', value: 'end', isDestructive: true },
      ],
    });
    if (choice === null) return;
    navigation.dispatch(data.action);
    if (choice === 'end') terminals.getState().closeTerminal(sessionId);
  });

  useEffect(
    () => () => {
      const session = sessions.getState().sessions[sessionId];
      if (session && isConnecting(session)) sessions.getState().disconnect(sessionId);
    },
    [sessionId, sessions],
  );
}
