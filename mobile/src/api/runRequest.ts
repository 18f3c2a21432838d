import { AppError, REQUEST_TIMEOUT_MS } from '@poppet/core';
import pTimeout from 'p-timeout';
import { toAppError } from './toAppError';

/** The SDK cannot cancel a request, so one that timed out can still take effect. */
export async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await pTimeout(request(), {
      milliseconds: REQUEST_TIMEOUT_MS,
      message: new AppError('timeout', `no response within ${REQUEST_TIMEOUT_MS} ms`),
    });
  } catch (error) {
    throw toAppError(error);
  }
}
