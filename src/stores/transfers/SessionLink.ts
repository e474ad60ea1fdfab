import { ConnError } from '@/lib/errors';
import { formatAddress } from '@/lib/ssh/SshTransport';
import type { TransferOrigin } from '@/lib/transfers/createTransfers';
import { createServerChangedError, isSameEndpoint } from '@/lib/transfers/servers';
import type { Transfer } from '@/lib/transfers/Transfer';
import type { TransferQueue } from '@/lib/transfers/TransferQueue';

import type { CoreStores } from '../createCoreStores';
import type { Session } from '../sessions/sessionStore';

/** Returns null for a session that has never connected. */
export function getOrigin({ profile, serverInfo }: Session): TransferOrigin | null {
  if (!serverInfo) return null;
  const { name, host, port, username } = profile;
  const hostKeyFingerprint = serverInfo.hostKey.fingerprintSha256;
  return { sessionName: name, server: { host, port, username, hostKeyFingerprint } };
}

/** Gives the queue the connected sessions, and reconnects for transfers that need it. */
export class SessionLink {
  constructor(
    private readonly core: CoreStores,
    private readonly queue: TransferQueue,
  ) {
    core.sessions.subscribe(({ sessions }, { sessions: previousSessions }) => {
      for (const { id, transport, profile } of Object.values(previousSessions)) {
        if (!transport || transport === sessions[id]?.transport) continue;
        const detail = `${formatAddress(profile)} · The session was closed`;
        queue.removeConnection(
          id,
          sessions[id]?.error ?? new ConnError('NETWORK_LOST', 'Disconnected', detail),
        );
      }
      this.addConnections();
    });
  }

  addConnections(): void {
    for (const session of Object.values(this.core.sessions.getState().sessions)) {
      const origin = getOrigin(session);
      if (!origin || !session.transport) continue;
      this.queue.addConnection({ ...origin, sessionId: session.id, fileSystem: session.transport });
    }
  }

  /** Connects to the server of each queued transfer in `ids` that has no connection. */
  connectTransfers(ids: readonly string[]): void {
    this.addConnections();
    const transfersByOrigin = new Map<string, Transfer[]>();
    for (const id of ids) {
      const transfer = this.queue.getTransfer(id);
      if (transfer?.status !== 'queued' || this.queue.findConnection(transfer.server)) continue;
      const key = JSON.stringify([transfer.sessionProfileId, transfer.server]);
      const transfers = transfersByOrigin.get(key) ?? [];
      transfers.push(transfer);
      transfersByOrigin.set(key, transfers);
    }
    for (const transfers of transfersByOrigin.values()) void this.connectOrigin(transfers);
  }

  /** `transfers` share one session and server. They fail, or pause if the user cancels the login. */
  private async connectOrigin(transfers: Transfer[]): Promise<void> {
    const { core, queue } = this;
    const transfer = transfers[0] as Transfer;
    const ids = transfers.map(({ id }) => id);
    const { sessions, connect, quickConnect } = core.sessions.getState();
    const { sessionProfileId, server } = transfer;
    const profile =
      core.profiles.getState().getProfile(sessionProfileId) ?? sessions[sessionProfileId]?.profile;
    if (profile && !isSameEndpoint(profile, server)) {
      return queue.fail(ids, createServerChangedError(transfer, profile));
    }

    // A quick connection from before a restart, and a deleted profile, have left only their address.
    const { host, port, username } = server;
    const sessionId = profile ? sessionProfileId : quickConnect({ host, port, username });
    const isConnected = await connect(sessionId);
    if (queue.findConnection(server)) return;
    const error = isConnected
      ? createServerChangedError(transfer, server)
      : core.sessions.getState().sessions[sessionId]?.error;
    if (error) queue.fail(ids, error);
    else queue.pause(ids);
  }
}
