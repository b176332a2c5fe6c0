import { getCurrentLanguage } from '../i18n/current-language';
import { ApiError } from './api-error';

export interface XhrRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  body: string | ArrayBuffer | undefined;
  timeoutMs: number;
  onUploadProgress?(fraction: number): void;
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. Resolves on any response. */
export function sendXhr({
  method,
  url,
  headers,
  body,
  timeoutMs,
  onUploadProgress,
}: XhrRequest): Promise<XMLHttpRequest> {
  const xhr = new XMLHttpRequest();
  // Android reports the expiry of `xhr.timeout` as a network error, so a timer aborts the request instead.
  const timer = setTimeout(() => xhr.abort(), timeoutMs);

  return new Promise<XMLHttpRequest>((resolve, reject) => {
    xhr.onload = () => resolve(xhr);
    xhr.onerror = () => reject(new ApiError('offline', `No response: method=${method}`));
    xhr.onabort = () => reject(new ApiError('timeout', `No response in time: timeoutMs=${timeoutMs}`));
    if (onUploadProgress) xhr.upload.onprogress = ({ loaded, total }) => onUploadProgress(loaded / total);

    xhr.open(method, url);
    xhr.setRequestHeader('accept-language', getCurrentLanguage());
    for (const [name, value] of Object.entries(headers)) xhr.setRequestHeader(name, value);
    xhr.send(body);
  }).finally(() => clearTimeout(timer));
}
