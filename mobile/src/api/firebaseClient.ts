import type {
  AppError,
  CoinLedgerDocument,
  ConversationDocument,
  DailyActivityDocument,
  EndpointName,
  EndpointRequest,
  EndpointResponse,
  EventDocument,
  EventKey,
  FriendshipDocument,
  MatchQueueDocument,
  NewEvent,
  NotificationDocument,
  NotificationSettings,
  OwnershipDocument,
  PrivacySettings,
  SyncedDocument,
  UserBlockDocument,
  UserDocument,
  InviteDocument,
} from '@poppet/core';

export const PAGE_SIZE = 30;

type Unsubscribe = () => void;

export interface AuthUser {
  userId: string;
  email: string;
  isEmailVerified: boolean;
}

export interface Credentials {
  email: string;
  password: string;
}

export interface AuthApi {
  /** The first call waits for a network request. `observeSignedInUserId` does not. */
  observeUser(listener: (user: AuthUser | null) => void): Unsubscribe;
  signUp(credentials: Credentials): Promise<AuthUser>;
  signIn(credentials: Credentials): Promise<AuthUser>;
  /** Also resolves if no account has the address. */
  sendPasswordReset(email: string): Promise<void>;
  /** Must precede `changeEmail`, `changePassword` and the `deleteAccount` endpoint. */
  reauthenticate(password: string): Promise<void>;
  /** Sends a link to `newEmail`. The address changes when the user opens that link. */
  changeEmail(newEmail: string): Promise<void>;
  changePassword(newPassword: string): Promise<void>;
  sendVerificationEmail(): Promise<void>;
  /** Reloads the address and its verification, which `observeUser` then reports. Signs a revoked session out. */
  refreshUser(): Promise<AuthUser>;
  getIdToken(): Promise<string>;
  signOut(): Promise<void>;
}

export type WithId<Document> = Document & { id: string };

export interface Observer<Value> {
  onNext(value: Value): void;
  /** The listener has stopped when this is called. */
  onError(error: AppError): void;
}

export interface CollectionUpdate<Document> {
  /**
   * `initial` is the first answer. The other two hold changes: `catch_up` those made while the
   * client was disconnected, and `live` those made just now.
   */
  kind: 'initial' | 'catch_up' | 'live';
  /** Whether `initial` holds only the changes after `syncedUntil`, instead of the whole result. */
  isPartial?: boolean;
  documents: WithId<Document>[];
  removedIds: string[];
}

/** At most PAGE_SIZE documents, newest first. */
export interface Page<Document> {
  documents: Document[];
  hasOlder: boolean;
}

/** The oldest document of the previous page. */
export interface PageCursor {
  id: string;
  createdAt: number;
}

/**
 * `denied` includes a duplicate `clientId`. The endpoint `resolveDeniedEvent` returns the cause.
 */
export type EventWriteResult = { status: 'created'; createdAt: number } | { status: 'denied' };

type ObserveUserData<Value> = (userId: string, observer: Observer<Value>) => Unsubscribe;

/** Reads only the documents whose `updatedAt` is after `syncedUntil`, or all if that is null. */
export type ObserveChanges<Document> = (
  userId: string,
  syncedUntil: number | null,
  observer: Observer<CollectionUpdate<Document>>,
) => Unsubscribe;

/** A listener reports nothing until the server has answered, so it never replaces saved data. */
export interface ListenerApi {
  observeUser: ObserveUserData<UserDocument | null>;
  observeMatchQueueEntry: ObserveUserData<MatchQueueDocument | null>;
  observeOwnership: ObserveChanges<OwnershipDocument>;
  observeFriendships: ObserveChanges<FriendshipDocument>;
  observeRemovedFriendships: ObserveChanges<SyncedDocument>;
  observeBlocks: ObserveUserData<CollectionUpdate<UserBlockDocument>>;
  observeConversations: ObserveChanges<ConversationDocument>;
  observeNotifications: ObserveUserData<CollectionUpdate<NotificationDocument>>;
  observeDailyActivity(
    userId: string,
    day: string,
    observer: Observer<DailyActivityDocument | null>,
  ): Unsubscribe;
  /** Reports the newest page, without the writes that the server has not committed. */
  observeLatestEvents(conversationId: string, observer: Observer<Page<EventDocument>>): Unsubscribe;
  /** Reports each event whose `updatedAt` is `since` or later, and then each further change. */
  observeChangedEvents(
    conversationId: string,
    since: number,
    observer: Observer<EventDocument[]>,
  ): Unsubscribe;
  observeEvent(eventKey: EventKey, observer: Observer<EventDocument | null>): Unsubscribe;
  /** Reports each typing write that `userId` makes while this client is connected. */
  observeTyping(conversationId: string, userId: string, observer: Observer<void>): Unsubscribe;
}

export interface QueryApi {
  getOlderEvents(conversationId: string, cursor: PageCursor): Promise<Page<EventDocument>>;
  /** Returns at most PAGE_SIZE events that follow `cursor`. */
  getNewerEvents(conversationId: string, cursor: PageCursor): Promise<EventDocument[]>;
  /** `older` starts with the events at `time`, and `newer` has the first ones after it. */
  getEventsAround(
    conversationId: string,
    time: number,
  ): Promise<{ older: Page<EventDocument>; newer: EventDocument[] }>;
  getEvent(eventKey: EventKey): Promise<EventDocument | null>;
  getPhotoEvents(conversationId: string, cursor?: PageCursor): Promise<Page<EventDocument>>;
  /** The server deletes an invite when it expires. */
  getInvites(userId: string): Promise<InviteDocument[]>;
  getCoinLedgerPage(userId: string, cursor?: PageCursor): Promise<Page<WithId<CoinLedgerDocument>>>;
}

export interface WriteApi {
  createEvent(event: NewEvent): Promise<EventWriteResult>;
  reportTyping(conversationId: string, userId: string): Promise<void>;
  setNotificationSetting(
    userId: string,
    name: keyof NotificationSettings,
    isEnabled: boolean,
  ): Promise<void>;
  setPrivacySetting(userId: string, name: keyof PrivacySettings, isShared: boolean): Promise<void>;
  markNotificationsRead(userId: string, notificationIds: string[]): Promise<void>;
}

/** Every promise settles within REQUEST_TIMEOUT_MS and rejects with an `AppError`. */
export interface FirebaseClient {
  /** Base URL of the HTTPS functions, without a trailing slash. */
  functionsUrl: string;
  auth: AuthApi;
  listeners: ListenerApi;
  queries: QueryApi;
  writes: WriteApi;
  callEndpoint<Name extends EndpointName>(
    name: Name,
    request: EndpointRequest<Name>,
  ): Promise<EndpointResponse<Name>>;
  /** Reopens Firestore's streams at once. The SDK's own backoff can exceed a minute. */
  reconnect(): Promise<void>;
}
