import type { ErrorCode } from '@poppet/core';

const FIRST_RETRY_DELAY_MS = 5000;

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

/** Returns the delay of a background request after `failureCount` consecutive transient errors. */
export function getRetryDelayMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
}
