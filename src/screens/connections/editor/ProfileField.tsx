import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { FormField, type FormFieldProps } from '@/components/ui/FormField';

import type { ProfileForm } from './useProfileForm';

type TextFieldName =
  'name' | 'host' | 'port' | 'username' | 'password' | 'defaultRemotePath' | 'keepAliveSec';

interface ProfileFieldProps extends FormFieldProps {
  form: ProfileForm;
  name: TextFieldName;
  /** The field that the keyboard's Next key moves to. */
  nextName?: TextFieldName;
  /** For text that is invalid while half typed, such as an IP address: its error waits for the blur. */
  isErrorDeferred?: boolean;
}

export function ProfileField({
  form,
  name,
  nextName,
  isErrorDeferred,
  ...fieldProps
}: ProfileFieldProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, isTouched },
  } = useController({ control: form.control, name });
  const isErrorShown = !isErrorDeferred || isTouched || form.formState.isSubmitted;

  return (
    <FormField
      {...fieldProps}
      ref={ref}
      value={value}
      error={isErrorShown ? error?.message : undefined}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onChangeText={onChange}
      onBlur={onBlur}
      onSubmitEditing={() => nextName && form.setFocus(nextName)}
    />
  );
}
