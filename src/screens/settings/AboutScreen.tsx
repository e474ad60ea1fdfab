import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { Header } from '@/components/ui/Header';
import { Hero } from '@/components/ui/Hero';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { colors, radii } from '@/constants/theme';
import type { RootScreenProps } from '@/navigation/routes';

import { APP_VERSION } from './appVersion';

const APP_ICON: number = require('../../../assets/icon.png');

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactElement {
  return (
    <Screen>
      <Header title="About" />
      <ScreenScrollView>
        <Hero
          illustration={<Image source={APP_ICON} style={styles.icon} />}
          title="Twinport"
          message={APP_VERSION && `Version ${APP_VERSION}`}
        />
        <FormGroup title="Privacy" hasIcons>
          <FormRow
            icon="hide"
            iconColor="success"
            label="No data is collected"
            description="There is no account, sync, analytics or tracking. Nothing is sent to the developer."
          />
          <FormRow
            icon="server"
            iconColor="remote"
            label="Only your servers"
            description="The only network traffic is the SSH connections that you open."
          />
          <FormRow
            icon="lock"
            iconColor="warning"
            label="Secrets stay here"
            description="Saved passwords and private keys are kept in this device’s secure storage and read only to sign in."
          />
          <FormRow
            icon="directoryOutline"
            iconColor="local"
            label="Only folders you choose"
            description="Twinport reaches its own documents and the folders that you authorise."
          />
        </FormGroup>
        <FormGroup>
          <FormRow
            icon="licence"
            iconColor="textSecondary"
            label="Open-source licences"
            onPress={() => navigation.navigate('Licences')}
          />
        </FormGroup>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { width: 84, height: 84, borderRadius: radii.group, borderWidth: 1, borderColor: colors.separator },
});
