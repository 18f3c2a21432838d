import { beach } from './locations/beach/beach';
import { london } from './locations/london/london';
import { newYork } from './locations/newYork/newYork';
import { paris } from './locations/paris/paris';
import { park } from './locations/park/park';
import { pyramids } from './locations/pyramids/pyramids';
import { rio } from './locations/rio/rio';
import { santorini } from './locations/santorini/santorini';
import { tajMahal } from './locations/tajMahal/tajMahal';
import { tokyo } from './locations/tokyo/tokyo';
import { venice } from './locations/venice/venice';
import type { PlaceArt } from './placeArt';

export const PLACE_ART: Record<string, PlaceArt> = {
  place_beach: beach,
  place_paris: paris,
  place_park: park,
  place_london: london,
  place_rio: rio,
  place_santorini: santorini,
  place_pyramids: pyramids,
  place_tokyo: tokyo,
  place_new_york: newYork,
  place_venice: venice,
  place_taj_mahal: tajMahal,
};

/** Returns the art of the default place for an id that this release does not know. */
export function getPlaceArt(placeId: string): PlaceArt {
  return PLACE_ART[placeId] ?? beach;
}
