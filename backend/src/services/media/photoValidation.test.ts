import sharp from 'sharp';
import { validatePhoto } from './photoValidation';

function createImage({ format, width, height }) {
  const create = { width, height, channels: 3, background: 'white' };
  return sharp({ create }).toFormat(format).toBuffer();
}

describe.each(['jpeg', 'png'])('a %s file', format => {
  it('is accepted at 1600 x 1600 pixels', async () => {
    const bytes = await createImage({ format, width: 1600, height: 1600 });

    expect(validatePhoto(bytes)).toBe(`image/${format}`);
  });

  it.each([
    [1601, 1],
    [1, 1601],
  ])('is refused at %i x %i pixels', async (width, height) => {
    const bytes = await createImage({ format, width, height });

    expect(() => validatePhoto(bytes)).toThrow(
      expect.objectContaining({ code: 'photo_too_large' }),
    );
  });

  it('is refused with a truncated header', async () => {
    const bytes = await createImage({ format, width: 1, height: 1 });

    expect(() => validatePhoto(bytes.subarray(0, 12))).toThrow(
      expect.objectContaining({ code: 'photo_unreadable' }),
    );
  });
});
