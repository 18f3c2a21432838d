import { FOOD_GIFTS } from './food/foodRegistry';
import { GIFT_ART, GIFT_REGISTRIES } from './giftRegistry';
import { MUSIC_GIFTS } from './music/musicRegistry';
import { TOY_GIFTS } from './toys/toysRegistry';
import { TREASURE_GIFTS } from './treasures/treasuresRegistry';

const gifts = Object.values(GIFT_ART);

it('has at least 20 kinds of use', () => {
  const useKinds = new Set(GIFT_REGISTRIES.flatMap(registry => Object.keys(registry)));

  expect(useKinds.size).toBeGreaterThanOrEqual(20);
});

it('gives every gift its own keyframes', () => {
  const distinctKeyframes = new Set(gifts.map(({ use }) => JSON.stringify(use.sender)));

  expect(distinctKeyframes.size).toBe(gifts.length);
});

it('makes the partner react to every use of food, music, toys and treasures', () => {
  const entries = [FOOD_GIFTS, MUSIC_GIFTS, TOY_GIFTS, TREASURE_GIFTS]
    .flatMap(registry => Object.values(registry))
    .flatMap(artById => Object.entries(artById));

  const idsWithoutPartner = entries.filter(([, { use }]) => !use.receiver).map(([id]) => id);

  expect(idsWithoutPartner).toEqual([]);
});
