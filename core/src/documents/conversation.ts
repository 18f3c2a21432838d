import type { EventDocument } from './event';
import type { SyncedDocument } from './syncedDocument';
import type { LimitedProfile } from './user';

export type ClosedReason = 'friend_removed' | 'private_mode' | 'match_left' | 'account_deleted';

export type LastEvent<Time = number> = Pick<
  EventDocument<Time>,
  | 'clientId'
  | 'senderId'
  | 'type'
  | 'body'
  | 'itemId'
  | 'giftTo'
  | 'extraPhotoUrls'
  | 'createdAt'
  | 'deletedAt'
  | 'isModerated'
>;

/**
 * Counts a member's events for the rate limit. The rules deny an event while the window is full.
 */
export interface SendWindow<Time = number> {
  startedAt: Time;
  eventCount: number;
}

/** The last pet, plant or toy that a member used. It shows for COMPANION_LIFETIME_HOURS. */
export interface CompanionRecord<Time = number> {
  itemId: string;
  usedAt: Time;
}

export interface DaysTogether {
  /** The number of UTC days on which both friends sent an event. It never decreases. */
  count: number;
  /** The UTC day of each member's newest event, by user id. */
  lastSentDays: Record<string, number>;
}

/** `conversations/{pairId}`. Every record is keyed by user id. */
export interface ConversationDocument<Time = number> extends SyncedDocument<Time> {
  memberIds: [string, string];
  memberProfiles: Record<string, LimitedProfile>;
  status: 'active' | 'read_only';
  closedReason: ClosedReason | null;
  isMatch: boolean;
  placeId: string;
  night: boolean;
  lastEvent: LastEvent<Time> | null;
  /** The creation time of the conversation while `lastEvent` is null. */
  lastEventAt: Time;
  unread: Record<string, number>;
  lastReadAt: Record<string, Time>;
  companions?: Record<string, CompanionRecord<Time>>;
  sendWindows?: Record<string, SendWindow<Time>>;
  daysTogether?: DaysTogether;
}

/** `conversations/{pairId}/typingIndicators/{userId}` */
export interface TypingIndicatorDocument<Time = number> {
  updatedAt: Time;
}
