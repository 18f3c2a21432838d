import { createHash } from 'node:crypto';

/** Returns a valid document id for `text`, which can contain any character. */
export function getHashedId(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
