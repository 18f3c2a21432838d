import { getHeadwearType, removeHat } from './headwearType';
import { createAvatar } from './testing/avatarFixtures';

it.each([
  [null, 'uncovered'],
  ['headwear_bow', 'uncovered'],
  ['headwear_wizard_hat', 'hat'],
  ['headwear_hijab', 'religious'],
  ['headwear_turban', 'religious'],
  ['headwear_kippah', 'religious'],
])('classifies headwear %s as %s', (headwear, expectedType) => {
  expect(getHeadwearType(createAvatar({ headwear }))).toBe(expectedType);
});

it('removes a hat', () => {
  expect(removeHat(createAvatar({ headwear: 'headwear_cap' })).slots.headwear).toBeNull();
});

it('never removes religious headwear', () => {
  const avatar = createAvatar({ headwear: 'headwear_hijab' });

  expect(removeHat(avatar).slots.headwear).toBe('headwear_hijab');
});
