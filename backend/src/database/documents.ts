import type {
  AvatarSlot,
  ConversationDocument,
  EventDocument,
  EventSearchIndex,
  FriendshipDocument,
  ItemKind,
  LimitedProfile,
  OwnershipDocument,
  MediaMimeType,
  ReportReason,
  UserDocument,
} from '@poppet/core';
import type { Timestamp } from 'firebase-admin/firestore';

export type StoredUser = UserDocument<Timestamp>;
export type StoredEvent = EventDocument<Timestamp> & { search?: EventSearchIndex | null };
export type StoredFriendship = FriendshipDocument<Timestamp>;
export type StoredOwnership = OwnershipDocument<Timestamp>;

export interface StoredConversation extends ConversationDocument<Timestamp> {
  /** Unlike `closedReason`, this outlasts a reopening, so the pair is never matched again. */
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
}

export interface NameDocument {
  userId: string;
  searchName: string;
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
  createdAt: Timestamp;
}

export interface RateLimitDocument {
  userId: string;
  /** `yyyy-MM-dd` in UTC. */
  day: string;
  usedCount: number;
}
