import {
  createAuthUser,
  createFriends,
  createMatch,
  createUser,
  setQuotaUsage,
  updateUser,
} from '../../testing/fixtures';
import { advanceTime, context, getSentEmails, getSentPushes } from '../../testing/testContext';
import { createProfile } from '../accounts/createProfile';
import { deleteAccount } from '../accounts/deleteAccount';
import { removeFriend } from '../friendships/friends';
import { declineFriendRequest } from '../friendships/pendingRequests';
import { sendFriendRequest } from '../friendships/sendFriendRequest';
import { leaveMatch } from '../matching/leaveMatch';
import { updateDisplayName } from '../profiles/displayNames';
import { blockUser } from '../safety/blocks';
import { acceptInvite } from './acceptInvite';
import { getInviteLink, getInvitePreview, revokeInviteLinks } from './inviteLinks';
import { sendInvite } from './sendInvite';

const ACCEPTED = { status: 'accepted', conversationId: 'ann_bob' };
const PENDING = { status: 'pending' };
const UNKNOWN_CODE = '000000000000';

const getUser = async userId => (await context.database.users.doc(userId).get()).data();
const getEvents = async () =>
  (await context.database.getEvents('ann_bob').get()).docs.map(event => event.data());
const getPreview = (code, userId = null) =>
  getInvitePreview(context, userId, { code }, { ipAddress: '192.0.2.1' });
const deleteUser = userId =>
  deleteAccount(context, userId, { signedInAtMs: context.getTime().toMillis() });

/** Ann's link, which is one second newer than the users that exist. */
async function createCode() {
  advanceTime({ seconds: 1 });
  return (await getInviteLink(context, 'ann')).code;
}

async function acceptNewLink(userId = 'bob') {
  return acceptInvite(context, userId, { code: await createCode() });
}

describe('getInviteLink', () => {
  beforeEach(() => createUser('ann'));

  it('returns the address of a page with a code of 60 bits', async () => {
    const { url, code } = await getInviteLink(context, 'ann');

    expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{12}$/);
    expect(url).toBe(`https://functions.poppet.test/web/invite/${code}`);
  });

  it('creates a new link on each call', async () => {
    expect(await createCode()).not.toBe(await createCode());
  });

  it('has a daily limit', async () => {
    await setQuotaUsage('ann', 'inviteLinks', 100);

    await expect(createCode()).rejects.toMatchObject({ code: 'invite_link_limit_reached' });
  });
});

describe('getInvitePreview', () => {
  beforeEach(() => createFriends('ann', 'bob'));

  it('shows the current name to a signed-out caller who types the code in lower case', async () => {
    const code = await createCode();
    await updateDisplayName(context, 'ann', { displayName: 'Annie' });

    expect(await getPreview(` ${code.toLowerCase()} `)).toEqual({
      displayName: 'Annie',
      avatar: null,
      relation: 'stranger',
    });
  });

  it.each([
    ['ann', 'self'],
    ['bob', 'friend'],
  ])('tells %s the relation %s', async (userId, relation) => {
    expect(await getPreview(await createCode(), userId)).toMatchObject({ relation });
  });

  it('shows a blocked user the name from before the block', async () => {
    await blockUser(context, 'ann', { userId: 'bob' });
    await updateDisplayName(context, 'ann', { displayName: 'Annie' });

    expect(await getPreview(await createCode(), 'bob')).toMatchObject({ displayName: 'Ann' });
  });

  it.each([
    ['a revocation', () => revokeInviteLinks(context, 'ann')],
    ['the deletion of the inviter', () => deleteUser('ann')],
    ['a suspension', () => updateUser('ann', { suspension: { reason: 'spam' } })],
    ['a year', () => advanceTime({ days: 365 })],
  ])('finds no link after %s', async (_description, endLink) => {
    const code = await createCode();

    await endLink();

    await expect(getPreview(code)).rejects.toMatchObject({ code: 'invite_not_found' });
  });

  it('refuses even a valid code after the daily limit of unknown codes', async () => {
    const code = await createCode();
    await setQuotaUsage('bob', 'unknownInviteCodes', 49);
    await expect(getPreview(UNKNOWN_CODE, 'bob')).rejects.toMatchObject({
      code: 'invite_not_found',
    });

    await expect(getPreview(code, 'bob')).rejects.toMatchObject({
      code: 'invite_code_limit_reached',
    });
  });

  it('does not count a valid code toward the limit', async () => {
    const code = await createCode();
    await setQuotaUsage('bob', 'unknownInviteCodes', 49);
    await getPreview(code, 'bob');

    expect(await getPreview(code, 'bob')).toMatchObject({ displayName: 'Ann' });
  });
});

