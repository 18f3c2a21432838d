import { wearItem, DEFAULT_AVATAR } from '@poppet/core';
import { isSameAvatar, removeUnownedItems } from './avatarEdits';

const OWNED_ITEM_IDS = new Set([...Object.values(DEFAULT_AVATAR.slots), 'hair_bob']);
const wearHair = itemId => wearItem(DEFAULT_AVATAR, 'hair', itemId);

it('replaces an unowned item with the last owned choice', () => {
  const earlierAvatars = [DEFAULT_AVATAR, wearHair('hair_bob'), wearHair('hair_spikes')];

  const avatar = removeUnownedItems(wearHair('hair_mohawk'), earlierAvatars, OWNED_ITEM_IDS);

  expect(avatar.slots.hair).toBe('hair_bob');
});

it('ignores the timestamp of a saved avatar in a comparison', () => {
  expect(isSameAvatar({ ...DEFAULT_AVATAR, updatedAt: 1 }, wearHair('hair_curls'))).toBe(true);
});
