import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, fonts, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { MenuItem } from '@/services/Services';

/** A row of equal buttons, each an icon above its label. With large text they wrap in pairs. */
export function ActionTiles({ actions }: { actions: MenuItem[] }): ReactElement {
  const isWrapped = useIsLargeText();
  return (
    <View style={[styles.tiles, isWrapped && styles.wrappedTiles]}>
      {actions.map(({ label, icon, isDestructive, onSelect }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={onSelect}
          style={({ pressed }) => [styles.tile, isWrapped && styles.wrappedTile, pressed && styles.pressed]}
        >
          {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'accent'} />}
          <Text
            variant="metadata"
            numberOfLines={1}
            adjustsFontSizeToFit
            color={isDestructive ? 'danger' : 'textPrimary'}
            style={styles.label}
          >
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.small },
  wrappedTiles: { flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: spacing.tiny,
    paddingVertical: 10,
    borderRadius: 16,
    borderCurve: 'continuous',
    backgroundColor: colors.surfaceRaised,
  },
  wrappedTile: { flexBasis: '40%' },
  label: { fontFamily: fonts.medium },
  pressed: { backgroundColor: colors.surfaceSelected },
});
