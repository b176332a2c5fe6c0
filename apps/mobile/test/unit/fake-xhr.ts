/** Receives each sent request. A test's implementation answers it with `respond` or `onerror`, or leaves it open. */
export const handleRequest = jest.fn();

/** The part of XMLHttpRequest that the app uses. Jest's React Native environment has none. */
export class FakeXhr {
  url = '';
  requestHeaders: Record<string, string> = {};
  requestBody: unknown;
  status = 0;
  responseText = '';
  upload: { onprogress?(event: { loaded: number; total: number }): void } = {};
  onload?: () => void;
  onerror?: () => void;
  onabort?: () => void;
  private responseHeaders: Record<string, string> = {};

  open(_method: string, url: string) {
    this.url = url;
  }

  setRequestHeader(name: string, value: string) {
    this.requestHeaders[name] = value;
  }

  getResponseHeader(name: string) {
    return this.responseHeaders[name] ?? null;
  }

  send(body: unknown) {
    this.requestBody = body;
    handleRequest(this);
  }

  abort() {
    this.onabort?.();
  }

  respond(status: number, responseText: string, responseHeaders: Record<string, string>) {
    Object.assign(this, { status, responseText, responseHeaders });
    this.onload?.();
  }
}
