import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_CHROME_FONT_SCALE, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';

const NARROW_WINDOW_WIDTH = 350;

interface LargeTitleHeaderProps {
  title: string;
  /** Round buttons after the title. */
  children?: ReactNode;
}

/** The header of a tab. */
export function LargeTitleHeader({ title, children }: LargeTitleHeaderProps): ReactElement {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View style={[styles.bar, styles.largeBar]}>
      <Text
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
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
}

/** The header of a pushed screen: a centred title between two slots. */
export function Header({ title, subtitle, leading = <BackButton />, trailing }: HeaderProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.slot}>{leading}</View>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="headline"
          numberOfLines={1}
          ellipsizeMode="middle"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text
            variant="metadata"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.title}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      <View style={[styles.slot, styles.trailingSlot]}>{trailing}</View>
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
  titles: { maxWidth: '54%', alignItems: 'center' },
  title: { maxWidth: '100%' },
});
