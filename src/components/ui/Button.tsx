import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import {
  type ColorName,
  colors,
  DISABLED_OPACITY,
  getTintedFill,
  MAX_CHROME_FONT_SCALE,
  MAX_FONT_SCALE,
  PRESSED_OPACITY,
  radii,
  spacing,
} from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: colors.accent, content: 'onAccent' },
  secondary: { fill: colors.surfaceRaised, content: 'textPrimary' },
  danger: { fill: getTintedFill('danger'), content: 'danger' },
  plain: { fill: 'transparent', content: 'accent' },
  plainDanger: { fill: 'transparent', content: 'danger' },
} satisfies Record<string, { fill: string; content: ColorName }>;

const DISABLED_PRIMARY = { fill: colors.surfaceSelected, content: 'textPrimary' } as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where that needs context: "Resume dump.sql". */
  accessibilityLabel?: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  /** `large` is for full-width buttons; `small` for headers, rows and banners. */
  size?: 'large' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  // Black text on a dimmed accent fill would be hard to read.
  const { fill, content } = isDisabled && variant === 'primary' ? DISABLED_PRIMARY : VARIANTS[variant];
  const isSmall = size === 'small';

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isSmall ? 4 : 0}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        styles[size],
        { backgroundColor: fill },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator size="small" color={colors[content]} />}
      {icon && !isBusy && <Icon name={icon} size={isSmall ? 18 : 20} color={content} />}
      <Text
        variant={isSmall ? 'label' : 'headline'}
        color={content}
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={isSmall ? MAX_CHROME_FONT_SCALE : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  large: { minHeight: 48, gap: spacing.small, paddingHorizontal: 20, paddingVertical: spacing.small },
  small: { minHeight: 36, gap: 6, paddingHorizontal: spacing.gutter, paddingVertical: spacing.tiny },
  label: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
