import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from '@/components/ui/Screen';
import { colors } from '@/constants/theme';
import { TERMINAL_PAGE_HTML } from '@/generated/terminalPage';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAppStore, useServices } from '@/hooks/useApp';
import { useIsLandscapePhone } from '@/hooks/useIsShortWindow';
import type { Terminal } from '@/stores/terminalStore';

import { ComposeSheet } from './ComposeSheet';
import { KeyBar } from './KeyBar';
import { TerminalHeader } from './TerminalHeader';
import { ShellBanner, StartupStatus } from './TerminalStatus';
import { FontSizeBar, SelectionBar } from './ToolBars';
import { useTerminalPage } from './useTerminalPage';

interface TerminalScreenProps {
  terminal: Terminal;
  isVisible: boolean;
}

export function TerminalScreen({ terminal, isVisible }: TerminalScreenProps): ReactElement | null {
  const { sessionId, controller, shellState, hasStarted, hasSelection } = terminal;
  const { TerminalView } = useServices();
  const session = useAppStore('sessions', (state) => state.sessions[sessionId]);
  const hideTerminal = useAppStore('terminals', (state) => state.hideTerminal);
  const [openTool, setOpenTool] = useState<'fontSize' | 'compose' | null>(null);
  const [draft, setDraft] = useState('');
  const isRunning = shellState.type === 'running';
  const { viewRef, handleMessage, setFocus } = useTerminalPage(
    terminal,
    isVisible && isRunning && openTool !== 'compose',
  );
  const { bottom: bottomInset } = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // On a phone in landscape, the keyboard leaves no room for the header.
  const isHeaderHidden = useIsLandscapePhone() && isKeyboardVisible && isVisible;
  const closeTool = (): void => setOpenTool(null);

  function goBack(): void {
    if (openTool) closeTool();
    else if (hasSelection) controller.postToPage({ type: 'clearSelection' });
    else hideTerminal();
  }

  useAndroidBack(isVisible, goBack);

  function renderBar(): ReactElement | null {
    if (openTool === 'fontSize') return <FontSizeBar onDone={closeTool} />;
    if (hasSelection) return <SelectionBar controller={controller} />;
    return isRunning || shellState.type === 'starting' ? (
      <KeyBar terminal={terminal} setFocus={setFocus} />
    ) : null;
  }

  if (!session) return null;
  return (
    // It is disabled while hidden, so that a keyboard on another screen does not resize the PTY.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isVisible}
      keyboardVerticalOffset={-bottomInset}
      onAccessibilityEscape={goBack}
      style={styles.screen}
    >
      <Screen isFullWidth>
        {!isHeaderHidden && (
          <TerminalHeader
            session={session}
            terminal={terminal}
            setFocus={setFocus}
            onOpenTool={setOpenTool}
          />
        )}
        {hasStarted && <ShellBanner session={session} terminal={terminal} />}
        <View style={styles.fill}>
          <View aria-hidden={!hasStarted} style={[styles.fill, { paddingBottom: bottomInset }]}>
            <View style={styles.fill}>
              <TerminalView ref={viewRef} html={TERMINAL_PAGE_HTML} onMessage={handleMessage} />
            </View>
            {renderBar()}
          </View>
          {!hasStarted && (
            <View style={styles.cover}>
              <StartupStatus session={session} terminal={terminal} />
            </View>
          )}
        </View>
      </Screen>
      {openTool === 'compose' && (
        <ComposeSheet
          controller={controller}
          draft={draft}
          canSend={isRunning}
          onChangeDraft={setDraft}
          onClose={closeTool}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
});
