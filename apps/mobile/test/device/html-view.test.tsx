import { runInNewContext } from 'node:vm';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, useImperativeHandle, type Ref } from 'react';
import { Linking, View } from 'react-native';
import type { HtmlViewHandle } from '../../src/device/device';
import { HtmlView } from '../../src/device/native/html-view';

jest.mock('react-native-webview', () => ({ WebView: MockWebView }));

const pageWindow = { dispatchEvent: jest.fn() };
const BASE_URL = 'https://api.example.com/';
const ATTRIBUTION_URL = 'https://tiles.example.com/copyright';

function MockWebView({ ref, ...props }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => ({
    injectJavaScript: (script: string) => runInNewContext(script, { window: pageWindow, MessageEvent }),
  }));
  return <View testID="web-view" {...props} />;
}

async function renderHtmlView({ isInteractive = true } = {}) {
  const props = { ref: createRef<HtmlViewHandle>(), onMessage: jest.fn(), isInteractive };
  await render(<HtmlView html="<p>Map</p>" baseUrl={BASE_URL} accessibilityLabel="Map" {...props} />);
  return props;
}

function getWebView() {
  return screen.getByTestId('web-view');
}

beforeEach(() => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
});

it.each(['{"type":"setPin"}', '\'"`\\\n</script>'])("dispatches %j unchanged on the page's window", async (message) => {
  const { ref } = await renderHtmlView();

  ref.current?.postMessage(message);

  expect(pageWindow.dispatchEvent).toHaveBeenCalledWith(expect.objectContaining({ type: 'message', data: message }));
});

it('passes a message from the page to onMessage', async () => {
  const { onMessage } = await renderHtmlView();

  await fireEvent(getWebView(), 'message', { nativeEvent: { data: 'ready' } });

  expect(onMessage).toHaveBeenCalledWith('ready');
});

it('takes drags from an enclosing Android ScrollView when interactive', async () => {
  await renderHtmlView({ isInteractive: true });

  expect(getWebView()).toHaveProp('nestedScrollEnabled', true);
});

it('ignores touches when not interactive', async () => {
  await renderHtmlView({ isInteractive: false });

  expect(screen.getByRole('image', { name: 'Map' })).toHaveStyle({ pointerEvents: 'none' });
});

it('names the app in the User-Agent', async () => {
  await renderHtmlView();

  expect(getWebView()).toHaveProp('applicationNameForUserAgent', expect.stringContaining('HouseHunting'));
});

it.each([
  { url: 'about:blank', isAllowed: true },
  { url: BASE_URL, isAllowed: true },
  { url: ATTRIBUTION_URL, isAllowed: false },
  { url: 'file:///photos/photo.jpg', isAllowed: false },
])('answers $isAllowed to a navigation to $url', async ({ url, isAllowed }) => {
  await renderHtmlView();

  expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});

it('gives the page a URL, so that its tile requests have a Referer', async () => {
  await renderHtmlView();

  expect(getWebView()).toHaveProp('source', { html: '<p>Map</p>', baseUrl: BASE_URL });
});

it("does not open the page's own URL in the browser", async () => {
  await renderHtmlView();

  getWebView().props.onShouldStartLoadWithRequest({ url: BASE_URL });

  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('opens an HTTPS link in the browser', async () => {
  await renderHtmlView();

  await fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: ATTRIBUTION_URL } });

  expect(Linking.openURL).toHaveBeenCalledWith(ATTRIBUTION_URL);
});

it('ignores a link with any other scheme', async () => {
  await renderHtmlView();

  await fireEvent(getWebView(), 'openWindow', { nativeEvent: { targetUrl: 'tel:+254712345678' } });

  expect(Linking.openURL).not.toHaveBeenCalled();
});

it.each(['renderProcessGone', 'contentProcessDidTerminate'])('replaces the WebView after %s', async (eventName) => {
  await renderHtmlView();
  const terminatedWebView = getWebView();

  await fireEvent(terminatedWebView, eventName);

  expect(terminatedWebView).not.toBeOnTheScreen();
  expect(getWebView()).toBeOnTheScreen();
});
