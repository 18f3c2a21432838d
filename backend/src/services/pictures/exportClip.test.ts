import { DEFAULT_AVATAR } from '@poppet/core';
import {
  createFriends,
  createMatch,
  createUser,
  setQuotaUsage,
  storeEvent,
} from '../../testing/fixtures';
import { advanceTime, context, renderer } from '../../testing/testContext';
import { deleteAccount } from '../accounts/deleteAccount';
import { removeFriend } from '../friendships/friends';
import { blockUser } from '../safety/blocks';
import { exportClip } from './exportClip';
import { findPictureFile } from './pictureCache';

const EVENT_KEY = { conversationId: 'ann_bob', clientId: 'event-1' };
const HUG = { type: 'action', itemId: 'action_hug', senderId: 'bob' };
const GIF_BYTES = Buffer.alloc(2_000_000, 'frames');

const getRenderedPictures = () => renderer.renderPicture.mock.calls.flat();
const findFile = url => findPictureFile(context, /(\w+)\.gif$/.exec(url)[1]);
const updateConversation = changes => context.database.conversations.doc('ann_bob').update(changes);

beforeEach(async () => {
  renderer.renderPicture.mockResolvedValue({ mimeType: 'image/gif', bytes: GIF_BYTES });
  await createFriends('ann', 'bob');
});

describe('an event', () => {
  it('shows the stored avatars in the place of the chat', async () => {
    await storeEvent(HUG);
    await updateConversation({
      placeId: 'place_paris',
      night: true,
      'memberProfiles.bob.avatar': DEFAULT_AVATAR,
    });

    await exportClip(context, 'ann', EVENT_KEY);

    expect(getRenderedPictures()).toMatchObject([
      {
        request: { type: 'action', itemId: 'action_hug', from: 'partner' },
        user: null,
        partner: DEFAULT_AVATAR,
        placeId: 'place_paris',
        isNight: true,
      },
    ]);
  });

  it.each([
    [
      { type: 'gift', itemId: 'gift_kitten', giftTo: 'bob' },
      { request: { type: 'gift', from: 'user', to: 'partner' } },
    ],
    [{ type: 'gift_use', itemId: 'gift_kitten' }, { request: { type: 'giftUse' } }],
    [
      { type: 'mood', itemId: 'mood_happy' },
      { type: 'sticker', moodId: 'mood_happy' },
    ],
  ])('renders %j as %j', async (event, expected) => {
    await storeEvent(event);

    await exportClip(context, 'ann', EVENT_KEY);

    expect(getRenderedPictures()).toMatchObject([expected]);
  });

  it('refuses a text message', async () => {
    await storeEvent();

    await expect(exportClip(context, 'ann', EVENT_KEY)).rejects.toMatchObject({
      code: 'event_not_found',
    });
  });

  it('refuses an event that does not exist, whatever item the request names', async () => {
    const result = exportClip(context, 'ann', { ...EVENT_KEY, itemId: 'action_hug' });

    await expect(result).rejects.toMatchObject({ code: 'event_not_found' });
  });

  it('renders the unstored event of a blocked sender, because an error would reveal the block', async () => {
    await blockUser(context, 'bob', { userId: 'ann' });

    await exportClip(context, 'ann', { ...EVENT_KEY, itemId: 'action_hug' });

    expect(getRenderedPictures()).toMatchObject([
      { request: { itemId: 'action_hug', from: 'user' } },
    ]);
  });

  it.each([
    ['cat', 'conversation_not_found', () => createUser('cat')],
    ['ann', 'conversation_read_only', () => removeFriend(context, 'bob', { userId: 'ann' })],
    ['ann', 'user_blocked', () => blockUser(context, 'ann', { userId: 'bob' })],
  ])('refuses %s with %s', async (userId, code, arrange) => {
    await storeEvent(HUG);
    await arrange();

    await expect(exportClip(context, userId, EVENT_KEY)).rejects.toMatchObject({ code });
  });

  it('refuses a match chat', async () => {
    await createMatch('cat', 'dan');
    await storeEvent({ ...HUG, conversationId: 'cat_dan', senderId: 'cat' });

    const result = exportClip(context, 'cat', { ...EVENT_KEY, conversationId: 'cat_dan' });

    await expect(result).rejects.toMatchObject({ code: 'not_friends' });
  });
});

