import { AppError, REQUEST_TIMEOUT_MS } from '@poppet/core';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'DELETE';
  url: string;
  responseType: 'blob' | 'json';
  headers?: Record<string, string>;
  body?: Blob;
  onProgress?: (uploadedFraction: number) => void;
  signal?: AbortSignal;
}

/**
 * Uses XMLHttpRequest because `fetch` reports no upload progress. Progress restarts the timeout,
 * so that a large body on a slow network still completes.
 */
export function sendHttpRequest({
  method,
  url,
  responseType,
  headers = {},
  body,
  onProgress,
  signal,
}: HttpRequest): Promise<{ status: number; body: unknown }> {
  return new Promise((resolve, reject) => {
    const abortError = new AppError('timeout', `${method} request stalled or was aborted`);
    if (signal?.aborted) throw abortError;

    const request = new XMLHttpRequest();
    const abortRequest = () => request.abort();
    let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    signal?.addEventListener('abort', abortRequest);

    request.upload.onprogress = ({ loaded, total }) => {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
      if (total > 0) onProgress?.(loaded / total);
    };
    request.onload = () => resolve({ status: request.status, body: request.response });
    request.onerror = () => reject(new AppError('offline', `${method} request got no response`));
    request.onabort = () => reject(abortError);
    request.onloadend = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    };

    request.open(method, url);
    request.responseType = responseType;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.send(body);
  });
}
