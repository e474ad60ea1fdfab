import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, colors, DISABLED_OPACITY, sizes, spacing } from '@/constants/theme';
import { useEchoedValue } from '@/hooks/useEchoedValue';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface FormRowProps {
  label: string;
  /** `accent` or `danger` for a row that is an action. */
  labelColor?: ColorName;
  /** A second line under the label. */
  description?: string;
  value?: string;
  valueColor?: ColorName;
  isValueMono?: boolean;
  icon?: IconName;
  iconColor?: ColorName;
  /** A control after the value. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row with the default label colour and no `isSelected`. */
  hasChevron?: boolean;
  /** Makes the row one option of a choice, with a check mark while true. */
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

/** One row of a FormGroup. */
export function FormRow({
  label,
  labelColor,
  description,
  value,
  valueColor = 'textSecondary',
  isValueMono,
  icon,
  iconColor = 'accent',
  trailing,
  isSelected,
  isDisabled = false,
  onPress,
  hasChevron = onPress !== undefined && labelColor === undefined && isSelected === undefined,
}: FormRowProps): ReactElement {
  const isStacked = useIsLargeText();

  const content = (
    <>
      {icon && <IconTile icon={icon} color={iconColor} size={28} />}
      <View style={[styles.texts, !isStacked && styles.textsSideBySide]}>
        <View style={value === undefined || isStacked ? styles.labelsAlone : styles.labels}>
          <Text color={labelColor}>{label}</Text>
          {description !== undefined && (
            <Text variant="metadata" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text
            variant={isValueMono ? 'mono' : 'callout'}
            color={valueColor}
            align={isStacked ? undefined : 'right'}
            style={!isStacked && styles.value}
          >
            {value}
          </Text>
        )}
      </View>
      {trailing}
      {isSelected && <Icon name="check" size={20} color="accent" />}
      {hasChevron && (
        <View style={styles.chevron}>
          <Icon name="chevronRight" size={20} color="textTertiary" />
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={[label, description, value].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, isDisabled && styles.disabled]}
    >
      {content}
    </Pressable>
  );
}

interface FormSwitchProps extends Pick<FormRowProps, 'label' | 'description'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function FormSwitch({ isOn, onChange, ...rowProps }: FormSwitchProps): ReactElement {
  const [value, changeValue] = useEchoedValue(isOn, onChange);
  return (
    <FormRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          onValueChange={changeValue}
          thumbColor={colors.textPrimary}
          trackColor={{ false: colors.surfaceSelected, true: colors.accent }}
          ios_backgroundColor={colors.surfaceSelected}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.formRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.small,
  },
  texts: { flex: 1 },
  textsSideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  labelsAlone: { flexShrink: 1 },
  labels: { maxWidth: '72%' },
  value: { flex: 1, minWidth: 0 },
  chevron: { marginLeft: -spacing.small, marginRight: -spacing.tiny },
  pressed: { backgroundColor: colors.surfaceSelected },
  disabled: { opacity: DISABLED_OPACITY },
});
