import { ITEMS_BY_KIND } from '@poppet/core';
import sharp from 'sharp';
import { getThumbnailPath, renderThumbnail } from './thumbnailImages';

/** At this size, differences between encoders average out, and a changed object does not. */
const COMPARISON_WIDTH_PX = 54;

async function readPixels(image) {
  return [...(await sharp(image).resize({ width: COMPARISON_WIDTH_PX }).raw().toBuffer())];
}

it.each(ITEMS_BY_KIND.place)('has a thumbnail of the current art of $id', async ({ id }) => {
  const expectedPixels = await readPixels(await renderThumbnail(id));

  const pixels = await readPixels(getThumbnailPath(id));

  const differences = pixels.map((value, index) => Math.abs(value - expectedPixels[index]));
  expect(Math.max(...differences)).toBeLessThan(16);
});
