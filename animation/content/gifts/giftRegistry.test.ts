import { loadAllEntries } from '../testing/loadAllEntries';
import { GIFT_ART, GIFT_REGISTRIES } from './giftRegistry';

const gifts = Object.values(loadAllEntries(GIFT_ART));

it('has at least 20 kinds of use', () => {
  const useKinds = new Set(GIFT_REGISTRIES.flatMap(registry => Object.keys(registry)));

  expect(useKinds.size).toBeGreaterThanOrEqual(20);
});

it('gives every gift its own keyframes', () => {
  const distinctKeyframes = new Set(gifts.map(({ use }) => JSON.stringify(use.sender)));

  expect(distinctKeyframes.size).toBe(gifts.length);
});

it('has the partner react to every use', () => {
  expect(Object.keys(GIFT_ART).filter(id => !GIFT_ART[id]().use.receiver?.length)).toEqual([]);
});
