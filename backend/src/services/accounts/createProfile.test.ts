import {
  createAuthUser,
  createUser,
  updateUser,
  deleteUser,
  renameUser,
} from '../../testing/fixtures';
import {
  getAllDocuments,
  getCoinBalance,
  getDocument,
  getDocuments,
  getLedgerSum,
  getReadableText,
} from '../../testing/storedData';
import { advanceTime, context, getSentPushes } from '../../testing/testContext';
import {
  acceptFriendRequest,
  cancelFriendRequest,
  declineFriendRequest,
} from '../friendships/pendingRequests';
import { sendFriendRequest } from '../friendships/sendFriendRequest';
import { sendInvite } from '../invites/sendInvite';
import { blockUser } from '../safety/blocks';
import { createProfile } from './createProfile';

function signUpAnn(request = {}) {
  return createProfile(context, 'ann', { displayName: 'Ann', timeZone: 'UTC', ...request });
}

beforeEach(() => createAuthUser('ann'));

describe('a new profile', () => {
  it('is private, has no avatar and has 100 coins', async () => {
    await signUpAnn({ displayName: '  Ann   O’Neil ' });

    expect(await getDocument('users/ann')).toMatchObject({
      displayName: "Ann O'Neil",
      email: 'ann@example.com',
      avatar: null,
      privateOnly: true,
      coins: 100,
    });
  });

  it('gets the sign-up bonus once when the call is repeated', async () => {
    await signUpAnn();

    await signUpAnn();

    expect(await getDocuments('coinLedger')).toMatchObject([
      { delta: 100, reason: 'signup_bonus' },
    ]);
  });

  it('reserves the lower-cased name', async () => {
    await signUpAnn({ displayName: 'Ann Marie' });

    expect(await getDocument('names/ann marie')).toMatchObject({ userId: 'ann' });
  });

  it('is refused for the token of a deleted account', async () => {
    await context.auth.deleteUser('ann');

    await expect(signUpAnn()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  it('is not created when inviterName is unknown', async () => {
    const result = signUpAnn({ inviterName: 'No/body' });

    await expect(result).rejects.toMatchObject({ code: 'inviter_not_found' });
    expect(await getAllDocuments()).toEqual({});
  });
});

describe('an inviter', () => {
  const inviteAnn = inviterId =>
    sendInvite(context, inviterId, { channel: 'email', target: 'Ann@Example.com' });

  beforeEach(() => createUser('bob'));

  it('gets 50 coins when the new user names them', async () => {
    await signUpAnn({ inviterName: ' BOB ' });

    expect([await getCoinBalance('bob'), await getLedgerSum('bob')]).toEqual([150, 150]);
  });

  it('gets a friend request from the new user', async () => {
    await signUpAnn({ inviterName: 'Bob' });

    expect(await getDocument('friendships/ann_bob')).toMatchObject({
      status: 'pending',
      requestedBy: 'ann',
    });
  });

  it('is notified', async () => {
    await signUpAnn({ inviterName: 'Bob' });

    expect(await getDocuments('users/bob/notifications')).toMatchObject([
      { type: 'invite_joined', actorId: 'ann', target: { screen: 'friends' } },
    ]);
  });

  it('sees who joined from an e-mail invite', async () => {
    await inviteAnn('bob');

    await signUpAnn();

    expect(await getDocuments('invites')).toMatchObject([{ joinedUserId: 'ann' }]);
  });

  it.each([
    { rule: 'the first to e-mail', inviterName: undefined, balances: [150, 100] },
    { rule: 'the named one', inviterName: 'Cat', balances: [100, 150] },
  ])('is $rule when there are two', async ({ inviterName, balances }) => {
    await createUser('cat');
    await inviteAnn('bob');
    advanceTime({ hours: 1 });
    await inviteAnn('cat');

    await signUpAnn({ inviterName });

    expect([await getCoinBalance('bob'), await getCoinBalance('cat')]).toEqual(balances);
  });

  it('is rewarded for the 10th invitee but not for the 11th', async () => {
    await updateUser('bob', { rewardedInviteCount: 9 });
    await createAuthUser('cat');

    await signUpAnn({ inviterName: 'Bob' });
    await createProfile(context, 'cat', {
      displayName: 'Cat',
      timeZone: 'UTC',
      inviterName: 'Bob',
    });

    expect(await getCoinBalance('bob')).toBe(150);
  });

  it('is rewarded once for an address that signs up again under an alias', async () => {
    await signUpAnn({ inviterName: 'Bob' });
    await deleteUser('ann');
    await createAuthUser('ann', { email: 'ann+again@example.com' });

    await signUpAnn({ inviterName: 'Bob' });

    expect(await getCoinBalance('bob')).toBe(150);
  });

  it.each(['email', 'facebook'])(
    'is found under the name in an invite by %s after a rename',
    async channel => {
      await sendInvite(context, 'bob', { channel, target: 'dan@example.com' });
      await renameUser('bob', 'Robert');

      await signUpAnn({ inviterName: 'Bob' });

      expect(await getCoinBalance('bob')).toBe(150);
    },
  );

  it('is preferred to the next owner of the name in the e-mail', async () => {
    await inviteAnn('bob');
    await renameUser('bob', 'Robert');
    await createUser('cat');
    await renameUser('cat', 'Bob');

    await signUpAnn({ inviterName: 'Bob' });

    expect(await getDocuments('friendships')).toMatchObject([{ memberIds: ['ann', 'bob'] }]);
  });

  it('gets neither coins nor a request for an invite that is 30 days old', async () => {
    await inviteAnn('bob');
    advanceTime({ days: 30 });

    await signUpAnn();

    expect([await getCoinBalance('bob'), await getDocuments('friendships')]).toEqual([100, []]);
  });

  describe('whom the new user does not name', () => {
    beforeEach(async () => {
      await inviteAnn('bob');
      await signUpAnn({ displayName: 'Secret' });
    });

    it('sends the request, and the new user is notified', async () => {
      expect(await getDocument('friendships/ann_bob')).toMatchObject({ requestedBy: 'bob' });
      expect(await getDocuments('users/ann/notifications')).toMatchObject([
        { type: 'friend_request' },
      ]);
    });

    it('cannot accept it', async () => {
      const result = acceptFriendRequest(context, 'bob', { userId: 'ann' });

      await expect(result).rejects.toMatchObject({ code: 'friend_request_not_found' });
    });

    it.each([
      ['sign-up', () => {}],
      ['a rename', () => renameUser('ann', 'Secret Two')],
      ['a decline', () => declineFriendRequest(context, 'ann', { userId: 'bob' })],
      ['a block', () => blockUser(context, 'bob', { userId: 'ann' })],
      [
        'a second request',
        async () => {
          await cancelFriendRequest(context, 'bob', { userId: 'ann' });
          await sendFriendRequest(context, 'bob', { userId: 'ann' });
        },
      ],
    ])('learns no name from %s', async (_description, act) => {
      await act();

      expect(await getReadableText('bob')).not.toContain('Secret');
      expect(getSentPushes()).toEqual([]);
    });

    it('sees the name, and later ones, once the new user accepts', async () => {
      await acceptFriendRequest(context, 'ann', { userId: 'bob' });

      await renameUser('ann', 'Annie');

      expect(await getDocument('friendships/ann_bob')).toMatchObject({
        memberProfiles: { ann: { displayName: 'Annie' } },
      });
    });
  });
});
