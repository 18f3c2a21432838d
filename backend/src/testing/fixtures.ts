import { EMPTY_EVENT_CONTENT, getPairId } from '@poppet/core';
import { createProfile } from '../services/accounts/createProfile';
import { deleteAccount } from '../services/accounts/deleteAccount';
import { processEvent } from '../services/conversations/processEvent';
import { acceptFriendRequest } from '../services/friendships/pendingRequests';
import { sendFriendRequest } from '../services/friendships/sendFriendRequest';
import { joinMatchQueue } from '../services/matching/matchQueue';
import { uploadMedia } from '../services/media/uploadMedia';
import { updateDisplayName } from '../services/profiles/displayNames';
import { propagateProfileChange } from '../services/profiles/profileCopies';
import { getDocument } from './storedData';
import { advanceTime, context } from './testContext';

/** One white pixel. */
export const JPEG_BYTES = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/wAALCAABAAEBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAACP/EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AVL//2Q==',
  'base64',
);

export function createAuthUser(userId, overrides = {}) {
  const email = `${userId}@example.com`;
  return context.auth.createUser({ uid: userId, email, emailVerified: true, ...overrides });
}

/** The user `ann` has the name Ann, the address ann@example.com and the push token ann-token. */
export async function createUser(userId, overrides = {}) {
  const displayName = userId[0].toUpperCase() + userId.slice(1);
  await createAuthUser(userId);
  await createProfile(context, userId, { displayName, timeZone: 'UTC' });
  await updateUser(userId, { pushToken: `${userId}-token`, pushPlatform: 'ios', ...overrides });
}

export function updateUser(userId, changes) {
  return context.database.users.doc(userId).update(changes);
}

/** Creates the users, and makes the first a friend of each of the others. */
export async function createFriends(userId, ...friendIds) {
  await createUser(userId);
  for (const friendId of friendIds) {
    await createUser(friendId);
    await sendFriendRequest(context, userId, { userId: friendId });
    await acceptFriendRequest(context, friendId, { userId });
  }
  context.pushSender.sendPush.mockClear();
}

export async function createMatch(firstUserId, secondUserId) {
  for (const userId of [firstUserId, secondUserId]) {
    await createUser(userId, { privateOnly: false });
    await joinMatchQueue(context, userId, { requestId: 'first-match' });
  }
  await context.database.firestore.recursiveDelete(context.database.matchQueue);
  context.pushSender.sendPush.mockClear();
}

/** Stores an event as the app does, one second after the previous one. Runs no trigger. */
export async function storeEvent(overrides = {}) {
  advanceTime({ seconds: 1 });
  const { type = 'text' } = overrides;
  const event = {
    ...EMPTY_EVENT_CONTENT,
    type,
    body: type === 'text' ? 'hello' : null,
    conversationId: getPairId('ann', 'bob'),
    senderId: 'ann',
    clientId: 'event-1',
    night: type === 'place' ? null : false,
    createdAt: context.getTime(),
    ...overrides,
  };
  await context.database.getEvents(event.conversationId).doc(event.clientId).create(event);
  return event;
}

/** Stores an event and runs its trigger. */
export async function sendEvent(overrides = {}) {
  const event = await storeEvent(overrides);
  await processEvent(context, event);
  return event;
}

export function setQuotaUsage(userId, quotaName, usedCount) {
  const quotaRef = context.database.rateLimits.doc(`${userId}_${quotaName}`);
  return quotaRef.set({ userId, day: '2025-03-10', usedCount });
}

/** Uploads and sends a photo, and returns its media id. */
export async function sendPhoto(overrides = {}) {
  const { mediaId } = await uploadMedia(context, overrides.senderId ?? 'ann', JPEG_BYTES);
  await sendEvent({
    type: 'photo',
    photoUrl: `https://poppet.test/media/${mediaId}`,
    ...overrides,
  });
  return mediaId;
}

/** Renames the user and runs the trigger. */
export async function renameUser(userId, displayName) {
  const before = await getDocument(`users/${userId}`);
  await updateDisplayName(context, userId, { displayName });
  await propagateProfileChange(context, userId, {
    before,
    after: await getDocument(`users/${userId}`),
  });
}

export function deleteUser(userId, request = {}) {
  return deleteAccount(context, userId, { ...request, signedInAtMs: context.getTime().toMillis() });
}
