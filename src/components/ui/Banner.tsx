import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, getTintedFill, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  color: ColorName;
  title: string;
  message?: string;
  /** Small buttons. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice, which is announced when it appears. The caller sets its margins. */
export function Banner({ icon, color, title, message, children, style }: BannerProps): ReactElement {
  const isStacked = useIsLargeText();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View style={[styles.banner, !isStacked && styles.row, { backgroundColor: getTintedFill(color) }, style]}>
      <View style={[styles.row, !isStacked && styles.fill]}>
        <Icon name={icon} size={20} color={color} />
        <View style={styles.fill}>
          <Text variant="label" color={color}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="metadata" color="textSecondary">
              {message}
            </Text>
          )}
        </View>
      </View>
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 52,
    gap: spacing.small,
    paddingVertical: spacing.small,
    paddingLeft: 14,
    paddingRight: 10,
    borderRadius: 16,
    borderCurve: 'continuous',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.tiny },
});
