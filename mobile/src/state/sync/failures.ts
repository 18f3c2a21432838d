import type { ErrorCode } from '@poppet/core';

/** The delay before a background request is repeated after a transient error. */
export const RETRY_DELAY_MS = 5000;

const TRANSIENT_ERROR_CODES: ErrorCode[] = [
  'offline',
  'timeout',
  'unknown',
  'unauthenticated',
  'too_many_attempts',
];

/** Returns true if the request may have succeeded, or can succeed when it is repeated. */
export function isTransientError(errorCode: ErrorCode): boolean {
  return TRANSIENT_ERROR_CODES.includes(errorCode);
}
