import sharp from 'sharp';
import { createGifWriter } from './gifWriter';

const RED = [200, 0, 0];
const BLUE = [0, 0, 200];
const CLEAR_PIXEL = [0, 0, 0, 0];

/** Encodes frames of two pixels, and returns the decoded RGBA bytes of the last frame. */
async function decodeLastFrame(frames, isOpaque) {
  const writer = createGifWriter({
    width: 2,
    height: 1,
    frameDurationMs: 50,
    palette: [RED, BLUE],
    isOpaque,
  });
  for (const frame of frames) writer.addFrame(Uint8ClampedArray.from(frame));
  return [
    ...(await sharp(writer.finish(), { page: frames.length - 1 })
      .ensureAlpha()
      .raw()
      .toBuffer()),
  ];
}

it('keeps an unchanged pixel of an opaque GIF, and replaces a changed one', async () => {
  const frames = [
    [...RED, 255, ...RED, 255],
    [...RED, 255, ...BLUE, 255],
  ];

  expect(await decodeLastFrame(frames, true)).toEqual([200, 0, 0, 255, 0, 0, 200, 255]);
});

it('leaves no trail in a transparent GIF', async () => {
  const frames = [
    [...RED, 255, ...CLEAR_PIXEL],
    [...CLEAR_PIXEL, ...RED, 255],
  ];

  const pixels = await decodeLastFrame(frames, false);

  expect([pixels[3], pixels[7]]).toEqual([0, 255]);
});
