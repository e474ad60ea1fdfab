import { CancelledError, type ConnError, throwIfAborted } from '@/lib/errors';
import { resolveJumpChain } from '@/lib/profiles/jumpChain';
import { findKnownHosts } from '@/lib/ssh/hostKeyPolicy';
import type {
  ConnectStep,
  Credential,
  CredentialRequest,
  ServerInfo,
  SshProfile,
  SshTransport,
} from '@/lib/ssh/SshTransport';
import type { KnownHost, ProfileDraft, SshKey } from '@/lib/storage/records';

import { CredentialProvider } from './CredentialProvider';
import type { LoginContext } from './LoginContext';
import { verifyHostKey } from './verifyHostKey';

export interface LoginProgress {
  step: ConnectStep;
  /** The name of the jump host that `step` concerns. Undefined for the server itself. */
  jumpHostName?: string;
  /** The time from the start of the hop until the server presented its key. */
  connectDurationMs?: number;
  hostKeyType?: string;
  banner?: string;
}

export interface LoginOptions {
  signal?: AbortSignal;
  /** Used for the server itself, in place of its saved password. */
  password?: string;
  onProgress?: (progress: LoginProgress) => void;
  onConnectionLost?: (error: ConnError) => void;
}

export interface Login {
  transport: SshTransport;
  serverInfo: ServerInfo;
  progress: LoginProgress;
  isKeyAccepted: boolean;
  /** The key that the user chose for the server itself, if its profile names none. */
  chosenKey?: SshKey;
}

function createSshProfile(hop: ProfileDraft, jumpHops: ProfileDraft[], knownHosts: KnownHost[]): SshProfile {
  const { id, host, port, username, keepAliveSec } = hop;
  const trustedKeyTypes = findKnownHosts(knownHosts, hop).map(({ keyType }) => keyType);
  const jumpHost = jumpHops[0] && createSshProfile(jumpHops[0], jumpHops.slice(1), knownHosts);
  return { id, host, port, username, keepAliveSec, trustedKeyTypes, jumpHost };
}

/** Connects to `target` through its jump hosts, and asks the user whatever the login needs. */
export async function logIn(
  context: LoginContext,
  target: ProfileDraft,
  options: LoginOptions,
): Promise<Login> {
  throwIfAborted(options.signal);
  const chain = resolveJumpChain<ProfileDraft>(target, context.profiles.getState().profiles);
  const sshProfile = createSshProfile(target, chain.slice(1), context.knownHosts.getState().knownHosts);
  const findHop = (hopId: string): ProfileDraft => chain.find(({ id }) => id === hopId) ?? target;

  // Aborted when the attempt ends for any reason, so that no prompt outlives its connection.
  const promptController = new AbortController();
  const { signal: promptSignal } = promptController;
  const credentials = new CredentialProvider(context, promptSignal);

  let progress: LoginProgress = { step: 'connecting' };
  let hopStartedAt = Date.now();
  function reportProgress(nextProgress: LoginProgress): void {
    progress = nextProgress;
    options.onProgress?.(progress);
  }

  let isKeyAccepted = false;
  async function getCredential(request: CredentialRequest): Promise<Credential> {
    const isTarget = request.hop.id === target.id;
    if (isTarget && options.password !== undefined && !request.isAdditionalFactor) {
      return { type: 'password', password: options.password };
    }
    const credential = await credentials.getCredential(findHop(request.hop.id), request);
    // A refused key fails the login, so a key that the server asked for was accepted if the login succeeds.
    isKeyAccepted ||=
      isTarget && credential.type === 'privateKey' && request.acceptedMethods.includes('publickey');
    return credential;
  }

  const transport = context.services.createTransport(sshProfile);
  try {
    const serverInfo = await transport.connect(
      sshProfile,
      (hostKey, hop) => {
        const connectDurationMs = Date.now() - hopStartedAt;
        reportProgress({ ...progress, connectDurationMs, hostKeyType: hostKey.keyType });
        return verifyHostKey(context, hop, hostKey, promptSignal);
      },
      {
        signal: options.signal,
        onConnectionLost: options.onConnectionLost,
        onBanner: (banner) => reportProgress({ ...progress, banner }),
        onStep: (step, hop) => {
          if (step !== 'connecting') return reportProgress({ ...progress, step });
          hopStartedAt = Date.now();
          reportProgress({ step, jumpHostName: hop.id === target.id ? undefined : findHop(hop.id).name });
        },
        getCredential,
        answerChallenge: async ({ hop, ...challenge }) => {
          const answers = await context.prompts.getState().ask('challenge', hop, challenge, promptSignal);
          if (answers === null) throw new CancelledError();
          return answers;
        },
      },
    );
    throwIfAborted(options.signal);
    void credentials.rememberPasswords();
    return {
      transport,
      serverInfo,
      progress,
      isKeyAccepted,
      chosenKey: credentials.chosenKeys.get(target.id),
    };
  } catch (error) {
    credentials.handleFailure(error);
    transport.disconnect();
    throw error;
  } finally {
    promptController.abort();
  }
}
