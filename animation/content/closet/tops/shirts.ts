import { sampleCurves } from '../../../engine/shapes/curves';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import { repeatPath } from '../../../engine/shapes/paths';
import {
  drawBareArms,
  drawBodice,
  drawButtons,
  drawLongSleeves,
  drawNeckline,
  drawShortSleeves,
  getContrastColor,
  NECKLINES,
  TUNIC_PATH,
  WHITE_CLOTH,
} from '../clothing/garment';
import { FLOWER_PATH, LEAF_PATH } from '../motifs';
import { createTorsoMaterial } from '../palette';
import type { PartsById, TopArt } from '../partFormats';
import { GOLD_RAMP, INK, RED_RAMP, WHITE } from '../ramps';

export const SHIRTS: PartsById<TopArt> = {
  top_blouse: ({ top, skin }) => ({
    torso: {
      ...drawBodice(
        top,
        'M-14 -86H14C30 -83 36 -74 36 -58L33 -22L43 0Q34 7 23 3Q12 10 0 5Q-12 10 -23 3Q-34 7 -43 0L-33 -22L-36 -58C-36 -74 -30 -83 -14 -86Z',
      ),
      neck: fillPath(NECKLINES.crew, skin.shade),
      waistAndGathers: strokePath(
        'M-32 -22Q0 -16 32 -22M-20 -14L-23 1M0 -12V3M20 -14L23 1',
        top.shade,
        2.2,
      ),
      collar: outlinePath(
        'M2 -71C-2 -52 -28 -60 -20 -83ZM2 -71C6 -52 32 -60 24 -83Z',
        WHITE,
        WHITE_CLOTH.shade,
        1,
      ),
      buttons: drawButtons([-53, -42, -31], getContrastColor(top)),
    },
    ...drawBareArms(skin, {
      puff: fillPath('M-11 18C-24 4 -14 -14 0 -14C14 -14 24 4 11 18Z', top.limb),
      cuff: strokePath('M-10 18Q0 21 10 18', WHITE, 4.5),
    }),
  }),
  top_kurta: ({ top, skin }) => ({
    coversHips: true,
    torso: {
      ...drawBodice(top, TUNIC_PATH),
      ...drawNeckline(NECKLINES.crew, skin, GOLD_RAMP.light),
      placket: outlinePath('M-3 -69H7V-36L2 -30L-3 -36Z', top.shade, GOLD_RAMP.light, 1.6),
      embroidery: fillPath(
        repeatPath(
          'M0 -3L2.4 0L0 3L-2.4 0Z',
          sampleCurves(
            'M-36 14Q0 23 36 14M-10 -62Q-12 -36 -3 -25M14 -62Q16 -36 7 -25M2 -61Q2 -51 2 -41',
            8,
          ),
        ),
        GOLD_RAMP.light,
      ),
    },
    ...drawLongSleeves(top, GOLD_RAMP.light),
  }),
  top_flannel: ({ top, skin }) => {
    const drawPlaid = (columns: string, rows: string) => ({
      columns: fillPath(columns, INK, 0.24),
      rows: fillPath(rows, INK, 0.24),
    });
    const sleevePlaid = {
      plaid: fillPath('M-4 -11H4V25H-4ZM-12 0H12V7H-12ZM-12 15H12V22H-12Z', INK, 0.26),
    };
    return {
      torso: {
        ...drawBodice(top),
        ...drawPlaid(
          repeatPath('M-4 -78H4V-1H-4Z', [{ x: -24 }, { x: -8 }, { x: 11 }, { x: 26 }]),
          repeatPath('M-36 0H36V8H-36Z', [{ y: -65 }, { y: -49 }, { y: -33 }, { y: -17 }]),
        ),
        undershirt: fillPath('M-6 -80H10L9 1H-5Z', WHITE_CLOTH.base),
        neck: fillPath(NECKLINES.crew, skin.shade),
        collar: outlinePath(
          'M-14 -85L-4 -66L-15 -61L-22 -80ZM18 -85L8 -66L19 -61L26 -80Z',
          top.light,
          top.shade,
          1.2,
        ),
      },
      ...drawLongSleeves(top, top.shade, { upperArm: sleevePlaid, forearm: sleevePlaid }),
    };
  },
  top_aloha_shirt: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      leaves: fillPath(
        repeatPath(LEAF_PATH, [
          { x: -10, y: -33, rotate: 50 },
          { x: 25, y: -38, rotate: -60 },
          { x: 12, y: -10, rotate: -20 },
          { x: -25, y: -26, rotate: -40 },
        ]),
        '#1E8F66',
      ),
      flowers: fillPath(
        repeatPath(FLOWER_PATH, [
          { x: -14, y: -45 },
          { x: 21, y: -50, scale: 0.8 },
          { x: 22, y: -20, rotate: 30 },
          { x: -14, y: -14, scale: 0.85 },
        ]),
        getContrastColor(top),
      ),
      flowerCenters: strokePath('M-14 -45h0.1M21 -50h0.1M22 -20h0.1M-14 -14h0.1', '#FFAA1C', 5),
      placket: strokePath('M2 -60V0', top.shade, 1.8),
      neck: fillPath(NECKLINES.vee, skin.shade),
      collar: outlinePath(
        'M-14 -85L2 -58L-14 -63L-12 -69L-23 -72ZM18 -85L2 -58L18 -63L16 -69L27 -72Z',
        top.light,
        top.shade,
        1.2,
      ),
    },
    ...drawShortSleeves(top, skin),
  }),
  top_sailor: ({ top, skin }) => ({
    torso: {
      ...drawBodice(WHITE_CLOTH),
      hemStripe: strokePath('M-35 -10Q0 -2 35 -10', top.shade, 3.5),
      collar: fillRoundedPath('M-16 -85H20L33 -72Q22 -54 2 -46Q-18 -54 -30 -72Z', top.shade),
      collarStripe: strokePath('M-25 -72Q-14 -57 2 -51Q18 -57 28 -72', WHITE, 1.6),
      neck: fillPath(NECKLINES.vee, skin.shade),
      neckerchief: outlinePath(
        'M2 -47Q-12 -38 -9 -24Q0 -32 2 -47Q4 -32 13 -24Q16 -38 2 -47ZM-2 -50H6V-43H-2Z',
        RED_RAMP.base,
        RED_RAMP.shade,
        1.2,
      ),
    },
    ...drawShortSleeves(WHITE_CLOTH, skin, top.shade),
  }),
  top_overalls: ({ top, bottom, skin }) => ({
    torso: {
      ...drawBodice(top),
      ...drawNeckline(NECKLINES.crew, skin, top.shade),
      straps: strokePath('M-19 -80L-14 -54M24 -79L19 -54', bottom.shade, 7),
      bib: outlinePath(
        'M-19 -56H24Q24 -26 37 -22L38 -3Q0 7 -38 -3L-37 -22Q-19 -26 -19 -56Z',
        createTorsoMaterial(bottom).surface,
        bottom.shade,
        1.2,
      ),
      pocket: outlinePath('M-8 -42H13V-30Q2.5 -21 -8 -30Z', bottom.base, bottom.shade, 1.4),
      buckles: strokePath('M-13 -51h0.1M18 -51h0.1', GOLD_RAMP.base, 6),
    },
    ...drawShortSleeves(top, skin),
  }),
};
