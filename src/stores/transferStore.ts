import { shallow } from 'zustand/vanilla/shallow';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { Throttle } from '@/lib/concurrency/Throttle';
import { getErrorMessage } from '@/lib/errors';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';
import type { TransferRequest } from '@/lib/transfers/createTransfers';
import { transferTable, type StoredQueue } from '@/lib/transfers/storedQueue';
import {
  addToSummary,
  EMPTY_SUMMARY,
  groupTransfers,
  summarizeIdleTransfers,
  type TransferGroups,
  type TransferSummary,
} from '@/lib/transfers/summarizeTransfers';
import type { ConflictQuestion, ConflictResolution, Transfer } from '@/lib/transfers/Transfer';
import { TransferQueue, type DirectoryChange } from '@/lib/transfers/TransferQueue';
import type { Services } from '@/services/Services';

import type { CoreStores } from './createCoreStores';
import { getBackgroundStatus } from './transfers/getBackgroundStatus';
import { ResumeOnReturn } from './transfers/ResumeOnReturn';
import { getOrigin, SessionLink } from './transfers/SessionLink';

const SAVE_INTERVAL_MS = 2000;
const NOTIFICATION_INTERVAL_MS = 1000;
const DIRECTORY_CHANGE_INTERVAL_MS = 500;

export interface TransferState extends TransferGroups {
  /** As of the last change of status. Rows read `selectTransfer`, which includes the progress. */
  transfers: ReadonlyMap<string, Transfer>;
  /** Replaced a few times a second. Progress changes nothing else but `summary`. */
  runningTransfers: readonly Transfer[];
  summary: TransferSummary;
  /** The conflict that waits for an answer. Pausing or cancelling its transfer withdraws it. */
  question: ConflictQuestion | null;
  load(): Promise<void>;
  /**
   * Returns the ids of the new transfers: many small files share one. There are none if the session never
   * connected, or if the request is refused, in which case a toast says why.
   */
  enqueue(request: TransferRequest): string[];
  pause(id: string): void;
  /** Continues a paused or failed transfer. Reconnects if necessary, for a queued transfer too. */
  resume(id: string): void;
  cancel(id: string): void;
  /** Starts a failed or cancelled transfer from zero. Reconnects if necessary. */
  retry(id: string): void;
  /** Removes one finished transfer from the list. */
  clear(id: string): void;
  clearFinished(): void;
  pauseAll(): void;
  /** Resumes the paused transfers, and reconnects for the queued ones. */
  resumeAll(): void;
  answerQuestion(questionId: number, resolution: ConflictResolution, isAppliedToAll: boolean): void;
  /** Tells the store that the app went to the background or returned. See ResumeOnReturn. */
  setInBackground(isInBackground: boolean): void;
  /** Reports where transfers landed, at most twice a second. Returns the unsubscribe function. */
  subscribeToDirectoryChanges(listener: (change: DirectoryChange) => void): () => void;
}

export type TransferStore = StoreApi<TransferState>;

/** The result keeps its identity until this transfer changes, so only its own row re-renders. */
export function selectTransfer(state: TransferState, id: string): Transfer | undefined {
  return state.runningTransfers.find((transfer) => transfer.id === id) ?? state.transfers.get(id);
}

function keepIfEqual<Value>(previous: Value, next: Value): Value {
  return shallow(previous, next) ? previous : next;
}

