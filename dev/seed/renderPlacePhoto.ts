import { drawPlace } from '@poppet/animation/content/places/drawPlace';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import { renderSvg } from '@poppet/animation/engine/shapes/renderSvg';
import sharp from 'sharp';

const PHOTO_WIDTH = 1200;

/** Returns a JPEG of a place, as a sample photo. */
export function renderPlacePhoto(placeId: string, isNight: boolean): Promise<Buffer> {
  const svg = renderSvg(drawPlace(placeId, isNight), PLACE_BOUNDS);
  return sharp(Buffer.from(svg)).resize(PHOTO_WIDTH).jpeg().toBuffer();
}
