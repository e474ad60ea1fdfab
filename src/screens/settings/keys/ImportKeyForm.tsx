import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { type TextSource, TextSourceButtons } from '@/components/import/TextSourceButtons';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonStack } from '@/components/ui/ButtonStack';
import { FormField } from '@/components/ui/FormField';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TextField } from '@/components/ui/TextField';
import { typography } from '@/constants/theme';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { MAX_KEY_BYTES } from '@/lib/keys/KeyOperations';
import { MAX_NAME_LENGTH, type SshKey } from '@/lib/storage/records';

import { useKeyImport } from './useKeyImport';

interface KeySource extends TextSource {
  /** A key that is read from a file or from the clipboard is not shown. */
  isHidden?: boolean;
}

export function ImportKeyForm({ onAdded }: { onAdded: (key: SshKey) => void }): ReactElement {
  const [source, setSource] = useState<KeySource>({ text: '' });
  const [readError, setReadError] = useState<string>();
  const [label, setLabel] = useState('');
  const [passphrase, setPassphrase] = useState('');
  const { status, isPassphraseRequired, importKey, cancelImport, resetImport } = useKeyImport();
  const isRunning = status.type === 'running';
  const hasSource = source.text !== '' || source.isHidden === true;
  const canSubmit = hasSource && (!isPassphraseRequired || passphrase !== '');
  const errorMessage = readError ?? (status.type === 'failed' ? status.message : undefined);
  useDiscardGuard(hasSource);

  function changeSource(nextSource: KeySource): void {
    setSource(nextSource);
    setReadError(undefined);
    setPassphrase('');
    resetImport();
  }

  function changePassphrase(nextPassphrase: string): void {
    setPassphrase(nextPassphrase);
    cancelImport();
  }

  async function submitForm(): Promise<void> {
    if (!canSubmit || isRunning) return;
    setReadError(undefined);
    const key = await importKey({ ...source, label, passphrase });
    if (key) onAdded(key);
  }

  const submitProps = { returnKeyType: 'done', onSubmitEditing: submitForm } as const;
  return (
    <>
      <TextSourceButtons
        maxBytes={MAX_KEY_BYTES}
        isDisabled={isRunning}
        onRead={(readSource) => changeSource({ ...readSource, isHidden: true })}
        onError={setReadError}
      />
      {!source.isHidden ? (
        <TextField
          label="Private key"
          placeholder="-----BEGIN OPENSSH PRIVATE KEY-----"
          value={source.text}
          onChangeText={(text) => changeSource({ text })}
          multiline
          isMono
          style={styles.keyInput}
        />
      ) : (
        <FormGroup>
          <FormRow
            icon="fileText"
            label={source.fileName ?? 'Text from the clipboard'}
            trailing={
              <IconButton
                icon="close"
                accessibilityLabel="Remove"
                variant="plain"
                size={32}
                onPress={() => changeSource({ text: '' })}
              />
            }
          />
        </FormGroup>
      )}
      {errorMessage !== undefined && (
        <Banner icon="warning" color="danger" title="Cannot import this" message={errorMessage} />
      )}
      <FormGroup
        footer={
          isPassphraseRequired
            ? 'This key is protected. Unlocking it takes a few seconds, this once.'
            : 'An ed25519, RSA or ECDSA key in OpenSSH, PEM or PKCS#8 format. It is kept in this device’s secure storage.'
        }
      >
        <FormField
          {...submitProps}
          label="Name"
          placeholder={source.fileName ?? 'Optional'}
          value={label}
          onChangeText={setLabel}
          maxLength={MAX_NAME_LENGTH}
        />
        {isPassphraseRequired && (
          <FormField
            {...submitProps}
            label="Passphrase"
            placeholder="Required"
            value={passphrase}
            onChangeText={changePassphrase}
            error={status.type === 'wrongPassphrase' ? status.message : undefined}
            secureTextEntry
            autoFocus
          />
        )}
      </FormGroup>
      {isRunning && isPassphraseRequired ? (
        <ButtonStack>
          <ProgressBar accessibilityLabel="Unlocking the key" percent={status.percent} />
          <Button label="Stop unlocking" variant="secondary" onPress={cancelImport} />
        </ButtonStack>
      ) : (
        <Button label="Import key" isDisabled={!canSubmit} isBusy={isRunning} onPress={submitForm} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  keyInput: { height: 140, fontSize: typography.monoSmall.fontSize },
});
