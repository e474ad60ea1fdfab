import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { useGroupFill } from './SurfaceContext';
import { Text } from './Text';

export interface TextFieldProps extends InputProps {
  label: string;
  error?: string;
}

/** A boxed input with its label above and its error below. */
export function TextField({ label, error, style, ...inputProps }: TextFieldProps): ReactElement {
  const backgroundColor = useGroupFill();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="footnote" color="textSecondary">
        {label}
      </Text>
      <Input
        aria-label={label}
        {...inputProps}
        style={[
          styles.input,
          { backgroundColor },
          inputProps.multiline && styles.multiline,
          !!error && styles.invalid,
          style,
        ]}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    minHeight: sizes.formRow,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  multiline: { minHeight: 120, paddingVertical: spacing.gap, textAlignVertical: 'top' },
  invalid: { borderColor: colors.danger },
});
