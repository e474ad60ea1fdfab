import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonStack } from '@/components/ui/ButtonStack';
import { FormGroup } from '@/components/ui/FormGroup';
import { FormRow } from '@/components/ui/FormRow';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import type { Prompt } from '@/stores/sessions/promptStore';

export function SavedPasswordSheet({
  endpoint,
  savedAccount,
  respond,
}: Prompt<'savedPassword'>): ReactElement {
  const cancel = (): void => respond(null);

  return (
    <Sheet accessibilityLabel="Send the saved password?" onClose={cancel}>
      <Hero
        icon="lock"
        iconColor="warning"
        title="Send the saved password?"
        message="You entered it for a different account. The server that receives it can read it."
      />
      <FormGroup>
        <FormRow label="Saved for" value={savedAccount} isValueMono />
        <FormRow label="Send to" value={formatEndpoint(endpoint)} valueColor="warning" isValueMono />
      </FormGroup>
      <ButtonStack>
        <Button label="Enter another password" onPress={() => respond('enterAnother')} />
        <Button label="Send saved password" variant="secondary" onPress={() => respond('send')} />
        <Button label="Cancel" variant="plain" onPress={cancel} />
      </ButtonStack>
    </Sheet>
  );
}
