import type { ErrorBody } from '@house-hunting/domain/errors/error-codes';
import { create as createAxios, isCancel, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { ApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 10_000;

export type HttpEvent =
  { type: 'response'; serverTimeMs: number; isWrite: boolean } | { type: 'unreachable' } | { type: 'session_rejected' };

export interface HttpClient {
  setToken(token: string | undefined): void;
  subscribeToEvents(listener: (event: HttpEvent) => void): () => void;
  sendRequest<Body>(
    method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
    url: string,
    config?: AxiosRequestConfig,
  ): Promise<Body>;
}

export function createHttpClient(baseUrl: string): HttpClient {
  const axiosInstance = createAxios({
    baseURL: baseUrl,
    validateStatus: null,
  });
  const listeners = new Set<(event: HttpEvent) => void>();
  let currentToken: string | undefined;

  function emitEvent(event: HttpEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function throwUnreachable(message: string): never {
    emitEvent({ type: 'unreachable' });
    throw new ApiError('offline', message);
  }

  function throwTransportError(error: unknown): never {
    if (isCancel(error)) throw new ApiError('timeout');
    return throwUnreachable(String(error));
  }

  return {
    setToken(token) {
      currentToken = token;
    },

    subscribeToEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async sendRequest(method, url, { timeout = REQUEST_TIMEOUT_MS, ...config } = {}) {
      const token = currentToken;
      const headers = { ...config.headers, ...(token && { authorization: `Bearer ${token}` }) };
      // Without a body, axios labels a POST or PUT as a form, which the server refuses.
      const data: unknown = config.data ?? (method === 'POST' || method === 'PUT' ? {} : undefined);
      // Android reports the expiry of axios's own timeout as a network error, so the request is aborted here instead.
      const controller = new AbortController();
      const timer = setTimeout(() => controller.abort(), timeout);
      const response: AxiosResponse = await axiosInstance
        .request({ ...config, method, url, headers, data, signal: controller.signal })
        .catch(throwTransportError)
        .finally(() => clearTimeout(timer));

      // Every response of the server has this header. One without it comes from a proxy or a captive portal.
      const serverTimeMs = Number(response.headers['x-server-time']);
      if (!serverTimeMs) throwUnreachable(`Response has no x-server-time header: status=${response.status}`);

      emitEvent({ type: 'response', serverTimeMs, isWrite: method !== 'GET' });
      if (response.status < 400) return response.data;

      if (response.status === 401 && token !== undefined && token === currentToken)
        emitEvent({ type: 'session_rejected' });
      const { code, message, ...details }: ErrorBody = response.data;
      throw new ApiError(code, message, details);
    },
  };
}
