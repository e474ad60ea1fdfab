import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Transfer } from '@/lib/transfers/Transfer';

import { useTransferRoute } from './useTransferRoute';

/** The margins of a row and the arrow, in points. */
const RESERVED_WIDTH = 80;
const AVERAGE_CHARACTER_WIDTH = 6.2;

/** "source → destination", with each end shortened in the middle so that both stay readable. */
export function TransferRouteLine({ transfer }: { transfer: Transfer }): ReactElement {
  const isStacked = useIsLargeText();
  const lineWidth = Math.min(useWindowDimensions().width, sizes.contentMaxWidth) - RESERVED_WIDTH;
  const { source, destination } = useTransferRoute(transfer, lineWidth / 2 / AVERAGE_CHARACTER_WIDTH);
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
