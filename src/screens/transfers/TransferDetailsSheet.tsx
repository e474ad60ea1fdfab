import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIRECTION_STYLES } from '@/components/transfers/directionStyles';
import { Button } from '@/components/ui/Button';
import { ErrorDetail } from '@/components/ui/DetailBox';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import { formatTransferName } from '@/lib/transfers/describeTransfer';
import type { Transfer } from '@/lib/transfers/Transfer';

import { getTransferAppearance } from './getTransferAppearance';
import { TransferNotes } from './TransferNotes';
import { TransferProgress } from './TransferProgress';
import { useIsNarrow } from './useIsNarrow';
import { useTransfer } from './useTransfer';
import { useTransferActions } from './useTransferActions';
import { useTransferRoute } from './useTransferRoute';
import { useWaitReason } from './useWaitReason';

function TransferDetails({ transfer }: { transfer: Transfer }): ReactElement {
  const waitReason = useWaitReason(transfer);
  const actions = useTransferActions(transfer, waitReason);
  const { source, destination } = useTransferRoute(transfer);
  const { color, statusText } = getTransferAppearance(transfer, waitReason, useIsNarrow());
  const { error, direction, server, notes, noteCounts } = transfer;

  return (
    <>
      <Hero
        icon={DIRECTION_STYLES[direction].icon}
        iconColor={color}
        title={formatTransferName(transfer)}
        message={statusText}
      />
      <TransferProgress transfer={transfer} color={color} />
      {error && (
        <View style={styles.error}>
          <Text variant="callout" color="danger">
            {escapeControlCharacters(error.message)}
          </Text>
          <ErrorDetail error={error} />
        </View>
      )}
      <View style={styles.actions}>
        {actions.map(({ label, isDisabled, onPress }) => (
          <Button
            key={label}
            label={label}
            variant={label === 'Resume' || label === 'Connect' ? 'primary' : 'secondary'}
            isDisabled={isDisabled}
            onPress={onPress}
            style={styles.action}
          />
        ))}
      </View>
      <FormGroup>
        <FormRow label="From" value={source} />
        <FormRow label="To" value={destination} />
        <FormRow label="Server" value={formatEndpoint(server)} />
      </FormGroup>
      <TransferNotes notes={notes} noteCounts={noteCounts} />
    </>
  );
}

/** Shows what a row shortens: the full paths, the error detail and the notes. It closes if the transfer is cleared. */
export function TransferDetailsSheet({
  transferId,
  onClose,
}: {
  transferId: string;
  onClose: () => void;
}): ReactElement | null {
  const transfer = useTransfer(transferId);
  if (!transfer) return null;
  return (
    <Sheet accessibilityLabel="Transfer details" onClose={onClose}>
      <TransferDetails transfer={transfer} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  error: { gap: spacing.small },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  action: { flexGrow: 1 },
});
