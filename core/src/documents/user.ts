import type { Avatar, Outfit } from './avatar';
import type { ReportReason } from './report';

export type PushPlatform = 'ios' | 'android';

export interface PushDevice {
  token: string;
  platform: PushPlatform;
}

export interface NotificationSettings {
  messages: boolean;
  friendRequests: boolean;
  matches: boolean;
  /** Whether a notification says what a message contains. Defaults to true. */
  previews?: boolean;
}

/** Each value defaults to true. */
export interface PrivacySettings {
  sharesSeenAndTyping?: boolean;
  sharesLastActive?: boolean;
}

/** One user's settings for one conversation. The partner cannot read them. */
export interface ChatSettings {
  isPinned?: boolean;
  isArchived?: boolean;
  /** "Delete for me" hides the events up to this time, in milliseconds since the epoch. */
  clearedUntil?: number;
}

/** The read position of a user who hides Seen. The conversation's `unread` count ignores it. */
export interface PrivateReadMark {
  /** In milliseconds since the epoch. */
  readAt: number;
  /** How many events of the conversation's `unread` count are at or before `readAt`. */
  readCount: number;
}

/**
 * `users/{userId}`. In every document type, `Time` is a Firestore `Timestamp` in storage and
 * milliseconds since the epoch in the app.
 */
export interface UserDocument<Time = number> {
  email: string;
  displayName: string;
  /** Null until Avatar Setup is saved. */
  avatar: (Avatar & { updatedAt: Time }) | null;
  /** Absent until the first outfit is saved. */
  outfits?: Outfit[];
  mood: string | null;
  moodUpdatedAt: Time | null;
  coins: number;
  privateOnly: boolean;
  /** Set when the user first turns `privateOnly` off, which confirms an age of 18 or more. */
  adultConfirmedAt: Time | null;
  /** The phone that registered last. `getPushDevices` returns every phone. */
  pushToken: string | null;
  pushPlatform: PushPlatform | null;
  /** The other signed-in phones, newest first. */
  otherPushDevices?: PushDevice[];
  notificationSettings: NotificationSettings;
  mutedConversationIds: string[];
  /** The end of each timed mute by conversation id, in milliseconds since the epoch. */
  mutedUntil?: Record<string, number>;
  /** By conversation id, like `privateReadMarks`. */
  chatSettings?: Record<string, ChatSettings>;
  privateReadMarks?: Record<string, PrivateReadMark>;
  privacySettings?: PrivacySettings;
  /** IANA time zone of the device. */
  timeZone: string;
  /** `yyyy-MM-dd` of the last daily reward, or of the sign-up. */
  lastDailyRewardDay: string;
  /** `yyyy-MM-dd` of the last streak reward. On that day, `dailyActivity` needs no further read. */
  lastStreakRewardDay?: string;
  rewardedInviteCount: number;
  /**
   * When Auth last revoked the user's sessions. On a change, each running app reloads its Auth
   * user.
   */
  sessionsRevokedAt?: Time;
  deletionStartedAt: Time | null;
  /**
   * The `erasesSentContent` of the first `deleteAccount` request, which a resumed deletion reuses.
   */
  erasesSentContent?: boolean;
  /** Set by the operator. A suspended user can only read, and delete the account. */
  suspension?: { reason: ReportReason; createdAt: Time };
  /** On this document, so that the rules can refuse a mood event without a further read. */
  moodQuota?: { usedCount: number; resetsAt: Time };
  createdAt: Time;
  lastActiveAt: Time;
}

/** The only fields of a user that other users can read. */
export interface LimitedProfile {
  displayName: string;
  /** Null before Avatar Setup and after account deletion. */
  avatar: Avatar | null;
  mood: string | null;
}

export const DELETED_USER_PROFILE: LimitedProfile = {
  displayName: 'Deleted user',
  avatar: null,
  mood: null,
};
