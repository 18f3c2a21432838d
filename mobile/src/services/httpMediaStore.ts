import {
  AppError,
  getErrorCode,
  MEDIA_FUNCTION_NAMES,
  MEDIA_ID_PATTERN,
  MAX_PHOTO_BYTES,
  VOICE_MIME_TYPE,
  type MediaMimeType,
} from '@poppet/core';
import { findPayloadErrorCode } from '../api/findPayloadErrorCode';
import type { FirebaseClient } from '../api/firebaseClient';
import { sendHttpRequest, type HttpRequest } from '../api/sendHttpRequest';
import type { MediaStore, UploadOptions } from './deviceServices';

const FIRST_HTTP_ERROR_STATUS = 400;

async function readFile(localUri: string, mime: MediaMimeType): Promise<Blob> {
  try {
    const { body } = await sendHttpRequest({ method: 'GET', url: localUri, responseType: 'blob' });
    return body as Blob;
  } catch (error) {
    // A read can time out while the app is suspended, and must then be repeated.
    if (getErrorCode(error) === 'timeout') throw error;
    const code = mime === VOICE_MIME_TYPE ? 'voice_unreadable' : 'photo_unreadable';
    throw new AppError(code, `cannot read localUri: ${String(error)}`);
  }
}

export class HttpMediaStore implements MediaStore {
  private readonly firebaseClient: FirebaseClient;
  private readonly mediaUrlPrefix: string;

  constructor(firebaseClient: FirebaseClient) {
    this.firebaseClient = firebaseClient;
    this.mediaUrlPrefix = `${firebaseClient.functionsUrl}/${MEDIA_FUNCTION_NAMES.resource}/`;
  }

  async upload(localUri: string, mime: MediaMimeType, options?: UploadOptions) {
    const file = await readFile(localUri, mime);
    if (file.size > MAX_PHOTO_BYTES) {
      throw new AppError('photo_too_large', `size ${file.size} exceeds ${MAX_PHOTO_BYTES} bytes`);
    }

    const response = await this.callFunction({
      ...options,
      method: 'POST',
      url: `${this.firebaseClient.functionsUrl}/${MEDIA_FUNCTION_NAMES.upload}`,
      headers: { 'Content-Type': mime },
      body: file,
    });
    const { mediaId } = response as { mediaId: string };
    return { url: this.mediaUrlPrefix + mediaId };
  }

  async remove(url: string) {
    // The request carries the ID token, which no other host may receive.
    if (!this.isOwnUrl(url)) throw new AppError('invalid_request', `url ${url} is not a media URL`);
    await this.callFunction({ method: 'DELETE', url });
  }

  isOwnUrl(url: string) {
    const mediaId = url.slice(this.mediaUrlPrefix.length);
    return url.startsWith(this.mediaUrlPrefix) && MEDIA_ID_PATTERN.test(mediaId);
  }

  private async callFunction(request: Omit<HttpRequest, 'responseType'>) {
    const idToken = await this.firebaseClient.auth.getIdToken();
    const { status, body } = await sendHttpRequest({
      ...request,
      responseType: 'json',
      headers: { ...request.headers, Authorization: `Bearer ${idToken}` },
    });
    if (status >= FIRST_HTTP_ERROR_STATUS) {
      const code = findPayloadErrorCode(body) ?? 'unknown';
      throw new AppError(code, `${request.method} request failed with status ${status}`);
    }
    return body;
  }
}
