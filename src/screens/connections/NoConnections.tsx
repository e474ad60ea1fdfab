import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { spacing } from '@/constants/theme';

export function NoConnections(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="No connections yet"
      message="Add a server, or bring in the hosts from your SSH config."
      illustration={
        <View style={styles.illustration}>
          <IconTile icon="device" color="local" />
          <Icon name="swap" size={24} color="textTertiary" />
          <IconTile icon="server" color="remote" />
        </View>
      }
    >
      <Button label="New connection" onPress={() => navigation.navigate('ProfileEditor')} />
      <Button
        label="Import SSH config"
        variant="secondary"
        onPress={() => navigation.navigate('ImportConfig')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  illustration: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
});
