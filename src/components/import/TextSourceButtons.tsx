import { getStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/hooks/useApp';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { getErrorMessage } from '@/lib/errors';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

export interface TextSource {
  text: string;
  /** Undefined for pasted text. */
  fileName?: string;
}

interface TextSourceButtonsProps {
  maxBytes: number;
  isDisabled?: boolean;
  onRead: (source: TextSource) => void;
  onError: (message: string) => void;
}

/** Reads text from the document picker or from the clipboard. */
export function TextSourceButtons({
  maxBytes,
  isDisabled,
  onRead,
  onError,
}: TextSourceButtonsProps): ReactElement {
  const services = useServices();
  const isStacked = useIsLargeText();

  async function readFile(): Promise<void> {
    try {
      const file = await services.pickFile(maxBytes);
      if (file)
        onRead({ text: new TextDecoder().decode(file.bytes), fileName: escapeControlCharacters(file.name) });
    } catch (error) {
      onError(escapeControlCharacters(getErrorMessage(error)));
    }
  }

  async function readClipboard(): Promise<void> {
    const text = await getStringAsync().catch(() => '');
    if (text) onRead({ text });
    else onError('There is no text on the clipboard.');
  }

  const sharedProps = {
    variant: 'secondary',
    isDisabled,
    style: isStacked ? styles.stackedButton : styles.button,
  } as const;
  return (
    <View style={styles.row}>
      <Button {...sharedProps} label="Choose file" icon="file" onPress={readFile} />
      <Button {...sharedProps} label="Paste" icon="paste" onPress={readClipboard} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, flexBasis: 160 },
  stackedButton: { width: '100%' },
});
