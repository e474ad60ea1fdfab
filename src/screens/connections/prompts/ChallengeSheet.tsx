import { type ReactElement, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonStack } from '@/components/ui/ButtonStack';
import { DetailBox } from '@/components/ui/DetailBox';
import { Hero } from '@/components/ui/Hero';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { formatEndpoint } from '@/lib/ssh/SshTransport';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import type { Prompt } from '@/stores/sessions/promptStore';

/** One keyboard-interactive round. The title is the app's own, so a server cannot pose as another prompt. */
export function ChallengeSheet({
  endpoint,
  title,
  instructions,
  prompts,
  respond,
}: Prompt<'challenge'>): ReactElement {
  const [answers, setAnswers] = useState(() => prompts.map(() => ''));
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const serverText = [title.trim(), instructions.trim()].filter(Boolean).join('\n');
  const cancel = (): void => respond(null);

  return (
    <Sheet accessibilityLabel="The server asks" onClose={cancel}>
      <Hero icon="password" iconColor="remote" title="The server asks" message={formatEndpoint(endpoint)} />
      {serverText !== '' && <DetailBox subject="Message" text={serverText} />}
      {prompts.map(({ text, isSecret }, index) => {
        const isLast = index === prompts.length - 1;
        return (
          <TextField
            key={index}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            label={escapeControlCharacters(text.trim().replace(/:$/, ''), true)}
            secureTextEntry={isSecret}
            autoFocus={index === 0}
            autoComplete="one-time-code"
            returnKeyType={isLast ? 'go' : 'next'}
            submitBehavior="submit"
            value={answers[index]}
            onChangeText={(answer) =>
              setAnswers(answers.map((other, otherIndex) => (otherIndex === index ? answer : other)))
            }
            onSubmitEditing={() => (isLast ? respond(answers) : inputsRef.current[index + 1]?.focus())}
          />
        );
      })}
      <ButtonStack>
        <Button label="Continue" onPress={() => respond(answers)} />
        <Button label="Cancel" variant="secondary" onPress={cancel} />
      </ButtonStack>
    </Sheet>
  );
}
