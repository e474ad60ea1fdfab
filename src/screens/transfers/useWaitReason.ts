import { useAppStore } from '@/hooks/useApp';
import { isSameEndpoint } from '@/lib/transfers/servers';
import type { Transfer } from '@/lib/transfers/Transfer';
import { isConnecting } from '@/stores/sessions/sessionStore';

export type WaitReason = 'answer' | 'connecting' | 'disconnected';

/** Returns what a running or queued transfer waits for, besides its turn. */
export function useWaitReason({ id, status, server }: Transfer): WaitReason | null {
  const isAsking = useAppStore('transfers', (state) => state.question?.transferId === id);
  const connectionReason = useAppStore('sessions', (state) => {
    if (status !== 'queued') return null;
    const sessions = Object.values(state.sessions).filter(({ profile }) => isSameEndpoint(profile, server));
    if (sessions.some(({ transport }) => transport)) return null;
    return sessions.some(isConnecting) ? 'connecting' : 'disconnected';
  });
  return isAsking ? 'answer' : connectionReason;
}
