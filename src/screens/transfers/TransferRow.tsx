import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { DIRECTION_STYLES } from '@/components/transfers/directionStyles';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatNoteSummary, formatTransferName } from '@/lib/transfers/describeTransfer';
import type { Transfer } from '@/lib/transfers/Transfer';

import { getTransferAppearance } from './getTransferAppearance';
import { TransferProgress } from './TransferProgress';
import { TransferRouteLine } from './TransferRouteLine';
import { useIsNarrow } from './useIsNarrow';
import { useTransfer } from './useTransfer';
import { type TransferAction, useTransferActions } from './useTransferActions';
import { useWaitReason } from './useWaitReason';

interface TransferRowProps {
  transferId: string;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (transferId: string) => void;
}

function RowAction({ action, name }: { action: TransferAction; name: string }): ReactElement {
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const { label, icon, isDisabled, onPress } = action;
  const buttonProps = { accessibilityLabel: `${label} ${name}`, isDisabled, onPress };
  return isLargeText || ((label === 'Resume' || label === 'Connect') && !isNarrow) ? (
    <Button {...buttonProps} label={label} variant="secondary" size="small" />
  ) : (
    <IconButton {...buttonProps} icon={icon} variant="raised" size={36} />
  );
}

function RowContent({ transfer, onOpen }: { transfer: Transfer; onOpen: () => void }): ReactElement {
  const waitReason = useWaitReason(transfer);
  const actions = useTransferActions(transfer, waitReason).filter((action) => !action.isRare);
  const { color, statusText, statusColor } = getTransferAppearance(transfer, waitReason, useIsNarrow());
  const direction = DIRECTION_STYLES[transfer.direction];
  const name = formatTransferName(transfer);
  const noteSummary = formatNoteSummary(transfer);
  const isLargeText = useIsLargeText();
  const buttons = actions.map((action) => <RowAction key={action.label} action={action} name={name} />);

  return (
    <>
      <View style={styles.header}>
        <Pressable
          role="button"
          aria-label={`${direction.label} of ${name}`}
          aria-valuetext={statusText}
          accessibilityHint="Shows the details"
          onPress={onOpen}
          style={styles.summary}
        >
          <IconTile icon={direction.icon} color={color} size={32} isRound />
          <View style={styles.texts}>
            <Text variant="bodyMedium" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </Text>
            <Text variant="metadata" color={statusColor} isTabular>
              {statusText}
            </Text>
          </View>
        </Pressable>
        {!isLargeText && buttons}
      </View>
      <TransferRouteLine transfer={transfer} />
      <TransferProgress transfer={transfer} color={color} />
      {transfer.error && (
        <Text variant="metadata" color="danger" numberOfLines={3}>
          {escapeControlCharacters(transfer.error.message)}
        </Text>
      )}
      {noteSummary !== '' && (
        <Text variant="metadata" color="warning" numberOfLines={3}>
          {noteSummary}
        </Text>
      )}
      {isLargeText && buttons.length > 0 && <View style={styles.buttonLine}>{buttons}</View>}
    </>
  );
}

/** Subscribes to its own transfer, so that progress re-renders no other row. */
export const TransferRow = memo(function TransferRow({
  transferId,
  isFirst,
  isLast,
  onOpen,
}: TransferRowProps) {
  const transfer = useTransfer(transferId);
  const openDetails = (): void => onOpen(transferId);
  if (!transfer) return null;

  return (
    // Not accessible itself, because screen readers could then not reach the buttons inside it.
    <Pressable
      accessible={false}
      focusable={false}
      testID={`transfer-row-${formatTransferName(transfer)}`}
      onPress={openDetails}
      style={({ pressed }) => [
        styles.row,
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.content, !isFirst && styles.separated]}>
        <RowContent transfer={transfer} onOpen={openDetails} />
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: { paddingLeft: spacing.gutter, borderCurve: 'continuous', backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  lastRow: { borderBottomLeftRadius: radii.group, borderBottomRightRadius: radii.group },
  pressed: { backgroundColor: colors.floatingSurface },
  content: { gap: 6, paddingTop: spacing.small, paddingBottom: spacing.gap, paddingRight: spacing.gutter },
  separated: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.separatorOnSurface },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
  },
  texts: { flex: 1 },
  buttonLine: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.small },
});
