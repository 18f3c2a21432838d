import { DEFAULT_PLACE_ID } from '@poppet/core';
import type { PlaceArt } from '../../engine/places/placeArt';
import type { LazyRegistry } from '../lazyRegistry';
import { resolveEntry } from '../resolveEntry';
import { beach } from './locations/beach/beach';
import { cafe } from './locations/cafe/cafe';
import { campsite } from './locations/campsite/campsite';
import { candyLand } from './locations/candyLand/candyLand';
import { castle } from './locations/castle/castle';
import { concert } from './locations/concert/concert';
import { coralReef } from './locations/coralReef/coralReef';
import { farm } from './locations/farm/farm';
import { funfair } from './locations/funfair/funfair';
import { livingRoom } from './locations/livingRoom/livingRoom';
import { london } from './locations/london/london';
import { moon } from './locations/moon/moon';
import { newYork } from './locations/newYork/newYork';
import { paris } from './locations/paris/paris';
import { park } from './locations/park/park';
import { pyramids } from './locations/pyramids/pyramids';
import { rio } from './locations/rio/rio';
import { santorini } from './locations/santorini/santorini';
import { savanna } from './locations/savanna/savanna';
import { snowyPeaks } from './locations/snowyPeaks/snowyPeaks';
import { tajMahal } from './locations/tajMahal/tajMahal';
import { tokyo } from './locations/tokyo/tokyo';
import { venice } from './locations/venice/venice';
import { waterfall } from './locations/waterfall/waterfall';

export const PLACE_ART: LazyRegistry<PlaceArt> = {
  place_beach: () => beach,
  place_paris: () => paris,
  place_park: () => park,
  place_cafe: () => cafe,
  place_living_room: () => livingRoom,
  place_farm: () => farm,
  place_campsite: () => campsite,
  place_waterfall: () => waterfall,
  place_savanna: () => savanna,
  place_london: () => london,
  place_snowy_peaks: () => snowyPeaks,
  place_rio: () => rio,
  place_santorini: () => santorini,
  place_pyramids: () => pyramids,
  place_tokyo: () => tokyo,
  place_new_york: () => newYork,
  place_venice: () => venice,
  place_taj_mahal: () => tajMahal,
  place_funfair: () => funfair,
  place_coral_reef: () => coralReef,
  place_concert: () => concert,
  place_candy_land: () => candyLand,
  place_castle: () => castle,
  place_moon: () => moon,
};

/** Returns the art of the default place for an id that this release does not know. */
export function getPlaceArt(placeId: string): PlaceArt {
  return resolveEntry(PLACE_ART, placeId, DEFAULT_PLACE_ID)();
}
