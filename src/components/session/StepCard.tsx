import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

type StepStatus = 'done' | 'in progress' | 'failed' | 'waiting';

interface StepCardProps {
  steps: { label: string; result?: string }[];
  /** The steps before this index are done. It equals `steps.length` once all are. */
  currentIndex: number;
  hasFailed: boolean;
  /** Shown under the steps. */
  children?: ReactNode;
}

function StepIcon({ status }: { status: StepStatus }): ReactElement {
  if (status === 'in progress') return <ActivityIndicator color={colors.accent} style={styles.spinner} />;
  if (status === 'done') return <Icon name="checkCircle" size={20} color="success" />;
  if (status === 'failed') return <Icon name="errorCircle" size={20} color="danger" />;
  return <Icon name="emptyCircle" size={20} color="textTertiary" />;
}

/** The progress of a task whose steps run in order. */
export function StepCard({ steps, currentIndex, hasFailed, children }: StepCardProps): ReactElement {
  function getStatus(index: number): StepStatus {
    if (index === currentIndex) return hasFailed ? 'failed' : 'in progress';
    return index < currentIndex ? 'done' : 'waiting';
  }

  return (
    <View style={styles.card}>
      {steps.map(({ label, result }, index) => (
        <View key={label} accessible aria-label={`${label}, ${getStatus(index)}`} style={styles.row}>
          <StepIcon status={getStatus(index)} />
          <Text
            variant="callout"
            color={index > currentIndex ? 'textTertiary' : 'textPrimary'}
            style={styles.label}
          >
            {label}
          </Text>
          <Text variant="metadata" color="textTertiary">
            {result}
          </Text>
        </View>
      ))}
      {children}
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
