import { DEFAULT_AVATAR } from '@poppet/core';
import { createFriends, updateUser } from '../../testing/fixtures';
import { getDocument, getDocuments } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { removeFriend } from '../friendships/friends';
import { acceptFriendRequest } from '../friendships/pendingRequests';
import { sendFriendRequest } from '../friendships/sendFriendRequest';
import { blockUser, unblockUser } from '../safety/blocks';
import { propagateProfileChange } from './profileCopies';

async function changeAnn(changes) {
  const before = await getDocument('users/ann');
  await updateUser('ann', changes);
  return { before, after: await getDocument('users/ann') };
}

async function changeAnnAndRunTrigger(changes) {
  await propagateProfileChange(context, 'ann', await changeAnn(changes));
}

async function getProfileCopy(path) {
  return (await getDocument(path)).memberProfiles.ann;
}

beforeEach(() => createFriends('ann', 'bob', 'cat'));

it('copies a mood to every active conversation', async () => {
  await changeAnnAndRunTrigger({ mood: 'mood_happy' });

  const conversations = await getDocuments('conversations');
  expect(conversations.map(({ memberProfiles }) => memberProfiles.ann.mood)).toEqual([
    'mood_happy',
    'mood_happy',
  ]);
});

it.each(['conversations/ann_bob', 'friendships/ann_bob'])(
  'copies only the limited profile to %s',
  async path => {
    await changeAnnAndRunTrigger({
      displayName: 'Annie',
      avatar: { ...DEFAULT_AVATAR, updatedAt: context.getTime() },
    });

    expect(await getProfileCopy(path)).toEqual({
      displayName: 'Annie',
      avatar: DEFAULT_AVATAR,
      mood: null,
    });
  },
);

it('adds the first avatar to existing notifications', async () => {
  await changeAnnAndRunTrigger({ avatar: DEFAULT_AVATAR });

  expect(await getDocuments('users/bob/notifications')).toMatchObject([
    { actorProfile: { avatar: DEFAULT_AVATAR } },
  ]);
});

it('keeps the newest profile when triggers arrive out of order', async () => {
  const olderChange = await changeAnn({ mood: 'mood_happy' });
  await changeAnnAndRunTrigger({ mood: 'mood_unhappy' });

  await propagateProfileChange(context, 'ann', olderChange);

  expect(await getProfileCopy('conversations/ann_bob')).toMatchObject({ mood: 'mood_unhappy' });
});

it('writes nothing when an earlier trigger has copied the newest mood', async () => {
  const olderChange = await changeAnn({ mood: 'mood_happy' });
  const newerChange = await changeAnn({ mood: 'mood_unhappy' });
  await propagateProfileChange(context, 'ann', olderChange);
  const createBatch = jest.spyOn(context.database.firestore, 'batch');

  await propagateProfileChange(context, 'ann', newerChange);

  expect(createBatch).not.toHaveBeenCalled();
});

it('leaves a read-only conversation unchanged', async () => {
  await removeFriend(context, 'ann', { userId: 'bob' });

  await changeAnnAndRunTrigger({ mood: 'mood_happy' });

  expect(await getProfileCopy('conversations/ann_bob')).toMatchObject({ mood: null });
});

it.each(['conversations/ann_bob', 'friendships/ann_bob'])(
  'hides a change from a blocked user in %s',
  async path => {
    await blockUser(context, 'ann', { userId: 'bob' });

    await changeAnnAndRunTrigger({ displayName: 'Annie' });

    expect(await getProfileCopy(path)).toMatchObject({ displayName: 'Ann' });
  },
);

it('copies the hidden changes on unblocking', async () => {
  await blockUser(context, 'ann', { userId: 'bob' });
  await changeAnnAndRunTrigger({ displayName: 'Annie' });

  await unblockUser(context, 'ann', { userId: 'bob' });

  expect(await getProfileCopy('conversations/ann_bob')).toMatchObject({ displayName: 'Annie' });
});

it("renames the user in a friend's notifications only", async () => {
  await createFriends('dan');
  await sendFriendRequest(context, 'ann', { userId: 'dan' });
  await blockUser(context, 'ann', { userId: 'cat' });
  await acceptFriendRequest(context, 'dan', { userId: 'ann' });
  await removeFriend(context, 'dan', { userId: 'ann' });

  await changeAnnAndRunTrigger({ displayName: 'Annie' });

  const notifications = await Promise.all(
    ['bob', 'cat', 'dan'].map(userId =>
      getDocument(`users/${userId}/notifications/friend_request_ann`),
    ),
  );
  expect(notifications.map(({ actorProfile }) => actorProfile.displayName)).toEqual([
    'Annie',
    'Ann',
    'Ann',
  ]);
});
