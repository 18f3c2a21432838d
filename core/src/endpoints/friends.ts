import type { InviteChannel } from '../documents/people';
import type { LimitedProfile } from '../documents/user';
import type { Endpoint, UserReference } from './endpoint';

export interface FoundUser extends LimitedProfile {
  userId: string;
}

/** The gifts that one friend gave to the other. */
export interface GiftHistory {
  totalCount: number;
  /** The item id of each of the latest gifts, newest first. */
  latestItemIds: string[];
}

interface FriendProfile {
  /** Null if the friend does not share it. */
  lastActiveAt: number | null;
  friendsSince: number;
  sentGifts: GiftHistory;
  receivedGifts: GiftHistory;
}

/**
 * `pending` and `accepted` are the result of the friend request that a member gets instead of an
 * e-mail. `not_sent` gives no reason, so that it reveals nothing about the address.
 */
export type InviteStatus = 'sent' | 'not_sent' | 'pending' | 'accepted';

export interface FriendEndpoints {
  searchUsers: Endpoint<{ searchText: string }, { users: FoundUser[] }>;
  findContacts: Endpoint<{ emails: string[] }, { users: (FoundUser & { email: string })[] }>;
  getFriendProfile: Endpoint<UserReference, FriendProfile>;
  sendFriendRequest: Endpoint<UserReference, { status: 'pending' | 'accepted' }>;
  cancelFriendRequest: Endpoint<UserReference>;
  acceptFriendRequest: Endpoint<UserReference>;
  declineFriendRequest: Endpoint<UserReference>;
  removeFriend: Endpoint<UserReference>;
  sendInvite: Endpoint<{ channel: InviteChannel; target: string }, { status: InviteStatus }>;
}
