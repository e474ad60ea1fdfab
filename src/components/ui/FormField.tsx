import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

interface FieldLayoutProps {
  label: string;
  error?: string;
  children: ReactNode;
}

function FieldLayout({ label, error, children }: FieldLayoutProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View style={styles.field}>
      <View style={isStacked ? styles.stacked : styles.sideBySide}>
        <Text
          aria-hidden
          variant="callout"
          color={error ? 'danger' : 'textSecondary'}
          style={!isStacked && styles.label}
        >
          {label}
        </Text>
        <View style={[styles.control, !isStacked && styles.fill]}>{children}</View>
      </View>
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

export interface FormFieldProps extends InputProps {
  label: string;
  error?: string;
  /** A unit after the input. */
  suffix?: string;
}

/** A FormGroup row with a label, an input and its error. */
export function FormField({ label, error, suffix, ...inputProps }: FormFieldProps): ReactElement {
  return (
    <FieldLayout label={label} error={error}>
      <Input aria-label={label} {...inputProps} style={styles.input} />
      {suffix !== undefined && (
        <Text variant="callout" color="textSecondary">
          {suffix}
        </Text>
      )}
    </FieldLayout>
  );
}

interface FormPickerProps {
  label: string;
  value: string | undefined;
  placeholder: string;
  /** A dimmed remark after the value. */
  remark?: string;
  error?: string;
  onPress: () => void;
}

/** A row in the layout of FormField whose value is chosen elsewhere. */
export function FormPicker({
  label,
  value,
  placeholder,
  remark,
  error,
  onPress,
}: FormPickerProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value ?? placeholder}`}
      onPress={onPress}
      style={({ pressed }) => pressed && styles.pressed}
    >
      <FieldLayout label={label} error={error}>
        <Text
          numberOfLines={1}
          color={value === undefined ? 'textTertiary' : 'textPrimary'}
          style={styles.fill}
        >
          {value ?? placeholder}
          {remark !== undefined && <Text variant="metadata" color="textSecondary">{`  ${remark}`}</Text>}
        </Text>
        <Icon name="chevronRight" size={20} color="textTertiary" />
      </FieldLayout>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.gutter },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  stacked: { paddingTop: spacing.small, paddingBottom: spacing.tiny },
  label: { width: 104 },
  control: { minHeight: sizes.formRow, flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  fill: { flex: 1 },
  input: { flex: 1, minHeight: sizes.formRow },
  error: { marginTop: -spacing.tiny, paddingBottom: 10 },
  pressed: { backgroundColor: colors.surfaceSelected },
});
