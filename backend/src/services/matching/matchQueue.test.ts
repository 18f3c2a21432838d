import { createUser, updateUser } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { advanceTime, context, getSentPushes } from '../../testing/testContext';
import { removeFriend } from '../friendships/friends';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
} from '../friendships/pendingRequests';
import { sendFriendRequest } from '../friendships/sendFriendRequest';
import { blockUser } from '../safety/blocks';
import { expireMatchQueue, joinMatchQueue, leaveMatchQueue } from './matchQueue';

function createPublicUsers(...userIds) {
  return Promise.all(userIds.map(userId => createUser(userId, { privateOnly: false })));
}

async function joinInOrder(...userIds) {
  for (const userId of userIds) {
    advanceTime({ seconds: 1 });
    await joinMatchQueue(context, userId, { requestId: 'request-1' });
  }
}

/** Maps each queued user to their conversation id, or to `waiting`. */
const requestBob = () => sendFriendRequest(context, 'ann', { userId: 'bob' });

async function getQueue() {
  const entries = await getDocuments('matchQueue');
  return Object.fromEntries(
    entries.map(entry => [entry.userId, entry.conversationId ?? entry.status]),
  );
}

beforeEach(() => createPublicUsers('ann', 'bob', 'cat'));

it('opens a match conversation for two queued users', async () => {
  await joinInOrder('ann', 'bob');

  expect(await getQueue()).toEqual({ ann: 'ann_bob', bob: 'ann_bob' });
  expect(await getDocument('conversations/ann_bob')).toMatchObject({
    isMatch: true,
    status: 'active',
  });
});

it('pushes the match to each user whose toggle is on', async () => {
  await updateUser('bob', { 'notificationSettings.matches': false });

  await joinInOrder('ann', 'bob');

  expect(getSentPushes()).toMatchObject([
    { token: 'ann-token', title: 'Bob', target: { screen: 'chat', conversationId: 'ann_bob' } },
  ]);
});

it('refuses a user in private mode', async () => {
  await updateUser('ann', { privateOnly: true });

  await expect(joinInOrder('ann')).rejects.toMatchObject({ code: 'private_mode_enabled' });
});

it('does not match a repeated request again', async () => {
  await joinInOrder('ann', 'bob', 'cat', 'ann');

  expect(await getQueue()).toEqual({ ann: 'ann_bob', bob: 'ann_bob', cat: 'waiting' });
});

it.each([
  ['are friends', () => context.database.friendships.doc('ann_bob').set({ status: 'accepted' })],
  [
    'have an open chat',
    () => context.database.conversations.doc('ann_bob').set({ status: 'active' }),
  ],
  [
    'were friends',
    async () => {
      await requestBob();
      await acceptFriendRequest(context, 'bob', { userId: 'ann' });
      await removeFriend(context, 'ann', { userId: 'bob' });
    },
  ],
  [
    'had a declined request, which a canceled one replaced',
    async () => {
      await requestBob();
      await declineFriendRequest(context, 'bob', { userId: 'ann' });
      await sendFriendRequest(context, 'bob', { userId: 'ann' });
      await cancelFriendRequest(context, 'bob', { userId: 'ann' });
    },
  ],
  ['have a block by the first', () => blockUser(context, 'ann', { userId: 'bob' })],
  ['have a block by the second', () => blockUser(context, 'bob', { userId: 'ann' })],
])(
  'pairs the next user with the oldest entry when the first two %s',
  async (_description, arrange) => {
    await arrange();

    await joinInOrder('ann', 'bob', 'cat');

    expect(await getQueue()).toEqual({ ann: 'ann_cat', bob: 'waiting', cat: 'ann_cat' });
  },
);

it('ignores an entry that is 60 seconds old', async () => {
  await joinInOrder('ann');
  advanceTime({ seconds: 59 });

  await joinInOrder('bob');

  expect(await getQueue()).toEqual({ ann: 'waiting', bob: 'waiting' });
});

it('does not match a user who left the queue', async () => {
  await joinInOrder('ann');
  await leaveMatchQueue(context, 'ann');

  await joinInOrder('bob');

  expect(await getQueue()).toEqual({ bob: 'waiting' });
});

it('deletes only expired entries on schedule', async () => {
  await joinInOrder('ann');
  advanceTime({ seconds: 60 });
  await joinInOrder('bob');

  await expireMatchQueue(context);

  expect(await getQueue()).toEqual({ bob: 'waiting' });
});

it('makes 25 pairs from 50 concurrent joins, with nobody paired twice', async () => {
  const userIds = Array.from({ length: 50 }, (_, index) => `user${index}`);
  await createPublicUsers(...userIds);

  await Promise.all(
    userIds.map(userId => joinMatchQueue(context, userId, { requestId: 'request-1' })),
  );

  const conversations = await getDocuments('conversations');
  expect(conversations).toHaveLength(25);
  expect(conversations.flatMap(({ memberIds }) => memberIds).sort()).toEqual(userIds.sort());
});
