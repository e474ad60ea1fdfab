import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';

import type { TerminalViewProps } from '@/services/Services';

/** Defines the object that react-native-webview injects. It precedes the page's Content-Security-Policy. */
const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, "*") };</script>';

const FRAME_STYLE: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** The browser's stand-in for the terminal WebView: the same page in a sandboxed iframe. */
export function TerminalFrame({ ref, html, onMessage }: TerminalViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const frameHtml = useMemo(() => html.replace('<head>', `<head>${BRIDGE_SCRIPT}`), [html]);

  useImperativeHandle(
    ref,
    () => ({
      // A sandboxed frame has an opaque origin, which only "*" matches.
      postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
      requestFocus: () => frameRef.current?.focus(),
    }),
    [],
  );

  useEffect(() => {
    const forwardMessage = (event: MessageEvent<string>): void => {
      if (event.source === frameRef.current?.contentWindow) onMessage(event.data);
    };
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  useEffect(() => {
    // On a phone, pressing a key of the key bar leaves the focus in the WebView.
    const keepFocus = (event: MouseEvent): void => {
      const isButton = event.target instanceof Element && event.target.closest('button') !== null;
      if (isButton && document.activeElement === frameRef.current) event.preventDefault();
    };
    document.addEventListener('mousedown', keepFocus);
    return () => document.removeEventListener('mousedown', keepFocus);
  }, []);

  return (
    <iframe ref={frameRef} title="Terminal" sandbox="allow-scripts" srcDoc={frameHtml} style={FRAME_STYLE} />
  );
}
