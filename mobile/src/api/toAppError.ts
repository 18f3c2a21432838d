import { AppError, type ErrorCode } from '@poppet/core';
import { FirebaseError } from 'firebase/app';
import { findPayloadErrorCode } from './findPayloadErrorCode';

const ERROR_CODES_BY_SDK_CODE: Record<string, ErrorCode> = {
  'auth/email-already-in-use': 'email_in_use',
  'auth/invalid-credential': 'invalid_credentials',
  'auth/invalid-email': 'invalid_email',
  'auth/invalid-new-email': 'invalid_email',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/missing-email': 'invalid_email',
  'auth/missing-password': 'invalid_credentials',
  'auth/network-request-failed': 'offline',
  'auth/password-does-not-meet-requirements': 'weak_password',
  'auth/requires-recent-login': 'recent_sign_in_required',
  'auth/timeout': 'timeout',
  'auth/too-many-requests': 'too_many_attempts',
  'auth/user-disabled': 'account_disabled',
  'auth/user-not-found': 'invalid_credentials',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weak_password',
  'auth/wrong-password': 'invalid_credentials',
  'functions/deadline-exceeded': 'timeout',
  'functions/unauthenticated': 'unauthenticated',
  // Firestore's codes have no prefix.
  'deadline-exceeded': 'timeout',
  unauthenticated: 'unauthenticated',
  unavailable: 'offline',
};

function getSdkErrorCode(error: FirebaseError): ErrorCode {
  const serverCode = 'details' in error ? findPayloadErrorCode(error.details) : undefined;
  if (serverCode) return serverCode;

  // A crashed function has the same code. The message ends with the HTTP status, 0 for no response.
  if (error.code === 'functions/internal' && error.message.endsWith('[0]')) return 'offline';
  return ERROR_CODES_BY_SDK_CODE[error.code] ?? 'unknown';
}

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof FirebaseError) {
    return new AppError(getSdkErrorCode(error), `${error.code}: ${error.message}`);
  }
  return new AppError('unknown', String(error));
}
