import {
  getErrorCode,
  MAX_REPORTED_STACK_FRAME_COUNT,
  isConnectionError,
  type ErrorReport,
} from '@poppet/core';
import type { FirebaseClient } from '../api/firebaseClient';
import type { ErrorReporter } from './errorReporter';

const STACK_FRAME_PATTERN = /^\s*at (?:\S+\.)?([\w$]{0,64}).*:(\d+):(\d+)\)?$/;

function readStackFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose lines could look like frames.
  return stack
    .replace(message, '')
    .split('\n')
    .flatMap(line => STACK_FRAME_PATTERN.exec(line)?.slice(1).join(':') ?? [])
    .slice(0, MAX_REPORTED_STACK_FRAME_COUNT);
}

function buildReport(operation: string, error: unknown): ErrorReport {
  const isError = error instanceof Error;
  return {
    operation,
    errorName: isError ? error.name : typeof error,
    errorCode: getErrorCode(error),
    stackFrames: isError ? readStackFrames(error) : [],
  };
}

/** Posts each distinct failure to the function log, once in a run of the app. */
export function createErrorReporter({ callEndpoint }: FirebaseClient): ErrorReporter {
  const postedKeys = new Set<string>();

  return {
    reportError(operation, error) {
      const report = buildReport(operation, error);
      const key = JSON.stringify(report);
      // A connection error is not a fault of the app, and its report could not be delivered.
      if (isConnectionError(report.errorCode) || postedKeys.has(key)) return;

      postedKeys.add(key);
      callEndpoint('reportError', report).catch((postError: unknown) => {
        // The next occurrence is posted, unless the server refused this one.
        if (isConnectionError(getErrorCode(postError))) postedKeys.delete(key);
      });
    },
  };
}
