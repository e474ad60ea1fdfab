import type { TextStyle } from 'react-native';

export const colors = {
  background: '#000000',
  surface: '#1C1C1E',
  surfaceRaised: '#2C2C2E',
  surfaceSelected: '#3A3A3C',
  separator: '#2E2E31',
  separatorOnSurface: '#3A3A3C',
  floatingSurface: '#242426',
  grabber: '#5A5A5E',
  rowHighlight: '#0B1621',
  tabBar: '#0B0B0C',
  scrim: '#000000A6',
  textPrimary: '#FFFFFF',
  textSecondary: '#AEAEB4',
  /** Below 4.5:1 on `surfaceRaised`, where `textSecondary` is used instead. */
  textTertiary: '#8A8A90',
  accent: '#5AB0FF',
  onAccent: '#000000',
  /** This device, and downloads. */
  local: '#5AB0FF',
  /** The server, and uploads. */
  remote: '#B79CFF',
  success: '#3DD68C',
  warning: '#FFB340',
  danger: '#FF6159',
  teal: '#5FD9D9',
  pink: '#FF8FB1',
} as const;

export type ColorName = keyof typeof colors;

/** Returns the colour at 15% opacity. */
export function getTintedFill(color: ColorName): string {
  return `${colors[color]}26`;
}

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
  monoBold: 'JetBrainsMono_700Bold',
} as const;

export const typography = {
  screenTitle: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  sheetTitle: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  headline: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  /** File names and explanatory paragraphs. */
  callout: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  section: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  metadata: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 15 },
  mono: { fontFamily: fonts.mono, fontSize: 14, lineHeight: 20 },
  monoSmall: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const spacing = { tiny: 4, small: 8, gap: 12, gutter: 16, section: 24, large: 32 } as const;

export const radii = { key: 8, input: 12, group: 20, dialog: 28, sheet: 32, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  connectionRow: 60,
  fileRow: 52,
  formRow: 48,
  /** The width of forms, lists and sheets on a wide screen. */
  contentMaxWidth: 640,
} as const;

export const MAX_FONT_SCALE = 2;

/** The limit for text in bars and tiles of a fixed height. */
export const MAX_CHROME_FONT_SCALE = 1.3;

export const PRESSED_OPACITY = 0.6;

export const DISABLED_OPACITY = 0.4;

/** Shorter than the 400 ms after which Android opens a context menu, so the release is not also a press. */
export const LONG_PRESS_DELAY_MS = 350;
