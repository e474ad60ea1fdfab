import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BackButton, Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { type Segment, SegmentedControl } from '@/components/ui/SegmentedControl';
import { describeKey } from '@/lib/keys/describeKey';
import type { SshKey } from '@/lib/storage/records';
import type { RootScreenProps } from '@/navigation/routes';

import { GenerateKeyForm } from './keys/GenerateKeyForm';
import { ImportKeyForm } from './keys/ImportKeyForm';
import { PublicKeyCard } from './keys/PublicKeyCard';

type Method = 'generate' | 'import';

const METHODS: Segment<Method>[] = [
  { value: 'generate', label: 'Generate' },
  { value: 'import', label: 'Import' },
];

export function AddKeyScreen({ navigation }: RootScreenProps<'AddKey'>): ReactElement {
  const [method, setMethod] = useState<Method>('generate');
  const [addedKey, setAddedKey] = useState<SshKey | null>(null);

  if (addedKey) {
    return (
      <Screen>
        <Header
          title="Key added"
          leading={null}
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
        <ScreenScrollView key="result">
          <Hero icon="check" iconColor="success" title={addedKey.label} message={describeKey(addedKey)} />
          <PublicKeyCard publicKey={addedKey.publicKey} />
        </ScreenScrollView>
      </Screen>
    );
  }

  // Both forms stay mounted, so that switching between them loses nothing that was entered.
  return (
    <Screen>
      <Header title="Add key" leading={<BackButton icon="close" />} />
      <ScreenScrollView>
        <SegmentedControl
          accessibilityLabel="How to add the key"
          segments={METHODS}
          value={method}
          onChange={setMethod}
        />
        <View style={method === 'generate' ? styles.form : styles.hidden}>
          <GenerateKeyForm onAdded={setAddedKey} />
        </View>
        <View style={method === 'import' ? styles.form : styles.hidden}>
          <ImportKeyForm onAdded={setAddedKey} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: 20 },
  hidden: { display: 'none' },
});
