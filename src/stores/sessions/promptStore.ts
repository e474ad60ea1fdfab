import { createStore, type StoreApi } from 'zustand/vanilla';

import type { HostKey, LoginChallenge, SshEndpoint } from '@/lib/ssh/SshTransport';
import type { KnownHost, SshKey } from '@/lib/storage/records';

export type SignInAnswer =
  { type: 'password'; password: string; shouldRemember: boolean } | { type: 'key'; key: SshKey };

interface PromptTypes {
  unknownHostKey: { request: { hostKey: HostKey }; answer: true };
  /** `trustedKey` is undefined if the known hosts are unreadable, so that a change cannot be ruled out. */
  changedHostKey: { request: { hostKey: HostKey; trustedKey?: KnownHost }; answer: true };
  signIn: {
    request: { isPasswordAccepted: boolean; canRemember: boolean; keys: SshKey[] };
    answer: SignInAnswer;
  };
  /** The saved password was entered for `savedAccount`, which is not the account being signed in to. */
  savedPassword: { request: { savedAccount: string }; answer: 'send' | 'enterAnother' };
  passphrase: { request: { sshKey: SshKey; hasFailed: boolean }; answer: string };
  challenge: { request: Omit<LoginChallenge, 'hop'>; answer: string[] };
}

export type PromptType = keyof PromptTypes;

export type Prompt<Type extends PromptType = PromptType> = {
  [Member in Type]: PromptTypes[Member]['request'] & {
    id: number;
    type: Member;
    endpoint: SshEndpoint;
    /** `answer` is null on cancel. */
    respond: (answer: PromptTypes[Member]['answer'] | null) => void;
  };
}[Type];

export interface PromptState {
  /** The questions of the logins under way. Only the first is on screen. */
  queue: Prompt[];
  /** Resolves with null if the user cancels, or if `signal` aborts, which also withdraws the prompt. */
  ask<Type extends PromptType>(
    type: Type,
    endpoint: SshEndpoint,
    request: PromptTypes[Type]['request'],
    signal: AbortSignal,
  ): Promise<PromptTypes[Type]['answer'] | null>;
}

export type PromptStore = StoreApi<PromptState>;

export function createPromptStore(): PromptStore {
  let nextId = 0;

  return createStore<PromptState>((set, get) => ({
    queue: [],

    ask: (type, endpoint, request, signal) =>
      new Promise((resolve) => {
        if (signal.aborted) return resolve(null);
        const id = nextId++;
        const withdraw = (): void => respond(null);
        const respond: typeof resolve = (answer) => {
          signal.removeEventListener('abort', withdraw);
          set({ queue: get().queue.filter((prompt) => prompt.id !== id) });
          resolve(answer);
        };
        signal.addEventListener('abort', withdraw);
        set({ queue: [...get().queue, { ...request, id, type, endpoint, respond } as Prompt] });
      }),
  }));
}
