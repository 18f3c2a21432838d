import { DEFAULT_AVATAR, DEFAULT_PLACE_ID, getPairId } from '@poppet/core';

export const USER_ID = 'ann';
export const PARTNER_ID = 'theo';
export const CONVERSATION_ID = getPairId(USER_ID, PARTNER_ID);

/** The display name is the capitalized `userId`. */
export function buildProfile(userId = PARTNER_ID, fields = {}) {
  const displayName = userId[0].toUpperCase() + userId.slice(1);
  return { displayName, avatar: DEFAULT_AVATAR, mood: null, ...fields };
}

function buildPair(partnerId) {
  return {
    id: getPairId(USER_ID, partnerId),
    memberIds: [USER_ID, partnerId].sort(),
    memberProfiles: { [USER_ID]: buildProfile(USER_ID), [partnerId]: buildProfile(partnerId) },
  };
}

export function buildUser(fields = {}) {
  return {
    email: 'ann@example.com',
    displayName: 'Ann',
    avatar: { ...DEFAULT_AVATAR, updatedAt: 1 },
    mood: null,
    moodUpdatedAt: null,
    coins: 100,
    privateOnly: true,
    adultConfirmedAt: null,
    pushToken: null,
    pushPlatform: null,
    notificationSettings: { messages: true, friendRequests: true, matches: true },
    mutedConversationIds: [],
    timeZone: 'UTC',
    lastDailyRewardDay: '2027-01-09',
    rewardedInviteCount: 0,
    deletionStartedAt: null,
    createdAt: 1,
    lastActiveAt: 1,
    ...fields,
  };
}

export function buildConversation({ partnerId = PARTNER_ID, ...fields } = {}) {
  return {
    ...buildPair(partnerId),
    status: 'active',
    closedReason: null,
    isMatch: false,
    placeId: DEFAULT_PLACE_ID,
    night: false,
    lastEvent: null,
    lastEventAt: fields.lastEvent?.createdAt ?? 1,
    unread: {},
    lastReadAt: {},
    ...fields,
  };
}

export function buildFriendship({ partnerId = PARTNER_ID, ...fields } = {}) {
  const pair = buildPair(partnerId);
  return {
    ...pair,
    userA: pair.memberIds[0],
    userB: pair.memberIds[1],
    status: 'accepted',
    requestedBy: partnerId,
    createdAt: 1,
    respondedAt: null,
    ...fields,
  };
}

/** Defaults to a text from the partner. The default `clientId` is `event-{createdAt}`. */
export function buildEvent({ type = 'text', createdAt = 100, ...fields } = {}) {
  return {
    conversationId: CONVERSATION_ID,
    clientId: `event-${createdAt}`,
    senderId: PARTNER_ID,
    type,
    body: type === 'text' ? 'Hello' : null,
    itemId: null,
    giftTo: null,
    photoUrl: null,
    photoAspectRatio: null,
    night: false,
    createdAt,
    ...fields,
  };
}

export function buildOwnership({ itemId = 'gift_kitten', ...fields } = {}) {
  return {
    id: `${USER_ID}_${itemId}`,
    userId: USER_ID,
    itemId,
    quantity: 1,
    readyQuantity: 0,
    appliedClientIds: [],
    acquiredAt: 1,
    ...fields,
  };
}

export function buildBlock({ blockedId = PARTNER_ID } = {}) {
  return {
    id: `${USER_ID}_${blockedId}`,
    blockerId: USER_ID,
    blockedId,
    blockedProfile: buildProfile(blockedId),
    createdAt: 1,
  };
}

export function buildNotification({ actorId = PARTNER_ID, createdAt = 100, ...fields } = {}) {
  return {
    id: `notification-${createdAt}`,
    type: 'friend_request',
    actorId,
    actorProfile: buildProfile(actorId),
    itemId: null,
    target: { screen: 'friends' },
    readAt: null,
    createdAt,
    ...fields,
  };
}
