import { useEffect, useRef, useState } from 'react';

import { useStores } from '@/hooks/useApp';
import { CancelledError, type ConnError, toConnError } from '@/lib/errors';
import { installPublicKey, type InstallResult } from '@/lib/keys/installPublicKey';
import { linkKey } from '@/lib/profiles/linkKey';
import { createAuthError } from '@/lib/ssh/connectionErrors';
import type { ProfileDraft, SshKey } from '@/lib/storage/records';
import { isConnecting, type SessionStore } from '@/stores/sessions/sessionStore';

export const INSTALLATION_STEPS = ['signIn', 'install', 'verify'] as const;

export type InstallationStep = (typeof INSTALLATION_STEPS)[number];

export type InstallationStatus =
  | { type: 'idle' }
  | { type: 'running'; step: InstallationStep }
  | { type: 'failed'; step: InstallationStep; error: ConnError }
  | { type: 'verified'; result: InstallResult };

interface KeyInstallation {
  status: InstallationStatus;
  startInstallation: (profile: ProfileDraft, key: SshKey) => Promise<void>;
  /** Returns to `idle`. A write under way completes. */
  cancelInstallation: () => void;
}

/** Uses the profile's session, and leaves it open only if it was open before. */
async function installThroughSession(
  sessions: SessionStore,
  profileId: string,
  key: SshKey,
  signal: AbortSignal,
  onConnected: () => void,
): Promise<InstallResult> {
  const earlierSession = sessions.getState().sessions[profileId];
  const isShared = !!earlierSession && (earlierSession.state === 'connected' || isConnecting(earlierSession));
  const releaseSession = (): void => {
    if (!isShared) sessions.getState().disconnect(profileId);
  };

  signal.addEventListener('abort', releaseSession);
  await sessions.getState().connect(profileId);
  signal.removeEventListener('abort', releaseSession);
  try {
    const { transport, error } = sessions.getState().sessions[profileId] ?? {};
    if (!transport || signal.aborted) throw error ?? new CancelledError();
    onConnected();
    return await installPublicKey(transport, key.publicKey);
  } finally {
    releaseSession();
  }
}

/** Adds a key to the server's authorized_keys, then proves it with a second login. */
export function useKeyInstallation(): KeyInstallation {
  const { sessions } = useStores();
  const [status, setStatus] = useState<InstallationStatus>({ type: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startInstallation(profile: ProfileDraft, key: SshKey): Promise<void> {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let step: InstallationStep = 'signIn';
    const reportStatus = (nextStatus: InstallationStatus): void => {
      if (!signal.aborted) setStatus(nextStatus);
    };
    const startStep = (nextStep: InstallationStep): void => {
      step = nextStep;
      reportStatus({ type: 'running', step });
    };

    try {
      startStep('signIn');
      const result = await installThroughSession(sessions, profile.id, key, signal, () =>
        startStep('install'),
      );
      startStep('verify');
      const { isKeyAccepted } = await sessions.getState().testConnection(linkKey(profile, key), { signal });
      // A server without key login can still admit the user through keyboard-interactive prompts.
      if (!isKeyAccepted) throw createAuthError(profile, 'publickey', 'The server does not offer key login');
      reportStatus({ type: 'verified', result });
    } catch (error) {
      reportStatus(
        error instanceof CancelledError
          ? { type: 'idle' }
          : { type: 'failed', step, error: toConnError(error) },
      );
    }
  }

  function cancelInstallation(): void {
    controllerRef.current?.abort();
    setStatus({ type: 'idle' });
  }

  return { status, startInstallation, cancelInstallation };
}
