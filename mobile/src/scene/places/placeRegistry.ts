import { beach } from './locations/beach';
import { paris } from './locations/paris';
import type { PlaceArt } from './placeArt';

export const PLACE_ART: Record<string, PlaceArt> = {
  place_beach: beach,
  place_paris: paris,
};

/** Returns the art of the default place for an id that this release does not know. */
export function getPlaceArt(placeId: string): PlaceArt {
  return PLACE_ART[placeId] ?? beach;
}
