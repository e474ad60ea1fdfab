import { Unicode11Addon } from '@xterm/addon-unicode11';
import { type ITheme, Terminal } from '@xterm/xterm';

import { colors } from '../src/constants/theme';

const FONT_FAMILY = '"JetBrains Mono"';
const SCROLLBACK_LINE_COUNT = 10_000;

const THEME: ITheme = {
  background: colors.background,
  foreground: '#E5E5EA',
  cursor: colors.accent,
  cursorAccent: colors.onAccent,
  selectionBackground: '#24507A',
  selectionInactiveBackground: '#24507A',
  scrollbarSliderBackground: '#FFFFFF59',
  // xterm draws this line whenever the scrollbar has a custom width.
  overviewRulerBorder: colors.background,
  black: colors.surface,
  red: colors.danger,
  green: colors.success,
  yellow: colors.warning,
  blue: colors.accent,
  magenta: colors.remote,
  cyan: colors.teal,
  white: '#D1D1D6',
  brightBlack: colors.textTertiary,
  brightRed: '#FF8A84',
  brightGreen: '#72E6AE',
  brightYellow: '#FFD27A',
  brightBlue: '#8CC8FF',
  brightMagenta: '#D2C0FF',
  brightCyan: '#94E8E8',
  brightWhite: colors.textPrimary,
};

/** Opens xterm in `container`. It has no clipboard add-on, so the server's OSC 52 requests are ignored. */
export async function createTerminal(container: HTMLElement): Promise<Terminal> {
  // xterm measures its cell once, so the font must be there first.
  await Promise.all(['normal', 'bold'].map((weight) => document.fonts.load(`${weight} 1em ${FONT_FAMILY}`)));

  const terminal = new Terminal({
    // The Unicode API is a proposed one.
    allowProposedApi: true,
    fontFamily: `${FONT_FAMILY}, monospace`,
    lineHeight: 1.05,
    theme: THEME,
    drawBoldTextInBrightColors: false,
    minimumContrastRatio: 4.5,
    scrollback: SCROLLBACK_LINE_COUNT,
    scrollbar: { width: 4 },
    // The focus is in the page's own input field, so xterm always counts as inactive.
    cursorInactiveStyle: 'block',
    showCursorImmediately: true,
    // By default, xterm navigates to the target of an OSC 8 link.
    linkHandler: { activate: () => undefined },
  });
  terminal.loadAddon(new Unicode11Addon());
  terminal.unicode.activeVersion = '11';
  terminal.open(container);
  terminal.textarea?.setAttribute('disabled', '');
  return terminal;
}
