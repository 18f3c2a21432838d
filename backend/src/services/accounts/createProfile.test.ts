import { createAuthUser, createUser, updateUser } from '../../testing/fixtures';
import {
  getAllDocuments,
  getCoinBalance,
  getDocument,
  getDocuments,
  getLedgerSum,
} from '../../testing/storedData';
import { advanceTime, context } from '../../testing/testContext';
import { sendInvite } from '../invites/sendInvite';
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
});
