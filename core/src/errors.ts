export const ERROR_CODES = [
  // Transport and session
  'offline',
  'timeout',
  'unknown',
  'invalid_request',
  'unauthenticated',
  'recent_sign_in_required',
  // Accounts
  'invalid_email',
  'email_in_use',
  'invalid_credentials',
  'weak_password',
  'too_many_attempts',
  'account_disabled',
  'profile_missing',
  'display_name_too_short',
  'display_name_too_long',
  'display_name_invalid_characters',
  'display_name_taken',
  'display_name_not_allowed',
  'name_check_limit_reached',
  'name_change_limit_reached',
  'avatar_change_limit_reached',
  'mood_change_limit_reached',
  'inviter_not_found',
  // People
  'user_not_found',
  'self_target',
  'user_blocked',
  'not_friends',
  'search_too_short',
  'search_limit_reached',
  'contact_limit_reached',
  'friend_request_not_found',
  'friend_request_cooldown',
  'friend_request_limit_reached',
  'report_limit_reached',
  'invite_cooldown',
  'invite_limit_reached',
  'invite_delivery_failed',
  'invite_not_found',
  'invite_link_limit_reached',
  'invite_code_limit_reached',
  'mail_unavailable',
  'match_limit_reached',
  'private_mode_enabled',
  // Conversations
  'conversation_not_found',
  'conversation_read_only',
  'event_not_found',
  'event_not_deletable',
  'event_not_editable',
  'edit_window_expired',
  'send_rate_exceeded',
  'event_refused',
  'body_too_long',
  'gift_note_too_long',
  'photo_too_large',
  'photo_unsupported_format',
  'photo_unreadable',
  'photo_limit_reached',
  'camera_unavailable',
  'voice_too_long',
  'voice_unreadable',
  'voice_limit_reached',
  'microphone_unavailable',
  'media_not_found',
  'export_limit_reached',
  // Items and coins
  'item_not_found',
  'item_not_owned',
  'item_wrong_slot',
  'outfit_limit_reached',
  'item_already_owned',
  'gift_out_of_stock',
  'insufficient_coins',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** An expected failure. `message` is for logs; the app maps `code` to user text. */
export class AppError extends Error {
  override readonly name = 'AppError';
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

export function isErrorCode(value: unknown): value is ErrorCode {
  return ERROR_CODES.some(code => code === value);
}

/** Returns true if the request got no response. */
export function isConnectionError(code: ErrorCode): boolean {
  return code === 'offline' || code === 'timeout';
}

export function getErrorCode(error: unknown): ErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}
