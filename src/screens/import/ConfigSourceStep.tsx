import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type TextSource, TextSourceButtons } from '@/components/import/TextSourceButtons';
import { Banner } from '@/components/ui/Banner';
import { BackButton, Header } from '@/components/ui/Header';
import { ScreenScrollView } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { getErrorMessage } from '@/lib/errors';
import { MAX_CONFIG_BYTES } from '@/lib/profiles/parseSshConfig';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

const EXAMPLE_CONFIG = 'Host web\n  HostName web.example.com\n  User deploy';

interface ConfigSourceStepProps {
  text: string;
  onChangeText: (text: string) => void;
  /** Throws if `source` cannot be imported. */
  onSubmit: (source: TextSource) => void;
}

export function ConfigSourceStep({ text, onChangeText, onSubmit }: ConfigSourceStepProps): ReactElement {
  const [errorMessage, setErrorMessage] = useState<string>();

  function submitSource(source: TextSource): void {
    try {
      onSubmit(source);
    } catch (error) {
      setErrorMessage(escapeControlCharacters(getErrorMessage(error)));
    }
  }

  function changeText(nextText: string): void {
    setErrorMessage(undefined);
    onChangeText(nextText);
  }

  return (
    <>
      <Header
        title="Import SSH config"
        leading={<BackButton icon="close" />}
        action={{ label: 'Next', isDisabled: text.trim() === '', onPress: () => submitSource({ text }) }}
      />
      <ScreenScrollView>
        <Text variant="callout" color="textSecondary">
          Bring in the hosts from your computer’s ~/.ssh/config. You choose which ones on the next screen.
        </Text>
        <TextSourceButtons maxBytes={MAX_CONFIG_BYTES} onRead={submitSource} onError={setErrorMessage} />
        {errorMessage !== undefined && (
          <Banner icon="warning" color="danger" title="Cannot import this" message={errorMessage} />
        )}
        <TextField
          label="Config text"
          placeholder={EXAMPLE_CONFIG}
          value={text}
          onChangeText={changeText}
          multiline
          isMono
          keyboardType="ascii-capable"
          style={styles.input}
        />
      </ScreenScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 240 },
});
