import type { SyncedDocument } from './syncedDocument';
import type { LimitedProfile } from './user';

/** `friendships/{pairId}` */
export interface FriendshipDocument<Time = number> extends SyncedDocument<Time> {
  userA: string;
  userB: string;
  memberIds: [string, string];
  memberProfiles: Record<string, LimitedProfile>;
  status: 'pending' | 'accepted' | 'declined';
  requestedBy: string;
  /** An invitee who has not accepted. Their entry in `memberProfiles` shows the invited address. */
  hiddenMemberId?: string;
  createdAt: Time;
  respondedAt: Time | null;
}

/** `userBlocks/{blockerId}_{blockedId}` */
export interface UserBlockDocument<Time = number> {
  blockerId: string;
  blockedId: string;
  blockedProfile: LimitedProfile;
  createdAt: Time;
}

/** `matchQueue/{userId}` */
export type MatchQueueDocument<Time = number> = {
  userId: string;
  requestId: string;
  enqueuedAt: Time;
} & ({ status: 'waiting' } | { status: 'matched'; conversationId: string });

export const INVITE_CHANNELS = ['email', 'contacts', 'facebook'] as const;
export type InviteChannel = (typeof INVITE_CHANNELS)[number];

/** `invites/{id}` */
export interface InviteDocument<Time = number> {
  inviterId: string;
  channel: InviteChannel;
  /** A normalized e-mail address. Empty for the `facebook` channel. */
  target: string;
  /** The lower-case name in the invite, which still names the inviter after a rename. */
  inviterName: string;
  joinedUserId: string | null;
  createdAt: Time;
}
