import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../device';

/** Tile providers require a User-Agent that identifies the app. */
const USER_AGENT_SUFFIX = 'HouseHunting (ke.househunting.app)';
/**
 * Routes every link to onOpenWindow. Android navigates anyway when onShouldStartLoadWithRequest takes more than
 * 250 ms, which a busy JavaScript thread can cause.
 */
const SET_LINK_TARGET_SCRIPT = `document.head.insertAdjacentHTML('beforeend', '<base target="_blank">'); true;`;

interface NativeHtmlViewProps extends HtmlViewProps {
  /** The page's URL, which is never fetched. Its origin is the Referer that tile providers require. */
  baseUrl: string;
}

export function HtmlView({
  ref,
  html,
  baseUrl,
  accessibilityLabel,
  isInteractive,
  onMessage,
}: NativeHtmlViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  const [webViewKey, setWebViewKey] = useState(0);

  useImperativeHandle(
    ref,
    () => ({
      // WebView.postMessage dispatches on `document` on Android and on `window` on iOS.
      postMessage: (message) =>
        webViewRef.current?.injectJavaScript(
          `window.dispatchEvent(new MessageEvent('message', { data: ${JSON.stringify(message)} })); true;`,
        ),
    }),
    [],
  );

  // An Android WebView cannot be reused after its render process exits, so reload() is not enough.
  function remountWebView(): void {
    setWebViewKey((key) => key + 1);
  }

  return (
    <View
      style={[styles.container, !isInteractive && styles.nonInteractive]}
      accessible={!isInteractive}
      accessibilityRole={isInteractive ? undefined : 'image'}
      accessibilityLabel={accessibilityLabel}
    >
      <WebView
        key={webViewKey}
        ref={webViewRef}
        source={{ html, baseUrl }}
        style={styles.webView}
        applicationNameForUserAgent={USER_AGENT_SUFFIX}
        importantForAccessibility={isInteractive ? 'auto' : 'no-hide-descendants'}
        nestedScrollEnabled={isInteractive}
        bounces={false}
        overScrollMode="never"
        setBuiltInZoomControls={false}
        allowsLinkPreview={false}
        injectedJavaScript={SET_LINK_TARGET_SCRIPT}
        // WebView passes a URL outside originWhitelist to another app without calling the handler below.
        originWhitelist={['*']}
        onShouldStartLoadWithRequest={({ url }) => {
          // iOS asks about the page's own load too.
          const isOwnPage = url === baseUrl || url === 'about:blank';
          if (!isOwnPage) openExternalLink(url);
          return isOwnPage;
        }}
        onOpenWindow={({ nativeEvent }) => openExternalLink(nativeEvent.targetUrl)}
        onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
        onRenderProcessGone={remountWebView}
        onContentProcessDidTerminate={remountWebView}
      />
    </View>
  );
}

/** Opens an HTTPS `url` in the browser, and ignores every other scheme. */
function openExternalLink(url: string): void {
  if (url.startsWith('https://')) {
    Linking.openURL(url).catch((error: unknown) => console.warn(`Failed to open link: url=${url}`, error));
  }
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  nonInteractive: { pointerEvents: 'none' },
  webView: { backgroundColor: 'transparent' },
});
