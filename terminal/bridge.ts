import type { AppMessage, PageMessage } from '../src/lib/terminal/messages';

declare const ReactNativeWebView: { postMessage(message: string): void };

export function postToApp(message: PageMessage): void {
  ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenToApp(listener: (message: AppMessage) => void): void {
  // iOS dispatches on `window`, and Android on `document` without bubbling. The capture phase sees both.
  window.addEventListener('message', (event) => listener(JSON.parse(event.data)), { capture: true });
}