export function createTransferStore(core: CoreStores, services: Services): TransferStore {
  const table = core.storage.getState().openTable(transferTable);
  const directoryListeners = new Set<(change: DirectoryChange) => void>();
  const directoryChanges = new Map<string, DirectoryChange>();
  let idleSummary = EMPTY_SUMMARY;
  /** Null until `load` has finished. */
  let savedQueue: StoredQueue | null = null;
  let isBackgroundTaskActive = false;

  const saveThrottle = new Throttle(SAVE_INTERVAL_MS, () => {
    if (!savedQueue) return;
    const { transfers, cleanups } = queue.getStoredQueue();
    if (shallow(transfers, savedQueue.transfers) && shallow(cleanups, savedQueue.cleanups)) return;
    savedQueue = { transfers, cleanups };
    void table.save(savedQueue);
  });

  const notificationThrottle = new Throttle(NOTIFICATION_INTERVAL_MS, () => {
    const { summary, question } = store.getState();
    const wasActive = isBackgroundTaskActive;
    isBackgroundTaskActive = summary.runningCount > 0;
    if (isBackgroundTaskActive)
      services.backgroundTask.update(getBackgroundStatus(summary, question !== null));
    else if (wasActive) services.backgroundTask.stop();
  });

  const directoryThrottle = new Throttle(DIRECTORY_CHANGE_INTERVAL_MS, () => {
    const changes = [...directoryChanges.values()];
    directoryChanges.clear();
    for (const change of changes) directoryListeners.forEach((listener) => listener(change));
  });

  const queue: TransferQueue = new TransferQueue({
    localFileSystem: services.localFileSystem,
    settings: core.settings.getState().settings,
    onChange: publishTransfers,
    onProgress: (runningTransfers) => publishState({}, runningTransfers),
    onDirectoryChange(change): void {
      directoryChanges.set(JSON.stringify(change), change);
      directoryThrottle.requestRun();
    },
  });
  const sessionLink = new SessionLink(core, queue);
  const resumeOnReturn = new ResumeOnReturn(core.sessions, queue, resumeTransfers);

  function publishTransfers(): void {
    const transfers = queue.getTransfers();
    const groups = groupTransfers(transfers);
    const state = store.getState();
    idleSummary = summarizeIdleTransfers(transfers);
    const changes = {
      transfers: new Map(transfers.map((transfer) => [transfer.id, transfer])),
      activeIds: keepIfEqual(state.activeIds, groups.activeIds),
      queuedIds: keepIfEqual(state.queuedIds, groups.queuedIds),
      finishedIds: keepIfEqual(state.finishedIds, groups.finishedIds),
      question: queue.getQuestion(),
    };
    publishState(
      changes,
      transfers.filter(({ status }) => status === 'running'),
    );
  }

  function publishState(changes: Partial<TransferState>, runningTransfers: Transfer[]): void {
    const summary = keepIfEqual(store.getState().summary, addToSummary(idleSummary, runningTransfers));
    store.setState({ ...changes, runningTransfers, summary });
    // Without a running transfer the system may suspend the app at any moment, and no timer would fire.
    const isIdle = runningTransfers.length === 0;
    if (isIdle) saveThrottle.requestImmediateRun();
    else saveThrottle.requestRun();
    if (isIdle === isBackgroundTaskActive) notificationThrottle.requestImmediateRun();
    else if (!isIdle) notificationThrottle.requestRun();
    if (isIdle && directoryChanges.size > 0) directoryThrottle.requestImmediateRun();
  }

  /** Stores the result of a user's command without delay. */
  function runCommand(command: () => void): void {
    command();
    saveThrottle.requestImmediateRun();
  }

  function resumeTransfers(ids: string[]): void {
    queue.resume(ids);
    sessionLink.connectTransfers(ids);
  }

  const store: TransferStore = createStore<TransferState>((_set, get) => ({
    transfers: new Map(),
    runningTransfers: [],
    activeIds: [],
    queuedIds: [],
    finishedIds: [],
    summary: EMPTY_SUMMARY,
    question: null,

    async load(): Promise<void> {
      const storedQueue = await table.load();
      queue.updateSettings(core.settings.getState().settings);
      queue.restore(storedQueue);
      sessionLink.addConnections();
      savedQueue = storedQueue;
    },

    enqueue(request: TransferRequest): string[] {
      const session = core.sessions.getState().sessions[request.sessionId];
      const origin = session && getOrigin(session);
      if (!origin) return [];
      sessionLink.addConnections();
      saveThrottle.requestImmediateRun();
      try {
        return queue.enqueue(request, origin);
      } catch (error) {
        core.toasts.getState().showToast(escapeControlCharacters(getErrorMessage(error)), 'error');
        return [];
      }
    },

    pause: (id) => runCommand(() => queue.pause([id])),
    resume: (id) => runCommand(() => resumeTransfers([id])),
    cancel: (id) => runCommand(() => queue.cancel([id])),
    retry: (id) =>
      runCommand(() => {
        queue.retry([id]);
        sessionLink.connectTransfers([id]);
      }),
    clear: (id) => runCommand(() => queue.clear([id])),
    clearFinished: () => runCommand(() => queue.clear(get().finishedIds)),
    pauseAll: () => runCommand(() => queue.pause([...get().transfers.keys()])),
    resumeAll: () => runCommand(() => resumeTransfers([...get().activeIds, ...get().queuedIds])),
    answerQuestion: (questionId, resolution, isAppliedToAll) =>
      queue.answerQuestion(questionId, resolution, isAppliedToAll),

    setInBackground: (isInBackground) => runCommand(() => resumeOnReturn.setInBackground(isInBackground)),

    subscribeToDirectoryChanges(listener): () => void {
      directoryListeners.add(listener);
      return () => directoryListeners.delete(listener);
    },
  }));

  core.settings.subscribe(({ settings }, { settings: previous }) => {
    const hasChanged =
      settings.maxConcurrent !== previous.maxConcurrent ||
      settings.conflictPolicy !== previous.conflictPolicy;
    if (hasChanged) queue.updateSettings(settings);
  });

  return store;
}
