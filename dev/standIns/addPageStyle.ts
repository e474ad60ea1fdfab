const BASE_STYLE = `
  html { background: #000; color-scheme: dark; }
  * { scrollbar-width: none; }
  input, textarea { outline: none; }
  /* react-native-web gives the thumb of a Switch that is on this colour, and ignores thumbColor. */
  div[style*="background-color: rgb(0, 150, 136)"] { background-color: #fff !important; }`;

/** react-native-safe-area-context measures the padding of one hidden element, which these rules override. */
const INSET_STYLE = `
  body > div[style*="safe-area-inset"] { padding: var(--insets) !important; }
  body { --insets: 47px 0 34px; }
  @media (max-width: 360px) { body { --insets: 20px 0 0; } }
  @media (orientation: landscape) { body { --insets: 0 47px 21px; } }
  @media (min-width: 700px) and (min-height: 700px) { body { --insets: 24px 0 20px; } }`;

/** Removes the browser's scrollbars and focus rings. `hasInsets` adds the safe areas of a device of this size. */
export function addPageStyle(hasInsets: boolean): void {
  const textContent = BASE_STYLE + (hasInsets ? INSET_STYLE : '');
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}
