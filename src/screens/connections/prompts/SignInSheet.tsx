import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow, FormSwitch } from '@/components/ui/FormRow';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { KEY_TYPE_LABELS } from '@/lib/keys/describeKey';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import type { Prompt } from '@/stores/sessions/promptStore';

export function SignInSheet({
  endpoint,
  isPasswordAccepted,
  canRemember,
  keys,
  respond,
}: Prompt<'signIn'>): ReactElement {
  const [password, setPassword] = useState('');
  const [shouldRemember, setShouldRemember] = useState(false);
  const cancel = (): void => respond(null);

  function submitPassword(): void {
    if (password !== '') respond({ type: 'password', password, shouldRemember });
  }

  return (
    <Sheet accessibilityLabel="Sign in" onClose={cancel}>
      <Hero
        icon={isPasswordAccepted ? 'lock' : 'key'}
        iconColor="remote"
        title={isPasswordAccepted ? 'Enter your password' : 'This server needs a key'}
        message={formatEndpoint(endpoint)}
      />
      {isPasswordAccepted && (
        <FormGroup>
          <FormField
            label="Password"
            placeholder="Required"
            secureTextEntry
            autoFocus
            autoComplete="current-password"
            returnKeyType="go"
            value={password}
            onChangeText={setPassword}
            onSubmitEditing={submitPassword}
          />
          {canRemember && (
            <FormSwitch label="Remember password" isOn={shouldRemember} onChange={setShouldRemember} />
          )}
        </FormGroup>
      )}
      {isPasswordAccepted && <Button label="Sign in" isDisabled={password === ''} onPress={submitPassword} />}
      {keys.length > 0 && (
        <FormGroup title={isPasswordAccepted ? 'Or use a key' : undefined} hasIcons>
          {keys.map((key) => (
            <FormRow
              key={key.id}
              icon="key"
              iconColor="warning"
              label={key.label}
              value={KEY_TYPE_LABELS[key.type]}
              onPress={() => respond({ type: 'key', key })}
            />
          ))}
        </FormGroup>
      )}
      <Button label="Cancel" variant="secondary" onPress={cancel} />
    </Sheet>
  );
}
