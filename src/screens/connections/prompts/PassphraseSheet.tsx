import type { ReactElement } from 'react';

import { TextPromptSheet } from '@/components/ui/TextPromptSheet';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import type { Prompt } from '@/stores/sessions/promptStore';

export function PassphraseSheet({
  endpoint,
  sshKey,
  hasFailed,
  respond,
}: Prompt<'passphrase'>): ReactElement {
  return (
    <TextPromptSheet
      icon="key"
      iconColor="warning"
      title={`Unlock ${sshKey.label}`}
      message={`To sign in as ${formatEndpoint(endpoint)}`}
      field={{
        label: 'Passphrase',
        secureTextEntry: true,
        returnKeyType: 'go',
        error: hasFailed ? 'Wrong passphrase' : undefined,
      }}
      submitLabel="Unlock"
      onSubmit={respond}
      onClose={() => respond(null)}
    />
  );
}
