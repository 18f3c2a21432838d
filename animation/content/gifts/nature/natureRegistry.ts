import type { GiftArtByUse } from '../giftArt';
import { BUNNY_GIFT } from './bunny';
import { BUTTERFLY_GIFT } from './butterfly';
import { CACTUS } from './cactus';
import { EGG } from './egg';
import { FLOWERS } from './flowers';
import { KITTEN_GIFT } from './kitten';
import { PARROT_GIFT } from './parrot';
import { PENGUIN_GIFT } from './penguin';
import { PUPPY_GIFT } from './puppy';
import { ROSE } from './rose';
import { SEASHELL } from './seashell';
import { SUNFLOWER } from './sunflower';
import { TEDDY_BEAR } from './teddyBear';

export const NATURE_GIFTS: GiftArtByUse = {
  cuddle: {
    gift_bunny: () => BUNNY_GIFT,
    gift_kitten: () => KITTEN_GIFT,
    gift_teddy_bear: () => TEDDY_BEAR,
  },
  hatch: { gift_egg: () => EGG },
  listen: { gift_seashell: () => SEASHELL },
  perch: { gift_butterfly: () => BUTTERFLY_GIFT, gift_parrot: () => PARROT_GIFT },
  smell: { gift_flowers: () => FLOWERS, gift_rose: () => ROSE },
  train: { gift_puppy: () => PUPPY_GIFT },
  waddle: { gift_penguin: () => PENGUIN_GIFT },
  water: { gift_cactus: () => CACTUS, gift_sunflower: () => SUNFLOWER },
};
