import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SessionStatusLine } from '@/components/session/SessionStatusLine';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/Menu';
import { useStores } from '@/hooks/useApp';
import { useDisconnect } from '@/hooks/useDisconnect';
import type { MenuItem } from '@/services/Services';
import type { Session } from '@/stores/sessions/sessionStore';
import type { Terminal } from '@/stores/terminalStore';

interface TerminalHeaderProps {
  session: Session;
  terminal: Terminal;
  setFocus: (isFocused: boolean) => void;
  onOpenTool: (tool: 'fontSize' | 'compose') => void;
}

export function TerminalHeader({
  session,
  terminal,
  setFocus,
  onOpenTool,
}: TerminalHeaderProps): ReactElement {
  const { terminals, dialogs } = useStores();
  const disconnect = useDisconnect();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isRunning = terminal.shellState.type === 'running';

  async function pasteClipboard(): Promise<void> {
    // A denied paste permission reads as an empty clipboard.
    terminals.getState().pasteText(session.id, await getStringAsync().catch(() => ''));
  }

  async function endTerminal(): Promise<void> {
    // Android leaves the keyboard open if the focused WebView is just removed.
    setFocus(false);
    const isConfirmed =
      !isRunning ||
      (await dialogs.getState().confirm({
        title: 'End this terminal?',
        message: 'This ends the shell and whatever runs in it. The connection stays open.',
        confirmLabel: 'End terminal',
        isDestructive: true,
      }));
    if (isConfirmed) terminals.getState().closeTerminal(session.id);
  }

  const sections: MenuItem[][] = [
    [
      {
        label: terminal.hasSelection ? 'Copy' : 'Copy screen',
        icon: 'copy',
        onSelect: () => terminal.controller.postToPage({ type: 'requestCopy' }),
      },
      { label: 'Paste', icon: 'paste', isDisabled: !isRunning, onSelect: pasteClipboard },
      { label: 'Compose text', icon: 'edit', isDisabled: !isRunning, onSelect: () => onOpenTool('compose') },
    ],
    [
      { label: 'Font size', icon: 'textSize', onSelect: () => onOpenTool('fontSize') },
      isKeyboardVisible
        ? { label: 'Hide keyboard', icon: 'keyboardHide', onSelect: () => setFocus(false) }
        : {
            label: 'Show keyboard',
            icon: 'keyboard',
            isDisabled: !isRunning,
            onSelect: () => setFocus(true),
          },
    ],
    [
      { label: 'End terminal', icon: 'close', isDestructive: true, onSelect: endTerminal },
      {
        label: 'Disconnect',
        icon: 'disconnect',
        isDestructive: true,
        isDisabled: session.state !== 'connected',
        onSelect: () => disconnect(session.id),
      },
    ],
  ];

  return (
    <Header
      title={session.profile.name}
      subtitle={<SessionStatusLine session={session} content="endpoint" />}
      leading={
        <IconButton
          icon="chevronDown"
          accessibilityLabel="Hide terminal"
          onPress={terminals.getState().hideTerminal}
        />
      }
      trailing={
        terminal.hasStarted && (
          <MenuButton icon="more" accessibilityLabel="Terminal options" sections={sections} />
        )
      }
    />
  );
}
