import type { LazyRegistry } from '../lazyRegistry';
import { FOOD_GIFTS } from './food/foodRegistry';
import type { GiftArt } from './giftArt';
import { MAGIC_GIFTS } from './magic/magicRegistry';
import { MUSIC_GIFTS } from './music/musicRegistry';
import { NATURE_GIFTS } from './nature/natureRegistry';
import { OUTDOOR_GIFTS } from './outdoors/outdoorsRegistry';
import { TOY_GIFTS } from './toys/toysRegistry';
import { TREASURE_GIFTS } from './treasures/treasuresRegistry';

export const GIFT_REGISTRIES = [
  FOOD_GIFTS,
  MAGIC_GIFTS,
  MUSIC_GIFTS,
  NATURE_GIFTS,
  OUTDOOR_GIFTS,
  TOY_GIFTS,
  TREASURE_GIFTS,
];

export const GIFT_ART: LazyRegistry<GiftArt> = Object.fromEntries(
  GIFT_REGISTRIES.flatMap(registry => Object.values(registry)).flatMap(artById =>
    Object.entries(artById),
  ),
);
