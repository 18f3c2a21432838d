import type { GiftArtByUse } from '../giftArt';
import { BUNNY } from './bunny';
import { BUTTERFLY } from './butterfly';
import { CACTUS } from './cactus';
import { EGG } from './egg';
import { FLOWERS } from './flowers';
import { KITTEN } from './kitten';
import { PARROT } from './parrot';
import { PENGUIN } from './penguin';
import { PUPPY } from './puppy';
import { ROSE } from './rose';
import { SEASHELL } from './seashell';
import { SUNFLOWER } from './sunflower';
import { TEDDY_BEAR } from './teddyBear';

export const NATURE_GIFTS: GiftArtByUse = {
  cuddle: { gift_bunny: BUNNY, gift_kitten: KITTEN, gift_teddy_bear: TEDDY_BEAR },
  hatch: { gift_egg: EGG },
  listen: { gift_seashell: SEASHELL },
  perch: { gift_butterfly: BUTTERFLY, gift_parrot: PARROT },
  smell: { gift_flowers: FLOWERS, gift_rose: ROSE },
  train: { gift_puppy: PUPPY },
  waddle: { gift_penguin: PENGUIN },
  water: { gift_cactus: CACTUS, gift_sunflower: SUNFLOWER },
};
