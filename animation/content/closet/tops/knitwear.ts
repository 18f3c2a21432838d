import { sampleCurves } from '../../../engine/shapes/curves';
import { fillPath, outlinePath, strokePath } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, repeatPath, transformPath } from '../../../engine/shapes/paths';
import {
  drawBodice,
  drawButtons,
  drawLongSleeves,
  drawNeckline,
  drawRibbedHem,
  getContrastColor,
  NECKLINES,
} from '../clothing/garment';
import { HEART_PATH } from '../motifs';
import type { PartsById, TopArt } from '../partFormats';
import { CLOTHING_RAMPS, INK, WHITE } from '../ramps';

const CABLE_PATH =
  'M0 -60Q7 -54 0 -48Q-7 -42 0 -36Q7 -30 0 -24Q-7 -18 0 -12Q7 -18 0 -24Q-7 -30 0 -36Q7 -42 0 -48Q-7 -54 0 -60';

export const KNITWEAR: PartsById<TopArt> = {
  top_hoodie: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      ...drawRibbedHem(top.shade),
      pocket: fillPath(
        'M-14 -32H20Q22 -22 28 -19V-12Q2 -8 -22 -12V-19Q-16 -22 -14 -32Z',
        top.shade,
        0.55,
      ),
      neck: fillPath(NECKLINES.crew, skin.shade),
      hood: outlinePath(
        'M-28 -88C-40 -72 -18 -58 2 -62C22 -58 42 -72 30 -88Q16 -76 2 -70Q-14 -76 -28 -88Z',
        top.light,
        top.shade,
        1.2,
      ),
      drawstrings: strokePath(
        'M-5 -62Q-7 -52 -5 -43M10 -62Q12 -54 10 -46',
        getContrastColor(top),
        2.6,
      ),
    },
    ...drawLongSleeves(top),
  }),
  top_striped_sweater: ({ top, skin }) => {
    const drawStripes = (path: string) => ({ stripes: fillPath(path, getContrastColor(top), 0.9) });
    return {
      torso: {
        ...drawBodice(top),
        ...drawStripes(
          repeatPath('M-36.5 0Q0 8 36.5 0V7Q0 15 -36.5 7Z', [
            { y: -59 },
            { y: -43 },
            { y: -27, scaleX: 1.02 },
          ]),
        ),
        ...drawRibbedHem(top.shade),
        ...drawNeckline(NECKLINES.crew, skin, top.shade),
      },
      ...drawLongSleeves(top, top.shade, {
        upperArm: drawStripes('M-12.7 10Q0 13 12.7 10V17Q0 20 -12.7 17Z'),
        forearm: drawStripes('M-12.2 7Q0 10 12.2 7V14Q0 17 -12.2 14Z'),
      }),
    };
  },
  top_turtleneck: ({ top }) => ({
    torso: {
      ...drawBodice(top),
      cables: strokePath(
        repeatPath(CABLE_PATH, [{ x: -13 }, { x: 4 }, { x: 21 }]),
        top.shade,
        1.8,
        0.7,
      ),
      ...drawRibbedHem(top.shade),
      collar: outlinePath('M-20 -88H22L23 -69Q2 -59 -21 -69Z', top.light, top.shade, 1.4),
      collarRibs: strokePath(
        'M-13 -76V-68M-5 -76V-66M3 -76V-66M11 -76V-67M18 -76V-69',
        top.base,
        1.4,
      ),
    },
    ...drawLongSleeves(top),
  }),
  top_heart_sweater: ({ top, skin }) => ({
    torso: {
      scallops: fillPath(
        repeatPath(createEllipsePath(0, 0, 6.5), sampleCurves('M-32 -2Q0 5 32 -2', 11)),
        getContrastColor(top),
      ),
      ...drawBodice(top),
      ...drawNeckline(NECKLINES.crew, skin, getContrastColor(top)),
      heart: outlinePath(
        transformPath(HEART_PATH, { x: 4, y: -39, scale: 1.9 }),
        '#FF3D6A',
        WHITE,
        2.6,
      ),
    },
    upperArm: drawLongSleeves(top).upperArm,
    forearm: {
      cuff: strokePath('M-7 28Q0 29.5 7 28', getContrastColor(top), 7),
      balloon: fillPath('M-12 0A12 12 0 0 1 12 0C21 20 16 27 0 27C-16 27 -21 20 -12 0Z', top.limb),
    },
  }),
  top_cardigan: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      undershirt: fillPath('M-18 -85H22L2 -42Z', WHITE),
      ...drawNeckline(NECKLINES.crew, skin, CLOTHING_RAMPS.white.shade),
      ...drawRibbedHem(top.shade),
      placket: strokePath('M-18 -82L2 -42L22 -82M2 -42V-3', top.shade, 6.5),
      buttons: drawButtons([-39, -27, -15], '#FFF0C8'),
      pockets: fillPath('M-23 -28H-8V-14H-23ZM13 -28H28V-14H13Z', INK, 0.16),
    },
    ...drawLongSleeves(top),
  }),
};
