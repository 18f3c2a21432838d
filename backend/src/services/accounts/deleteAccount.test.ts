import { createUser, JPEG_BYTES, sendEvent, updateUser } from '../../testing/fixtures';
import {
  getAllDocuments,
  getCoinBalance,
  getDocument,
  getDocuments,
  getLedgerSum,
} from '../../testing/storedData';
import { advanceTime, context, START_TIME_MS } from '../../testing/testContext';
import { purchaseItem } from '../coins/purchaseItem';
import { acceptFriendRequest } from '../friendships/pendingRequests';
import { sendGift } from '../gifts/gifts';
import { sendInvite } from '../invites/sendInvite';
import { joinMatchQueue } from '../matching/matchQueue';
import { uploadMedia } from '../media/uploadMedia';
import { registerPushToken } from '../notifications/pushTokens';
import { blockUser } from '../safety/blocks';
import { reportUser } from '../safety/reportUser';
import { deleteAccount, resumeAccountDeletions } from './deleteAccount';

const RETAINED_PATHS = [
  'abuseReports/cat_ann_2025-03-10_spam',
  'conversations/ann_bob',
  'conversations/ann_bob/events/gift-1',
  'conversations/ann_bob/events/photo-1',
  'conversations/ann_bob/processedEvents/photo-1',
  expect.stringMatching(/^mediaFiles\/\w+$/),
  'users/bob/removedFriendships/ann_bob',
  'users/cat/removedFriendships/ann_cat',
];

function deleteAnn() {
  return deleteAccount(context, 'ann', { signedInAtMs: START_TIME_MS });
}

async function createAnnWithEveryKindOfData() {
  await Promise.all([createUser('bob'), createUser('cat')]);
  await sendInvite(context, 'bob', { channel: 'email', target: 'ann@example.com' });
  advanceTime({ seconds: 1 });
  await sendInvite(context, 'cat', { channel: 'email', target: 'ann@example.com' });
  await createUser('ann', { privateOnly: false });
  await acceptFriendRequest(context, 'ann', { userId: 'bob' });
  await sendInvite(context, 'ann', { channel: 'email', target: 'dan@example.com' });
  await purchaseItem(context, 'ann', { itemId: 'gift_candy', requestId: 'request-1' });
  await sendGift(context, 'ann', {
    conversationId: 'ann_bob',
    clientId: 'gift-1',
    itemId: 'gift_candy',
    giftTo: 'bob',
  });
  const { mediaId } = await uploadMedia(context, 'ann', JPEG_BYTES);
  await sendEvent({
    clientId: 'photo-1',
    type: 'photo',
    photoUrl: `https://poppet.test/media/${mediaId}`,
  });
  await uploadMedia(context, 'ann', JPEG_BYTES);
  await context.database.getTypingIndicators('ann_bob').doc('ann').set({});
  await joinMatchQueue(context, 'ann', { requestId: 'request-1' });
  await registerPushToken(context, 'ann', { token: 'ann-token', platform: 'ios' });
  await blockUser(context, 'ann', { userId: 'cat' });
  await reportUser(context, 'cat', { userId: 'ann', reason: 'spam' });
}

async function getPathsThatNameAnn() {
  const entries = Object.entries(await getAllDocuments());
  return entries
    .filter(entry => /\bann/i.test(JSON.stringify(entry)))
    .map(([path]) => path)
    .sort();
}

async function interruptDeletion() {
  jest.spyOn(context.database.ownership, 'where').mockImplementationOnce(() => {
    throw new Error('interrupted');
  });
  await expect(deleteAnn()).rejects.toThrow('interrupted');
}

beforeEach(createAnnWithEveryKindOfData);

it('leaves only conversations, sent events, sent photos and abuse reports', async () => {
  await deleteAnn();

  expect(await getPathsThatNameAnn()).toEqual(RETAINED_PATHS);
});

it('removes the Auth user', async () => {
  await deleteAnn();

  await expect(context.auth.getUser('ann')).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('shows the partner a read-only conversation with "Deleted user"', async () => {
  await deleteAnn();

  expect(await getDocument('conversations/ann_bob')).toMatchObject({
    status: 'read_only',
    closedReason: 'account_deleted',
    memberProfiles: { ann: { displayName: 'Deleted user', avatar: null, mood: null } },
  });
});

it("keeps the inviter's ledger equal to their balance", async () => {
  await deleteAnn();

  expect([await getCoinBalance('bob'), await getLedgerSum('bob')]).toEqual([150, 150]);
});

it('leaves the match queue before it closes the conversations', async () => {
  jest.spyOn(context.database.conversations, 'where').mockImplementationOnce(() => {
    throw new Error('interrupted');
  });

  await expect(deleteAnn()).rejects.toThrow('interrupted');

  expect(await getDocuments('matchQueue')).toEqual([]);
});

it('requires a sign-in within 5 minutes', async () => {
  advanceTime({ minutes: 6 });

  await expect(deleteAnn()).rejects.toMatchObject({ code: 'recent_sign_in_required' });
  expect(await getDocument('users/ann')).toMatchObject({ deletionStartedAt: null });
});

it('removes the Auth user on schedule after Authentication failed', async () => {
  jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
  await expect(deleteAnn()).rejects.toThrow('unavailable');
  advanceTime({ hours: 1 });

  await resumeAccountDeletions(context);

  await expect(context.auth.getUser('ann')).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

it('completes the next scheduled deletion after one fails', async () => {
  await updateUser('ann', { deletionStartedAt: context.getTime() });
  await updateUser('bob', { deletionStartedAt: context.getTime() });
  jest.spyOn(context.auth, 'deleteUser').mockRejectedValueOnce(new Error('unavailable'));
  advanceTime({ hours: 1 });

  await resumeAccountDeletions(context);

  expect(await getDocument('users/bob')).toBeUndefined();
});

describe('after an interruption', () => {
  beforeEach(async () => {
    await interruptDeletion();
    advanceTime({ hours: 1 });
  });

  it('resumes without a new sign-in', async () => {
    await deleteAnn();

    expect(await getPathsThatNameAnn()).toEqual(RETAINED_PATHS);
  });

  it('is completed by the schedule', async () => {
    await resumeAccountDeletions(context);

    expect(await getPathsThatNameAnn()).toEqual(RETAINED_PATHS);
    expect(await getDocuments('users')).toHaveLength(2);
  });

  it('refuses other calls of the user', async () => {
    const result = purchaseItem(context, 'ann', { itemId: 'gift_candy', requestId: 'request-2' });

    await expect(result).rejects.toMatchObject({ code: 'profile_missing' });
  });
});
