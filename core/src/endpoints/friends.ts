import type { InviteChannel } from '../documents/people';
import type { LimitedProfile } from '../documents/user';
import type { Endpoint, UserReference } from './endpoint';

export interface FoundUser extends LimitedProfile {
  userId: string;
}

export interface FriendEndpoints {
  searchUsers: Endpoint<{ searchText: string }, { users: FoundUser[] }>;
  findContacts: Endpoint<{ emails: string[] }, { users: (FoundUser & { email: string })[] }>;
  getFriendProfile: Endpoint<UserReference, { lastActiveAt: number; friendsSince: number }>;
  sendFriendRequest: Endpoint<UserReference, { status: 'pending' | 'accepted' }>;
  cancelFriendRequest: Endpoint<UserReference>;
  acceptFriendRequest: Endpoint<UserReference>;
  declineFriendRequest: Endpoint<UserReference>;
  removeFriend: Endpoint<UserReference>;
  sendInvite: Endpoint<{ channel: InviteChannel; target: string }>;
}
