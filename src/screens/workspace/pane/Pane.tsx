import { memo, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { colors, MAX_CHROME_FONT_SCALE, spacing } from '@/constants/theme';
import { useMessageText } from '@/hooks/useMessageText';
import { formatCount } from '@/lib/text/format';

import { useBarClearance } from '../bar/useBarClearance';
import { SIDES } from '../sides';
import type { PaneController } from '../usePaneController';
import { useWorkspaceLayout } from '../useWorkspaceLayout';
import { FileList } from './FileList';
import { formatPaneSummary } from './formatPaneSummary';
import { LocalRootList } from './LocalRootList';
import { PaneError } from './PaneError';
import { PaneToolbar } from './PaneToolbar';
import { PlaceholderRows } from './PlaceholderRows';

interface PaneProps {
  controller: PaneController;
  /** Shows the name of the side and the item count above the toolbar. */
  hasTitle: boolean;
  isDisconnected: boolean;
}

function PaneTitle({ controller: { pane, side } }: Pick<PaneProps, 'controller'>): ReactElement {
  return (
    <View style={styles.title}>
      <Text role="heading" variant="section" color={side}>
        {SIDES[side].label}
      </Text>
      <Text variant="metadata" color="textTertiary" numberOfLines={1} isTabular style={styles.summary}>
        {useStore(pane, formatPaneSummary)}
      </Text>
    </View>
  );
}

function ListingProgress({ controller }: Pick<PaneProps, 'controller'>): ReactElement | null {
  const receivedCount = useStore(controller.pane, (state) => (state.isPartial ? state.receivedCount : null));
  if (receivedCount === null) return null;
  return (
    <View style={styles.progress}>
      <ActivityIndicator size="small" color={colors.textSecondary} />
      <Text variant="footnote" color="textSecondary" isTabular maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        Loading… {formatCount(receivedCount, 'item')} so far
      </Text>
    </View>
  );
}

function PaneBody({ controller, hasTitle, isDisconnected }: PaneProps): ReactElement {
  const { pane, side } = controller;
  const path = useStore(pane, (state) => state.path);
  const error = useStore(pane, (state) => state.error);
  const hasListing = useStore(pane, (state) => state.entries !== null);
  const formatMessage = useMessageText();
  const barClearance = useBarClearance();
  // Only the single-pane layout always has the bar. An EmptyState has half of the clearance itself.
  const paddingBottom = useWorkspaceLayout() === 'single' ? barClearance / 2 : 0;

  if (side === 'local' && path === '/') return <LocalRootList controller={controller} />;
  if (!hasListing && (isDisconnected || error)) {
    return (
      <View style={[styles.pane, { paddingBottom }]}>
        {error && !isDisconnected ? (
          <PaneError controller={controller} path={path} error={error} />
        ) : (
          <EmptyState
            icon="offline"
            iconColor="warning"
            title="Not connected"
            message="Reconnect to see this folder."
          />
        )}
      </View>
    );
  }
  if (!hasListing) return <PlaceholderRows />;
  return (
    <>
      {error && !isDisconnected && (
        <Banner
          icon="warning"
          color="warning"
          title="Could not refresh"
          message={formatMessage(error.message)}
          style={styles.banner}
        >
          <Button label="Try again" variant="secondary" size="small" onPress={pane.getState().refresh} />
        </Banner>
      )}
      <ListingProgress controller={controller} />
      <FileList key={path} controller={controller} hasSummary={!hasTitle} />
    </>
  );
}

/** One side of the Workspace. */
export const Pane = memo(function Pane(props: PaneProps): ReactElement {
  return (
    <View style={styles.pane}>
      {props.hasTitle && <PaneTitle controller={props.controller} />}
      <PaneToolbar controller={props.controller} />
      <PaneBody {...props} />
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flex: 1 },
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.small,
  },
  summary: { flexShrink: 1 },
  progress: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: 6,
    backgroundColor: colors.surface,
  },
  banner: { marginHorizontal: spacing.gutter, marginVertical: spacing.small },
});
