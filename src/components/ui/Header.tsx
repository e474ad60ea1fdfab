import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, spacing } from '@/constants/theme';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';

import { Button, type ButtonProps } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The width of an action's button at the default text size. */
const ACTION_WIDTH = 78;

interface LargeTitleHeaderProps {
  title: string;
  /** Round buttons after the title. */
  children?: ReactNode;
}

/** The header of a tab. */
export function LargeTitleHeader({ title, children }: LargeTitleHeaderProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  return (
    <View style={[styles.bar, styles.largeBar]}>
      <Text
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={isNarrow ? 1 : MAX_CHROME_FONT_SCALE}
        style={[styles.largeTitle, isNarrow && styles.narrowTitle]}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

/** Goes back one screen. `close` is for screens that slide up. */
export function BackButton({ icon = 'back' }: { icon?: 'back' | 'close' }): ReactElement {
  const navigation = useNavigation();
  const label = icon === 'back' ? 'Back' : 'Close';
  return <IconButton icon={icon} accessibilityLabel={label} onPress={() => navigation.goBack()} />;
}

interface HeaderProps {
  title: string;
  subtitle?: ReactNode;
  /** Defaults to a BackButton. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A text button after `trailing`. The title gives way to it. */
  action?: Pick<ButtonProps, 'label' | 'isDisabled' | 'isBusy' | 'onPress'>;
}

/** The header of a pushed screen: a centred title between two slots. */
export function Header({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
  action,
}: HeaderProps): ReactElement {
  const actionWidth = ACTION_WIDTH * Math.min(useWindowDimensions().fontScale, MAX_CHROME_FONT_SCALE);
  const maxTitleScale = useIsNarrowWindow() ? 1 : MAX_CHROME_FONT_SCALE;
  // The steps of a flow have their buttons in the same position.
  const isDoubleTap = useDoubleTapGuard();
  return (
    <View onStartShouldSetResponderCapture={isDoubleTap} style={styles.bar}>
      <View style={styles.slot}>{leading}</View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={maxTitleScale}
          style={styles.title}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="metadata"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={maxTitleScale}
            style={styles.title}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={[styles.slot, styles.trailingSlot, action && { minWidth: actionWidth }]}>
        {trailing}
        {action && <Button {...action} size="small" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
  largeBar: { minHeight: 64 },
  largeTitle: { flex: 1 },
  narrowTitle: { fontSize: 28 },
  // Equal flexible slots centre the title whatever their content.
  slot: { flex: 1, minWidth: 40, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  trailingSlot: { justifyContent: 'flex-end' },
  titles: { flexShrink: 1, maxWidth: '54%', alignItems: 'center' },
  title: { maxWidth: '100%' },
});
