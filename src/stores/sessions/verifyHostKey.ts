import { CancelledError, throwIfAborted } from '@/lib/errors';
import { checkHostKey, createHostKeyMismatchError } from '@/lib/ssh/hostKeyPolicy';
import type { HostKey, SshEndpoint } from '@/lib/ssh/SshTransport';
import { knownHostTable } from '@/lib/storage/tables';

import type { LoginContext } from './LoginContext';

function isKnownHostTableUnreadable({ storage }: LoginContext): boolean {
  const { problems } = storage.getState();
  return problems.some(({ tableKey, type }) => tableKey === knownHostTable.key && type !== 'writeFailed');
}

/** Resolves if `hostKey` is trusted, or once the user trusts it. Rejects otherwise. */
export async function verifyHostKey(
  context: LoginContext,
  endpoint: SshEndpoint,
  hostKey: HostKey,
  signal: AbortSignal,
): Promise<void> {
  const { knownHosts, trustHostKey } = context.knownHosts.getState();
  const { ask } = context.prompts.getState();
  const verdict = checkHostKey(knownHosts, endpoint, hostKey);
  if (verdict.type === 'trusted') return;

  if (verdict.type === 'changed') {
    const { trustedKey } = verdict;
    const isReplaced = await ask('changedHostKey', endpoint, { hostKey, trustedKey }, signal);
    throwIfAborted(signal);
    if (!isReplaced) throw createHostKeyMismatchError(endpoint, trustedKey, hostKey);
  } else {
    const promptType = isKnownHostTableUnreadable(context) ? 'changedHostKey' : 'unknownHostKey';
    if (!(await ask(promptType, endpoint, { hostKey }, signal))) throw new CancelledError();
    // Another login may have trusted a different key for this address while the prompt was waiting.
    if (checkHostKey(context.knownHosts.getState().knownHosts, endpoint, hostKey).type !== 'unknown') {
      return verifyHostKey(context, endpoint, hostKey, signal);
    }
  }
  trustHostKey(endpoint, hostKey);
}
