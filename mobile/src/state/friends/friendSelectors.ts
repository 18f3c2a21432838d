import {
  DELETED_USER_PROFILE,
  getPairId,
  getPartnerId,
  type FriendshipDocument,
  type LimitedProfile,
  DECLINED_REQUEST_COOLDOWN_DAYS,
} from '@poppet/core';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { milliseconds } from 'date-fns/milliseconds';
import type { WithId } from '../../api/firebaseClient';
import { selectUserId } from '../session/sessionSlice';
import type { RootState } from '../store';
import { createListSelector } from '../sync/createListSelector';
import { selectBlockedUserIds } from './blockSelectors';
import { friendshipsSlice } from './friendSlices';

/** The other member of a friendship or of a friend request. */
export interface Person {
  userId: string;
  profile: LimitedProfile;
  /** The conversation exists once the two are friends or were matched. */
  conversationId: string;
  requestedAt: number;
}

/** `cooldown` follows a declined request, which its sender cannot repeat yet. */
export type Relationship =
  'none' | 'cooldown' | 'friend' | 'incoming_request' | 'sent_request' | 'blocked';

const nameCollator = new Intl.Collator();

function getRelationship(friendship: FriendshipDocument | undefined, userId: string): Relationship {
  if (friendship?.status === 'accepted') return 'friend';
  if (friendship?.status === 'declined' && friendship.requestedBy === userId) {
    const cooldownMs = milliseconds({ days: DECLINED_REQUEST_COOLDOWN_DAYS });
    return Date.now() < (friendship.respondedAt ?? 0) + cooldownMs ? 'cooldown' : 'none';
  }
  if (friendship?.status !== 'pending') return 'none';
  return friendship.requestedBy === userId ? 'sent_request' : 'incoming_request';
}

export function selectRelationship(state: RootState, otherUserId: string): Relationship {
  if (selectBlockedUserIds(state).has(otherUserId)) return 'blocked';
  const userId = selectUserId(state);
  return getRelationship(state.friendships.entities[getPairId(userId, otherUserId)], userId);
}

const toPerson = weakMapMemoize(
  (friendship: WithId<FriendshipDocument>, profile: LimitedProfile, userId: string): Person => ({
    userId,
    profile,
    conversationId: friendship.id,
    requestedAt: friendship.createdAt,
  }),
);

function createPeopleSelector(
  relationship: Relationship,
  compare: (first: Person, second: Person) => number,
) {
  const selectUnsortedPeople = createListSelector(
    [
      (state: RootState) => state.conversations.entities,
      (state: RootState) => friendshipsSlice.selectAll(state),
      selectBlockedUserIds,
      selectUserId,
    ],
    (conversations, friendships, blockedUserIds, userId) =>
      friendships.flatMap(friendship => {
        const partnerId = getPartnerId(friendship.memberIds, userId);
        if (getRelationship(friendship, userId) !== relationship) return [];
        if (blockedUserIds.has(partnerId)) return [];

        // The server keeps the profile current only in an active conversation.
        const conversation = conversations[friendship.id];
        const { memberProfiles } = conversation?.status === 'active' ? conversation : friendship;
        return toPerson(friendship, memberProfiles[partnerId] ?? DELETED_USER_PROFILE, partnerId);
      }),
  );
  return createSelector([selectUnsortedPeople], people => [...people].sort(compare));
}

const compareNames = (first: Person, second: Person) =>
  nameCollator.compare(first.profile.displayName, second.profile.displayName);
const compareNewestFirst = (first: Person, second: Person) =>
  second.requestedAt - first.requestedAt;

export const selectFriends = createPeopleSelector('friend', compareNames);
export const selectIncomingRequests = createPeopleSelector('incoming_request', compareNewestFirst);
export const selectSentRequests = createPeopleSelector('sent_request', compareNewestFirst);
