import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { IconTile } from './IconTile';
import { Text } from './Text';

export interface HeroProps {
  icon?: IconName;
  iconColor?: ColorName;
  /** Drawn in place of the icon. */
  illustration?: ReactNode;
  title: string;
  titleColor?: ColorName;
  message?: string;
}

/** A centred icon, title and message: the top of a sheet, an empty state or an error. */
export function Hero({
  icon,
  iconColor = 'accent',
  illustration,
  title,
  titleColor,
  message,
}: HeroProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const picture = illustration ?? (icon && <IconTile icon={icon} color={iconColor} />);

  return (
    <View style={styles.hero}>
      {!!picture && !isShortWindow && !isLargeText && <View style={styles.illustration}>{picture}</View>}
      <Text role="heading" variant="sheetTitle" color={titleColor} align="center" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="callout" color="textSecondary" align="center" style={styles.text}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: 6 },
  illustration: { marginBottom: spacing.small },
  text: { maxWidth: '100%' },
});
