import { findCompanionName, ITEMS_BY_KIND } from '@poppet/core';
import { compileClip } from '../../engine/clips/compiler/compileClip';
import { findCompanion } from './companions';

const companionIds = ITEMS_BY_KIND.gift.map(({ id }) => id).filter(findCompanion);

it('has a companion for 23 pets, plants and toys', () => {
  expect(companionIds).toHaveLength(23);
});

it('has a companion for exactly the gifts that the server keeps in a scene', () => {
  expect(companionIds).toEqual(ITEMS_BY_KIND.gift.map(({ id }) => id).filter(findCompanionName));
});

it('has no companion for food', () => {
  expect(findCompanion('gift_pizza')).toBeUndefined();
});

it.each(companionIds)('shows the same sprites while %s idles and reacts', itemId => {
  const { idle, tap } = findCompanion(itemId);

  expect(compileClip(tap).sprites).toEqual(compileClip(idle).sprites);
});

it.each(companionIds)('draws %s with at most 7 sprites', itemId => {
  expect(compileClip(findCompanion(itemId).idle).sprites.length).toBeLessThanOrEqual(7);
});
