import pLimit from 'p-limit';

import { ConnError, toConnError } from '../errors';
import type { FileSystem } from '../files/FileSystem';
import { IncompleteFileError } from '../files/overwriteInPlace';
import { ConflictQuestions } from './ConflictQuestions';
import { createTransfers, type TransferOrigin, type TransferRequest } from './createTransfers';
import { haveSameDestination } from './haveSameDestination';
import { Job, type Run } from './Job';
import { Journal } from './Journal';
import { createCleanup, PartialCleaner } from './PartialCleaner';
import type { RunContext } from './RunContext';
import { RunReport } from './RunReport';
import { runTransfer } from './runTransfer';
import { createServerChangedError, isSameEndpoint, isSameServer, type TransferConnection } from './servers';
import { fitsStoredQueue, interruptTransfer, limitStoredQueue, type StoredQueue } from './storedQueue';
import {
  canPause,
  canResume,
  canRetry,
  getDestinationDirectory,
  isFinished,
  type ConflictQuestion,
  type ConflictResolution,
  type ServerIdentity,
  type Transfer,
  type TransferSettings,
} from './Transfer';

const PROGRESS_INTERVAL_MS = 250;
/** iOS allows a process 256 file descriptors by default. */
const MAX_OPEN_FILES = 128;

/** Entries in `directoryPath`, or below it, were added or removed. */
export interface DirectoryChange {
  /** Null for this device. */
  sessionId: string | null;
  directoryPath: string;
}

export interface TransferQueueOptions {
  localFileSystem: FileSystem;
  settings: TransferSettings;
  /** A transfer was added or removed or has a new status, or the conflict question changed. */
  onChange?: () => void;
  /** Receives the running transfers, a few times a second while any of them makes progress. */
  onProgress?: (runningTransfers: Transfer[]) => void;
  onDirectoryChange?: (change: DirectoryChange) => void;
}

