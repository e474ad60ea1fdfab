import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { type ColorName, spacing } from '@/constants/theme';
import { formatProgress, formatSpeed, formatTransferName } from '@/lib/transfers/describeTransfer';
import { getPercent, type Transfer } from '@/lib/transfers/Transfer';

/** The progress bar, with the percent, bytes and speed under it. */
export function TransferProgress({
  transfer,
  color,
}: {
  transfer: Transfer;
  color: ColorName;
}): ReactElement {
  return (
    <View style={styles.progress}>
      <ProgressBar
        accessibilityLabel={`Progress of ${formatTransferName(transfer)}`}
        percent={getPercent(transfer)}
        color={color}
      />
      <View style={styles.figures}>
        <Text variant="metadata" color="textSecondary" isTabular style={styles.amounts}>
          {formatProgress(transfer)}
        </Text>
        {transfer.status === 'running' && (
          <Text variant="metadata" color="textSecondary" isTabular>
            {formatSpeed(transfer.speedBps)}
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
});
