import { FitAddon } from '@xterm/addon-fit';
import type { Terminal } from '@xterm/xterm';

import type { AppMessage } from '../src/lib/terminal/messages';
import { decodeBase64, encodeBase64 } from '../src/lib/text/base64';
import { listenToApp, postToApp } from './bridge';
import { CommandRunner } from './CommandRunner';
import { copyText } from './copyText';
import { createTerminal } from './createTerminal';
import type { Point } from './geometry';
import { InputField } from './InputField';
import { Keyboard } from './Keyboard';
import { listenToTouches } from './listenToTouches';
import { resetModes } from './resetModes';
import { TouchSelection } from './TouchSelection';

/** A rotation or keyboard animation resizes the view on every frame. The PTY gets only the final size. */
const RESIZE_DEBOUNCE_MS = 60;

function forwardEvents(terminal: Terminal): void {
  const textEncoder = new TextEncoder();
  terminal.onData((text) => postToApp({ type: 'input', base64: encodeBase64(textEncoder.encode(text)) }));
  terminal.onBinary((binaryText) => postToApp({ type: 'input', base64: btoa(binaryText) }));

  // xterm also fires this event for each key, when it clears a selection that is already empty.
  let hasSelection = false;
  terminal.onSelectionChange(() => {
    if (terminal.hasSelection() === hasSelection) return;
    hasSelection = !hasSelection;
    postToApp({ type: 'selectionChanged', hasSelection });
  });
}

/** Keeps the terminal fitted to `container`. Returns a function that fits it at once. */
function fitToContainer(terminal: Terminal, container: HTMLElement): () => void {
  const fitAddon = new FitAddon();
  terminal.loadAddon(fitAddon);
  const fitTerminal = (): void => {
    if (container.clientHeight === 0) return;
    fitAddon.fit();
    postToApp({ type: 'resize', size: { cols: terminal.cols, rows: terminal.rows } });
  };
  let timer: number | undefined;
  new ResizeObserver(() => {
    clearTimeout(timer);
    timer = window.setTimeout(fitTerminal, RESIZE_DEBOUNCE_MS);
  }).observe(container);
  return fitTerminal;
}

/** Reports a tap as a click to a program that tracks the mouse, such as tmux or htop. */
function reportClick(terminal: Terminal, { x, y }: Point): void {
  if (terminal.modes.mouseTrackingMode === 'none') return;
  for (const type of ['mousedown', 'mouseup']) {
    terminal.screenElement?.dispatchEvent(new MouseEvent(type, { clientX: x, clientY: y, bubbles: true }));
  }
}

function handlePointers(terminal: Terminal, container: HTMLElement, inputField: InputField): void {
  const selection = new TouchSelection(terminal);
  listenToTouches(container, {
    onTap: (point) => {
      if (terminal.hasSelection()) return terminal.clearSelection();
      reportClick(terminal, point);
      inputField.setFocus(true);
    },
    onLongPress: (point) => selection.selectWordAt(point),
    onDrag: (point) => selection.dragTo(point),
    onDragEnd: () => selection.endDrag(),
  });
  container.addEventListener('click', () => inputField.setFocus(true));
}

async function startPage(): Promise<void> {
  const container = document.body.appendChild(document.createElement('main'));
  const terminal = await createTerminal(container);
  const commandRunner = new CommandRunner(terminal);
  const keyboard = new Keyboard(terminal, (data) => commandRunner.recordUserInput(data));
  const inputField = new InputField(terminal, keyboard);
  let fitTerminal: (() => void) | undefined;
  forwardEvents(terminal);
  handlePointers(terminal, container, inputField);

  listenToApp((message: AppMessage) => {
    switch (message.type) {
      case 'configure':
        terminal.options.fontSize = message.options.fontSize;
        terminal.options.screenReaderMode = message.options.isScreenReaderEnabled;
        // No size is reported before the font size is known.
        fitTerminal ??= fitToContainer(terminal, container);
        return fitTerminal();
      case 'output':
        return terminal.write(decodeBase64(message.base64), () => postToApp({ type: 'outputProcessed' }));
      case 'restore':
        // The shell's state is unknown, so it must not count as unused.
        commandRunner.recordUserInput('');
        terminal.options.disableStdin = true;
        return terminal.write(decodeBase64(message.base64), () => (terminal.options.disableStdin = false));
      case 'prepareForShell':
        commandRunner.reset();
        return resetModes(terminal);
      case 'pressKey':
        inputField.commitText();
        return keyboard.pressKey(message.key);
      case 'typeText':
        inputField.commitText();
        return keyboard.typeText(message.text);
      case 'toggleModifier':
        inputField.commitText();
        return keyboard.toggleModifier(message.modifier);
      case 'paste':
        inputField.commitText();
        return keyboard.pasteText(message.text, message.isConfirmed);
      case 'runCommand':
        return commandRunner.runCommand(message.command);
      case 'requestCopy':
        return copyText(terminal);
      case 'selectAll':
        return terminal.selectAll();
      case 'clearSelection':
        return terminal.clearSelection();
      case 'setFocus':
        return inputField.setFocus(message.isFocused);
    }
  });
  postToApp({ type: 'loaded' });
}

void startPage();
