import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header, LargeTitleHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useAppStore, useStores } from '@/hooks/useApp';
import { useUnfinishedTransferCount } from '@/hooks/useUnfinishedTransferCount';

import { TransferDetailsSheet } from './TransferDetailsSheet';
import { TransferList } from './TransferList';

function PauseAllButton(): ReactElement | null {
  const { pauseAll, resumeAll } = useStores().transfers.getState();
  const unfinishedCount = useUnfinishedTransferCount();
  const isAnyRunning = useAppStore('transfers', (state) => state.summary.runningCount > 0);
  const isOnline = useAppStore('network', (state) => state.isOnline);
  if (unfinishedCount === 0) return null;
  return isAnyRunning ? (
    <IconButton icon="pause" accessibilityLabel="Pause all" onPress={pauseAll} />
  ) : (
    <IconButton icon="play" accessibilityLabel="Resume all" isDisabled={!isOnline} onPress={resumeAll} />
  );
}

/** The queue: a tab, and also the `TransferQueue` route above the Workspace. */
export function TransfersScreen(): ReactElement {
  const navigation = useNavigation();
  const isAboveWorkspace = useRoute().name === 'TransferQueue';
  const isEmpty = useAppStore('transfers', (state) => state.transfers.size === 0);
  const isOnline = useAppStore('network', (state) => state.isOnline);
  const [openTransferId, setOpenTransferId] = useState<string | null>(null);

  return (
    <Screen>
      {isAboveWorkspace ? (
        <Header title="Transfers" trailing={<PauseAllButton />} />
      ) : (
        <LargeTitleHeader title="Transfers">
          <PauseAllButton />
        </LargeTitleHeader>
      )}
      {!isOnline && !isEmpty && (
        <Banner
          icon="offline"
          color="warning"
          title="No network"
          message="Transfers keep their progress. Resume them when you are back online."
          style={styles.banner}
        />
      )}
      {isEmpty ? (
        <EmptyState
          icon="transfers"
          title="No transfers"
          message="Long-press a file on a server or on this device to download or upload it."
        >
          {isAboveWorkspace ? (
            <Button label="Back to files" onPress={() => navigation.goBack()} />
          ) : (
            <Button
              label="Open a connection"
              onPress={() => navigation.navigate('Tabs', { screen: 'Connections' })}
            />
          )}
        </EmptyState>
      ) : (
        <TransferList onOpen={setOpenTransferId} />
      )}
      {openTransferId !== null && (
        <TransferDetailsSheet transferId={openTransferId} onClose={() => setOpenTransferId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
});
