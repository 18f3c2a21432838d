import { getUtcDay } from '../utcDays';
import { findItemOfKind } from './catalog';
import type { ActionItem, PlaceItem } from './catalogItem';

/** An event that was queued offline is accepted for this many days after its item's free day. */
export const FREE_ITEM_GRACE_DAYS = 2;

// The app and the security rules each derive the day's items from these lists. They are not
// computed from the catalog, because a new item would shift the rotation of the rules against that
// of installed apps.
const ACTION_ROTATION = [
  'action_pillow_fight',
  'action_slow_dance',
  'action_selfie',
  'action_banana_peel',
  'action_confetti',
  'action_bear_hug',
  'action_magic_trick',
  'action_snowball',
  'action_coffee_break',
  'action_balloon_ride',
  'action_fish_slap',
  'action_piggyback',
  'action_pinata',
  'action_heart_hands',
  'action_anvil',
  'action_dance_off',
  'action_good_luck',
  'action_share_umbrella',
  'action_water_balloon',
  'action_leapfrog',
  'action_coronation',
  'action_serenade',
  'action_boomerang',
  'action_bubbles',
  'action_medal',
  'action_cupid',
  'action_shrink_ray',
  'action_tug_of_war',
  'action_toast',
];

const PLACE_ROTATION = [
  'place_tokyo',
  'place_farm',
  'place_coral_reef',
  'place_london',
  'place_campsite',
  'place_candy_land',
  'place_rio',
  'place_living_room',
  'place_pyramids',
  'place_funfair',
  'place_snowy_peaks',
  'place_venice',
  'place_moon',
  'place_waterfall',
  'place_new_york',
  'place_cafe',
  'place_castle',
  'place_santorini',
  'place_concert',
  'place_savanna',
  'place_taj_mahal',
];

/** An item is free on each UTC day whose number, modulo `length`, is `index`. */
export interface FreeRotation {
  index: number;
  length: number;
}

export function findFreeRotation(itemId: string): FreeRotation | undefined {
  const itemIds = [ACTION_ROTATION, PLACE_ROTATION].find(ids => ids.includes(itemId));
  return itemIds && { index: itemIds.indexOf(itemId), length: itemIds.length };
}

/** Returns the action and the place that are free on `utcDay`. */
export function listDailyFreeItems(utcDay: number): (ActionItem | PlaceItem)[] {
  return [
    findItemOfKind('action', ACTION_ROTATION[utcDay % ACTION_ROTATION.length] ?? null),
    findItemOfKind('place', PLACE_ROTATION[utcDay % PLACE_ROTATION.length] ?? null),
  ].filter(item => item !== undefined);
}

/** Returns true on the item's free day and for FREE_ITEM_GRACE_DAYS after it, as the rules do. */
export function isWithinFreePeriod(itemId: string, timeMs: number): boolean {
  const rotation = findFreeRotation(itemId);
  if (!rotation) return false;
  return (getUtcDay(timeMs) - rotation.index) % rotation.length <= FREE_ITEM_GRACE_DAYS;
}
