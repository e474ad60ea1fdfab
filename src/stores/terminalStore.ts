import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Modifiers, NO_MODIFIERS } from '@/lib/terminal/encodeKey';
import { splitLines } from '@/lib/terminal/pastedText';
import { type PageEvent, type ShellState, TerminalController } from '@/lib/terminal/TerminalController';
import { escapeControlCharacters } from '@/lib/text/escapeControlCharacters';

import type { CoreStores } from './createCoreStores';

const MAX_PASTE_LENGTH = 1_000_000;
const PREVIEW_LINE_COUNT = 4;
const PREVIEW_LINE_LENGTH = 60;

export interface Terminal {
  sessionId: string;
  controller: TerminalController;
  shellState: ShellState;
  /** False until the first shell runs. From then on there is a screen to keep. */
  hasStarted: boolean;
  /** Increases when the page is loaded again because the system ended its process. */
  pageLoadCount: number;
  latchedModifiers: Modifiers;
  hasSelection: boolean;
  /** The directory of the latest "Open terminal here". */
  requestedDirectory?: string;
}

export interface TerminalState {
  /** By session id. */
  terminals: Record<string, Terminal>;
  visibleSessionId: string | null;
  /** Shows the terminal of a session, which may still be connecting, and changes to `directoryPath`. */
  openTerminal(sessionId: string, directoryPath?: string): void;
  /** Hides the visible terminal. It is kept unless its shell has exited or never started. */
  hideTerminal(): void;
  /** Ends the shell and discards its screen. The connection stays open. */
  closeTerminal(sessionId: string): void;
  hasTerminal(sessionId: string): boolean;
  pasteText(sessionId: string, text: string): void;
}

export type TerminalStore = StoreApi<TerminalState>;

function formatPastePreview(lines: string[]): string {
  const previewLines = lines
    .slice(0, PREVIEW_LINE_COUNT)
    .map((line) => (line.length > PREVIEW_LINE_LENGTH ? `${line.slice(0, PREVIEW_LINE_LENGTH)}…` : line));
  if (lines.length > PREVIEW_LINE_COUNT) previewLines.push('…');
  return escapeControlCharacters(previewLines.join('\n'), true);
}

function isShellFinished({ type }: ShellState): boolean {
  return type === 'exited' || type === 'refused';
}

