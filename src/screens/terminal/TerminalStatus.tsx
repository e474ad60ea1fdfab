import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ReconnectBanner } from '@/components/session/ReconnectBanner';
import { SessionStatusView } from '@/components/session/SessionStatusView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ErrorDetail } from '@/components/ui/DetailBox';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import type { Session } from '@/stores/sessions/sessionStore';
import type { Terminal } from '@/stores/terminalStore';

interface TerminalStatusProps {
  session: Session;
  terminal: Terminal;
}

/** Covers the empty page until the first shell runs. */
export function StartupStatus({
  session,
  terminal: { shellState, controller },
}: TerminalStatusProps): ReactElement {
  const hideTerminal = useAppStore('terminals', (state) => state.hideTerminal);

  if (session.state !== 'connected') return <SessionStatusView session={session} onCancel={hideTerminal} />;
  if (shellState.type === 'refused') {
    return (
      <EmptyState
        icon="terminal"
        iconColor="danger"
        title="No terminal"
        message={escapeControlCharacters(shellState.error.message)}
      >
        <ErrorDetail error={shellState.error} />
        <Button label="Try again" onPress={() => controller.restartShell()} />
        <Button label="Close" variant="secondary" onPress={hideTerminal} />
      </EmptyState>
    );
  }
  return (
    <View style={styles.starting}>
      <ActivityIndicator color={colors.accent} />
      <Text variant="footnote" color="textSecondary">
        Starting the shell…
      </Text>
    </View>
  );
}

/** Says why the screen no longer takes input, and offers the way back. It renders nothing otherwise. */
export function ShellBanner({
  session,
  terminal: { shellState, controller },
}: TerminalStatusProps): ReactElement | null {
  if (session.state !== 'connected') return <ReconnectBanner session={session} style={styles.banner} />;
  if (shellState.type === 'exited') {
    const message = shellState.exitCode === null ? undefined : `Exit code ${shellState.exitCode}`;
    return (
      <Banner icon="terminal" color="accent" title="Shell exited" message={message} style={styles.banner}>
        <Button label="New shell" size="small" onPress={() => controller.restartShell()} />
      </Banner>
    );
  }
  if (shellState.type === 'refused') {
    const message = escapeControlCharacters(shellState.error.message);
    return (
      <Banner icon="warning" color="danger" title="No terminal" message={message} style={styles.banner}>
        <Button label="Try again" size="small" onPress={() => controller.restartShell()} />
      </Banner>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  starting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.gap },
  banner: { marginHorizontal: spacing.small, marginBottom: spacing.small },
});
