import { NavigationContainer } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { StorageNotice } from '@/components/StorageNotice';
import { TransferKeepAwake } from '@/components/transfers/TransferKeepAwake';
import { DialogHost } from '@/components/ui/DialogHost';
import { SheetHost } from '@/components/ui/SheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { fontAssets } from '@/constants/fontAssets';
import { colors } from '@/constants/theme';
import { AppContext } from '@/hooks/useApp';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { navigationTheme } from '@/navigation/navigationTheme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { PromptHost } from '@/screens/connections/prompts/PromptHost';
import { TerminalHost } from '@/screens/terminal/TerminalHost';
import { TransferHost } from '@/screens/transfers/TransferHost';
import type { Services } from '@/services/Services';
import { createAppStores } from '@/stores/createAppStores';

void SplashScreen.preventAutoHideAsync();

/** The layers of the interface, from bottom to top. */
function AppLayers(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <StorageNotice>
          <RootNavigator />
        </StorageNotice>
        <TerminalHost />
        <TransferHost />
        <PromptHost />
      </SheetHost>
    </NavigationContainer>
  );
}

export function App({ services }: { services: Services }): ReactElement | null {
  // The stores live above the error boundary, so connections and transfers outlast a render error.
  const [context] = useState(() => ({ services, stores: createAppStores(services) }));
  const areStoresLoaded = useAppLifecycle(context.services, context.stores);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = areStoresLoaded && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppContext value={context}>
            <StatusBar style="light" />
            <ErrorBoundary>
              <AppLayers />
            </ErrorBoundary>
            <TransferKeepAwake />
            <DialogHost />
            <ToastHost />
          </AppContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
