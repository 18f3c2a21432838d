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
  drawBareArms,
  drawBareShoulders,
  drawDrapedBodice,
  drawLongSleeves,
  drawShortSleeves,
  FITTED_PATH,
  FITTED_WAIST,
  getContrastColor,
  getEmbroideryColor,
  NECKLINES,
} from '../clothing/garment';
import { FLOWER_PATH, SPARKLE_PATH } from '../motifs';
import type { PartsById, TopArt } from '../partFormats';
import { GOLD_RAMP, WHITE } from '../ramps';

const SMALL_FLOWER_PATH = transformPath(FLOWER_PATH, { scale: 0.45 });
const SEQUIN_PATH = transformPath(SPARKLE_PATH, { scale: 0.36 });
const DOT_PATH = 'M0 0h0.1';

export const DRESSES: PartsById<TopArt> = {
  top_sundress: ({ top, skin }) => {
    const trimColor = getContrastColor(top);
    const drawFlowers = (curves: string) => repeatPath(SMALL_FLOWER_PATH, sampleCurves(curves, 20));
    return {
      torso: {
        ...drawBareShoulders(skin),
        ...drawDrapedBodice(
          top,
          `M-24 -82L-17 -84L-15 -61Q2 -56 19 -61L20 -84L27 -81Q27 -60 36 -54${FITTED_WAIST}Q-25 -60 -24 -82Z`,
        ),
        sash: strokePath('M-30 -25Q0 -20 30 -25', trimColor, 5.5),
        flowers: fillPath(drawFlowers('M-18 -46Q2 -34 22 -47M-24 -8Q0 -4 26 -9'), trimColor, 0.9),
      },
      ...drawBareArms(skin),
      legwear: drawKneeSkirt(top, skin, orientPath => ({
        flowers: fillPath(
          orientPath(drawFlowers('M-6 20Q4 22 13 16M-12 37Q4 37 19 32')),
          trimColor,
          0.9,
        ),
      })),
    };
  },
  top_wrap_dress: ({ top, skin }) => ({
    torso: {
      ...drawDrapedBodice(top, FITTED_PATH),
      neck: fillPath(NECKLINES.vee, skin.shade),
      wrapEdges: strokePath('M-16 -84Q-10 -68 2 -58M20 -84Q10 -52 -20 -27', top.shade, 3),
      belt: strokePath('M-30 -24Q0 -19 30 -24', top.shade, 7),
      bow: outlinePath(
        'M-12 -22C-28 -36 -30 -14 -12 -22C2 -36 6 -16 -12 -22L-21 0L-15 2L-12 -20L-5 -2L0 -6Z',
        top.light,
        top.shade,
        1.2,
      ),
    },
    ...drawLongSleeves(top),
    legwear: drawKneeSkirt(top, skin),
  }),
  top_polka_dot_dress: ({ top, skin }) => {
    const trimColor = getContrastColor(top);
    const drawDots = (curves: string) => repeatPath(DOT_PATH, sampleCurves(curves, 15));
    return {
      torso: {
        ...drawDrapedBodice(top, FITTED_PATH),
        neck: fillPath(NECKLINES.scoop, skin.shade),
        dots: strokePath(
          drawDots('M-26 -52Q2 -48 29 -52M-19 -38Q2 -35 22 -38M-27 -9Q0 -5 29 -9'),
          trimColor,
          5,
        ),
        belt: strokePath('M-30 -24Q0 -19 30 -24', top.crease, 7),
        buckle: strokePath('M-2 -25H7V-18H-2Z', GOLD_RAMP.base, 2),
      },
      ...drawShortSleeves(top, skin, trimColor),
      legwear: drawKneeSkirt(top, skin, orientPath => ({
        dotsAndPetticoat: strokePath(
          orientPath(drawDots('M-12 22Q2 22 15 18M-5 36Q8 35 20 31') + KNEE_HEM_CURVE),
          trimColor,
          5,
        ),
      })),
    };
  },
  top_evening_gown: ({ top, skin }) => ({
    torso: {
      ...drawBareShoulders(skin),
      ...drawDrapedBodice(top, `M-36 -58Q-6 -58 18 -84L28 -81Q30 -62 36 -54${FITTED_WAIST}Z`),
      ruching: strokeTapered('M23 -76Q6 -48 -32 -44M26 -66Q12 -38 -28 -32', top.sheen, 2.8, 0.7),
      beltAndClasp: strokePath('M-30 -24Q0 -19 30 -24M19 -76L26 -72', GOLD_RAMP.base, 4.5),
      sequins: fillPath(
        repeatPath(SEQUIN_PATH, [
          { x: 22, y: -38 },
          { x: -16, y: -10 },
          { x: 14, y: -6, scale: 1.3 },
        ]),
        WHITE,
      ),
    },
    ...drawBareArms(skin),
    legwear: drawAnkleSkirt(top, orientPath => ({
      sequins: fillPath(
        orientPath(
          repeatPath(
            SEQUIN_PATH,
            sampleCurves(`${ROBE_HEM_CURVE}M16 22Q2 28 -12 25`, 14).map(({ x, y }) => ({
              x: 0.85 * x,
              y: y - 2,
            })),
          ),
        ),
        getEmbroideryColor(top),
      ),
    })),
  }),
};
