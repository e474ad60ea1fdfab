import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, StyleSheet, View } from 'react-native';

import { colors, LONG_PRESS_DELAY_MS, sizes, spacing } from '@/constants/theme';

interface ListRowProps extends Omit<PressableProps, 'children' | 'style'> {
  accessibilityLabel: string;
  leading?: ReactNode;
  /** The lines of text. */
  children: ReactNode;
  trailing?: ReactNode;
  minHeight?: number;
  /** Tints the row. Also pass `role="checkbox"` and `aria-checked` in selection mode. */
  isHighlighted?: boolean;
}

/** A row of a plain list on black. Its hairline starts at the text. */
export function ListRow({
  leading,
  children,
  trailing,
  minHeight = sizes.connectionRow,
  isHighlighted,
  ...pressableProps
}: ListRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      delayLongPress={LONG_PRESS_DELAY_MS}
      {...pressableProps}
      style={({ pressed }) => [styles.row, isHighlighted && styles.highlighted, pressed && styles.pressed]}
    >
      {leading}
      <View style={[styles.body, { minHeight }]}>
        <View style={styles.texts}>{children}</View>
        {trailing}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingLeft: spacing.gutter,
    backgroundColor: colors.background,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingVertical: 6,
    paddingRight: spacing.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.separator,
  },
  texts: { flex: 1 },
  highlighted: { backgroundColor: colors.rowHighlight },
  pressed: { backgroundColor: colors.surface },
});