export function createTerminalStore({ sessions, dialogs, toasts }: CoreStores): TerminalStore {
  const store: TerminalStore = createStore<TerminalState>((set, get) => ({
    terminals: {},
    visibleSessionId: null,

    openTerminal(sessionId: string, directoryPath?: string): void {
      const session = sessions.getState().sessions[sessionId];
      if (!session) return;
      const terminal = get().terminals[sessionId] ?? createTerminal(sessionId);
      set({
        terminals: { ...get().terminals, [sessionId]: { ...terminal, requestedDirectory: directoryPath } },
        visibleSessionId: sessionId,
      });
      const { controller, shellState } = terminal;
      controller.setTransport(session.transport ?? null);
      if (isShellFinished(shellState)) controller.restartShell(directoryPath);
      else if (directoryPath !== undefined) controller.changeDirectory(directoryPath);
    },

    hideTerminal(): void {
      const terminal = get().terminals[get().visibleSessionId ?? ''];
      if (!terminal) return;
      if (terminal.hasStarted && !isShellFinished(terminal.shellState)) set({ visibleSessionId: null });
      else get().closeTerminal(terminal.sessionId);
    },

    closeTerminal(sessionId: string): void {
      const { [sessionId]: terminal, ...terminals } = get().terminals;
      const { visibleSessionId } = get();
      terminal?.controller.dispose();
      set({ terminals, visibleSessionId: visibleSessionId === sessionId ? null : visibleSessionId });
    },

    hasTerminal: (sessionId) => sessionId in get().terminals,

    pasteText(sessionId: string, text: string): void {
      const { showToast } = toasts.getState();
      if (text === '') return showToast('The clipboard has no text', 'info');
      if (text.length > MAX_PASTE_LENGTH)
        return showToast('Too much to paste. Upload it as a file.', 'error');
      get().terminals[sessionId]?.controller.postToPage({ type: 'paste', text, isConfirmed: false });
    },
  }));

  function createTerminal(sessionId: string): Terminal {
    const controller = new TerminalController({
      onShellState: (shellState) =>
        patchTerminal(
          sessionId,
          shellState.type === 'running' ? { shellState, hasStarted: true } : { shellState },
        ),
      onPageEvent: (event) => handlePageEvent(sessionId, event),
    });
    return {
      sessionId,
      controller,
      shellState: { type: 'starting' },
      hasStarted: false,
      pageLoadCount: 0,
      latchedModifiers: NO_MODIFIERS,
      hasSelection: false,
    };
  }

  function patchTerminal(sessionId: string, changes: Partial<Terminal>): void {
    const { terminals } = store.getState();
    const terminal = terminals[sessionId];
    if (terminal) store.setState({ terminals: { ...terminals, [sessionId]: { ...terminal, ...changes } } });
  }

  function handlePageEvent(sessionId: string, event: PageEvent): void {
    const terminal = store.getState().terminals[sessionId];
    if (!terminal) return;
    switch (event.type) {
      case 'loaded':
        return patchTerminal(sessionId, {
          pageLoadCount: terminal.pageLoadCount + 1,
          latchedModifiers: NO_MODIFIERS,
          hasSelection: false,
        });
      case 'modifiersChanged':
        return patchTerminal(sessionId, { latchedModifiers: event.modifiers });
      case 'selectionChanged':
        return patchTerminal(sessionId, { hasSelection: event.hasSelection });
      case 'pasteNeedsConfirmation':
        return void confirmPaste(terminal, event.text);
      case 'commandDeclined':
        if (event.isShellUnused)
          return toasts.getState().showToast('The shell is busy, so its folder was not changed', 'info');
        return void offerNewShell(terminal);
    }
  }

  async function confirmPaste({ controller }: Terminal, text: string): Promise<void> {
    const lines = splitLines(text);
    const isConfirmed = await dialogs.getState().confirm({
      title: lines.length === 1 ? 'Paste and run this line?' : `Paste ${lines.length} lines?`,
      message: `Each line may run as soon as it is pasted.\n\n${formatPastePreview(lines)}`,
      confirmLabel: 'Paste',
    });
    if (isConfirmed) controller.postToPage({ type: 'paste', text, isConfirmed });
  }

  async function offerNewShell({ controller, requestedDirectory = '' }: Terminal): Promise<void> {
    const isConfirmed = await dialogs.getState().confirm({
      title: 'The terminal is in use',
      message: `Start a new shell in ${escapeControlCharacters(requestedDirectory)}? This ends the current shell and whatever runs in it.`,
      confirmLabel: 'Start new shell',
      cancelLabel: 'Keep current shell',
      isDestructive: true,
    });
    if (isConfirmed) controller.restartShell(requestedDirectory);
  }

  sessions.subscribe((state, previousState) => {
    const { terminals, visibleSessionId, closeTerminal } = store.getState();
    for (const { sessionId, controller } of Object.values(terminals)) {
      const session = state.sessions[sessionId];
      const previousSession = previousState.sessions[sessionId];
      if (session === previousSession) continue;
      const isOtherServer = previousSession?.serverInfo !== undefined && session?.serverInfo === undefined;
      const isEndedByUser =
        previousSession?.state === 'connected' && session?.state === 'disconnected' && !session.error;
      if (!session || isOtherServer || (isEndedByUser && sessionId !== visibleSessionId))
        closeTerminal(sessionId);
      else controller.setTransport(session.transport ?? null);
    }
  });

  return store;
}
