import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { PRESSED_OPACITY, sizes, spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import { formatCount, formatInteger } from '@/lib/text/format';
import { formatSpeed } from '@/lib/transfers/describeTransfer';

export type SectionTitle = 'Active' | 'Queued' | 'Finished';

function ClearFinishedButton(): ReactElement {
  const { transfers, dialogs } = useStores();

  async function clearFinished(): Promise<void> {
    const resumableCount = [...transfers.getState().transfers.values()].filter(
      ({ status, doneBytes }) => status === 'failed' && doneBytes > 0,
    ).length;
    const isConfirmed =
      resumableCount === 0 ||
      (await dialogs.getState().confirm({
        title: 'Clear finished transfers?',
        message: `${formatCount(resumableCount, 'failed transfer')} can still be resumed. Clearing discards that progress.`,
        confirmLabel: 'Clear',
        isDestructive: true,
      }));
    if (isConfirmed) transfers.getState().clearFinished();
  }

  return (
    <Pressable
      role="button"
      aria-label="Clear finished"
      onPress={clearFinished}
      style={({ pressed }) => [styles.clearButton, pressed && styles.pressed]}
    >
      <Text variant="section" color="accent">
        Clear finished
      </Text>
    </Pressable>
  );
}

export function TransferSectionHeader({ title }: { title: SectionTitle }): ReactElement {
  const figure = useAppStore('transfers', ({ summary }) => {
    if (title === 'Queued') return formatInteger(summary.queuedCount);
    return title === 'Active' && summary.runningCount > 0 ? formatSpeed(summary.speedBps) : undefined;
  });
  return (
    <SectionHeader
      title={title}
      trailing={title === 'Finished' ? <ClearFinishedButton /> : figure}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, paddingBottom: 0 },
  clearButton: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingLeft: spacing.gutter },
  pressed: { opacity: PRESSED_OPACITY },
});
