import { findItem } from '@poppet/core';
import { describeGiftCount, describeItem } from './itemText';

const HEADBANDS = findItem('pack_headbands');

it.each([
  [[], 'Save 40 coins with this pack.'],
  [['headwear_cat_ears'], 'You already own Cat ears. You still save 15 coins on the rest.'],
  [
    ['headwear_cat_ears', 'headwear_bunny_ears'],
    'You already own Cat ears, Bunny ears. You pay only for the rest.',
  ],
  [HEADBANDS.packItemIds, 'You own everything in this pack.'],
])('describes a pack to the owner of %j', (ownedItemIds, expected) => {
  expect(describeItem(HEADBANDS, new Set(ownedItemIds))).toBe(expected);
});

it.each([
  [{ quantity: 2, readyQuantity: 0 }, '2 owned'],
  [{ quantity: 0, readyQuantity: 1 }, '1 ready to use'],
  [{ quantity: 2, readyQuantity: 1 }, '2 to send, 1 ready to use'],
])('describes the gift count %j as "%s"', (count, expected) => {
  expect(describeGiftCount(count)).toBe(expected);
});
