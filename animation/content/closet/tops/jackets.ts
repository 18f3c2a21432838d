import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
  strokeTapered,
} from '../../../engine/shapes/namedShapes';
import { repeatPath } from '../../../engine/shapes/paths';
import {
  BLAZER_PATH,
  drawBodice,
  drawButtons,
  drawLongSleeves,
  drawNeckline,
  drawRibbedHem,
  getContrastColor,
  LAPELS_PATH,
  NECKLINES,
  SILVER,
  WHITE_CLOTH,
} from '../clothing/garment';
import { createTorsoMaterial } from '../palette';
import type { PartsById, TopArt } from '../partFormats';
import { CLOTHING_RAMPS, GOLD_RAMP, RED_RAMP, WHITE } from '../ramps';

const BLACK_CLOTH = createTorsoMaterial({ light: '#565270', base: '#36334A', shade: '#232132' });
const SHIRT_FRONT_PATH = 'M-16 -86H20L2 -32Z';

export const JACKETS: PartsById<TopArt> = {
  top_suit: ({ top }) => ({
    torso: {
      ...drawBodice(top, BLAZER_PATH),
      shirt: fillPath(SHIRT_FRONT_PATH, WHITE),
      tie: fillRoundedPath('M-2 -75H6L4 -68L7 -46L2 -36L-3 -46L0 -68Z', RED_RAMP.shade, 0.8),
      lapelsAndSeams: outlinePath(
        `${LAPELS_PATH}M2 -31V-6M-26 -14H-13M17 -14H30`,
        top.base,
        top.shade,
        1.6,
      ),
      pocketSquare: fillPath('M20 -44L24 -51L27 -47L30 -50L31 -44Z', WHITE),
      buttons: drawButtons([-25, -15], GOLD_RAMP.base, 6),
    },
    ...drawLongSleeves(top, WHITE),
  }),
  top_tuxedo: ({ top }) => ({
    torso: {
      ...drawBodice(BLACK_CLOTH, BLAZER_PATH),
      shirt: fillPath('M-16 -86H20Q20 -44 2 -22Q-16 -44 -16 -86Z', WHITE),
      lapels: fillPath(
        'M-15 -85Q-14 -48 2 -22Q-28 -44 -22 -83ZM19 -85Q18 -48 2 -22Q32 -44 26 -82Z',
        CLOTHING_RAMPS.charcoal.light,
      ),
      studs: drawButtons([-56, -47, -38], BLACK_CLOTH.shade),
      bowTie: outlinePath(
        'M2 -69L-10 -75V-62ZM2 -69L14 -75V-62ZM-0.5 -72H4.5V-66H-0.5Z',
        top.base,
        top.shade,
        1.4,
      ),
      boutonniere: strokePath('M27 -58h0.1', RED_RAMP.base, 8),
    },
    ...drawLongSleeves(BLACK_CLOTH, WHITE),
  }),
  top_track_jacket: ({ top }) => {
    const trimColor = getContrastColor(top);
    const stripes = { stripes: strokePath('M-3 -9V25M3 -9V25', trimColor, 2.4) };
    return {
      torso: {
        ...drawBodice(top),
        chevron: fillPath('M-36 -58L2 -44L36 -58V-47L2 -33L-36 -47Z', trimColor),
        ...drawRibbedHem(top.shade),
        collar: fillRoundedPath('M-19 -86H22L20 -70L2 -64L-17 -70Z', top.shade),
        zipper: strokePath('M2 -74V1M2 -62L5 -56', SILVER, 2.2),
      },
      ...drawLongSleeves(top, top.shade, { upperArm: stripes, forearm: stripes }),
    };
  },
  top_puffer: ({ top }) => {
    const sleeve = {
      sleeve: fillPath(
        'M-13 4C-20 -20 20 -20 13 4Q18 11 13 18Q18 32 6 32H-6Q-18 32 -13 18Q-18 11 -13 4Z',
        top.limb,
      ),
      seams: strokeTapered('M-13 4Q0 9 13 4M-13 18Q0 23 13 18', top.shade, 2.4),
    };
    const rows = [{ y: -56 }, { y: -37 }, { y: -18 }];
    return {
      torso: {
        ...drawBodice(
          top,
          'M-14 -86H14C34 -86 44 -68 38 -56Q46 -46 39 -37Q47 -27 40 -18Q46 -2 34 2Q0 9 -34 2Q-46 -2 -40 -18Q-47 -27 -39 -37Q-46 -46 -38 -56C-44 -68 -34 -86 -14 -86Z',
        ),
        seams: strokeTapered(repeatPath('M-39 0Q0 9 39 0', rows), top.shade, 3),
        highlights: strokeTapered(
          repeatPath('M-22 10Q-12 12 -3 11M8 11Q18 11 28 8', rows),
          top.sheen,
          3.4,
          0.7,
        ),
        collar: outlinePath('M-24 -88H26Q34 -68 2 -63Q-32 -68 -24 -88Z', top.light, top.shade, 1.4),
        zipper: strokePath('M2 -76V4', SILVER, 2.4),
      },
      upperArm: sleeve,
      forearm: sleeve,
    };
  },
  top_varsity_jacket: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      ...drawRibbedHem(top.shade),
      ...drawNeckline(NECKLINES.crew, skin, getContrastColor(top)),
      piping: strokePath(
        'M-35 -5Q0 2 35 -5M-14 -28L-19 -17M22 -28L27 -17',
        getContrastColor(top),
        2.2,
      ),
      snaps: drawButtons([-60, -47, -34, -21], getContrastColor(top)),
      letter: strokePath('M16 -39V-58H22C30 -58 30 -47 22 -47H16', GOLD_RAMP.light, 4.4),
    },
    ...drawLongSleeves(WHITE_CLOTH, top.shade),
  }),
  top_biker_jacket: ({ top, skin }) => ({
    torso: {
      ...drawBodice(BLACK_CLOTH),
      undershirt: fillPath('M-16 -85H20L11 -40V1H-7V-40Z', top.base),
      ...drawNeckline(NECKLINES.crew, skin, top.shade),
      lapels: outlinePath(
        'M-15 -85L-6 -38L-24 -56L-16 -62L-27 -70ZM19 -85L10 -38L29 -56L21 -62L31 -70Z',
        CLOTHING_RAMPS.charcoal.light,
        BLACK_CLOTH.shade,
        1.2,
      ),
      zippersAndStuds: strokePath(
        'M-7 -38V0M11 -38V0M19 -22L29 -28M-15 -22L-25 -28M23 -55h0.1M25 -70h0.1M-18 -55h0.1',
        SILVER,
        2.2,
      ),
    },
    ...drawLongSleeves(BLACK_CLOTH),
  }),
  top_denim_jacket: ({ top, skin }) => ({
    torso: {
      ...drawBodice(top),
      ...drawRibbedHem(top.shade),
      undershirt: fillPath('M-14 -85H18L10 -60V3H-6V-60Z', WHITE_CLOTH.base),
      neck: fillPath(NECKLINES.crew, skin.shade),
      collarAndPockets: outlinePath(
        'M-14 -86L-5 -64L-18 -60L-24 -80ZM18 -86L9 -64L22 -60L28 -80ZM-27 -51H-11V-45L-19 -41L-27 -45ZM15 -51H31V-45L23 -41L15 -45Z',
        top.light,
        top.shade,
        1.3,
      ),
      stitching: strokePath(
        'M-23 -40L-21 -9M-15 -40L-17 -9M19 -40L21 -9M27 -40L25 -9',
        GOLD_RAMP.light,
        1,
        0.8,
      ),
      rivets: strokePath(
        'M-19 -46h0.1M23 -46h0.1M-9 -34h0.1M-9 -20h0.1M-9 -4h0.1',
        GOLD_RAMP.shade,
        3.4,
      ),
    },
    ...drawLongSleeves(top, top.light),
  }),
};
