import { deleteAccount } from '../services/accounts/deleteAccount';
import { purchaseItem } from '../services/coins/purchaseItem';
import { markConversationRead } from '../services/conversations/markConversationRead';
import { removeFriend } from '../services/friendships/friends';
import { cancelFriendRequest, declineFriendRequest } from '../services/friendships/pendingRequests';
import { sendFriendRequest } from '../services/friendships/sendFriendRequest';
import { copyProfileToPartner } from '../services/profiles/profileCopies';
import { blockUser, unblockUser } from '../services/safety/blocks';
import { createFriends, createUser, sendEvent, updateUser } from '../testing/fixtures';
import { getAllDocuments } from '../testing/storedData';
import { context } from '../testing/testContext';

const SYNCED_PATH = /^(conversations|friendships|ownership)\/[^/]+$/;

async function renameAnn() {
  await updateUser('ann', { displayName: 'Annie' });
  await copyProfileToPartner(context.database, 'ann', 'bob');
}

async function renameDuringBlock() {
  await blockUser(context, 'ann', { userId: 'bob' });
  await updateUser('ann', { displayName: 'Annie' });
  await unblockUser(context, 'ann', { userId: 'bob' });
}

/** Returns the paths whose change an app that reads only newer documents would miss. */
function findMissedChanges(before, after) {
  const paths = [...new Set([...Object.keys(before), ...Object.keys(after)])];
  return paths.filter(path => {
    if (!SYNCED_PATH.test(path) || JSON.stringify(before[path]) === JSON.stringify(after[path]))
      return false;
    const record =
      after[path] ?? after[path.replace('friendships', 'users/ann/removedFriendships')];
    return (record?.updatedAt?.toMillis() ?? 0) <= (before[path]?.updatedAt.toMillis() ?? 0);
  });
}

it.each([
  ['an event', () => sendEvent({ clientId: 'event-2' })],
  [
    'a read mark',
    () =>
      markConversationRead(context, 'bob', {
        conversationId: 'ann_bob',
        lastReadEventId: 'event-1',
      }),
  ],
  ['a rename', renameAnn],
  ['an unblock', renameDuringBlock],
  [
    'a purchase',
    () => purchaseItem(context, 'ann', { itemId: 'gift_kitten', requestId: 'request-1' }),
  ],
  ['a declined request', () => declineFriendRequest(context, 'ann', { userId: 'cat' })],
  ['a canceled request', () => cancelFriendRequest(context, 'cat', { userId: 'ann' })],
  ['a removed friend', () => removeFriend(context, 'bob', { userId: 'ann' })],
  [
    'a deleted account',
    () => deleteAccount(context, 'bob', { signedInAtMs: context.getTime().toMillis() }),
  ],
])("shows %s to Ann's app, which reads only newer documents", async (_description, applyChange) => {
  await Promise.all([createFriends('ann', 'bob'), createUser('cat')]);
  await Promise.all([sendFriendRequest(context, 'cat', { userId: 'ann' }), sendEvent()]);
  const before = await getAllDocuments();

  await applyChange();

  expect(findMissedChanges(before, await getAllDocuments())).toEqual([]);
});
