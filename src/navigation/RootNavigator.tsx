import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/hooks/useApp';
import { ProfileEditorScreen } from '@/screens/connections/editor/ProfileEditorScreen';
import { ImportConfigScreen } from '@/screens/import/ImportConfigScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { AddKeyScreen } from '@/screens/settings/AddKeyScreen';
import { AuthorisedDirectoriesScreen } from '@/screens/settings/AuthorisedDirectoriesScreen';
import { InstallKeyScreen } from '@/screens/settings/InstallKeyScreen';
import { KeyDetailsScreen } from '@/screens/settings/KeyDetailsScreen';
import { KeysScreen } from '@/screens/settings/KeysScreen';
import { KnownHostsScreen } from '@/screens/settings/KnownHostsScreen';
import { LicencesScreen } from '@/screens/settings/LicencesScreen';
import { TransfersScreen } from '@/screens/transfers/TransfersScreen';
import { FileViewerScreen } from '@/screens/viewer/FileViewerScreen';
import { WorkspaceScreen } from '@/screens/workspace/WorkspaceScreen';

import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator(): ReactElement {
  const isCoveredByTerminal = useAppStore('terminals', (state) => state.visibleSessionId !== null);

  return (
    <View aria-hidden={isCoveredByTerminal} collapsable={false} style={styles.navigator}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Workspace" component={WorkspaceScreen} />
        <Stack.Screen name="FileViewer" component={FileViewerScreen} />
        <Stack.Screen name="TransferQueue" component={TransfersScreen} />
        <Stack.Screen name="Keys" component={KeysScreen} />
        <Stack.Screen name="KeyDetails" component={KeyDetailsScreen} />
        <Stack.Screen name="KnownHosts" component={KnownHostsScreen} />
        <Stack.Screen name="AuthorisedDirectories" component={AuthorisedDirectoriesScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        {/* Not native modals, which on iOS would cover the sheets, toasts and terminal drawn at the root. */}
        <Stack.Group
          screenOptions={{ animation: 'slide_from_bottom', animationDuration: 280, gestureEnabled: false }}
        >
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
          <Stack.Screen name="ImportConfig" component={ImportConfigScreen} />
          <Stack.Screen name="AddKey" component={AddKeyScreen} />
          <Stack.Screen name="InstallKey" component={InstallKeyScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </View>
  );
}

const styles = StyleSheet.create({
  navigator: { flex: 1 },
});
