import { act, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { TerminalWebView } from '@/services/device/TerminalWebView';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

function renderWebView() {
  const onMessage = jest.fn();
  render(<TerminalWebView ref={null} html="<p>page</p>" onMessage={onMessage} />);
  return { onMessage, getWebView: () => screen.UNSAFE_getByType(WebView) };
}

test.each([
  ['about:blank', true],
  ['https://example.test/', false],
  ['file:///data/secrets', false],
  ['tel:123', false],
])('a navigation to %s is allowed: %s', (url, isAllowed) => {
  const { props } = renderWebView().getWebView();
  // The library hands a URL outside `originWhitelist` to the system instead of asking.
  expect(props.originWhitelist).toEqual(['*']);
  expect(props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

test("the page's messages reach the app", () => {
  const { onMessage, getWebView } = renderWebView();
  getWebView().props.onMessage({ nativeEvent: { data: '{"type":"loaded"}' } });
  expect(onMessage.mock.calls).toEqual([['{"type":"loaded"}']]);
});

test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('%s replaces the WebView', (eventName) => {
  const { getWebView } = renderWebView();
  const killedWebView = getWebView();
  act(() => killedWebView.props[eventName]());
  expect(getWebView() === killedWebView).toBe(false);
});
