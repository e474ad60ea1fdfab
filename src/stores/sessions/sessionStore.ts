import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { CancelledError, type ConnError, toConnError } from '@/lib/errors';
import { createConnError } from '@/lib/ssh/connectionErrors';
import { linkKey } from '@/lib/profiles/linkKey';
import {
  type ConnectStep,
  formatEndpoint,
  type ServerInfo,
  type SshEndpoint,
  type SshTransport,
} from '@/lib/ssh/SshTransport';
import type { ProfileDraft } from '@/lib/storage/records';

import type { NetworkStore } from '../networkStore';
import type { SettingsStore } from '../settingsStore';
import { logIn, type LoginOptions, type LoginProgress } from './logIn';
import type { LoginContext } from './LoginContext';

export type ConnectionState = ConnectStep | 'connected' | 'disconnected' | 'failed';

export interface Session {
  /** The id of the profile. A quick connection keeps its id when it is saved as a profile. */
  id: string;
  /** False for a quick connection that is not saved. */
  isSaved: boolean;
  /** The name, endpoint and start directory. It follows edits of the saved profile. */
  profile: ProfileDraft;
  state: ConnectionState;
  /** Why the session is `failed`, or `disconnected` other than by the user. */
  error?: ConnError;
  progress: LoginProgress;
  /** Set exactly while `state` is `connected`. Each reconnect has a new transport. */
  transport?: SshTransport;
  /**
   * Set once the session has connected, and kept while it is disconnected. Cleared when the profile is
   * edited to point at another server: anything cached about the old server must then be dropped.
   */
  serverInfo?: ServerInfo;
}

export interface ConnectionTest {
  serverInfo: ServerInfo;
  connectDurationMs?: number;
  /** False if the login succeeded without a key, for instance through keyboard-interactive alone. */
  isKeyAccepted: boolean;
}

