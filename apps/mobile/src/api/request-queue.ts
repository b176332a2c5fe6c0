/** Orders one session's requests, because concurrent ones can reach the server in either order. */
export interface RequestQueue {
  /** Calls `sendRequest` once the last request with the same `key` has settled. */
  enqueueRequest(key: string, sendRequest: () => Promise<unknown>): Promise<unknown>;
  /** Drops the unsent requests, which would otherwise carry the next session's token. */
  close(): void;
}

export function createRequestQueue(): RequestQueue {
  const lastRequestsByKey = new Map<string, Promise<unknown>>();
  let isClosed = false;

  return {
    enqueueRequest(key, sendRequest) {
      const sendIfOpen = async (): Promise<unknown> => (isClosed ? undefined : sendRequest());
      const request = (lastRequestsByKey.get(key) ?? Promise.resolve()).then(sendIfOpen, sendIfOpen);
      lastRequestsByKey.set(key, request);
      return request;
    },
    close() {
      isClosed = true;
    },
  };
}
