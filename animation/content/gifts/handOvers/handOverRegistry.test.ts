import { ITEMS_BY_KIND } from '@poppet/core';
import { compileClip } from '../../../engine/clips/compiler/compileClip';
import { MAX_CLIP_SPRITES } from '../../../engine/clips/world';
import { createHandOver, HAND_OVERS } from './handOverRegistry';

const giftIds = ITEMS_BY_KIND.gift.map(({ id }) => id);

it('assigns a hand-over to exactly the gifts of the catalog', () => {
  expect(Object.keys(HAND_OVERS).sort()).toEqual([...giftIds].sort());
});

it('has 7 different hand-overs', () => {
  expect(new Set(Object.values(HAND_OVERS)).size).toBe(7);
});

it.each(['friend', 'self'])('keeps every hand-over to %s within the sprite budget', recipient => {
  const spriteCounts = giftIds.map(id => compileClip(createHandOver(id, recipient)).sprites.length);

  expect(Math.max(...spriteCounts)).toBeLessThanOrEqual(MAX_CLIP_SPRITES);
});

it('returns undefined for an unknown itemId', () => {
  expect(createHandOver('gift_unknown', 'friend')).toBeUndefined();
});
