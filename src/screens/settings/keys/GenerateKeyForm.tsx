import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import { FormGroup } from '@/components/ui/FormGroup';
import { useServices, useStores } from '@/hooks/useApp';
import { getErrorMessage } from '@/lib/errors';
import { keyLabelSchema } from '@/lib/keys/keyLabelSchema';
import { createUniqueName, normalizeName } from '@/lib/profiles/profileRules';
import type { SshKey } from '@/lib/storage/records';

const formSchema = z
  .object({ label: keyLabelSchema, passphrase: z.string(), confirmation: z.string() })
  .refine(({ passphrase, confirmation }) => passphrase === confirmation, {
    path: ['confirmation'],
    error: 'The passphrases do not match',
  });

type FormValues = z.infer<typeof formSchema>;

function ControlledField({
  control,
  name,
  ...fieldProps
}: FormFieldProps & { control: Control<FormValues>; name: keyof FormValues }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <FormField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

export function GenerateKeyForm({ onAdded }: { onAdded: (key: SshKey) => void }): ReactElement {
  const { keyOperations } = useServices();
  const { keys } = useStores();
  const usedLabels = new Set(keys.getState().keys.map(({ label }) => normalizeName(label)));
  const { control, formState, handleSubmit, setError, setFocus } = useForm<FormValues>({
    resolver: zodResolver(formSchema),
    defaultValues: { label: createUniqueName('Phone key', usedLabels), passphrase: '', confirmation: '' },
  });

  const submitForm = handleSubmit(async ({ label, passphrase }) => {
    try {
      const material = await keyOperations.generateKey(`${label} (Twinport)`, passphrase || undefined);
      onAdded(await keys.getState().addKey(label, material));
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  const fieldProps = { control, returnKeyType: 'next', submitBehavior: 'submit' } as const;
  return (
    <>
      <FormGroup footer="Creates an ed25519 key. Its private half never leaves this device.">
        <ControlledField
          {...fieldProps}
          name="label"
          label="Name"
          onSubmitEditing={() => setFocus('passphrase')}
        />
      </FormGroup>
      <FormGroup footer="A passphrase is asked for each time the key signs in. It cannot be recovered.">
        <ControlledField
          {...fieldProps}
          name="passphrase"
          label="Passphrase"
          placeholder="Optional"
          secureTextEntry
          onSubmitEditing={() => setFocus('confirmation')}
        />
        <ControlledField
          control={control}
          name="confirmation"
          label="Confirm"
          placeholder="Same again"
          secureTextEntry
          returnKeyType="done"
          onSubmitEditing={() => submitForm()}
        />
      </FormGroup>
      {formState.errors.root && (
        <Banner
          icon="warning"
          color="danger"
          title="Could not add the key"
          message={formState.errors.root.message}
        />
      )}
      <Button label="Generate key" isBusy={formState.isSubmitting} onPress={() => submitForm()} />
    </>
  );
}
