import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import { colors } from '@/constants/theme';
import type { TerminalViewProps } from '@/services/Services';

/** The WebView opens an origin that is not listed in the system browser, so `isTerminalPage` gets them all. */
const ALL_ORIGINS = ['*'];

/** iOS asks about the initial load too, and gives inline HTML this URL. */
function isTerminalPage({ url }: WebViewNavigation): boolean {
  return url === 'about:blank';
}

/** Hosts the terminal page. Navigation, files, storage and new windows are all denied. */
export function TerminalWebView({ ref, html, onMessage }: TerminalViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [instanceKey, setInstanceKey] = useState(0);
  const source = useMemo(() => ({ html }), [html]);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: (message) => webViewRef.current?.postMessage(message),
      requestFocus: () => webViewRef.current?.requestFocus(),
    }),
    [],
  );

  // Android forbids reusing a WebView whose renderer was killed, and iOS cannot reload inline HTML.
  const replaceWebView = (): void => setInstanceKey((key) => key + 1);

  return (
    <WebView
      key={instanceKey}
      ref={webViewRef}
      source={source}
      style={styles.webView}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onContentProcessDidTerminate={replaceWebView}
      onRenderProcessGone={replaceWebView}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isTerminalPage}
      allowFileAccess={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      domStorageEnabled={false}
      incognito
      saveFormDataDisabled
      keyboardDisplayRequiresUserAction={false}
      hideKeyboardAccessoryView
      automaticallyAdjustContentInsets={false}
      contentInsetAdjustmentBehavior="never"
      scrollEnabled={false}
      bounces={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      // Android's font scale would enlarge the glyphs, but not the cells that xterm measures.
      textZoom={100}
    />
  );
}

const styles = StyleSheet.create({
  webView: { flex: 1, backgroundColor: colors.background },
});
