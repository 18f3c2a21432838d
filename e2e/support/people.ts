import { randomUUID } from 'node:crypto';
import { createFriendship } from './accounts';
import { getButton, openTab } from './controls';
import { adminFirestore, callEndpoint } from './emulators';
import { buyItem } from './store';

/** The row that opens the profile of `user`. */
export function getUserRow(page, user) {
  return getButton(page, new RegExp(`^${user.displayName}(,|$)`));
}

export async function openInvite(page) {
  await openTab(page, 'Friends');
  await getButton(page, /^Invite friends/).click();
}

export async function openSetting(page, title) {
  await openTab(page, 'Settings');
  await getButton(page, new RegExp(`^${title}(,|$)`)).click();
}

export function allowMatching(account) {
  return callEndpoint(account, 'setPrivateOnly', { privateOnly: false });
}

/** Creates a match chat without the match queue, which all tests share, and returns its id. */
export async function createMatch(firstAccount, secondAccount) {
  const conversationId = await createFriendship(firstAccount, secondAccount);
  await adminFirestore.doc(`friendships/${conversationId}`).delete();
  await adminFirestore.doc(`conversations/${conversationId}`).update({ isMatch: true });
  return conversationId;
}

export async function sendKitten(conversationId, sender, recipient) {
  const itemId = 'gift_kitten';
  await buyItem(sender, itemId);
  await callEndpoint(sender, 'sendGift', {
    conversationId,
    clientId: randomUUID(),
    itemId,
    giftTo: recipient.userId,
  });
}
