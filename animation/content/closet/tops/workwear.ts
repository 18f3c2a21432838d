import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath } from '../../../engine/shapes/paths';
import {
  COAT_PATH,
  drawBodice,
  drawButtons,
  drawLongSleeves,
  drawNeckline,
  drawShirtCollar,
  drawShortSleeves,
  LAPELS_PATH,
  NECKLINES,
  SILVER,
  WHITE_CLOTH,
} from '../clothing/garment';
import { drawSeat, drawTrouserShin, drawTrouserThigh } from '../clothing/legwear';
import { createTorsoMaterial } from '../palette';
import type { PartsById, TopArt } from '../partFormats';
import { CLOTHING_RAMPS, LEATHER_RAMP, RED_RAMP, WHITE } from '../ramps';

const { charcoal } = CLOTHING_RAMPS;
const FLUORESCENT_CLOTH = createTorsoMaterial({
  light: '#F4FF7A',
  base: '#D8F22E',
  shade: '#A5C414',
});

export const WORKWEAR: PartsById<TopArt> = {
  top_scrubs: ({ top, skin }) => ({
    torso: {
      ...drawBodice(
        top,
        'M-14 -86H14C30 -83 36 -74 36 -58L40 6Q0 14 -40 6L-36 -58C-36 -74 -30 -83 -14 -86Z',
      ),
      ...drawNeckline(NECKLINES.vee, skin, top.shade),
      pockets: fillPath('M-28 -19H-9V-1H-28ZM12 -19H31V-1H12Z', top.shade, 0.6),
      lanyard: strokePath('M-17 -80Q-12 -58 2 -46Q16 -58 21 -80', WHITE, 2),
      badge: fillRoundedPath('M-4 -44H8V-29H-4Z', WHITE),
      badgePhoto: strokePath('M2 -39.5h0.1M-1 -32H5', CLOTHING_RAMPS.denim.base, 4),
    },
    ...drawShortSleeves(top, skin),
  }),
  top_lab_coat: ({ top, skin }) => ({
    coversHips: true,
    torso: {
      ...drawBodice(WHITE_CLOTH, COAT_PATH),
      shirt: fillPath('M-16 -86H20L2 -32Z', top.base),
      neck: fillPath(NECKLINES.crew, skin.shade),
      lapelsAndPockets: outlinePath(
        `${LAPELS_PATH}M2 -31V12M-32 -8H-13V10H-32ZM16 -8H35V10H16Z`,
        WHITE,
        WHITE_CLOTH.shade,
        1.5,
      ),
      stethoscope: strokePath(
        'M-17 -80Q-22 -60 -15 -44M21 -80Q27 -64 22 -54M17 -38Q14 -54 22 -54Q30 -52 26 -38',
        charcoal.base,
        2.6,
      ),
      chestPiece: outlinePath(createEllipsePath(-14, -40, 4.6), SILVER, charcoal.base, 1.8),
    },
    ...drawLongSleeves(WHITE_CLOTH),
  }),
  top_safety_vest: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      ...drawNeckline(NECKLINES.crew, skin, top.shade),
      vest: fillRoundedPath(
        'M-27 -81L-17 -84L2 -50L20 -84L29 -80Q28 -58 37 -52L39 0Q0 8 -39 0L-37 -52Q-27 -58 -27 -81Z',
        FLUORESCENT_CLOTH.surface,
        0.8,
      ),
      reflectors: outlinePath(
        'M-23 -81L-16 -78L-13 -33H-21ZM26 -80L19 -78L17 -33H25ZM-38 -34Q0 -28 38 -34V-26Q0 -20 -38 -26ZM-38.6 -17Q0 -11 38.6 -17V-9Q0 -3 -38.6 -9Z',
        '#E8ECF5',
        '#9AA3BA',
        1,
      ),
      zipper: strokePath('M2 -49V4', charcoal.base, 1.8),
    },
    ...drawLongSleeves(top),
  }),
  top_apron: ({ top, skin }) => ({
    coversHips: true,
    torso: {
      ...drawBodice(WHITE_CLOTH),
      ...drawNeckline(NECKLINES.crew, skin, WHITE_CLOTH.shade),
      apron: fillRoundedPath(
        'M-17 -58H21Q22 -32 36 -26L38 19Q0 27 -38 19L-36 -26Q-18 -32 -17 -58Z',
        top.surface,
      ),
      straps: strokePath(
        'M-17 -81L-13 -56M21 -81L17 -56M-36 -24Q0 -19 36 -24',
        LEATHER_RAMP.base,
        4,
      ),
      pocket: outlinePath(
        'M-17 -8H21V8Q21 14 15 14H-11Q-17 14 -17 8ZM2 -8V14',
        top.base,
        top.crease,
        1.4,
      ),
      nameTag: strokePath('M5 -46H14', WHITE, 5),
    },
    ...drawShortSleeves(WHITE_CLOTH, skin),
  }),
  top_shirt_and_tie: ({ top }) => ({
    torso: {
      ...drawBodice(WHITE_CLOTH),
      belt: strokePath('M-35 -4Q0 3 35 -4', LEATHER_RAMP.shade, 6),
      pocket: strokePath('M15 -52H29V-40L22 -37L15 -40Z', WHITE_CLOTH.shade, 1.4),
      tie: fillRoundedPath('M-3 -72H7L4 -62L9 -22L2 -13L-5 -22L0 -62Z', top.base, 1),
      tieStripes: strokePath('M0 -51L5 -55M-2 -38L6 -45M-3 -25L7 -34', top.sheen, 1.8),
      collar: drawShirtCollar(WHITE, WHITE_CLOTH.shade),
    },
    ...drawLongSleeves(WHITE_CLOTH),
  }),
  top_coveralls: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      neck: fillPath(NECKLINES.crew, skin.shade),
      seamsAndPockets: strokePath(
        `M2 -66V0M-36 -10Q0 -4 36 -10${mirrorPath('M12 -44H27V-28H12Z')}`,
        top.crease,
        1.6,
      ),
      collar: drawShirtCollar(top.light, top.shade),
      namePatch: outlinePath(createEllipsePath(20, -51, 8, 4), WHITE, RED_RAMP.base, 1.4),
      snaps: drawButtons([-54, -40, -26], SILVER),
    },
    ...drawLongSleeves(top),
    legwear: {
      hips: drawSeat(top),
      thigh: {
        ...drawTrouserThigh(top),
        kneePatch: fillRoundedPath('M-6 28H7V43H-6Z', top.shade, 3),
      },
      trouserLeg: drawTrouserShin(top),
    },
  }),
};