describe('an item', () => {
  it.each([
    ['action_poke', { partner: 'mascot', placeId: 'place_beach', request: { type: 'action' } }],
    ['gift_kitten', { partner: 'mascot', request: { type: 'giftUse' } }],
    ['place_paris', { placeId: 'place_paris', request: { itemId: 'action_wave' } }],
    ['mood_happy', { type: 'sticker', moodId: 'mood_happy' }],
  ])('renders %s as %j', async (itemId, expected) => {
    await exportClip(context, 'ann', { itemId });

    expect(getRenderedPictures()).toMatchObject([expected]);
  });

  it('hands a gift to the mascot on request', async () => {
    await exportClip(context, 'ann', { itemId: 'gift_kitten', isHandOver: true });

    expect(getRenderedPictures()).toMatchObject([{ request: { type: 'gift', to: 'partner' } }]);
  });

  it.each([{ itemId: 'hair_afro' }, { itemId: 'action_poke', placeId: 'place_atlantis' }])(
    'refuses %j',
    async request => {
      await expect(exportClip(context, 'ann', request)).rejects.toMatchObject({
        code: 'item_not_found',
      });
    },
  );
});

describe('the cache and the quota', () => {
  beforeEach(() => storeEvent(HUG));

  it('stores the whole file', async () => {
    const { url } = await exportClip(context, 'ann', EVENT_KEY);

    expect((await findFile(url)).bytes.equals(GIF_BYTES)).toBe(true);
  });

  it('repeats an export without rendering and without quota', async () => {
    const first = await exportClip(context, 'ann', EVENT_KEY);
    await setQuotaUsage('ann', 'clipExports', 50);

    expect(await exportClip(context, 'ann', EVENT_KEY)).toEqual(first);
    expect(getRenderedPictures()).toHaveLength(1);
  });

  it('renders again after an avatar changes', async () => {
    await exportClip(context, 'ann', EVENT_KEY);
    await updateConversation({ 'memberProfiles.bob.avatar': DEFAULT_AVATAR });

    await exportClip(context, 'ann', EVENT_KEY);

    expect(getRenderedPictures()).toHaveLength(2);
  });

  it('expires after a day', async () => {
    const { url } = await exportClip(context, 'ann', EVENT_KEY);

    advanceTime({ days: 1 });

    expect(await findFile(url)).toBeNull();
  });

  it('renews a file that is about to expire', async () => {
    await exportClip(context, 'ann', EVENT_KEY);
    advanceTime({ hours: 23, minutes: 59 });

    const { url } = await exportClip(context, 'ann', EVENT_KEY);
    advanceTime({ minutes: 2 });

    expect(await findFile(url)).not.toBeNull();
  });

  it('deletes the file with the account of the partner', async () => {
    const { url } = await exportClip(context, 'ann', EVENT_KEY);

    await deleteAccount(context, 'bob', { signedInAtMs: context.getTime().toMillis() });

    expect(await findFile(url)).toBeNull();
  });

  it('refuses a rendering above the daily limit', async () => {
    await setQuotaUsage('ann', 'clipExports', 50);

    await expect(exportClip(context, 'ann', EVENT_KEY)).rejects.toMatchObject({
      code: 'export_limit_reached',
    });
  });

  it('does not count a failed rendering', async () => {
    await setQuotaUsage('ann', 'clipExports', 49);
    renderer.renderPicture.mockRejectedValueOnce(new Error('out of memory'));
    await expect(exportClip(context, 'ann', EVENT_KEY)).rejects.toThrow('out of memory');

    expect(await exportClip(context, 'ann', EVENT_KEY)).toHaveProperty('url');
  });
});

it('serves a file that replaced an expired, larger one', async () => {
  const smallBytes = Buffer.from('frames');
  await exportClip(context, 'ann', { itemId: 'mood_happy' });
  advanceTime({ days: 365 });
  renderer.renderPicture.mockResolvedValue({ mimeType: 'image/gif', bytes: smallBytes });

  const { url } = await exportClip(context, 'ann', { itemId: 'mood_happy' });

  expect(await findFile(url)).toEqual({ mimeType: 'image/gif', bytes: smallBytes });
});
