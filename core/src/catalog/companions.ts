import type { EventContent } from '../documents/event';

/** The display name of the companion that using a gift leaves in the scene, by gift id. */
const COMPANION_NAMES = new Map(
  Object.entries({
    gift_balloon: 'balloon',
    gift_basketball: 'basketball',
    gift_boomerang: 'boomerang',
    gift_bunny: 'bunny',
    gift_butterfly: 'butterfly',
    gift_cactus: 'cactus',
    gift_egg: 'chick',
    gift_flowers: 'bouquet',
    gift_flying_saucer: 'flying saucer',
    gift_kite: 'kite',
    gift_kitten: 'kitten',
    gift_parrot: 'parrot',
    gift_penguin: 'penguin',
    gift_pony: 'pony',
    gift_puppy: 'puppy',
    gift_rocket: 'rocket',
    gift_rose: 'rose',
    gift_scooter: 'scooter',
    gift_skateboard: 'skateboard',
    gift_soccer_ball: 'soccer ball',
    gift_sunflower: 'sunflower',
    gift_teddy_bear: 'teddy bear',
    gift_yo_yo: 'yo-yo',
  }),
);

/** Returns undefined for an item that does not stay in the scene. */
export function findCompanionName(itemId: string): string | undefined {
  return COMPANION_NAMES.get(itemId);
}

/** Returns true if `event` leaves a pet, a plant or a toy in the scene, beside its sender. */
export function isCompanionEvent<Event extends EventContent>(
  event: Event,
): event is Event & { type: 'gift_use'; itemId: string } {
  return event.type === 'gift_use' && COMPANION_NAMES.has(event.itemId);
}
