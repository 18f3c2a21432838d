import { getMediaUrls, MEDIA_ID_PATTERN, type EventContent } from '@poppet/core';
import { randomBytes } from 'node:crypto';

const MEDIA_ID_BYTE_COUNT = 16;

/** The id is the only credential for reading a file, so it must be unguessable. */
export function createMediaId(): string {
  return randomBytes(MEDIA_ID_BYTE_COUNT).toString('hex');
}

/** Returns the last segment of a URL or path if it is a media id. */
export function findMediaId(url: string | null): string | null {
  const lastSegment = url?.split('/').at(-1);
  return lastSegment && MEDIA_ID_PATTERN.test(lastSegment) ? lastSegment : null;
}

export function getEventMediaIds(event: EventContent): string[] {
  return getMediaUrls(event).flatMap(url => findMediaId(url) ?? []);
}
