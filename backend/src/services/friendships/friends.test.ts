import { createFriends, storeEvent, updateUser } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { advanceTime, context, START_TIME_MS } from '../../testing/testContext';
import { claimDailyReward } from '../coins/claimDailyReward';
import { blockUser } from '../safety/blocks';
import { removeFriend } from './friends';
import { getFriendProfile } from './getFriendProfile';
import { acceptFriendRequest } from './pendingRequests';
import { sendFriendRequest } from './sendFriendRequest';

const getBobProfile = () => getFriendProfile(context, 'ann', { userId: 'bob' });

beforeEach(() => createFriends('ann', 'bob'));

describe('removeFriend', () => {
  beforeEach(() => removeFriend(context, 'ann', { userId: 'bob' }));

  it('makes the conversation read-only', async () => {
    expect(await getDocument('conversations/ann_bob')).toMatchObject({
      status: 'read_only',
      closedReason: 'friend_removed',
    });
  });

  it('hides the friend profile', async () => {
    await expect(getBobProfile()).rejects.toMatchObject({ code: 'not_friends' });
  });

  it('lets a new friendship reopen the conversation', async () => {
    await sendFriendRequest(context, 'bob', { userId: 'ann' });

    await acceptFriendRequest(context, 'ann', { userId: 'bob' });

    expect(await getDocument('conversations/ann_bob')).toMatchObject({
      status: 'active',
      closedReason: null,
    });
  });
});

describe('getFriendProfile', () => {
  async function recordActivityOfBobOnNextDay() {
    advanceTime({ days: 1 });
    await claimDailyReward(context, 'bob', { timeZone: 'UTC' });
  }

  it('returns the last activity and the start of the friendship', async () => {
    await recordActivityOfBobOnNextDay();

    expect(await getBobProfile()).toEqual({
      lastActiveAt: Date.parse('2025-03-11T12:00:00Z'),
      friendsSince: START_TIME_MS,
      sentGifts: { totalCount: 0, latestItemIds: [] },
      receivedGifts: { totalCount: 0, latestItemIds: [] },
    });
  });

  it('withholds the last activity of a friend who does not share it', async () => {
    await updateUser('bob', { privacySettings: { sharesLastActive: false } });

    expect(await getBobProfile()).toMatchObject({ lastActiveAt: null });
  });

  it('lists the gifts of each direction, without those to oneself', async () => {
    const storeGift = (senderId, giftTo, itemId) =>
      storeEvent({ clientId: itemId, type: 'gift', body: null, senderId, giftTo, itemId });
    await storeGift('ann', 'bob', 'gift_kitten');
    await storeGift('ann', 'bob', 'gift_candy');
    await storeGift('ann', 'ann', 'gift_guitar');
    await storeGift('bob', 'ann', 'gift_flowers');

    expect(await getBobProfile()).toMatchObject({
      sentGifts: { totalCount: 2, latestItemIds: ['gift_candy', 'gift_kitten'] },
      receivedGifts: { totalCount: 1, latestItemIds: ['gift_flowers'] },
    });
  });

  it('shows a blocked caller no activity after the block', async () => {
    advanceTime({ hours: 1 });
    await blockUser(context, 'bob', { userId: 'ann' });
    await recordActivityOfBobOnNextDay();

    expect(await getBobProfile()).toMatchObject({ lastActiveAt: START_TIME_MS });
  });
});
