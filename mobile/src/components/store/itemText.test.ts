import { findItem } from '@poppet/core';
import { describeItem } from './itemText';

const HEADBANDS = findItem('pack_headbands');

it.each([
  [[], 'Save 40 coins with this pack.'],
  [['headwear_cat_ears'], 'You already own Cat ears. You still save 15 coins on the rest.'],
  [
    ['headwear_cat_ears', 'headwear_bunny_ears'],
    'You already own Cat ears, Bunny ears. Without the pack, the rest costs 50 coins.',
  ],
  [HEADBANDS.packItemIds, 'You own everything in this pack.'],
])('describes a pack to the owner of %j', (ownedItemIds, expected) => {
  expect(describeItem(HEADBANDS, new Set(ownedItemIds))).toBe(expected);
});