export interface SessionState {
  /** By id. A session is removed only when its profile is deleted. */
  sessions: Record<string, Session>;
  /**
   * Connects or reconnects a saved profile or an existing session, which is in `sessions` when this returns.
   * Joins an attempt under way. Resolves with whether it is connected; a failure goes to `Session.error`.
   */
  connect(sessionId: string): Promise<boolean>;
  /** Starts connecting without a saved profile. Returns the session id. */
  quickConnect(endpoint: SshEndpoint): string;
  /** Ends the connection, or cancels the attempt. */
  disconnect(sessionId: string): void;
  /** Probes every connection, so that one that died unnoticed is reported as lost. */
  checkConnections(): void;
  /** Logs in and disconnects, without a session. Rejects with a ConnError or a CancelledError. */
  testConnection(
    draft: ProfileDraft,
    options?: Pick<LoginOptions, 'password' | 'signal'>,
  ): Promise<ConnectionTest>;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionContext extends LoginContext {
  network: NetworkStore;
  settings: SettingsStore;
}

interface Attempt {
  controller: AbortController;
  isConnected: Promise<boolean>;
}

export function isConnecting({ state }: Session): boolean {
  return state === 'connecting' || state === 'verifyingHost' || state === 'authenticating';
}

function createOfflineError(endpoint: SshEndpoint): ConnError {
  return createConnError('NETWORK_LOST', 'No network', endpoint, 'This device is offline');
}

function hasSameRoute(first: ProfileDraft, second: ProfileDraft): boolean {
  return formatEndpoint(first) === formatEndpoint(second) && first.jumpProfileId === second.jumpProfileId;
}

export function createSessionStore(context: SessionContext): SessionStore {
  /** The attempt that is under way or connected, by session id. Events of any other attempt are ignored. */
  const attempts = new Map<string, Attempt>();

  const store: SessionStore = createStore<SessionState>((_set, get) => ({
    sessions: {},

    async connect(sessionId: string): Promise<boolean> {
      const profile = context.profiles.getState().getProfile(sessionId) ?? get().sessions[sessionId]?.profile;
      if (!profile) return false;
      context.profiles.getState().markUsed(sessionId);
      return attempts.get(sessionId)?.isConnected ?? startAttempt(profile);
    },

    quickConnect(endpoint: SshEndpoint): string {
      const existingSession = Object.values(get().sessions).find(
        ({ isSaved, profile }) => !isSaved && formatEndpoint(profile) === formatEndpoint(endpoint),
      );
      const id = existingSession?.id ?? createUuid();
      const keepAliveSec = context.settings.getState().settings.defaultKeepAliveSec;
      if (!attempts.has(id)) {
        void startAttempt({ ...endpoint, id, name: endpoint.host, authMethod: 'password', keepAliveSec });
      }
      return id;
    },

    disconnect: (sessionId) => endAttempt(sessionId, { state: 'disconnected', error: undefined }),

    checkConnections(): void {
      for (const { transport } of Object.values(get().sessions)) transport?.checkConnection();
    },

    async testConnection(draft, options = {}): Promise<ConnectionTest> {
      if (!context.network.getState().isOnline) throw createOfflineError(draft);
      const { transport, serverInfo, progress, isKeyAccepted } = await logIn(context, draft, options);
      transport.disconnect();
      return { serverInfo, isKeyAccepted, connectDurationMs: progress.connectDurationMs };
    },
  }));

  function putSession(session: Session): void {
    store.setState(({ sessions }) => ({ sessions: { ...sessions, [session.id]: session } }));
  }

  function patchSession(sessionId: string, changes: Partial<Session>): void {
    const session = store.getState().sessions[sessionId];
    if (session) putSession({ ...session, ...changes });
  }

  function endAttempt(sessionId: string, changes: Partial<Session>): void {
    const transport = store.getState().sessions[sessionId]?.transport;
    const attempt = attempts.get(sessionId);
    attempts.delete(sessionId);
    // Subscribers learn of the end before pending operations reject, so they start nothing new on it.
    patchSession(sessionId, { ...changes, transport: undefined });
    attempt?.controller.abort();
    transport?.disconnect();
  }

  function startAttempt(profile: ProfileDraft): Promise<boolean> {
    const { id } = profile;
    const controller = new AbortController();
    // The login starts a microtask later, so the attempt is registered before any subscriber runs.
    const isConnected = Promise.resolve().then(() => runAttempt(profile, controller.signal));
    attempts.set(id, { controller, isConnected });
    putSession({
      id,
      isSaved: context.profiles.getState().getProfile(id) !== undefined,
      profile,
      state: 'connecting',
      progress: { step: 'connecting' },
      serverInfo: store.getState().sessions[id]?.serverInfo,
    });
    return isConnected;
  }

  async function runAttempt(profile: ProfileDraft, signal: AbortSignal): Promise<boolean> {
    const { id } = profile;
    try {
      if (!context.network.getState().isOnline) throw createOfflineError(profile);
      const { transport, serverInfo, chosenKey } = await logIn(context, profile, {
        signal,
        onProgress: (progress) => {
          if (!signal.aborted) patchSession(id, { state: progress.step, progress });
        },
        onConnectionLost: (error) => {
          if (!signal.aborted) endAttempt(id, { state: 'disconnected', error });
        },
      });
      if (signal.aborted) transport.disconnect();
      else patchSession(id, { state: 'connected', transport, serverInfo });
      // Reconnect and "Save as profile" then use the key that worked.
      if (chosenKey && !store.getState().sessions[id]?.isSaved) {
        patchSession(id, { profile: linkKey(profile, chosenKey) });
      }
    } catch (error) {
      if (signal.aborted) return false;
      if (error instanceof CancelledError) endAttempt(id, { state: 'disconnected' });
      else endAttempt(id, { state: 'failed', error: toConnError(error) });
    }
    return !signal.aborted;
  }

  function followProfile(session: Session): void {
    const profile = context.profiles.getState().getProfile(session.id);
    if (profile === session.profile) return;
    if (profile && hasSameRoute(profile, session.profile)) {
      patchSession(session.id, { profile, isSaved: true });
    } else if (profile) {
      const reset = { state: 'disconnected', error: undefined, serverInfo: undefined } as const;
      endAttempt(session.id, { ...reset, profile, isSaved: true });
    } else if (session.isSaved) {
      store.getState().disconnect(session.id);
      const { [session.id]: _removedSession, ...sessions } = store.getState().sessions;
      store.setState({ sessions });
    }
  }

  context.profiles.subscribe(() => Object.values(store.getState().sessions).forEach(followProfile));

  context.network.subscribe(({ isOnline }) => {
    // A change between two networks leaves the device online, but its sockets may be dead.
    if (isOnline) return store.getState().checkConnections();
    for (const { id, state, profile } of Object.values(store.getState().sessions)) {
      if (!attempts.has(id)) continue;
      endAttempt(id, {
        state: state === 'connected' ? 'disconnected' : 'failed',
        error: createOfflineError(profile),
      });
    }
  });

  return store;
}
