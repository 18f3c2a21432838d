import type { LazyRegistry } from '../lazyRegistry';
import { BUNNY } from './bunny';
import { BUTTERFLY } from './butterfly';
import { CHICK } from './chick';
import { KITTEN } from './kitten';
import { PARROT } from './parrot';
import { PENGUIN } from './penguin';
import type { Pet } from './pet';
import { PONY } from './pony';
import { PUPPY } from './puppy';

export const PETS_BY_GIFT: LazyRegistry<Pet> = {
  gift_bunny: () => BUNNY,
  gift_butterfly: () => BUTTERFLY,
  gift_egg: () => CHICK,
  gift_kitten: () => KITTEN,
  gift_parrot: () => PARROT,
  gift_penguin: () => PENGUIN,
  gift_pony: () => PONY,
  gift_puppy: () => PUPPY,
};
