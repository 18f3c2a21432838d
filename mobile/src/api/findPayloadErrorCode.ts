import { isErrorCode, type ErrorCode } from '@poppet/core';

/** Returns the code in a function's `{ code }` payload, or undefined if it has none. */
export function findPayloadErrorCode(payload: unknown): ErrorCode | undefined {
  const hasCode = typeof payload === 'object' && payload !== null && 'code' in payload;
  return hasCode && isErrorCode(payload.code) ? payload.code : undefined;
}
