import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { ROW_ICON_SIZE } from './FileRow';

const NAME_WIDTHS = [120, 84, 168, 104, 144, 92, 180, 128];

export function PlaceholderRows(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading folder" style={styles.rows}>
      {NAME_WIDTHS.map((width, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - index / NAME_WIDTHS.length }]}>
          <View style={styles.icon} />
          <View style={styles.lines}>
            <View style={[styles.name, { width }]} />
            <View style={styles.date} />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flex: 1, overflow: 'hidden' },
  row: {
    height: sizes.fileRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.gutter,
  },
  icon: {
    width: ROW_ICON_SIZE,
    height: ROW_ICON_SIZE,
    borderRadius: radii.key,
    backgroundColor: colors.surfaceRaised,
  },
  lines: { gap: spacing.small },
  name: { height: 11, borderRadius: radii.pill, backgroundColor: colors.surfaceRaised },
  date: { width: 64, height: 8, borderRadius: radii.pill, backgroundColor: colors.surface },
});
