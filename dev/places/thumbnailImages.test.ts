import { ITEMS_BY_KIND } from '@poppet/core';
import sharp from 'sharp';
import { createThumbnailImage, getThumbnailPath } from './thumbnailImages';

/** At this size, the noise of the compression averages out, and a changed object does not. */
const COMPARISON_WIDTH_PX = 54;

async function readPixels(image) {
  return [...(await sharp(image).resize({ width: COMPARISON_WIDTH_PX }).raw().toBuffer())];
}

it.each(ITEMS_BY_KIND.place)('has a thumbnail of the current art of $id', async ({ id }) => {
  const expectedPixels = await readPixels(await createThumbnailImage(id).png().toBuffer());

  const pixels = await readPixels(getThumbnailPath(id));

  const differences = pixels.map((value, index) => Math.abs(value - expectedPixels[index]));
  expect(Math.max(...differences)).toBeLessThan(32);
});
