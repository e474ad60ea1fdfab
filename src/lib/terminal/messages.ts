import type { KeyName, Modifiers } from './encodeKey';

export interface TerminalSize {
  cols: number;
  rows: number;
}

export interface PageOptions {
  fontSize: number;
  isScreenReaderEnabled: boolean;
}

/** A message from the app to the terminal page. */
export type AppMessage =
  | { type: 'configure'; options: PageOptions }
  /** The page answers with `outputProcessed`. */
  | { type: 'output'; base64: string }
  /** Earlier output, for a page that was reloaded. Queries in it are not answered again. */
  | { type: 'restore'; base64: string }
  /** Resets the modes that the previous shell left on. The scrollback stays. */
  | { type: 'prepareForShell' }
  | { type: 'pressKey'; key: KeyName }
  | { type: 'typeText'; text: string }
  | { type: 'toggleModifier'; modifier: keyof Modifiers }
  /** Unless `isConfirmed`, the page may answer with `pasteNeedsConfirmation` instead of pasting. */
  | { type: 'paste'; text: string; isConfirmed: boolean }
  /** Runs `command` at an idle prompt, and otherwise answers with `commandDeclined`. */
  | { type: 'runCommand'; command: string }
  /** The page answers with `copy`: the selection or, without one, the visible screen. */
  | { type: 'requestCopy' }
  | { type: 'selectAll' }
  | { type: 'clearSelection' }
  | { type: 'setFocus'; isFocused: boolean };

/** A message from the terminal page to the app. */
export type PageMessage =
  /** Sent once per page load. The app answers with `configure`, and the page then sends its size. */
  | { type: 'loaded' }
  | { type: 'resize'; size: TerminalSize }
  | { type: 'input'; base64: string }
  /** Follows the `input` of a Ctrl-C that was typed outside a full-screen program. */
  | { type: 'interrupt' }
  | { type: 'outputProcessed' }
  | { type: 'modifiersChanged'; modifiers: Modifiers }
  | { type: 'selectionChanged'; hasSelection: boolean }
  | { type: 'copy'; text: string }
  | { type: 'pasteNeedsConfirmation'; text: string }
  /** `isShellUnused` means that the login itself started the program that is in the way. */
  | { type: 'commandDeclined'; isShellUnused: boolean };
