import { FieldValue } from 'firebase-admin/firestore';
import {
  createFriends,
  createUser,
  sendEvent,
  renameUser,
  storeEvent,
  updateUser,
} from '../../testing/fixtures';
import {
  getAllDocuments,
  getDocument,
  getDocuments,
  getReadableText,
} from '../../testing/storedData';
import { context, getPushPayloads, getSentPushes } from '../../testing/testContext';
import { purchaseItem } from '../coins/purchaseItem';
import { deleteEvent } from '../conversations/deleteEvent';
import { markConversationRead } from '../conversations/markConversationRead';
import { processEvent } from '../conversations/processEvent';
import { findContacts } from '../discovery/findContacts';
import { searchUsers } from '../discovery/searchUsers';
import { sendFriendRequest } from '../friendships/sendFriendRequest';
import { sendGift } from '../gifts/gifts';
import { blockUser, unblockUser } from './blocks';

const blockBob = () => blockUser(context, 'ann', { userId: 'bob' });

describe('between friends', () => {
  const UNSTORED_EVENT = { conversationId: 'ann_bob', clientId: 'unstored' };

  beforeEach(async () => {
    await createFriends('ann', 'bob');
    await sendEvent({ senderId: 'bob' });
  });

  it("clears the chat's notification on the blocker's phones", async () => {
    await blockBob();

    expect(getPushPayloads().at(-1)).toMatchObject({
      token: 'ann-token',
      kind: 'clear',
      target: { screen: 'chat', conversationId: 'ann_bob' },
    });
  });

  it('changes only documents that the blocked user cannot read', async () => {
    const { 'users/ann/notifications/friend_accepted_bob': removed, ...unchanged } =
      await getAllDocuments();

    await blockBob();
    await markConversationRead(context, 'ann', {
      conversationId: 'ann_bob',
      lastReadEventId: 'event-1',
    });

    expect(await getAllDocuments()).toEqual({
      ...unchanged,
      'users/ann': { ...unchanged['users/ann'], blockedUserIds: ['bob'] },
      'userBlocks/ann_bob': expect.objectContaining({ blockerId: 'ann', blockedId: 'bob' }),
    });
  });

  it("removes an unblocked user from the blocker's `blockedUserIds`", async () => {
    await blockBob();

    await unblockUser(context, 'ann', { userId: 'bob' });

    expect(await getDocument('users/ann')).toMatchObject({ blockedUserIds: [] });
  });

  it('sends no late push to a blocker whose document has no `blockedUserIds` yet', async () => {
    await updateUser('ann', { blockedUserIds: FieldValue.delete() });
    const event = await storeEvent({ senderId: 'bob', clientId: 'event-2' });
    await blockBob();
    context.pushSender.sendPush.mockClear();

    await processEvent(context, event);

    expect(getSentPushes()).toEqual([]);
  });

  it("spends the blocked user's repeated gift once and delivers nothing", async () => {
    const gift = { ...UNSTORED_EVENT, itemId: 'gift_candy', giftTo: 'ann' };
    await purchaseItem(context, 'bob', { itemId: 'gift_candy', requestId: 'request-1' });
    await blockBob();

    await sendGift(context, 'bob', gift);
    await sendGift(context, 'bob', gift);

    expect(await getDocuments('ownership')).toMatchObject([{ userId: 'bob', quantity: 0 }]);
    expect(await getDocument('conversations/ann_bob/events/unstored')).toBeUndefined();
    expect(await getDocuments('users/ann/notifications')).toEqual([]);
  });

  it("applies the blocker's unsend", async () => {
    await sendEvent({ clientId: 'event-2', body: 'secret' });
    await blockBob();

    await deleteEvent(context, 'ann', { conversationId: 'ann_bob', clientId: 'event-2' });

    expect(await getReadableText('bob')).not.toContain('secret');
  });

  it('lets the blocked user unsend an event that was never stored', async () => {
    await blockBob();

    await expect(deleteEvent(context, 'bob', UNSTORED_EVENT)).resolves.toBeUndefined();
  });

  it('lets the blocked user read up to an event that was never stored', async () => {
    await sendEvent({ clientId: 'event-2', senderId: 'ann' });
    await blockBob();

    await markConversationRead(context, 'bob', {
      conversationId: 'ann_bob',
      lastReadEventId: 'unstored',
    });

    expect(await getDocument('conversations/ann_bob')).toMatchObject({ unread: { bob: 0 } });
  });
});

describe('between strangers', () => {
  beforeEach(async () => {
    await Promise.all([createUser('ann'), createUser('bob')]);
    await blockBob();
  });

  it("stores the blocked user's friend request without a notification or push", async () => {
    const response = await sendFriendRequest(context, 'bob', { userId: 'ann' });

    expect(response).toEqual({ status: 'pending' });
    expect(await getDocuments('users/ann/notifications')).toEqual([]);
    expect(getSentPushes()).toEqual([]);
  });

  it("refuses the blocker's friend request", async () => {
    const result = sendFriendRequest(context, 'ann', { userId: 'bob' });

    await expect(result).rejects.toMatchObject({ code: 'user_blocked' });
  });

  it("allows the blocker's friend request after unblocking", async () => {
    await unblockUser(context, 'ann', { userId: 'bob' });

    expect(await sendFriendRequest(context, 'ann', { userId: 'bob' })).toEqual({
      status: 'pending',
    });
  });

  it("hides the blocked user from the blocker's search", async () => {
    expect(await searchUsers(context, 'ann', { searchText: 'bob' })).toEqual({ users: [] });
  });

  it("keeps the blocker in the blocked user's search", async () => {
    expect(await searchUsers(context, 'bob', { searchText: 'ann' })).toMatchObject({
      users: [{ userId: 'ann' }],
    });
  });

  describe('after the blocker changes their name and mood', () => {
    beforeEach(async () => {
      await renameUser('ann', 'Secret');
      await updateUser('ann', { mood: 'mood_happy' });
    });

    it('does not find the blocker by the new name', async () => {
      expect(await searchUsers(context, 'bob', { searchText: 'secret' })).toEqual({ users: [] });
    });

    it.each([
      ['a search by address', () => searchUsers(context, 'bob', { searchText: 'ann@example.com' })],
      ['a contact look-up', () => findContacts(context, 'bob', { emails: ['ann@example.com'] })],
      ['a friend request', () => sendFriendRequest(context, 'bob', { userId: 'ann' })],
      ['a block', () => blockUser(context, 'bob', { userId: 'ann' })],
    ])('shows the earlier profile in %s', async (_description, act) => {
      const learnedText = JSON.stringify(await act()) + (await getReadableText('bob'));

      expect(learnedText).toContain('"Ann"');
      expect(learnedText).not.toMatch(/Secret|mood_happy/);
    });
  });
});
