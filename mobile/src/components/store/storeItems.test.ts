import { listItemsForSale, searchItems } from './storeItems';

const getIds = items => items.map(({ id }) => id);

it('offers no free item for sale', () => {
  expect(getIds(listItemsForSale('action'))).not.toContain('action_poke');
});

it.each([
  ['  FIREWORKS ', 'action_fireworks'],
  ['cafe', 'place_cafe'],
  ['glasses', 'glasses_aviator'],
  ['gifts', 'gift_kitten'],
  ['hats', 'headwear_cat_ears'],
  ['kittens', 'gift_kitten'],
  ['puppies', 'gift_puppy'],
  ['ice-cream', 'gift_ice_cream'],
  ['icecream', 'gift_ice_cream'],
  ['poke', 'action_poke'],
])('finds an item for "%s"', (searchText, expectedId) => {
  expect(getIds(searchItems(searchText))).toContain(expectedId);
});
