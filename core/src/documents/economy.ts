import type { SyncedDocument } from './syncedDocument';

/** `ownership/{userId}_{itemId}`. Items with price 0 have no document. */
export interface OwnershipDocument<Time = number> extends SyncedDocument<Time> {
  userId: string;
  itemId: string;
  /** Gifts that can be sent or used. 1 for every other kind. */
  quantity: number;
  /** Gifts that the user gave to themselves. They can only be used. */
  readyQuantity: number;
  /** The `clientId` of each gift event whose gift is still part of `quantity`, oldest first. */
  receivedGiftIds?: string[];
  /** The same for `readyQuantity`. */
  readyGiftIds?: string[];
  /** The `clientId` of the owner's latest gift events and the `requestId` of their purchases. */
  appliedClientIds: string[];
  acquiredAt: Time;
}

export type LedgerReason =
  'signup_bonus' | 'daily_login' | 'first_invite_joined' | 'message_streak' | 'purchase';

/** `coinLedger/{id}` */
export interface CoinLedgerDocument<Time = number> {
  userId: string;
  delta: number;
  reason: LedgerReason;
  /** The item id of a purchase, the user id of an invitee, or the day of a daily reward. */
  refId: string | null;
  createdAt: Time;
}

/** `dailyActivity/{userId}_{day}` */
export interface DailyActivityDocument {
  userId: string;
  /** `yyyy-MM-dd` in the user's time zone. */
  day: string;
  eventCount: number;
  /** Set when the day's streak reward is paid. */
  isRewarded?: true;
}
