import { ITEMS_BY_KIND } from '@poppet/core';

/** Every drawing that a chat can show: each place by day, and by night where it has one. */
export const PLACE_VARIANTS = ITEMS_BY_KIND.place.flatMap(place =>
  (place.nightChance > 0 ? [false, true] : [false]).map(isNight => ({
    placeId: place.id,
    isNight,
  })),
);
