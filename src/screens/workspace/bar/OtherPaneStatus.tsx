import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { MAX_CHROME_FONT_SCALE, PRESSED_OPACITY, spacing } from '@/constants/theme';
import { isFileError } from '@/lib/files/FileError';
import { formatInteger } from '@/lib/text/format';
import type { PaneState, Side } from '@/stores/workspace/paneStore';
import { getDestinationPath } from '@/stores/workspace/Workspace';

import { formatItemCount } from '../pane/formatPaneSummary';
import { ACCESS_LOST_LABEL } from '../pane/LocalRootList';
import { SIDES } from '../sides';
import type { PaneController } from '../usePaneController';
import { usePathSegments } from '../usePathSegments';

const MAX_SEGMENT_COUNT = 3;

function describePane(side: Side, state: PaneState): string {
  if (isFileError(state.error, 'accessLost')) return ACCESS_LOST_LABEL;
  if (state.error && state.entries === null) return 'Cannot open this folder';
  if (state.selectedPaths?.size) return `${formatInteger(state.selectedPaths.size)} selected`;
  return [SIDES[side].destinationLabel, formatItemCount(state)].filter(Boolean).join(' · ');
}

function formatSegments(side: Side, segments: string[]): string {
  const text = segments.slice(-MAX_SEGMENT_COUNT).join(' / ');
  if (segments.length > MAX_SEGMENT_COUNT) return `… / ${text}`;
  return side === 'remote' ? `/ ${text}` : text;
}

interface OtherPaneStatusProps {
  controller: PaneController;
  onPress: () => void;
}

/** Where the pane that is not shown stands, and so where a transfer would land. */
export function OtherPaneStatus({ controller: { pane, side }, onPress }: OtherPaneStatusProps): ReactElement {
  const path = useStore(pane, (state) => getDestinationPath(side, state) ?? state.path);
  const status = useStore(pane, (state) => describePane(side, state));
  const segments = usePathSegments(side, path);
  const title = path === null ? SIDES[side].label : formatSegments(side, segments);

  return (
    <Pressable
      role="button"
      aria-label={`Show ${side} files, ${title}, ${status}`}
      onPress={onPress}
      style={({ pressed }) => [styles.status, pressed && styles.pressed]}
    >
      <Icon name={SIDES[side].icon} color={side} size={20} />
      <View style={styles.texts}>
        <Text
          variant="label"
          numberOfLines={1}
          ellipsizeMode="head"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="metadata"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        >
          {status}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  status: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: 18,
    paddingRight: spacing.small,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
});
