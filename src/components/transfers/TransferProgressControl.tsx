import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { MAX_CHROME_FONT_SCALE, PRESSED_OPACITY, sizes, spacing } from '@/constants/theme';
import { useAppStore } from '@/hooks/useApp';
import { formatCount, formatInteger } from '@/lib/text/format';
import { formatSpeed, formatTransferName } from '@/lib/transfers/describeTransfer';
import { getOverallPercent } from '@/lib/transfers/summarizeTransfers';
import { selectTransfer } from '@/stores/transferStore';

import { DIRECTION_STYLES } from './directionStyles';
import { ProgressRing } from './ProgressRing';

const MAX_RING_COUNT = 99;

interface TransferProgressControlProps {
  /** Fills its row, and names the first transfer. Otherwise it shows only the speed and the ring. */
  isExpanded?: boolean;
}

/** The overall progress, as a button that opens the queue. It renders nothing while no transfer is unfinished. */
export function TransferProgressControl({
  isExpanded = false,
}: TransferProgressControlProps): ReactElement | null {
  const navigation = useNavigation();
  const summary = useAppStore('transfers', (state) => state.summary);
  const firstTransfer = useAppStore(
    'transfers',
    (state) =>
      state.runningTransfers[0] ?? selectTransfer(state, state.queuedIds[0] ?? state.activeIds[0] ?? ''),
  );
  if (!firstTransfer) return null;

  const { unfinishedCount, runningCount, queuedCount, speedBps } = summary;
  const percent = getOverallPercent(summary) ?? 0;
  const idleStatus = queuedCount > 0 ? 'Waiting' : 'Paused';
  const { icon, color } = DIRECTION_STYLES[firstTransfer.direction];
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };

  return (
    <Pressable
      role="button"
      aria-label={`Show ${formatCount(unfinishedCount, 'unfinished transfer')}`}
      aria-valuetext={runningCount > 0 ? `${percent}%` : idleStatus}
      onPress={() => navigation.navigate('TransferQueue')}
      style={({ pressed }) => [styles.control, isExpanded && styles.fill, pressed && styles.pressed]}
    >
      {isExpanded && <IconTile icon={icon} color={color} size={32} isRound />}
      <View style={isExpanded && styles.fill}>
        {isExpanded && (
          <Text variant="label" ellipsizeMode="middle" {...textProps}>
            {formatTransferName(firstTransfer)}
            {unfinishedCount > 1 && ` and ${formatInteger(unfinishedCount - 1)} more`}
          </Text>
        )}
        <Text variant="metadata" color="textSecondary" isTabular {...textProps}>
          {runningCount > 0 ? formatSpeed(speedBps) : idleStatus}
        </Text>
      </View>
      <ProgressRing
        percent={percent}
        color={runningCount > 0 ? 'accent' : 'textTertiary'}
        size={36}
        strokeWidth={3}
      >
        <Text variant="badge" isTabular allowFontScaling={false}>
          {unfinishedCount > MAX_RING_COUNT ? `${MAX_RING_COUNT}+` : unfinishedCount}
        </Text>
      </ProgressRing>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  fill: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
