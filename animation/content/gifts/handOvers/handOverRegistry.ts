import type { Clip } from '../../../engine/clips/format/clip';
import { findGiftArt } from '../../clipLibrary';
import { findEntry } from '../../resolveEntry';
import { FRIEND_ROLES, type HandOver, SELF_ROLES } from './handOver';
import { createHeavyBox } from './heavyBox';
import { createPetArrival } from './petArrival';
import { createRideArrival } from './rideArrival';
import { createServing } from './serving';
import { createSmallBox } from './smallBox';
import { createSurprise } from './surprise';
import { createToss } from './toss';

const ASSIGNMENTS: { handOver: HandOver; giftIds: string[] }[] = [
  {
    handOver: createPetArrival,
    giftIds: [
      'gift_kitten',
      'gift_puppy',
      'gift_bunny',
      'gift_penguin',
      'gift_parrot',
      'gift_butterfly',
    ],
  },
  {
    handOver: createSurprise,
    giftIds: [
      'gift_flowers',
      'gift_rose',
      'gift_sunflower',
      'gift_lollipop',
      'gift_ice_cream',
      'gift_love_letter',
      'gift_balloon',
      'gift_umbrella',
      'gift_wand',
      'gift_teddy_bear',
      'gift_violin',
      'gift_microphone',
    ],
  },
  {
    handOver: createToss,
    giftIds: [
      'gift_soccer_ball',
      'gift_basketball',
      'gift_oranges',
      'gift_lemon',
      'gift_candy',
      'gift_boomerang',
      'gift_yo_yo',
      'gift_kite',
      'gift_top_hat',
      'gift_soda',
    ],
  },
  {
    handOver: createSmallBox,
    giftIds: [
      'gift_diamond',
      'gift_crown',
      'gift_sunglasses',
      'gift_headphones',
      'gift_camera',
      'gift_video_game',
      'gift_book',
      'gift_seashell',
      'gift_egg',
      'gift_potion',
      'gift_paints',
      'gift_bubbles',
      'gift_cactus',
      'gift_chocolate',
    ],
  },
  {
    handOver: createHeavyBox,
    giftIds: [
      'gift_trophy',
      'gift_guitar',
      'gift_drum',
      'gift_saxophone',
      'gift_trumpet',
      'gift_telescope',
      'gift_rocket',
      'gift_disco_ball',
      'gift_crystal_ball',
      'gift_flying_saucer',
    ],
  },
  {
    handOver: createServing,
    giftIds: [
      'gift_cake',
      'gift_pizza',
      'gift_coffee',
      'gift_chili',
      'gift_donut',
      'gift_bubble_tea',
      'gift_watermelon',
      'gift_popcorn',
      'gift_burger',
      'gift_noodles',
      'gift_tea',
      'gift_cheese',
      'gift_broccoli',
      'gift_fortune_cookie',
    ],
  },
  {
    handOver: createRideArrival,
    giftIds: ['gift_pony', 'gift_scooter', 'gift_skateboard', 'gift_broom'],
  },
];

export const HAND_OVERS: Record<string, HandOver> = Object.fromEntries(
  ASSIGNMENTS.flatMap(({ handOver, giftIds }) => giftIds.map(id => [id, handOver])),
);

/** Returns undefined if `itemId` is not a gift. */
export function createHandOver(itemId: string, recipient: 'friend' | 'self'): Clip | undefined {
  const image = findGiftArt(itemId)?.image;
  const roles = recipient === 'friend' ? FRIEND_ROLES : SELF_ROLES;
  if (image === undefined) return undefined;
  return findEntry(HAND_OVERS, itemId)?.({ id: itemId, image }, roles);
}
