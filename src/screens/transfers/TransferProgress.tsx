import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { type ColorName, spacing } from '@/constants/theme';
import {
  formatProgress,
  formatSpeed,
  formatTimeLeft,
  formatTransferName,
  joinFacts,
} from '@/lib/transfers/describeTransfer';
import { getPercent, type Transfer } from '@/lib/transfers/Transfer';

import { useIsNarrow } from './useIsNarrow';

/** The progress bar with its percent, bytes and speed. Before the start and after the end, they share one line. */
export function TransferProgress({
  transfer,
  color,
}: {
  transfer: Transfer;
  color: ColorName;
}): ReactElement {
  const { status, doneBytes, speedBps } = transfer;
  const isStacked = useIsNarrow() && status === 'running';
  const isCompact =
    status === 'completed' || status === 'cancelled' || (status !== 'running' && doneBytes === 0);
  const bar = (
    <ProgressBar
      accessibilityLabel={`Progress of ${formatTransferName(transfer)}`}
      percent={getPercent(transfer)}
      color={color}
    />
  );

  return (
    <View style={styles.progress}>
      {!isCompact && bar}
      <View style={!isStacked && styles.figures}>
        <Text variant="metadata" color="textSecondary" isTabular style={!isStacked && styles.amounts}>
          {formatProgress(transfer)}
        </Text>
        {isCompact && <View style={styles.compactBar}>{bar}</View>}
        {status === 'running' && (
          <Text variant="metadata" color="textSecondary" isTabular>
            {joinFacts(formatSpeed(speedBps), isStacked && formatTimeLeft(transfer))}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
  figures: { flexDirection: 'row', gap: spacing.small },
  amounts: { flex: 1 },
  compactBar: { width: 64, justifyContent: 'center' },
});
