import type { Avatar } from './documents/avatar';
import type { EventKey } from './documents/event';
import type { InviteChannel, ReportReason } from './documents/people';
import type { LimitedProfile, PushPlatform } from './documents/user';
import type { ErrorCode } from './errors';

/** Part of the address of every function, so installed apps depend on it. */
export const FUNCTIONS_REGION = 'us-central1';

type Empty = Record<string, never>;

interface Endpoint<Request, Response = null> {
  request: Request;
  response: Response;
}

interface UserReference {
  userId: string;
}

export interface EventReceipt {
  createdAt: number;
}

export interface FoundUser extends LimitedProfile {
  userId: string;
}

export type AccountStatus = 'active' | 'disabled' | 'deleted';

/** A failure in the app. It leaves out the error's message, which can quote a user's data. */
export interface ErrorReport {
  operation: string;
  errorName: string;
  errorCode: ErrorCode;
  /** `functionName:line:column` of each stack frame, innermost first. */
  stackFrames: string[];
}

/** The callable functions. A failure carries `{ code: ErrorCode }` in `details`. */
export interface Endpoints {
  checkDisplayName: Endpoint<{ displayName: string }, { isAvailable: boolean }>;
  createProfile: Endpoint<{ displayName: string; timeZone: string; inviterName?: string }>;
  updateDisplayName: Endpoint<{ displayName: string }>;
  saveAvatar: Endpoint<{ avatar: Avatar }>;
  setMood: Endpoint<{ itemId: string | null }>;
  setPrivateOnly: Endpoint<{ privateOnly: boolean }>;
  registerPushToken: Endpoint<{ token: string; platform: PushPlatform }>;
  unregisterPushToken: Endpoint<{ token: string }>;
  /** Works signed out: the token, which only its device and `userId` know, is the credential. */
  releasePushToken: Endpoint<UserReference & { token: string }>;
  /** Removes a read chat's notification from the caller's phones. */
  clearNotification: Endpoint<{ conversationId: string; readUntil: number }>;
  /** Applies a change of address or password, which happens in Auth, to the user document. */
  syncAccount: Endpoint<Empty>;
  /** Works signed out, so that a phone whose session has ended can tell why. */
  getAccountStatus: Endpoint<UserReference, { status: AccountStatus }>;
  /** Works signed out. */
  reportError: Endpoint<ErrorReport>;
  deleteAccount: Endpoint<Empty>;

  searchUsers: Endpoint<{ searchText: string }, { users: FoundUser[] }>;
  findContacts: Endpoint<{ emails: string[] }, { users: (FoundUser & { email: string })[] }>;
  getFriendProfile: Endpoint<UserReference, { lastActiveAt: number; friendsSince: number }>;
  sendFriendRequest: Endpoint<UserReference, { status: 'pending' | 'accepted' }>;
  cancelFriendRequest: Endpoint<UserReference>;
  acceptFriendRequest: Endpoint<UserReference>;
  declineFriendRequest: Endpoint<UserReference>;
  removeFriend: Endpoint<UserReference>;
  blockUser: Endpoint<UserReference>;
  unblockUser: Endpoint<UserReference>;
  reportUser: Endpoint<UserReference & { reason: ReportReason }>;
  sendInvite: Endpoint<{ channel: InviteChannel; target: string }>;

  markConversationRead: Endpoint<{ conversationId: string; lastReadEventId: string }>;
  /** `moodItemId` is the `itemId` of a mood event. */
  resolveDeniedEvent: Endpoint<EventKey & { moodItemId?: string | null }, EventReceipt>;
  deleteEvent: Endpoint<EventKey>;

  purchase: Endpoint<{ itemId: string; requestId: string }, { coins: number }>;
  sendGift: Endpoint<EventKey & { itemId: string; giftTo: string }, EventReceipt>;
  consumeGift: Endpoint<EventKey & { itemId: string }, EventReceipt>;
  dailyLogin: Endpoint<
    { timeZone: string },
    { awardedCoins: number; day: string; nextRewardAt: number }
  >;

  joinMatchQueue: Endpoint<{ requestId: string }>;
  leaveMatchQueue: Endpoint<Empty>;
  leaveMatch: Endpoint<{ conversationId: string }>;
}

export type EndpointName = keyof Endpoints;
export type EndpointRequest<Name extends EndpointName> = Endpoints[Name]['request'];
export type EndpointResponse<Name extends EndpointName> = Endpoints[Name]['response'];

/**
 * Names of the HTTPS functions for photos and voice messages. Writes need `Authorization: Bearer <ID token>`, and a
 * failure responds with `{ code: ErrorCode }`.
 *
 * - `POST /uploadMedia` with the bytes as the body responds with `{ mediaId }`.
 * - `GET /media/{mediaId}` responds with the bytes.
 * - `DELETE /media/{mediaId}` removes a file that the caller uploaded.
 */
export const MEDIA_FUNCTION_NAMES = { upload: 'uploadMedia', resource: 'media' } as const;

export const MEDIA_ID_PATTERN = /^[0-9a-f]{32}$/;

export type PhotoMimeType = 'image/jpeg' | 'image/png';

/** AAC in an MPEG-4 container. */
export const VOICE_MIME_TYPE = 'audio/mp4';

export type MediaMimeType = PhotoMimeType | typeof VOICE_MIME_TYPE;
