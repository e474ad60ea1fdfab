import type { ReactElement, ReactNode } from 'react';

import { FormGroup } from './FormGroup';
import { FormRow } from './FormRow';
import { Hero } from './Hero';
import { Sheet } from './Sheet';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  message?: string;
  /** Shown before the options. */
  header?: ReactNode;
  options: Option<Value>[];
  footer?: string;
  selectedValue: Value | undefined;
  /** The sheet closes after this call. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Shown after the options. */
  children?: ReactNode;
}

/** A sheet that chooses one of several values. */
export function OptionSheet<Value extends string | number>({
  title,
  message,
  header,
  options,
  footer,
  selectedValue,
  onSelect,
  onClose,
  children,
}: OptionSheetProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    onSelect(value);
    onClose();
  }

  return (
    <Sheet accessibilityLabel={title} onClose={onClose}>
      <Hero title={title} message={message} />
      {header}
      {options.length > 0 && (
        <FormGroup footer={footer}>
          {options.map(({ value, label, description }) => (
            <FormRow
              key={value}
              label={label}
              description={description}
              isSelected={value === selectedValue}
              onPress={() => selectValue(value)}
            />
          ))}
        </FormGroup>
      )}
      {children}
    </Sheet>
  );
}
