import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonStack } from '@/components/ui/ButtonStack';
import { DetailBox } from '@/components/ui/DetailBox';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { formatHostKeyType } from '@/lib/ssh/hostKeyPolicy';
import { formatAddress } from '@/lib/ssh/SshTransport';
import type { Prompt } from '@/stores/sessions/promptStore';

export function UnknownHostKeySheet({ endpoint, hostKey, respond }: Prompt<'unknownHostKey'>): ReactElement {
  const cancel = (): void => respond(null);

  return (
    <Sheet accessibilityLabel="Trust this server?" onClose={cancel}>
      <Hero
        icon="fingerprint"
        iconColor="remote"
        title="Trust this server?"
        message={`This is your first connection to ${formatAddress(endpoint)}. Check that the fingerprint matches the server’s.`}
      />
      <DetailBox
        caption={`${formatHostKeyType(hostKey.keyType)} host key`}
        subject="Fingerprint"
        text={hostKey.fingerprintSha256}
      />
      <ButtonStack>
        <Button label="Trust and connect" onPress={() => respond(true)} />
        <Button label="Cancel" variant="secondary" onPress={cancel} />
      </ButtonStack>
    </Sheet>
  );
}
