import { findItem, listWornSlots } from '@poppet/core';
import { STARTER_AVATARS } from './starterAvatars';

it.each(STARTER_AVATARS)('fills each slot of $id with a free item of that slot', ({ avatar }) => {
  for (const { slot, itemId } of listWornSlots(avatar)) {
    expect(findItem(itemId)).toMatchObject({ slot, price: 0 });
  }
});

it.each([
  ['skin', 12],
  ['faceShape', 8],
  ['bodyShape', 5],
])('covers slot %s with %i different items', (slot, expectedCount) => {
  expect(new Set(STARTER_AVATARS.map(({ avatar }) => avatar.slots[slot])).size).toBe(expectedCount);
});
