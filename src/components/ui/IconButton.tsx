import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, colors, DISABLED_OPACITY, PRESSED_OPACITY, radii, sizes } from '@/constants/theme';

import { Icon } from './Icon';

const VARIANTS = {
  /** On the black background, as in headers. */
  surface: { fill: colors.surface, content: 'textPrimary' },
  /** On a group or a sheet. */
  raised: { fill: colors.surfaceRaised, content: 'textPrimary' },
  primary: { fill: colors.accent, content: 'onAccent' },
  plain: { fill: 'transparent', content: 'textSecondary' },
} satisfies Record<string, { fill: string; content: ColorName }>;

export interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress?: () => void;
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
  /** The visible diameter. The touch target is always at least 44. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  color = VARIANTS[variant].content,
  size = 40,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      hitSlop={Math.max(0, (sizes.touchTarget - size) / 2)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        { width: size, height: size, backgroundColor: VARIANTS[variant].fill },
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={size >= 40 ? 22 : 18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
