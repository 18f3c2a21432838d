/**
 * Names of the HTTPS functions for photos and voice messages. Writes need `Authorization: Bearer <ID token>`, and a
 * failure responds with `{ code: ErrorCode }`.
 *
 * - `POST /uploadMedia` with the bytes as the body responds with `{ mediaId }`.
 * - `GET /media/{mediaId}` responds with the bytes.
 * - `DELETE /media/{mediaId}` removes a file that the caller uploaded.
 */
export const MEDIA_FUNCTION_NAMES = { upload: 'uploadMedia', resource: 'media' } as const;

export const MEDIA_ID_PATTERN = /^[0-9a-f]{32}$/;

export type PhotoMimeType = 'image/jpeg' | 'image/png';

/** AAC in an MPEG-4 container. */
export const VOICE_MIME_TYPE = 'audio/mp4';

export type MediaMimeType = PhotoMimeType | typeof VOICE_MIME_TYPE;
