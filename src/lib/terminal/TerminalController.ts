import { type ConnError, toConnError } from '../errors';
import type { Shell, ShellEnd, SshTransport } from '../ssh/SshTransport';
import { decodeBase64, encodeBase64 } from '../text/base64';
import { buildChangeDirectoryCommand } from './buildChangeDirectoryCommand';
import { type AppMessage, type PageMessage, type PageOptions, type TerminalSize } from './messages';
import { OutputPump } from './OutputPump';

export type ShellState =
  /** Waiting for the connection, for the page's size or for the server. */
  { type: 'starting' } | { type: 'running' } | { type: 'refused'; error: ConnError } | ShellEnd;

/** The page's messages that concern the screen rather than the shell. */
export type PageEvent = Exclude<
  PageMessage,
  { type: 'resize' | 'input' | 'interrupt' | 'outputProcessed' | 'copy' }
>;

export interface TerminalListener {
  onShellState(state: ShellState): void;
  onPageEvent(event: PageEvent): void;
}

/** The view that hosts the page. */
export interface PageHost {
  postMessage(message: string): void;
  copyToClipboard(text: string): void;
}

type ShellSource = Pick<SshTransport, 'openShell'>;

/** One `openShell` call. Events of an attempt that is no longer the current one are ignored. */
interface ShellAttempt {
  shell: Shell | null;
  /** What was typed before the server answered. */
  pendingInput: Uint8Array[];
}

/** Connects one terminal page to successive shells. A shell starts once there is a transport and a size. */
export class TerminalController {
  private page: PageHost | null = null;
  private options: PageOptions | null = null;
  private size: TerminalSize | null = null;
  private transport: ShellSource | null = null;
  private attempt: ShellAttempt | null = null;
  private state: ShellState = { type: 'starting' };
  private pendingCommand: string | null = null;
  private isPageLoaded = false;

  private readonly outputPump = new OutputPump({
    sendToPage: (bytes) => this.postToPage({ type: 'output', base64: encodeBase64(bytes) }),
    setSourcePaused: (isPaused) => (isPaused ? this.attempt?.shell?.pause() : this.attempt?.shell?.resume()),
  });

  constructor(private readonly listener: TerminalListener) {}

  attachPage(page: PageHost | null): void {
    this.page = page;
  }

  postToPage(message: AppMessage): void {
    if (this.isPageLoaded) this.page?.postMessage(JSON.stringify(message));
  }

  configurePage(options: PageOptions): void {
    this.options = options;
    this.postToPage({ type: 'configure', options });
  }

  handlePageMessage(json: string): void {
    const message: PageMessage = JSON.parse(json);
    switch (message.type) {
      case 'resize':
        return this.resizeShell(message.size);
      case 'input':
        return this.writeInput(decodeBase64(message.base64));
      case 'interrupt':
        return this.outputPump.skipBacklog();
      case 'outputProcessed':
        return this.outputPump.acknowledge();
      case 'copy':
        return this.page?.copyToClipboard(message.text);
      case 'loaded':
        this.initializePage();
    }
    this.listener.onPageEvent(message);
  }

  /** `transport` is null while the session is not connected. Each new one gets a new shell. */
  setTransport(transport: ShellSource | null): void {
    if (transport === this.transport) return;
    this.transport = transport;
    if (transport) this.restartShell();
    else if (this.attempt) this.endShell({ type: 'connectionLost' });
  }

  /** Replaces the current shell, if any, with a new one in `directoryPath` or the home directory. */
  restartShell(directoryPath?: string): void {
    this.endShell({ type: 'starting' });
    if (directoryPath !== undefined) this.changeDirectory(directoryPath);
    this.startShellIfReady();
  }

  /** Types `cd` at the prompt, once there is a shell. The page may answer with `commandDeclined`. */
  changeDirectory(directoryPath: string): void {
    this.pendingCommand = buildChangeDirectoryCommand(directoryPath);
    this.sendPendingCommand();
  }

  dispose(): void {
    this.transport = null;
    this.page = null;
    this.closeShell();
  }

  private initializePage(): void {
    this.isPageLoaded = true;
    if (this.options) this.postToPage({ type: 'configure', options: this.options });
    this.outputPump.restartPage((history) =>
      this.postToPage({ type: 'restore', base64: encodeBase64(history) }),
    );
  }

  private resizeShell(size: TerminalSize): void {
    if (size.cols === this.size?.cols && size.rows === this.size.rows) return;
    this.size = size;
    this.attempt?.shell?.resize(size.cols, size.rows);
    this.startShellIfReady();
  }

  private writeInput(bytes: Uint8Array): void {
    if (this.attempt?.shell) this.attempt.shell.write(bytes);
    else this.attempt?.pendingInput.push(bytes);
  }

  private startShellIfReady(): void {
    if (this.state.type === 'starting' && !this.attempt && this.transport && this.size) {
      void this.startShell(this.transport, this.size);
    }
  }

  private async startShell(transport: ShellSource, initialSize: TerminalSize): Promise<void> {
    const attempt: ShellAttempt = { shell: null, pendingInput: [] };
    this.attempt = attempt;
    this.outputPump.discardBacklog();
    this.postToPage({ type: 'prepareForShell' });
    try {
      attempt.shell = await transport.openShell(initialSize.cols, initialSize.rows, {
        onData: (bytes) => {
          if (this.attempt === attempt) this.outputPump.push(bytes);
        },
        onEnd: (end) => {
          if (this.attempt !== attempt) return;
          this.attempt = null;
          this.setState(end);
        },
      });
    } catch (error) {
      if (this.attempt !== attempt) return;
      const connError = toConnError(error);
      const isConnectionLost = connError.code === 'NETWORK_LOST';
      return this.endShell(
        isConnectionLost ? { type: 'connectionLost' } : { type: 'refused', error: connError },
      );
    }

    const { shell, pendingInput } = attempt;
    if (this.attempt !== attempt) return shell.close();
    if (this.size && this.size !== initialSize) shell.resize(this.size.cols, this.size.rows);
    if (this.outputPump.isSourcePaused) shell.pause();
    for (const bytes of pendingInput.splice(0)) shell.write(bytes);
    this.setState({ type: 'running' });
    this.sendPendingCommand();
  }

  private sendPendingCommand(): void {
    if (this.pendingCommand === null || this.state.type !== 'running') return;
    this.postToPage({ type: 'runCommand', command: this.pendingCommand });
    this.pendingCommand = null;
  }

  private endShell(state: ShellState): void {
    this.closeShell();
    this.setState(state);
  }

  private closeShell(): void {
    const shell = this.attempt?.shell;
    this.attempt = null;
    shell?.close();
  }

  private setState(state: ShellState): void {
    this.state = state;
    this.listener.onShellState(state);
  }
}
