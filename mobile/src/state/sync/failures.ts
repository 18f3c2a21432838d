import type { ErrorCode } from '@poppet/core';

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'timeout',
  'unknown',
  'unauthenticated',
  'too_many_attempts',
];

/** Returns true if the server gave no decision: the request may have succeeded, or may next time. */
export function isTransientError(errorCode: ErrorCode): boolean {
  return TRANSIENT_ERROR_CODES.includes(errorCode);
}
