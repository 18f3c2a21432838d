import { sampleCurves } from '../../../engine/shapes/curves';
import {
  fillPath,
  outlinePath,
  strokePath,
  strokeTapered,
} from '../../../engine/shapes/namedShapes';
import { repeatPath, transformPath } from '../../../engine/shapes/paths';
import {
  drawAnkleSkirt,
  drawKneeSkirt,
  KNEE_HEM_CURVE,
  ROBE_HEM_CURVE,
} from '../clothing/drapedSkirts';
import {
  drawBellSleeves,
  drawBodice,
  drawButtons,
  drawDrapedBodice,
  drawLongSleeves,
  drawNeckline,
  drawShortSleeves,
  FITTED_PATH,
  getContrastColor,
  getEmbroideryColor,
  NECKLINES,
  TUNIC_PATH,
} from '../clothing/garment';
import { FLOWER_PATH } from '../motifs';
import { createTorsoMaterial } from '../palette';
import type { PartsById, TopArt } from '../partFormats';
import { GOLD_RAMP, INK, RED_RAMP, WHITE } from '../ramps';

const GOLD_CLOTH = createTorsoMaterial(GOLD_RAMP);
const ROBE_PATH =
  'M-14 -86H14C30 -83 36 -74 36 -58L38 2Q0 10 -38 2L-36 -58C-36 -74 -30 -83 -14 -86Z';
const STAND_COLLAR_PATH = 'M-16 -88H19L19 -75Q12 -68 2 -68Q-9 -68 -16 -75Z';

function drawEmbroidery(curves: string): string {
  return repeatPath('M0 -2.6L3.2 0L0 2.6L-3.2 0Z', sampleCurves(curves, 8));
}

export const TRADITIONAL_WEAR: PartsById<TopArt> = {
  top_sari: ({ top, skin }) => ({
    torso: {
      midriff: fillPath('M-33 -44H33L35 -6H-35Z', skin.base),
      blouse: fillPath(
        'M-14 -86H14C30 -83 36 -74 36 -58L34 -36Q0 -30 -34 -36L-36 -58C-36 -74 -30 -83 -14 -86Z',
        GOLD_CLOTH.surface,
      ),
      neck: fillPath(NECKLINES.scoop, skin.shade),
      ...drawDrapedBodice(
        top,
        'M15 -86C30 -84 37 -74 37 -58L35 -24L38 2Q0 10 -38 2L-36 -20Q-4 -42 15 -86Z',
      ),
      pleats: strokeTapered(
        'M24 -80Q10 -30 -30 -6M31 -70Q22 -26 -12 2M34 -44Q28 -14 10 3',
        top.shade,
        2.8,
        0.8,
      ),
      border: strokePath('M16 -84Q-4 -42 -35 -19', getEmbroideryColor(top), 6),
      borderMotifs: fillPath(drawEmbroidery('M15 -82Q-4 -42 -33 -21'), top.shade),
    },
    ...drawShortSleeves(GOLD_CLOTH, skin, top.base),
    legwear: drawAnkleSkirt(top, orientPath => ({
      border: strokePath(orientPath(ROBE_HEM_CURVE), GOLD_RAMP.base, 7),
    })),
  }),
  top_abaya: ({ top }) => ({
    torso: {
      ...drawDrapedBodice(top, ROBE_PATH),
      frontPanel: fillPath('M-12 -85H16Q10 -50 2 -30Q-6 -50 -12 -85Z', top.shade),
      embroidery: fillPath(
        drawEmbroidery('M-15 -78Q-9 -48 2 -25M19 -78Q13 -48 2 -25M2 -17Q2 -9 2 -1'),
        getEmbroideryColor(top),
      ),
    },
    ...drawBellSleeves(top, getEmbroideryColor(top)),
    legwear: drawAnkleSkirt(top, orientPath => ({
      embroidery: fillPath(orientPath(drawEmbroidery(ROBE_HEM_CURVE)), getEmbroideryColor(top)),
    })),
  }),
  top_thobe: ({ top }) => ({
    torso: {
      ...drawDrapedBodice(top, ROBE_PATH),
      placketAndPocket: strokePath(
        'M-2 -68V-32L2 -28L6 -32V-68M14 -54H28V-41L21 -38L14 -41Z',
        top.shade,
        1.5,
      ),
      collar: outlinePath(STAND_COLLAR_PATH, top.light, top.shade, 1.4),
      buttons: drawButtons([-72, -60, -49, -38], getContrastColor(top)),
    },
    ...drawLongSleeves(top, top.light),
    legwear: drawAnkleSkirt(top),
  }),
  top_dashiki: ({ top, skin }) => ({
    coversHips: true,
    torso: {
      ...drawBodice(top, TUNIC_PATH),
      yoke: outlinePath('M-24 -80H28Q32 -44 2 -20Q-28 -44 -24 -80Z', GOLD_RAMP.base, INK, 1.6),
      innerYoke: outlinePath(
        'M-17 -83H21Q22 -54 2 -38Q-18 -54 -17 -83Z',
        RED_RAMP.base,
        WHITE,
        1.6,
      ),
      ...drawNeckline(NECKLINES.vee, skin, INK),
      hemBand: strokePath('M-37 13Q0 22 37 13', GOLD_RAMP.base, 9),
      motifs: fillPath(
        drawEmbroidery('M-20 -66Q-18 -44 2 -28M24 -66Q22 -44 2 -28M-36 13Q0 22 36 13'),
        INK,
        0.85,
      ),
    },
    ...drawShortSleeves(top, skin, GOLD_RAMP.base),
  }),
  top_qipao: ({ top, skin }) => ({
    torso: {
      ...drawDrapedBodice(top, FITTED_PATH),
      collar: outlinePath(STAND_COLLAR_PATH, top.shade, GOLD_RAMP.base, 2),
      pipingAndKnots: strokePath(
        'M2 -76V-66Q-4 -54 -22 -54Q-28 -46 -29 -32M-2 -56L-9 -63M-15 -49L-17 -59',
        GOLD_RAMP.base,
        2.2,
      ),
      branch: strokeTapered('M-6 0Q18 -16 20 -50', getEmbroideryColor(top), 2),
      blossoms: fillPath(
        repeatPath(transformPath(FLOWER_PATH, { scale: 0.6 }), [
          { x: 20, y: -50 },
          { x: 11, y: -35, scale: 0.8 },
          { x: 19, y: -20, scale: 1.2 },
          { x: 0, y: -12, scale: 0.8 },
        ]),
        getEmbroideryColor(top),
      ),
    },
    ...drawShortSleeves(top, skin, GOLD_RAMP.base),
    legwear: drawKneeSkirt(top, skin, orientPath => ({
      piping: strokePath(orientPath(KNEE_HEM_CURVE), GOLD_RAMP.base, 2.6),
    })),
  }),
};
