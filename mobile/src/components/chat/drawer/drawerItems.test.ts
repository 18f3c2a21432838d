import { createFilter, getDrawerItems } from './drawerItems';

const OWNED_ITEM_IDS = new Set(['action_hug', 'action_high_five', 'action_poke', 'mood_happy']);

function getActionNames(filterFields, recentItemIds = []) {
  const filter = { ...createFilter('action'), ...filterFields };
  return getDrawerItems(filter, OWNED_ITEM_IDS, recentItemIds).map(item => item.name);
}

it('lists the owned items of one kind', () => {
  expect(getActionNames({})).toEqual(['Hug', 'High five', 'Poke']);
});

it('starts with the most recently used item', () => {
  expect(getActionNames({}, ['action_poke', 'action_high_five'])).toEqual([
    'Poke',
    'High five',
    'Hug',
  ]);
});

it('filters by group', () => {
  expect(getActionNames({ group: 'unfriendly' })).toEqual(['Poke']);
});

it('searches without regard to case and spacing', () => {
  expect(getActionNames({ searchText: ' HIGH  f' })).toEqual(['High five']);
});
