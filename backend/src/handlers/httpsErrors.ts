import { AppError, type ErrorCode } from '@poppet/core';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';
import type { ServiceContext } from '../services/context';

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  invalid_request: 'invalid-argument',
};

/** Logs an unexpected error and hides its message from the client. */
export function convertToHttpsError(context: ServiceContext, error: unknown): HttpsError {
  if (error instanceof AppError) {
    const status = STATUS_BY_ERROR_CODE[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, { code: error.code });
  }
  context.logError('unexpected error', error);
  return new HttpsError('internal', 'internal error', { code: 'unknown' });
}
