import { createGlowGradient } from '../../../engine/shapes/gradients';
import { fillPath, strokePath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { mirrorPath, repeatPath } from '../../../engine/shapes/paths';
import { SPARKLE_PATH } from '../motifs';
import type { PartsById } from '../partFormats';
import { MAKEUP_RAMPS } from '../ramps';
import { LASHES } from './eyes';
import { adaptLipstickColor, EYELINER } from './faceColors';
import type { MakeupArt } from './faceFormats';

const { berry, black, blue, gold, pink, red, rose, violet } = MAKEUP_RAMPS;
const WINGED_LINER = { color: EYELINER, width: 3.4, lashesPath: LASHES.wing };
const GLITTER_PATH = mirrorPath(
  repeatPath(SPARKLE_PATH, [
    { x: 47, y: 24, scale: 0.5 },
    { x: 37, y: 30, scale: 0.34 },
    { x: 53, y: 14, scale: 0.3 },
    { x: 47, y: 34, scale: 0.22 },
  ]),
);

function drawBlush(color: string, opacity: number): NamedShapes {
  const fill = createGlowGradient(color, opacity);
  const cheek = { type: 'ellipse', cy: 29, rx: 19, ry: 13, fill } as const;
  return { leadBlush: { ...cheek, cx: 41 }, rearBlush: { ...cheek, cx: -41 } };
}

export const MAKEUP: PartsById<MakeupArt> = {
  makeup_lipstick: ({ skin, makeup = red }) => ({
    lips: { color: adaptLipstickColor(makeup.base, skin), width: 2.2 },
  }),
  makeup_mascara: ({ makeup = black }) => ({
    liner: { color: makeup.shade, width: 2.6, lashesPath: LASHES.fan },
  }),
  makeup_blush: ({ makeup = rose }) => ({ cheeks: drawBlush(makeup.base, 0.85) }),
  makeup_eyeshadow: ({ makeup = violet }) => ({
    eyeshadow: { color: makeup.base, opacity: 0.7, spread: 7 },
  }),
  makeup_eyeliner: ({ makeup = black }) => ({ liner: { ...WINGED_LINER, color: makeup.shade } }),
  makeup_kohl: ({ makeup = black }) => ({
    liner: { color: makeup.shade, width: 3.2, lashesPath: LASHES.flick },
    lowerLiner: { color: makeup.shade, opacity: 0.9, width: 1.6 },
  }),
  makeup_everyday: ({ skin, makeup = rose }) => ({
    lips: { color: adaptLipstickColor(makeup.base, skin), width: 1.8 },
    liner: { color: EYELINER, width: 2.6, lashesPath: LASHES.pair },
    eyeshadow: { color: makeup.base, opacity: 0.3, spread: 6 },
    cheeks: drawBlush(rose.base, 0.35),
  }),
  makeup_evening: ({ skin, makeup = berry }) => ({
    lips: { color: adaptLipstickColor(makeup.base, skin), width: 2.4 },
    liner: { color: EYELINER, width: 3.2, lashesPath: LASHES.fan },
    eyeshadow: { color: makeup.base, opacity: 0.55, spread: 8 },
  }),
  makeup_smoky: ({ makeup = black }) => ({
    liner: WINGED_LINER,
    eyeshadow: { color: makeup.base, opacity: 0.42, spread: 8 },
    lowerLiner: { color: makeup.base, opacity: 0.5, width: 3 },
  }),
  makeup_glitter: ({ makeup = gold }) => ({
    eyeshadow: { color: makeup.base, opacity: 0.8, spread: 7 },
    cheeks: { glitter: fillPath(GLITTER_PATH, makeup.light) },
  }),
  makeup_graphic_liner: ({ makeup = pink }) => ({
    liner: { ...WINGED_LINER, color: makeup.shade },
    cheeks: {
      accents: strokePath(
        mirrorPath('M20 -6Q36 -13 53 -2L46 6M44 22h0.1M49 17h0.1'),
        makeup.base,
        2.4,
      ),
    },
  }),
  makeup_face_stripes: ({ makeup = blue }) => ({
    cheeks: { stripes: strokePath(mirrorPath('M30 28L50 24M33 35L50 31'), makeup.base, 4.2) },
  }),
};
