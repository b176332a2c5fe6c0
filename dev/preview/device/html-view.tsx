import type { HtmlViewProps } from '@house-hunting/mobile/src/device/device';
import { useImperativeHandle, useLayoutEffect, useRef, type CSSProperties, type ReactElement } from 'react';

/** Reproduces the native HtmlView: links open outside the page, and the page has the WebView's message bridge. */
const PAGE_PREFIX = `<base target="_blank">
<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message) };</script>`;

// An iframe is transparent only when its color scheme equals that of its page.
const IFRAME_STYLE: CSSProperties = { flex: 1, width: '100%', minHeight: 0, border: 0, colorScheme: 'light' };

export function HtmlView({ ref, html, accessibilityLabel, isInteractive, onMessage }: HtmlViewProps): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => iframeRef.current?.contentWindow?.postMessage(message) }),
    [],
  );

  // A layout effect subscribes before the page can post its first message.
  useLayoutEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === iframeRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title={accessibilityLabel}
      aria-label={accessibilityLabel}
      srcDoc={PAGE_PREFIX + html}

      style={{ ...IFRAME_STYLE, pointerEvents: isInteractive ? 'auto' : 'none' }}
    />
  );
}
