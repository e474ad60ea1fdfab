import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { useGroupFill } from './SurfaceContext';

interface SearchFieldProps {
  accessibilityLabel: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ accessibilityLabel, style, ...inputProps }: SearchFieldProps): ReactElement {
  const backgroundColor = useGroupFill();
  return (
    <View style={[styles.field, { backgroundColor }, style]}>
      <Icon name="search" size={20} color="textTertiary" />
      <Input
        role="searchbox"
        aria-label={accessibilityLabel}
        returnKeyType="search"
        {...inputProps}
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="errorCircle"
          accessibilityLabel="Clear search"
          variant="plain"
          size={32}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.gap,
    paddingRight: 6,
    borderRadius: radii.pill,
  },
  input: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.small },
});
