export const MIN_DISPLAY_NAME_LENGTH = 3;
export const MAX_DISPLAY_NAME_LENGTH = 20;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_EMAIL_LENGTH = 254;
export const MIN_SEARCH_LENGTH = 3;
export const MIN_SIGN_UP_AGE = 13;
export const MIN_MATCHING_AGE = 18;

/** In UTF-16 code units, which both `String.length` and the security rules count. */
export const MAX_EVENT_BODY_LENGTH = 1000;
export const MAX_GIFT_NOTE_LENGTH = 120;
export const EDIT_WINDOW_MINUTES = 15;
/** For one sender in one conversation. The security rules repeat the value. */
export const MAX_EVENTS_PER_MINUTE = 60;
export const MAX_PHOTO_SIDE_PIXELS = 1600;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;
export const MAX_PHOTOS_PER_EVENT = 10;
export const MAX_VOICE_DURATION_MS = 120_000;
export const MAX_VOICE_BYTES = 2 * 1024 * 1024;
export const MAX_MESSAGE_QUERY_LENGTH = 100;
export const MAX_GIF_BYTES = 2_000_000;
export const MAX_EMAILS_PER_CONTACT_LOOKUP = 500;

export const MAX_PUSH_DEVICE_COUNT = 10;
export const MAX_REPORTED_STACK_FRAME_COUNT = 10;

export const DAILY_LIMITS = {
  photoUploads: 200,
  voiceUploads: 500,
  messageSearches: 3000,
  inviteEmails: 20,
  inviteLinks: 100,
  unknownInviteCodes: 50,
  clipExports: 50,
  friendRequests: 100,
  reports: 20,
  searches: 1000,
  errorReports: 100,
  contactEmails: 10_000,
  nameChecks: 2000,
  nameChanges: 10,
  avatarChanges: 100,
  matchSearches: 300,
} as const;

/** Includes mood events. The security rules repeat this value. */
export const MAX_MOOD_CHANGES_PER_DAY = 200;

export const INVITE_COOLDOWN_DAYS = 7;
export const INVITE_LIFETIME_DAYS = 30;
/** For this many days, the first user of a link becomes a friend without a friend request. */
export const INVITE_LINK_INSTANT_DAYS = 7;
export const INVITE_LINK_RETENTION_DAYS = 365;
/** From all inviters together, within INVITE_LIFETIME_DAYS. */
export const MAX_INVITES_PER_RECIPIENT = 3;
/** A repeated friend request notifies its recipient again after this many days. */
export const REQUEST_NOTIFICATION_INTERVAL_DAYS = 7;
export const DECLINED_REQUEST_COOLDOWN_DAYS = 30;

/** How long the server keeps content that its sender removed from a match chat. */
export const MATCH_RETENTION_DAYS = 14;
export const CLOSED_REPORT_RETENTION_DAYS = 90;
export const NOTIFICATION_RETENTION_DAYS = 90;
/** The time in which the operator deletes an account on request by e-mail. */
export const DELETION_REQUEST_DAYS = 30;
export const PICTURE_RETENTION_DAYS = 1;
export const UNUSED_UPLOAD_RETENTION_DAYS = 30;

/** How long a used pet, plant or toy stays in the scene. */
export const COMPANION_LIFETIME_HOURS = 24;

export const MAX_OUTFIT_COUNT = 5;

export const REQUEST_TIMEOUT_MS = 15_000;
export const MATCH_TIMEOUT_MS = 60_000;
