import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { Transfer } from '@/lib/transfers/Transfer';

import { useTransferRoute } from './useTransferRoute';

/** The margins of a row and the arrow, in points. */
const RESERVED_WIDTH = 80;
const AVERAGE_CHARACTER_WIDTH = 6.8;

/** "source → destination", with each end shortened in the middle, and on two lines if one is too short. */
export function TransferRouteLine({ transfer }: { transfer: Transfer }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const lineLength =
    (Math.min(width, sizes.contentMaxWidth) - RESERVED_WIDTH) / fontScale / AVERAGE_CHARACTER_WIDTH;
  const { source, destination } = useTransferRoute(transfer, lineLength / 2);
  const isStacked = source.length + destination.length > lineLength;
  const textProps = {
    variant: 'metadata',
    color: 'textTertiary',
    numberOfLines: 1,
    ellipsizeMode: 'middle',
    style: styles.end,
  } as const;

  return (
    <View accessible aria-label={`From ${source} to ${destination}`} style={!isStacked && styles.line}>
      <Text {...textProps}>{source}</Text>
      <Text {...textProps}>→ {destination}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: spacing.tiny },
  end: { flexShrink: 1, minWidth: 0 },
});
