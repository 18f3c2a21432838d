import type { ErrorCode } from '../errors';
import type { Empty, Endpoint, UserReference } from './endpoint';

export type AccountStatus = 'active' | 'disabled' | 'deleted';

/** A failure in the app. It leaves out the error's message, which can quote a user's data. */
export interface ErrorReport {
  operation: string;
  errorName: string;
  errorCode: ErrorCode;
  /** `functionName:line:column` of each stack frame, innermost first. */
  stackFrames: string[];
}

export interface AccountEndpoints {
  createProfile: Endpoint<{ displayName: string; timeZone: string; inviterName?: string }>;
  /** Applies a change of address or password, which happens in Auth, to the user document. */
  syncAccount: Endpoint<Empty>;
  /** Works signed out, so that the app can show why its session ended. */
  getAccountStatus: Endpoint<UserReference, { status: AccountStatus }>;
  /** Works signed out. */
  reportError: Endpoint<ErrorReport>;
  /** Without `erasesSentContent`, partners keep the caller's messages. */
  deleteAccount: Endpoint<{ erasesSentContent?: boolean }>;
}
