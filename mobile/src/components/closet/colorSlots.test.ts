import { findColorSlot } from './colorSlots';

it.each([
  ['headwear', 'headwear_hijab', 'top'],
  ['headwear', 'headwear_turban', 'top'],
  ['headwear', 'headwear_crown', undefined],
  ['headwear', null, undefined],
  ['facialHair', 'facial_hair_handlebar', 'hair'],
  ['nose', 'nose_button', undefined],
])('maps slot %s with item %s to color slot %s', (slot, itemId, expected) => {
  expect(findColorSlot(slot, itemId)).toBe(expected);
});
