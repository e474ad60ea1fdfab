import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAppStore, useServices } from '@/hooks/useApp';
import { useCopyText } from '@/hooks/useCopyText';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

export function PublicKeyCard({ publicKey }: { publicKey: string }): ReactElement {
  const services = useServices();
  const copyText = useCopyText();
  const showError = useAppStore('dialogs', (state) => state.showError);

  function sharePublicKey(): void {
    services.shareText(publicKey).catch((error: unknown) => showError('Could not share the key', error));
  }

  return (
    <FormGroup
      title="Public key"
      footer="Add this line to ~/.ssh/authorized_keys on a server. It is safe to share."
    >
      <Text variant="monoSmall" color="textSecondary" numberOfLines={6} style={styles.publicKey}>
        {escapeControlCharacters(publicKey)}
      </Text>
      <FormRow
        icon="copy"
        label="Copy public key"
        labelColor="accent"
        onPress={() => copyText(publicKey, 'Public key')}
      />
      <FormRow icon="share" label="Share public key" labelColor="accent" onPress={sharePublicKey} />
    </FormGroup>
  );
}

const styles = StyleSheet.create({
  publicKey: { marginHorizontal: spacing.gutter, marginVertical: spacing.gap },
});
