import { test } from '@playwright/test';
import { randomInt } from 'node:crypto';
import { getPairId } from '@poppet/core';
import { SAMPLE_AVATARS } from '@poppet/dev/sampleAvatars';
import { adminAuth, adminFirestore, callEndpoint, getIdToken } from './emulators';

/** Returns sign-up values that no other test uses. The display name starts with `firstName`. */
export function createIdentity(firstName) {
  const suffix = randomInt(100_000, 1_000_000);
  return {
    displayName: `${firstName} ${suffix}`,
    email: `${firstName.toLowerCase()}${suffix}@example.test`,
    password: 'correct horse',
  };
}

/** Creates a verified account. `avatar: null` stops before Avatar Setup. */
export async function createAccount(
  firstName,
  { avatar = SAMPLE_AVATARS[firstName.toLowerCase()] ?? SAMPLE_AVATARS.ruby } = {},
) {
  const identity = createIdentity(firstName);
  const { uid } = await adminAuth.createUser({
    email: identity.email,
    password: identity.password,
    emailVerified: true,
  });
  const account = { ...identity, userId: uid, idToken: await getIdToken(identity) };
  const timeZone =
    test.info().project.use.timezoneId ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  await callEndpoint(account, 'createProfile', { displayName: account.displayName, timeZone });
  if (avatar) await callEndpoint(account, 'saveAvatar', { avatar });
  return account;
}

export function getUserRef(account) {
  return adminFirestore.doc(`users/${account.userId}`);
}

/** Returns the id of the new conversation. */
export async function createFriendship(requester, recipient) {
  await callEndpoint(requester, 'sendFriendRequest', { userId: recipient.userId });
  await callEndpoint(recipient, 'acceptFriendRequest', { userId: requester.userId });
  return getPairId(requester.userId, recipient.userId);
}

export async function createFriends() {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  return { ruby, theo, conversationId: await createFriendship(ruby, theo) };
}
