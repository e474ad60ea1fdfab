import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useApp';

import { ChallengeSheet } from './ChallengeSheet';
import { ChangedHostKeySheet } from './ChangedHostKeySheet';
import { PassphraseSheet } from './PassphraseSheet';
import { SavedPasswordSheet } from './SavedPasswordSheet';
import { SignInSheet } from './SignInSheet';
import { UnknownHostKeySheet } from './UnknownHostKeySheet';

/** Shows the questions of the logins under way, one at a time, above any screen. */
export function PromptHost(): ReactElement | null {
  const prompt = useAppStore('prompts', (state) => state.queue[0]);

  switch (prompt?.type) {
    case undefined:
      return null;
    case 'unknownHostKey':
      return <UnknownHostKeySheet key={prompt.id} {...prompt} />;
    case 'changedHostKey':
      return <ChangedHostKeySheet key={prompt.id} {...prompt} />;
    case 'signIn':
      return <SignInSheet key={prompt.id} {...prompt} />;
    case 'savedPassword':
      return <SavedPasswordSheet key={prompt.id} {...prompt} />;
    case 'passphrase':
      return <PassphraseSheet key={prompt.id} {...prompt} />;
    case 'challenge':
      return <ChallengeSheet key={prompt.id} {...prompt} />;
  }
}
