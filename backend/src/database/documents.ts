import type {
  AvatarSlot,
  ConversationDocument,
  EventDocument,
  EventSearchIndex,
  FriendshipDocument,
  FreeRotation,
  ItemKind,
  LimitedProfile,
  OwnershipDocument,
  MediaMimeType,
  ReportReason,
  UserDocument,
  UserBlockDocument,
} from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';

export type StoredEvent = EventDocument<Timestamp> & { search?: EventSearchIndex | null };
export type StoredFriendship = FriendshipDocument<Timestamp>;
export type StoredOwnership = OwnershipDocument<Timestamp>;

export interface StoredUser extends UserDocument<Timestamp> {
  /**
   * A copy of `blockedId` of the user's `userBlocks`, which saves reads for every message. It is
   * absent until the migration `addBlockedUserIds` reaches a user of release 1.0.0.
   */
  blockedUserIds?: string[];
}

export interface StoredConversation extends ConversationDocument<Timestamp> {
  /** Unlike `closedReason`, a reopening does not reset this, so the pair is never matched again. */
  wasMatchLeft?: true;
}

export interface CatalogDocument {
  id: string;
  kind: ItemKind;
  slot: AvatarSlot | null;
  name: string;
  price: number;
  packItemIds: string[];
  animationUrl: string;
  thumbUrl: string;
  nightVariantUrl: string | null;
  nightChance: number;
  /** Only on an action or a place that has free days. */
  freeRotation?: FreeRotation;
}

export interface NameDocument {
  userId: string;
  searchName: string;
  /** Only in `names`: each prefix of the name from the start of each of its words. */
  searchPrefixes?: string[];
}

export interface StoredBlock extends UserBlockDocument<Timestamp> {
  /** What the blocked user sees of the blocker from the time of the block. */
  blockerProfile: LimitedProfile;
  blockerLastActiveAt: Timestamp;
}

/** `pairHistories/{pairId}`: a pair's earlier requests and matches. A new friendship deletes it. */
export interface PairHistoryDocument {
  memberIds: string[];
  wasRequestDeclined?: true;
  /** The member who ended the friendship. */
  friendRemoverId?: string;
  /** The members who left their match chat. */
  matchLeaverIds?: string[];
  /** By requester: when their friend request last notified the other member. */
  requestNotifiedAt?: Record<string, Timestamp>;
  /** A member whom the other knows only by the address that they invited. */
  hiddenInvitee?: { userId: string; email: string };
}

/**
 * `emailRecords/{hash of the address}`: the state of an address, which no account deletion removes.
 */
export interface EmailRecordDocument {
  inviteTimes?: Timestamp[];
  optOutToken?: string;
  isOptedOut?: true;
  hasRewardedInviter?: true;
  suspendedUserId?: string;
}

/** `inviteLinks/{code}` */
export interface InviteLinkDocument {
  inviterId: string;
  /** Whether the link has created a friendship. Later uses only send a friend request. */
  isUsed: boolean;
  createdAt: Timestamp;
  expiresAt: Timestamp;
}

/** `pictureChunks/{pictureId}_{index}`: part of a rendered file. */
export interface PictureChunkDocument {
  pictureId: string;
  userIds: string[];
  mimeType: string;
  chunkCount: number;
  bytes: Buffer;
  expiresAt: Timestamp;
}

export interface MediaFileDocument {
  ownerId: string;
  mimeType: MediaMimeType;
  chunkCount: number;
  /** Whether an event refers to the file. Account deletion keeps only such files. */
  isSent: boolean;
  /** Paths of the reports and retained events that need the file as evidence. */
  holdPaths?: string[];
  /** Set instead of a deletion while the file has holds. Only the operator can then read it. */
  isRemoved?: true;
  createdAt: Timestamp;
}

/** A version of an event in a match chat that its sender unsent, edited or erased. */
export interface RetainedEventDocument {
  conversationId: string;
  senderId: string;
  event: StoredEvent;
  expiresAt: Timestamp;
}

export interface MigrationDocument {
  /** The path of the last migrated document. */
  cursorPath: string | null;
  completedAt: Timestamp | null;
}

export interface AbuseReportDocument {
  reporterId: string;
  reportedId: string;
  reportedProfile: LimitedProfile;
  reason: ReportReason;
  latestEvents: StoredEvent[];
  /** What the reported user removed from a match chat before the report. */
  removedEvents: StoredEvent[];
  createdAt: Timestamp;
  closedAt: Timestamp | null;
  outcome?: 'dismissed' | 'content_removed' | 'user_suspended';
}

export interface RateLimitDocument {
  userId: string;
  /** `yyyy-MM-dd` in UTC. */
  day: string;
  usedCount: number;
}
