import { getUtcDay } from '../utcDays';
import { isWithinFreePeriod, listDailyFreeItems } from './dailyFreeItems';

const listIdsAt = time => listDailyFreeItems(getUtcDay(Date.parse(time))).map(({ id }) => id);

it('has one paid action and one paid place on every day of a year', () => {
  const days = Array.from({ length: 365 }, (_, index) => listDailyFreeItems(20_800 + index));

  const paidKinds = days.map(items => items.flatMap(({ kind, price }) => (price > 0 ? kind : [])));

  expect(paidKinds).toEqual(Array(365).fill(['action', 'place']));
});

it('changes both items at midnight UTC', () => {
  expect(listIdsAt('2027-01-09T23:59:59Z')).toEqual(['action_bear_hug', 'place_castle']);
  expect(listIdsAt('2027-01-10T00:00:00Z')).toEqual(['action_magic_trick', 'place_santorini']);
});

it.each([
  ['2027-01-08T23:59:59Z', false],
  ['2027-01-09T00:00:00Z', true],
  ['2027-01-11T23:59:59Z', true],
  ['2027-01-12T00:00:00Z', false],
])('at %s, the free period of the item of 9 January is %s', (time, expected) => {
  expect(isWithinFreePeriod('action_bear_hug', Date.parse(time))).toBe(expected);
});

it('has no free period for an item outside the rotations', () => {
  expect(isWithinFreePeriod('gift_kitten', Date.parse('2027-01-09'))).toBe(false);
});
