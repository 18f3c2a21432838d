import { drawPlace } from '@poppet/animation/content/places/drawPlace';
import { PLACE_BOUNDS } from '@poppet/animation/engine/places/placeArt';
import { renderSvg } from '@poppet/animation/engine/shapes/renderSvg';
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../animation/content/places/thumbnails');
/** The widest tile is a place in the Store, at about 180 points and 3 pixels per point. */
const WIDTH_PX = 540;
const WEBP_OPTIONS = { quality: 85, smartSubsample: true };

export function getThumbnailPath(placeId: string): string {
  return path.join(OUTPUT_DIRECTORY, `${placeId}.webp`);
}

export function renderThumbnail(placeId: string): Promise<Buffer> {
  const svg = renderSvg(drawPlace(placeId, false), PLACE_BOUNDS);
  return sharp(Buffer.from(svg))
    .resize({ width: WIDTH_PX })
    .removeAlpha()
    .webp(WEBP_OPTIONS)
    .toBuffer();
}
