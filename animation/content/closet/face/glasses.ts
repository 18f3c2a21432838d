import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { fillPath, strokePath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath, transformPath } from '../../../engine/shapes/paths';
import type { Paint } from '../../../engine/shapes/shape';
import { HEART_PATH } from '../motifs';
import type { PartsById } from '../partFormats';
import { FRAME_RAMPS, INK, WHITE } from '../ramps';

interface GlassesDesign {
  /** The lead lens; the rear lens is its reflection. */
  lensPath: string;
  frameColor: string;
  frameWidth: number;
  tint?: { paint: Paint; opacity: number };
}

const CLEAR_TINT = { paint: WHITE, opacity: 0.05 };
const BRIDGE_AND_HINGES = `M-7 7Q0 2 7 7${mirrorPath('M50 6L58 4')}`;

function drawGlasses({
  lensPath,
  frameColor,
  frameWidth,
  tint = CLEAR_TINT,
}: GlassesDesign): NamedShapes {
  const lenses = mirrorPath(lensPath);
  return {
    lenses: fillPath(lenses, tint.paint, tint.opacity),
    reflections: strokePath('M-43 7L-37 0M13 7L19 0', WHITE, 2.2, 0.55),
    // Separates a light frame from light skin.
    frameShadow: strokePath(
      transformPath(lenses + BRIDGE_AND_HINGES, { y: 0.8 }),
      INK,
      frameWidth + 1,
      0.3,
    ),
    frame: strokePath(lenses + BRIDGE_AND_HINGES, frameColor, frameWidth),
  };
}

export const GLASSES: PartsById<NamedShapes> = {
  glasses_round: ({ glasses }) =>
    drawGlasses({
      lensPath: createEllipsePath(28.5, 11, 21, 20),
      frameColor: glasses?.base ?? '#F5CB5E',
      frameWidth: 3,
    }),
  glasses_square: ({ glasses }) =>
    drawGlasses({
      lensPath: 'M14 -6H44Q51 -6 50 2L49 19Q48 27 40 27H18Q10 27 9 19L7 2Q7 -6 14 -6Z',
      frameColor: glasses?.base ?? '#15131C',
      frameWidth: 4.2,
    }),
  glasses_browline: ({ glasses }) => ({
    ...drawGlasses({
      lensPath: 'M8 0Q28 -8 50 -2C52 36 6 36 8 0Z',
      frameColor: '#9CA2B8',
      frameWidth: 1.8,
    }),
    browBars: strokePath(
      mirrorPath('M8 4Q8 -5 22 -5H44Q52 -5 51 5'),
      glasses?.base ?? '#1D0F0D',
      5,
    ),
  }),
  glasses_oval: ({ glasses = FRAME_RAMPS.brown }) =>
    drawGlasses({
      lensPath: createEllipsePath(28.5, 10, 21.5, 15),
      frameColor: glasses.base,
      frameWidth: 2.8,
    }),
  glasses_rectangle: ({ glasses = FRAME_RAMPS.blue }) =>
    drawGlasses({
      lensPath: 'M11 -2H47Q51 -2 51 2V18Q51 22 47 22H11Q7 22 7 18V2Q7 -2 11 -2Z',
      frameColor: glasses.base,
      frameWidth: 2.6,
    }),
  glasses_rimless: ({ glasses = FRAME_RAMPS.silver }) =>
    drawGlasses({
      lensPath: 'M12 -3H46Q51 -3 50 6Q49 24 38 24H20Q9 24 8 6Q7 -3 12 -3Z',
      frameColor: glasses.base,
      frameWidth: 1,
      tint: { paint: WHITE, opacity: 0.14 },
    }),
  glasses_reading: ({ glasses = FRAME_RAMPS.red }) =>
    drawGlasses({
      lensPath: 'M8 11H50C50 36 8 36 8 11Z',
      frameColor: glasses.base,
      frameWidth: 2.6,
    }),
  glasses_oversized: ({ glasses = FRAME_RAMPS.amber }) =>
    drawGlasses({
      lensPath: 'M18 -10H42Q55 -10 54 6Q53 34 36 34H26Q7 34 6 6Q5 -10 18 -10Z',
      frameColor: glasses.base,
      frameWidth: 4.6,
    }),
  glasses_dark: ({ glasses = FRAME_RAMPS.black }) =>
    drawGlasses({
      lensPath: 'M12 -5H48Q54 -5 52 4C50 34 10 34 7 4Q6 -5 12 -5Z',
      frameColor: glasses.base,
      frameWidth: 4,
      tint: { paint: INK, opacity: 0.72 },
    }),
  glasses_cat_eye: ({ glasses }) => ({
    ...drawGlasses({
      lensPath: 'M8 6C12 -8 36 -4 54 -9C53 16 44 27 28 27C14 27 7 18 8 6Z',
      frameColor: glasses?.base ?? '#E63970',
      frameWidth: 3.8,
    }),
    gems: strokePath(mirrorPath('M52 -7h0.1M46 -6.5h0.1M52 -1h0.1'), WHITE, 2.4),
  }),
  glasses_aviator: ({ glasses }) => ({
    ...drawGlasses({
      lensPath: 'M8 4C8 -8 48 -9 51 4C54 22 44 32 32 30C18 28 8 16 8 4Z',
      frameColor: glasses?.base ?? '#F5CB5E',
      frameWidth: 2.2,
      tint: { paint: createVerticalGradient('#1E1838', '#9A5FD0'), opacity: 0.55 },
    }),
    topBar: strokePath('M-18 -4H18', glasses?.base ?? '#F5CB5E', 2),
  }),
  glasses_hearts: ({ glasses }) =>
    drawGlasses({
      lensPath: transformPath(HEART_PATH, { x: 29, y: 11, scale: 2.45 }),
      frameColor: glasses?.base ?? '#FF4D8D',
      frameWidth: 3.4,
      tint: { paint: '#FF6FA5', opacity: 0.26 },
    }),
};
