import {
  getErrorCode,
  MAX_REPORTED_STACK_FRAME_COUNT,
  type ErrorCode,
  type ErrorReport,
} from '@poppet/core';
import type { FirebaseClient } from '../api/firebaseClient';
import type { ErrorReporter } from './errorReporter';

/** A phone without a connection is not a fault, and could not deliver the report. */
const CONNECTION_ERROR_CODES: ErrorCode[] = ['offline', 'timeout'];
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
      if (CONNECTION_ERROR_CODES.includes(report.errorCode) || postedKeys.has(key)) return;

      postedKeys.add(key);
      callEndpoint('reportError', report).catch((postError: unknown) => {
        // The next occurrence is posted, unless the server refused this one.
        if (CONNECTION_ERROR_CODES.includes(getErrorCode(postError))) postedKeys.delete(key);
      });
    },
  };
}
