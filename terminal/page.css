@import '@xterm/xterm/css/xterm.css';

@font-face {
  font-family: 'JetBrains Mono';
  src: url('@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf');
}

@font-face {
  font-family: 'JetBrains Mono';
  font-weight: bold;
  src: url('@expo-google-fonts/jetbrains-mono/700Bold/JetBrainsMono_700Bold.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  /* A ligature would draw `!=` or `->` as a character that is not in the output. */
  font-variant-ligatures: none;
  touch-action: none;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
}

main {
  position: fixed;
  inset: 0;
  overflow: hidden;
  user-select: none;
}

.xterm {
  height: 100%;
  box-sizing: border-box;
  padding: 4px 4px 2px 10px;
}

/* It stays at the top and at 16px, so that iOS neither scrolls nor zooms the page to reveal it. */
.input-field {
  position: fixed;
  top: 0;
  left: 0;
  width: 1px;
  height: 1px;
  padding: 0;
  border: 0;
  font-size: 16px;
  opacity: 0;
  caret-color: transparent;
  pointer-events: none;
}

.composition,
.selection-handle {
  position: fixed;
  top: 0;
  left: 0;
}

.composition {
  background: var(--background);
  color: var(--accent);
  font-family: 'JetBrains Mono', monospace;
  text-decoration: underline;
  white-space: pre;
}

/* A 44px touch target around a drop whose tip touches the corner of the selection. */
.selection-handle {
  width: 44px;
  height: 44px;
  margin-top: -6px;
  touch-action: none;
}

.selection-handle::after {
  content: '';
  position: absolute;
  top: 6px;
  width: 18px;
  height: 18px;
  background: var(--accent);
}

.selection-handle.start {
  margin-left: -28px;
}

.selection-handle.start::after {
  right: 16px;
  border-radius: 50% 0 50% 50%;
}

.selection-handle.end {
  margin-left: -16px;
}

.selection-handle.end::after {
  left: 16px;
  border-radius: 0 50% 50% 50%;
}