describe('acceptInvite', () => {
  beforeEach(() => Promise.all(['ann', 'bob', 'cat'].map(userId => createUser(userId))));

  it('makes the two friends, in a chat in which the inviter waves', async () => {
    expect(await acceptNewLink()).toEqual(ACCEPTED);

    expect((await context.database.friendships.doc('ann_bob').get()).data()).toMatchObject({
      status: 'accepted',
      userA: 'ann',
    });
    expect(await getEvents()).toMatchObject([{ itemId: 'action_wave', senderId: 'ann' }]);
  });

  it('notifies the inviter', async () => {
    await acceptNewLink();

    expect(getSentPushes()).toMatchObject([
      {
        token: 'ann-token',
        body: 'accepted your invite. Say hi!',
        target: { conversationId: 'ann_bob' },
      },
    ]);
  });

  it('waves once when it is repeated', async () => {
    const code = await createCode();
    await acceptInvite(context, 'bob', { code });

    expect(await acceptInvite(context, 'bob', { code })).toEqual(ACCEPTED);
    expect(await getEvents()).toHaveLength(1);
  });

  it('befriends one of two users who accept at once, and sends a request for the other', async () => {
    const code = await createCode();

    const results = await Promise.all(
      ['bob', 'cat'].map(userId => acceptInvite(context, userId, { code })),
    );

    expect(results.map(({ status }) => status).sort()).toEqual(['accepted', 'pending']);
  });

  it('keeps the link for someone else when a friend opens it', async () => {
    await acceptNewLink('cat');
    const code = await createCode();
    await acceptInvite(context, 'cat', { code });

    expect(await acceptInvite(context, 'bob', { code })).toEqual(ACCEPTED);
  });

  it('sends a request after 7 days', async () => {
    const code = await createCode();
    advanceTime({ days: 7 });

    expect(await acceptInvite(context, 'bob', { code })).toEqual(PENDING);
  });

  it("refuses the inviter's own link", async () => {
    await expect(acceptNewLink('ann')).rejects.toMatchObject({ code: 'self_target' });
  });

  it.each([
    ['ann', 'bob', PENDING],
    ['bob', 'ann', ACCEPTED],
  ])('after %s removed %s, returns %j', async (removerId, userId, expected) => {
    await acceptNewLink();
    await removeFriend(context, removerId, { userId });

    expect(await acceptNewLink()).toEqual(expected);
  });

  it.each([
    ['ann', 'bob', PENDING],
    ['bob', 'ann', ACCEPTED],
  ])('a month after %s declined %s, returns %j', async (declinerId, userId, expected) => {
    await sendFriendRequest(context, userId, { userId: declinerId });
    await declineFriendRequest(context, declinerId, { userId });
    advanceTime({ days: 30 });

    expect(await acceptNewLink()).toEqual(expected);
  });

  it('sends a request for a match whom the inviter left', async () => {
    await createMatch('dan', 'eve');
    await leaveMatch(context, 'dan', { conversationId: 'dan_eve' });

    expect(await acceptInvite(context, 'eve', await getInviteLink(context, 'dan'))).toEqual(
      PENDING,
    );
  });

  it('shows a blocked user a sent request, and notifies nobody', async () => {
    await blockUser(context, 'ann', { userId: 'bob' });

    expect(await acceptNewLink()).toEqual(PENDING);
    expect(getSentPushes()).toEqual([]);
  });

  it('refuses a caller who blocked the inviter', async () => {
    await blockUser(context, 'bob', { userId: 'ann' });

    await expect(acceptNewLink()).rejects.toMatchObject({ code: 'user_blocked' });
  });

  it('pays nothing for an account that is older than the link', async () => {
    await acceptNewLink();

    expect((await getUser('ann')).coins).toBe(100);
  });
});

describe('the reward for a new account', () => {
  beforeEach(() => createUser('ann'));

  async function joinWithLink(code) {
    await createUser('bob');
    return acceptInvite(context, 'bob', { code });
  }

  it('is 50 coins', async () => {
    await joinWithLink(await createCode());

    expect(await getUser('ann')).toMatchObject({ coins: 150, rewardedInviteCount: 1 });
  });

  it('ends after 10 invitees', async () => {
    await updateUser('ann', { rewardedInviteCount: 10 });

    await joinWithLink(await createCode());

    expect((await getUser('ann')).coins).toBe(100);
  });

  it('is paid once for an address that signs up twice', async () => {
    const code = await createCode();
    await joinWithLink(code);
    await deleteUser('bob');

    await joinWithLink(code);

    expect((await getUser('ann')).coins).toBe(150);
  });

  it('is paid once for an account that changes its address', async () => {
    await createUser('cat');
    const otherLink = await getInviteLink(context, 'cat');
    await joinWithLink(await createCode());
    await updateUser('bob', { email: 'robert@example.com' });

    await acceptInvite(context, 'bob', otherLink);

    expect((await getUser('cat')).coins).toBe(100);
  });

  it('is paid once for an invitee who follows the link in an invite e-mail', async () => {
    await sendInvite(context, 'ann', { channel: 'email', target: 'bob@example.com' });
    await createAuthUser('bob');
    await createProfile(context, 'bob', { displayName: 'Bob', timeZone: 'UTC' });

    expect(await acceptInvite(context, 'bob', { code: getSentEmails()[0].text })).toEqual(ACCEPTED);
    expect((await getUser('ann')).coins).toBe(150);
  });
});