/** Runs transfers first in, first out. A command that does not fit the status of a transfer is ignored. */
export class TransferQueue {
  /** In queue order. */
  private readonly jobs = new Map<string, Job>();
  /** The jobs that have a run, in the order in which they started. */
  private readonly activeJobs = new Set<Job>();
  private readonly connections = new Map<string, TransferConnection>();
  private readonly limitOpenFiles = pLimit(MAX_OPEN_FILES);
  private readonly questions = new ConflictQuestions(() => this.options.onChange?.());
  private readonly cleaner = new PartialCleaner(
    (server) => this.findCleanupFileSystem(server),
    ({ server, directoryPath }) => {
      this.announceDirectoryChange(server, directoryPath);
      this.options.onChange?.();
    },
  );
  private settings: TransferSettings;
  private progressTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: TransferQueueOptions) {
    this.settings = options.settings;
  }

  /** In queue order. */
  getTransfers(): Transfer[] {
    return Array.from(this.jobs.values(), (job) => job.transfer);
  }

  getTransfer(id: string): Transfer | undefined {
    return this.jobs.get(id)?.transfer;
  }

  getQuestion(): ConflictQuestion | null {
    return this.questions.getQuestion();
  }

  /** Returns a connection to `server`, preferably the one of `sessionId`. */
  findConnection(server: ServerIdentity, sessionId?: string): TransferConnection | undefined {
    const matches = [...this.connections.values()].filter((other) => isSameServer(other.server, server));
    return matches.find((connection) => connection.sessionId === sessionId) ?? matches[0];
  }

  /** A lower `maxConcurrent` returns the transfers that started last to the queue, with their progress. */
  updateSettings(settings: TransferSettings): void {
    this.settings = settings;
    for (const job of this.getRunningJobs().slice(settings.maxConcurrent)) job.setStatus('queued');
    this.scheduleJobs();
  }

  /** Starts the transfers and clean-ups that wait for this server. */
  addConnection(connection: TransferConnection): void {
    if (this.connections.get(connection.sessionId)?.fileSystem === connection.fileSystem) return;
    this.connections.set(connection.sessionId, connection);
    this.cleaner.retryCleanups();
    this.scheduleJobs();
  }

  /** Fails the transfers that run on this connection with `error`. Queued transfers wait. */
  removeConnection(sessionId: string, error: ConnError): void {
    if (!this.connections.delete(sessionId)) return;
    for (const job of this.getRunningJobs()) {
      if (job.run?.connection.sessionId === sessionId) job.setStatus('failed', error);
    }
    this.scheduleJobs();
  }

  /**
   * Returns the ids of the new transfers. `origin` is needed only while the session is disconnected.
   * Throws a ConnError, and adds nothing, if the queue would be too long to survive a restart.
   */
  enqueue(request: TransferRequest, origin?: TransferOrigin): string[] {
    const knownOrigin = origin ?? this.connections.get(request.sessionId);
    if (!knownOrigin) throw new Error(`No connection or origin for sessionId ${request.sessionId}`);
    const newJobs = createTransfers(request, knownOrigin).map((transfer) => new Job(transfer));
    if (!fitsStoredQueue([...this.jobs.values(), ...newJobs].map((job) => job.getStored()))) {
      throw new ConnError('PROTOCOL', 'The queue is full — select fewer items, or their folder', '');
    }
    for (const job of newJobs) this.jobs.set(job.transfer.id, job);
    this.scheduleJobs();
    return newJobs.map((job) => job.transfer.id);
  }

  pause(ids: readonly string[]): void {
    this.changeJobs(ids, canPause, (job) => job.setStatus('paused'));
  }

  /** A resumed transfer keeps its position in the queue. */
  resume(ids: readonly string[]): void {
    this.changeJobs(ids, canResume, (job) => job.setStatus('queued'));
  }

  /** A retried transfer goes to the end of the queue. */
  retry(ids: readonly string[]): void {
    this.changeJobs(ids, canRetry, (job) => {
      this.discardPartialFiles(job);
      job.resetProgress();
      // Nothing is continued, so a host key that the user has trusted since is acceptable.
      const server = this.connections.get(job.transfer.sessionProfileId)?.server;
      if (server && isSameEndpoint(server, job.transfer.server)) job.transfer = { ...job.transfer, server };
      job.setStatus('queued');
      this.jobs.delete(job.transfer.id);
      this.jobs.set(job.transfer.id, job);
    });
  }

  cancel(ids: readonly string[]): void {
    const canCancel = (transfer: Transfer): boolean => canPause(transfer) || canResume(transfer);
    this.changeJobs(ids, canCancel, (job) => {
      job.setStatus('cancelled');
      this.discardPartialFiles(job);
    });
  }

  /** Fails queued transfers, for which no connection could be made. */
  fail(ids: readonly string[], error: ConnError): void {
    const isQueued = ({ status }: Transfer): boolean => status === 'queued';
    this.changeJobs(ids, isQueued, (job) => job.setStatus('failed', error));
  }

  /** Removes finished transfers from the list, and their partial files from the destination. */
  clear(ids: readonly string[]): void {
    this.changeJobs(ids, isFinished, (job) => {
      this.discardPartialFiles(job);
      this.jobs.delete(job.transfer.id);
    });
  }

  answerQuestion(questionId: number, resolution: ConflictResolution, isAppliedToAll: boolean): void {
    const batchId = this.questions.getBatchId(questionId);
    if (batchId === undefined || !isAppliedToAll)
      return this.questions.answerQuestion(questionId, resolution);
    for (const job of this.getBatchJobs(batchId)) job.conflictResolution = resolution;
    this.questions.answerBatch(batchId, resolution);
  }

  /** Resolves when no transfer runs and no clean-up is under way. */
  async waitUntilIdle(): Promise<void> {
    const tasks = [...Array.from(this.activeJobs, (job) => job.run?.done), ...this.cleaner.getAttempts()];
    if (tasks.length === 0) return;
    await Promise.all(tasks);
    await this.waitUntilIdle();
  }

  getStoredQueue(): StoredQueue {
    const transfers = Array.from(this.jobs.values(), (job) => job.getStored());
    return limitStoredQueue({ transfers, cleanups: this.cleaner.getCleanups() });
  }

  /** Adds what `getStoredQueue` returned before the app ended. */
  restore({ transfers, cleanups }: StoredQueue): void {
    for (const { transfer, checkpoint } of transfers.map(interruptTransfer)) {
      this.jobs.set(transfer.id, new Job(transfer, new Journal(checkpoint ?? undefined), true));
    }
    for (const cleanup of cleanups) this.cleaner.addCleanup(cleanup);
    this.scheduleJobs();
  }

  /** The names of partial files are unique, so a host key that was replaced since does not matter. */
  private findCleanupFileSystem(server: ServerIdentity | null): FileSystem | undefined {
    if (!server) return this.options.localFileSystem;
    return [...this.connections.values()].find((other) => isSameEndpoint(other.server, server))?.fileSystem;
  }

  private getRunningJobs(): Job[] {
    return [...this.activeJobs].filter((job) => job.transfer.status === 'running');
  }

  private getBatchJobs(batchId: string): Job[] {
    return [...this.jobs.values()].filter((job) => job.transfer.batchId === batchId);
  }

  private changeJobs(
    ids: readonly string[],
    isAllowed: (transfer: Transfer) => boolean,
    change: (job: Job) => void,
  ): void {
    for (const id of ids) {
      const job = this.jobs.get(id);
      if (job && isAllowed(job.transfer)) change(job);
    }
    this.scheduleJobs();
  }

  private discardPartialFiles(job: Job): void {
    const cleanup = createCleanup(job.transfer, job.journal);
    if (cleanup) this.cleaner.addCleanup(cleanup, job.run?.done);
    job.lastCleanup = cleanup ?? job.lastCleanup;
    job.journal = new Journal();
  }

  /** Starts as many queued transfers as the limit allows, and announces the new state. */
  private scheduleJobs(): void {
    let freeSlotCount = this.settings.maxConcurrent - this.getRunningJobs().length;
    for (const job of this.jobs.values()) {
      if (freeSlotCount <= 0) break;
      if (job.transfer.status !== 'queued') continue;
      // A job whose last run is still stopping keeps its turn.
      const isStopping = job.run !== null && this.connections.has(job.run.connection.sessionId);
      if (isStopping || (!job.run && this.tryStartJob(job))) freeSlotCount -= 1;
    }
    this.options.onChange?.();
  }

  private tryStartJob(job: Job): boolean {
    const { transfer } = job;
    const connection = this.findConnection(transfer.server, transfer.sessionProfileId);
    if (!connection) {
      const otherServer = this.connections.get(transfer.sessionProfileId)?.server;
      if (otherServer) job.setStatus('failed', createServerChangedError(transfer, otherServer));
      return false;
    }
    if ([...this.activeJobs].some((other) => haveSameDestination(transfer, other.transfer))) return false;

    const report = new RunReport(transfer, () => this.scheduleProgress());
    const controller = new AbortController();
    const context = this.createRunContext(job, connection, report, controller.signal);
    // The clean-up frees space, and may put the old file back under its name.
    const cleaning = job.lastCleanup && this.cleaner.getAttempt(job.lastCleanup);
    const done = (cleaning?.then(() => runTransfer(context)) ?? runTransfer(context)).then(
      () => this.finishRun(job, run, null),
      (error: unknown) => this.finishRun(job, run, toConnError(error)),
    );
    const run: Run = { connection, controller, report, done };
    job.run = run;
    job.setStatus('running');
    this.activeJobs.add(job);
    return true;
  }

  private createRunContext(
    job: Job,
    { fileSystem }: TransferConnection,
    report: RunReport,
    signal: AbortSignal,
  ): RunContext {
    const { transfer, journal } = job;
    const { localFileSystem } = this.options;
    const isUpload = transfer.direction === 'upload';
    return {
      transfer,
      source: isUpload ? localFileSystem : fileSystem,
      destination: isUpload ? fileSystem : localFileSystem,
      journal,
      isResumed: job.hasRun,
      report,
      signal,
      limitOpenFiles: this.limitOpenFiles,
      getRunningCount: () => this.activeJobs.size,
      getConflictPolicy: () => job.conflictResolution ?? this.settings.conflictPolicy,
      askUser: (conflict, askSignal) => {
        const canApplyToAll =
          transfer.isDirectory ||
          transfer.groupedNames !== null ||
          this.getBatchJobs(transfer.batchId).some((other) => other !== job && !isFinished(other.transfer));
        return this.questions.askQuestion(transfer, { ...conflict, canApplyToAll }, askSignal);
      },
    };
  }

  private finishRun(job: Job, { connection, report }: Run, error: ConnError | null): void {
    job.readProgress();
    job.run = null;
    job.hasRun = true;
    this.activeJobs.delete(job);
    if (report && !error) {
      // A pause or a cancel can arrive after the last file is in place.
      job.setStatus('completed');
      this.discardPartialFiles(job);
    } else if (error && (job.transfer.status === 'running' || error instanceof IncompleteFileError)) {
      job.setStatus('failed', error);
    }
    const { transfer } = job;
    const server = transfer.direction === 'upload' ? transfer.server : null;
    this.announceDirectoryChange(server, getDestinationDirectory(transfer));

    // The next transfers would fail in turn if the owner of the connection has not reported its loss yet.
    const isLost =
      error?.code === 'NETWORK_LOST' && this.connections.get(connection.sessionId) === connection;
    if (isLost) this.removeConnection(connection.sessionId, error);
    else this.scheduleJobs();
  }

  private announceDirectoryChange(server: ServerIdentity | null, directoryPath: string): void {
    if (!server) this.options.onDirectoryChange?.({ sessionId: null, directoryPath });
    for (const { sessionId, server: otherServer } of this.connections.values()) {
      if (server && isSameServer(server, otherServer)) {
        this.options.onDirectoryChange?.({ sessionId, directoryPath });
      }
    }
  }

  private scheduleProgress(): void {
    if (this.progressTimer !== undefined) return;
    this.progressTimer = setTimeout(() => {
      this.progressTimer = undefined;
      const jobs = this.getRunningJobs();
      for (const job of jobs) job.readProgress();
      if (jobs.length > 0) this.options.onProgress?.(jobs.map((job) => job.transfer));
      // The speed of a stalled transfer must still fall to 0.
      if (jobs.some((job) => job.transfer.speedBps > 0)) this.scheduleProgress();
    }, PROGRESS_INTERVAL_MS);
  }
}
