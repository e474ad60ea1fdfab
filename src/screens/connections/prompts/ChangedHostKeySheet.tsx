import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonStack } from '@/components/ui/ButtonStack';
import { DetailBox } from '@/components/ui/DetailBox';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { formatHostKeyType } from '@/lib/ssh/hostKeyPolicy';
import { formatAddress } from '@/lib/ssh/SshTransport';
import { formatDate } from '@/lib/text/format';
import type { Prompt } from '@/stores/sessions/promptStore';

export function ChangedHostKeySheet({
  endpoint,
  hostKey,
  trustedKey,
  respond,
}: Prompt<'changedHostKey'>): ReactElement {
  const [typedHost, setTypedHost] = useState('');
  const isConfirmed = typedHost.trim().toLowerCase() === endpoint.host.toLowerCase();
  const cancel = (): void => respond(null);
  const title = trustedKey ? 'Host key has changed' : 'Host key cannot be checked';
  const message = trustedKey
    ? `${formatAddress(endpoint)} presented a different key. The server may have been reinstalled, or someone may be intercepting the connection.`
    : `Your known hosts are unreadable, so Twinport cannot tell whether the key of ${formatAddress(endpoint)} has changed.`;

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Error);
  }, []);

  return (
    <Sheet accessibilityLabel={title} onClose={cancel}>
      <Hero icon="shieldAlert" iconColor="danger" title={title} titleColor="danger" message={message} />
      <ButtonStack>
        {trustedKey && (
          <DetailBox
            caption={`Trusted since ${formatDate(trustedKey.addedAt)} · ${formatHostKeyType(trustedKey.keyType)}`}
            subject="Trusted fingerprint"
            text={trustedKey.fingerprintSha256}
          />
        )}
        <DetailBox
          caption={`Presented now · ${formatHostKeyType(hostKey.keyType)}`}
          subject="New fingerprint"
          text={hostKey.fingerprintSha256}
          isDanger
        />
      </ButtonStack>
      <TextField
        label="Type the host name to replace the key"
        placeholder={endpoint.host}
        inputMode="url"
        returnKeyType="done"
        isMono
        value={typedHost}
        onChangeText={setTypedHost}
      />
      <ButtonStack>
        <Button label="Cancel" onPress={cancel} />
        <Button
          label="Replace trusted key"
          variant="danger"
          isDisabled={!isConfirmed}
          onPress={() => respond(true)}
        />
      </ButtonStack>
    </Sheet>
  );
}
