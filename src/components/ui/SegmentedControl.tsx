import type { ReactElement } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import {
  type ColorName,
  colors,
  fonts,
  MAX_CHROME_FONT_SCALE,
  PRESSED_OPACITY,
  radii,
} from '@/constants/theme';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { Icon } from './Icon';
import { useGroupFill } from './SurfaceContext';
import { Text } from './Text';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  iconColor?: ColorName;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  segments: Segment<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For use inside a FormRow: a black track, only as wide as its segments. */
  isCompact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  segments,
  value: selectedValue,
  onChange,
  isCompact,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const maxFontScale = useIsNarrowWindow() && !isCompact ? 1 : MAX_CHROME_FONT_SCALE;
  const groupFill = useGroupFill();
  const backgroundColor = isCompact ? colors.background : groupFill;

  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor }, style]}
    >
      {segments.map(({ value, label, icon, iconColor }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            hitSlop={isCompact ? COMPACT_HIT_SLOP : HIT_SLOP}
            onPress={() => onChange(value)}
            style={({ pressed }) => [
              styles.segment,
              isCompact ? styles.compactSegment : styles.wideSegment,
              isSelected && styles.selected,
              pressed && !isSelected && styles.pressed,
            ]}
          >
            {icon && <Icon name={icon} size={17} color={iconColor} />}
            <Text
              variant="label"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={maxFontScale}
              style={styles.label}
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const HIT_SLOP = { top: 5, bottom: 5 };
const COMPACT_HIT_SLOP = { top: 7, bottom: 7, left: 3, right: 3 };

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: radii.pill },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radii.pill,
  },
  wideSegment: { flexGrow: 1, flexShrink: 1, minHeight: 34, paddingHorizontal: 10 },
  compactSegment: { minWidth: 38, minHeight: 30 },
  selected: { backgroundColor: colors.surfaceSelected },
  pressed: { opacity: PRESSED_OPACITY },
  label: { flexShrink: 1, fontFamily: fonts.medium },
});
