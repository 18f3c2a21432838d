import { findItem, listWornSlots } from '@poppet/core';
import fc from 'fast-check';
import { createRandomAvatar, createRandomAvatars } from './createRandomAvatar';

fc.configureGlobal({ seed: 1 });

const randomAvatars = fc
  .infiniteStream(fc.noBias(fc.integer({ min: 0, max: 999 })))
  .map(values => createRandomAvatar(() => values.next().value / 1000));

describe('createRandomAvatar', () => {
  it('fills each slot with a free item of that slot', () => {
    fc.assert(
      fc.property(randomAvatars, avatar => {
        for (const { slot, itemId } of listWornSlots(avatar)) {
          expect(findItem(itemId)).toMatchObject({ slot, price: 0 });
        }
      }),
    );
  });

  it('never picks religious headwear', () => {
    fc.assert(
      fc.property(randomAvatars, ({ slots }) => {
        expect(['headwear_hijab', 'headwear_turban', 'headwear_kippah']).not.toContain(
          slots.headwear,
        );
      }),
    );
  });

  it('avoids the hair style of otherAvatars', () => {
    const avatarWithWaves = createRandomAvatar(() => 0);

    const avatar = createRandomAvatar(() => 0, [avatarWithWaves]);

    expect(avatar.slots.hair).toBe('hair_curls');
  });

  it('pairs a suit with matching trousers', () => {
    const avatarsInSuits = randomAvatars.filter(({ slots }) => slots.top === 'top_suit');

    fc.assert(
      fc.property(avatarsInSuits, avatar => {
        expect(avatar).toMatchObject({
          slots: { bottom: 'bottom_suit_trousers' },
          colors: { bottom: avatar.colors.top },
        });
      }),
    );
  });
});

describe('createRandomAvatars', () => {
  it.each(['skin', 'hair'])('gives 16 avatars 16 different items in slot %s', slot => {
    const itemIds = createRandomAvatars(16, () => 0.5).map(avatar => avatar.slots[slot]);

    expect(new Set(itemIds).size).toBe(16);
  });
});
