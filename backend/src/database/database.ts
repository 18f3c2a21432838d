import type {
  CoinLedgerDocument,
  DailyActivityDocument,
  InviteDocument,
  MatchQueueDocument,
  NotificationDocument,
  SyncedDocument,
  TypingIndicatorDocument,
} from '@poppet/core';
import type { CollectionReference, Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import type {
  AbuseReportDocument,
  CatalogDocument,
  InviteLinkDocument,
  PictureChunkDocument,
  MediaFileDocument,
  NameDocument,
  RateLimitDocument,
  StoredConversation,
  StoredEvent,
  StoredFriendship,
  StoredOwnership,
  StoredUser,
  MigrationDocument,
  RetainedEventDocument,
  EmailRecordDocument,
  PairHistoryDocument,
  StoredBlock,
} from './documents';

export type Database = ReturnType<typeof createDatabase>;

/** Returns a typed reference to every collection. */
export function createDatabase(firestore: Firestore) {
  const getCollection = <Data>(path: string) =>
    firestore.collection(path) as CollectionReference<Data>;

  return {
    firestore,
    users: getCollection<StoredUser>('users'),
    names: getCollection<NameDocument>('names'),
    nameSkeletons: getCollection<NameDocument>('nameSkeletons'),
    catalog: getCollection<CatalogDocument>('catalog'),
    ownership: getCollection<StoredOwnership>('ownership'),
    coinLedger: getCollection<CoinLedgerDocument<Timestamp>>('coinLedger'),
    dailyActivity: getCollection<DailyActivityDocument>('dailyActivity'),
    invites: getCollection<InviteDocument<Timestamp>>('invites'),
    inviteLinks: getCollection<InviteLinkDocument>('inviteLinks'),
    pictureChunks: getCollection<PictureChunkDocument>('pictureChunks'),
    matchQueue: getCollection<MatchQueueDocument<Timestamp>>('matchQueue'),
    friendships: getCollection<StoredFriendship>('friendships'),
    conversations: getCollection<StoredConversation>('conversations'),
    userBlocks: getCollection<StoredBlock>('userBlocks'),
    pairHistories: getCollection<PairHistoryDocument>('pairHistories'),
    emailRecords: getCollection<EmailRecordDocument>('emailRecords'),
    pushTokenOwners: getCollection<{ userId: string }>('pushTokenOwners'),
    mediaFiles: getCollection<MediaFileDocument>('mediaFiles'),
    abuseReports: getCollection<AbuseReportDocument>('abuseReports'),
    retainedEvents: getCollection<RetainedEventDocument>('retainedEvents'),
    migrations: getCollection<MigrationDocument>('migrations'),
    rateLimits: getCollection<RateLimitDocument>('rateLimits'),
    allEvents: firestore.collectionGroup('events') as unknown as Query<StoredEvent>,
    allNotifications: firestore.collectionGroup('notifications'),

    getNotifications: (userId: string) =>
      getCollection<NotificationDocument<Timestamp>>(`users/${userId}/notifications`),
    getRemovedFriendships: (userId: string) =>
      getCollection<SyncedDocument<Timestamp>>(`users/${userId}/removedFriendships`),
    getEvents: (conversationId: string) =>
      getCollection<StoredEvent>(`conversations/${conversationId}/events`),
    getProcessedEvents: (conversationId: string) =>
      getCollection<{ expiresAt: Timestamp; canceledBy?: string }>(
        `conversations/${conversationId}/processedEvents`,
      ),
    getTypingIndicators: (conversationId: string) =>
      getCollection<TypingIndicatorDocument<Timestamp>>(
        `conversations/${conversationId}/typingIndicators`,
      ),
    getMediaChunks: (mediaId: string) =>
      getCollection<{ bytes: Buffer }>(`mediaFiles/${mediaId}/chunks`),
  };
}
