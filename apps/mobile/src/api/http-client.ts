import type { ErrorBody } from '@house-hunting/domain/errors/error-codes';
import { ApiError, hasErrorCode } from './api-error';
import { sendXhr, type XhrRequest } from './send-xhr';

const REQUEST_TIMEOUT_MS = 10_000;
// A photo of about 300 kB can take this long on a 2G connection.
const UPLOAD_TIMEOUT_MS = 120_000;

export type HttpEvent =
  { type: 'response'; serverTimeMs: number; isWrite: boolean } | { type: 'unreachable' } | { type: 'session_rejected' };

interface RequestOptions {
  /** Query parameters. Undefined values are omitted, and an array repeats its name. */
  params?: object;
  /** Replaces the current session's token for this request. */
  token?: string;
  /** The JSON body. */
  data?: object;
  upload?: { bytes: ArrayBuffer; contentType: string; onProgress?(fraction: number): void };
}

export interface HttpClient {
  setToken(token: string | undefined): void;
  subscribeToEvents(listener: (event: HttpEvent) => void): () => void;
  sendRequest<Body>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    path: string,
    options?: RequestOptions,
  ): Promise<Body>;
}

function toXhrRequest(
  method: string,
  url: string,
  { params = {}, data, upload }: RequestOptions,
  token?: string,
): XhrRequest {
  const query = Object.entries(params)
    .flatMap(([name, value]) => [value ?? []].flat().map((item) => `${name}=${encodeURIComponent(item)}`))
    .join('&');
  return {
    method,
    url: query ? `${url}?${query}` : url,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(data && { 'content-type': 'application/json' }),
      ...(upload && { 'content-type': upload.contentType }),
    },
    body: upload?.bytes ?? JSON.stringify(data),
    timeoutMs: upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    onUploadProgress: upload?.onProgress,
  };
}

export function createHttpClient(baseUrl: string): HttpClient {
  const listeners = new Set<(event: HttpEvent) => void>();
  let currentToken: string | undefined;

  function emitEvent(event: HttpEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function throwTransportError(error: unknown): never {
    if (hasErrorCode(error, 'offline')) emitEvent({ type: 'unreachable' });
    throw error;
  }

  return {
    setToken(token) {
      currentToken = token;
    },

    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async sendRequest(method, path, options = {}) {
      const token = options.token ?? currentToken;
      const response = await sendXhr(toXhrRequest(method, baseUrl + path, options, token)).catch(throwTransportError);

      // Every response of the server has this header. One without it comes from a proxy or a captive portal.
      const serverTimeMs = Number(response.getResponseHeader('x-server-time'));
      if (!serverTimeMs)
        throwTransportError(new ApiError('offline', `Response has no x-server-time: status=${response.status}`));
      emitEvent({ type: 'response', serverTimeMs, isWrite: method !== 'GET' });

      const body = response.responseText ? JSON.parse(response.responseText) : undefined;
      if (response.status < 400) return body;

      if (response.status === 401 && token !== undefined && token === currentToken)
        emitEvent({ type: 'session_rejected' });
      const { code, message, ...details }: ErrorBody = body;
      throw new ApiError(code, message, details);
    },
  };
}
