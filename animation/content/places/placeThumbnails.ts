import type { ImageAsset } from '../../engine/clips/format/clip';
import { findEntry } from '../resolveEntry';
import beach from './thumbnails/place_beach.webp';
import cafe from './thumbnails/place_cafe.webp';
import campsite from './thumbnails/place_campsite.webp';
import candyLand from './thumbnails/place_candy_land.webp';
import castle from './thumbnails/place_castle.webp';
import concert from './thumbnails/place_concert.webp';
import coralReef from './thumbnails/place_coral_reef.webp';
import farm from './thumbnails/place_farm.webp';
import funfair from './thumbnails/place_funfair.webp';
import livingRoom from './thumbnails/place_living_room.webp';
import london from './thumbnails/place_london.webp';
import moon from './thumbnails/place_moon.webp';
import newYork from './thumbnails/place_new_york.webp';
import paris from './thumbnails/place_paris.webp';
import park from './thumbnails/place_park.webp';
import pyramids from './thumbnails/place_pyramids.webp';
import rio from './thumbnails/place_rio.webp';
import santorini from './thumbnails/place_santorini.webp';
import savanna from './thumbnails/place_savanna.webp';
import snowyPeaks from './thumbnails/place_snowy_peaks.webp';
import tajMahal from './thumbnails/place_taj_mahal.webp';
import tokyo from './thumbnails/place_tokyo.webp';
import venice from './thumbnails/place_venice.webp';
import waterfall from './thumbnails/place_waterfall.webp';

/** `npm run thumbnails` renders these, so that a grid of places evaluates and decodes no vector art. */
const THUMBNAILS_BY_PLACE_ID: Record<string, ImageAsset> = {
  place_beach: beach,
  place_cafe: cafe,
  place_campsite: campsite,
  place_candy_land: candyLand,
  place_castle: castle,
  place_concert: concert,
  place_coral_reef: coralReef,
  place_farm: farm,
  place_funfair: funfair,
  place_living_room: livingRoom,
  place_london: london,
  place_moon: moon,
  place_new_york: newYork,
  place_paris: paris,
  place_park: park,
  place_pyramids: pyramids,
  place_rio: rio,
  place_santorini: santorini,
  place_savanna: savanna,
  place_snowy_peaks: snowyPeaks,
  place_taj_mahal: tajMahal,
  place_tokyo: tokyo,
  place_venice: venice,
  place_waterfall: waterfall,
};

/** Returns a small image of a place by day, and undefined for any other id. */
export function findPlaceThumbnail(itemId: string): ImageAsset | undefined {
  return findEntry(THUMBNAILS_BY_PLACE_ID, itemId);
}
