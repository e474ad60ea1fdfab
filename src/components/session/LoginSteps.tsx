import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { formatHostKeyType } from '@/lib/ssh/hostKeyPolicy';
import type { ConnectStep } from '@/lib/ssh/SshTransport';
import type { Session } from '@/stores/sessions/sessionStore';

import { DetailBox, ErrorDetail } from '../ui/DetailBox';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const STEPS: ConnectStep[] = ['connecting', 'verifyingHost', 'authenticating'];

type StepStatus = 'done' | 'in progress' | 'failed' | 'waiting';

function StepIcon({ status }: { status: StepStatus }): ReactElement {
  if (status === 'in progress') return <ActivityIndicator color={colors.accent} style={styles.spinner} />;
  if (status === 'done') return <Icon name="checkCircle" size={20} color="success" />;
  if (status === 'failed') return <Icon name="errorCircle" size={20} color="danger" />;
  return <Icon name="emptyCircle" size={20} color="textTertiary" />;
}

/** The three steps of a login, with the server's banner and the error that ended it. */
export function LoginSteps({ session }: { session: Session }): ReactElement {
  const { step: currentStep, jumpHostName, connectDurationMs, hostKeyType, banner } = session.progress;
  const rows: Record<ConnectStep, { label: string; result?: string }> = {
    connecting: {
      label: jumpHostName === undefined ? 'Connect' : `Connect to ${jumpHostName}`,
      result: connectDurationMs === undefined ? undefined : `${connectDurationMs} ms`,
    },
    verifyingHost: { label: 'Verify host key', result: hostKeyType && formatHostKeyType(hostKeyType) },
    authenticating: { label: 'Authenticate' },
  };

  function getStatus(step: ConnectStep): StepStatus {
    if (step === currentStep) return session.error ? 'failed' : 'in progress';
    return STEPS.indexOf(step) < STEPS.indexOf(currentStep) ? 'done' : 'waiting';
  }

  return (
    <View style={styles.card}>
      {STEPS.map((step) => (
        <View key={step} accessible aria-label={`${rows[step].label}, ${getStatus(step)}`} style={styles.row}>
          <StepIcon status={getStatus(step)} />
          <Text
            variant="callout"
            color={getStatus(step) === 'waiting' ? 'textTertiary' : 'textPrimary'}
            style={styles.label}
          >
            {rows[step].label}
          </Text>
          <Text variant="metadata" color="textTertiary">
            {rows[step].result}
          </Text>
        </View>
      ))}
      {session.error && <ErrorDetail error={session.error} />}
      {!!banner?.trim() && (
        <DetailBox caption="Message from the server" subject="Message" text={banner.trim()} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.gap,
    padding: spacing.gutter,
    borderRadius: radii.group,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  spinner: { width: 20, height: 20 },
  label: { flex: 1 },
});
