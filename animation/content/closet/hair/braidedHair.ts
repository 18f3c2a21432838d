import { sampleCurves } from '../../../engine/shapes/curves';
import {
  fillPath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import {
  createEllipsePath,
  getEllipsePoint,
  mirrorPath,
  repeatPath,
} from '../../../engine/shapes/paths';
import type { Material } from '../palette';
import type { HairArt, PartsById } from '../partFormats';
import { GOLD_RAMP } from '../ramps';
import { HAIRLINES } from './hairlines';
import { drawFade, drawHairSection, drawScalp } from './hairShading';
import { drawBraids, drawRopes } from './hairTextures';
import { SCALPS } from './scalps';

const CORNROWS = `M0 -46Q0 -58 0 -72${mirrorPath('M18 -45Q18 -58 12 -70M36 -39Q36 -56 26 -66M52 -30Q54 -48 42 -59M65 -8Q68 -22 65 -32')}`;

function drawBantuKnots(hair: Material, angles: number[]): NamedShapes {
  const knots = angles.map(rotate => ({ ...getEllipsePoint(rotate, 82, 85), rotate }));
  return drawHairSection(hair, {
    outline: repeatPath(
      'M-14 14C-22 8 -20 0 -15 -2C-18 -10 -12 -13 -9 -13C-8 -22 8 -22 9 -13C12 -13 18 -10 15 -2C20 0 22 8 14 14Z',
      knots,
    ),
    strands: repeatPath('M-15 -2Q0 5 15 -2M-9 -13Q0 -7 9 -13M-16 9Q0 13 16 9', knots),
    highlights: repeatPath('M-11 -7Q-4 -3 4 -5M-14 3Q-6 7 3 6', knots),
  });
}

export const BRAIDED_HAIR: PartsById<HairArt> = {
  hair_locs: ({ hair }) => ({
    volume: {
      filler: fillPath('M-88 0C-92 -112 92 -112 88 0Z', hair.shade),
      ...drawRopes(hair, mirrorPath('M6 -84Q80 -86 88 0'), 13),
    },
    hanging: drawRopes(
      hair,
      mirrorPath('M74 -20Q96 20 92 66M66 0Q82 40 78 84M58 20Q66 56 63 90M46 40Q50 64 48 84'),
      13,
    ),
    shadowPath: HAIRLINES.centerPart,
    scalp: {
      roots: fillPath(HAIRLINES.centerPart, hair.shade),
      ...drawRopes(
        hair,
        mirrorPath('M8 -73Q66 -68 73 -4M6 -59Q46 -56 58 -18M7 -47Q26 -44 35 -33'),
        12,
      ),
    },
    extraHeight: 10,
  }),
  hair_box_braids: ({ hair }) => ({
    hanging: {
      ...drawRopes(
        hair,
        mirrorPath(
          'M72 -24Q92 30 88 112M68 0Q80 60 78 124M62 30Q70 80 68 130M56 40Q59 90 58 126M47 50Q49 90 48 120',
        ),
        8,
      ),
      cuffs: strokePath(mirrorPath('M88 98V102M78 112V116M68 92V96M58 114V118'), GOLD_RAMP.base, 8),
    },
    shadowPath: HAIRLINES.centerPart,
    scalp: {
      roots: fillPath(HAIRLINES.centerPart, hair.shade),
      ...drawRopes(
        hair,
        mirrorPath('M5 -77Q72 -72 76 -4M5 -67Q64 -58 71 6M4 -57Q36 -46 55 -22'),
        8,
      ),
    },
  }),
  hair_cornrows: ({ hair, skin }) => ({
    hanging: {
      ...drawRopes(hair, mirrorPath('M60 30Q66 56 65 76M49 44Q54 62 54 74'), 8),
      beads: strokePath(mirrorPath('M65 76V79M54 74V77'), GOLD_RAMP.base, 8),
    },
    shadowPath: HAIRLINES.rounded,
    scalp: {
      mass: fillPath(HAIRLINES.rounded, hair.surface),
      partings: strokeTapered(
        mirrorPath(
          'M9 -40Q9 -58 5 -76M27 -37Q27 -58 16 -75M44 -30Q46 -56 28 -71M57 -17Q66 -46 42 -63',
        ),
        skin.shade,
        3.2,
      ),
      plaits: strokePath(
        repeatPath('M-2 -3.4L1.5 0L-2 3.4', sampleCurves(CORNROWS, 6.5)),
        hair.sheen,
        1.7,
        0.55,
      ),
    },
    extraHeight: -5,
  }),
  hair_twists: ({ hair }) => ({
    volume: {
      filler: fillPath('M-76 -30C-82 -114 82 -114 76 -30Z', hair.shade),
      ...drawRopes(
        hair,
        mirrorPath(
          'M4 -78Q6 -98 22 -100M18 -76Q30 -96 48 -89M32 -70Q54 -86 68 -70M46 -60Q72 -68 80 -48M56 -46Q78 -46 80 -24',
        ),
        12,
      ),
    },
    belowHat: drawRopes(hair, mirrorPath('M68 -26Q88 -22 90 -2M66 -20Q78 -10 79 4'), 12),
    scalp: drawFade(hair, 1),
    crown: drawRopes(
      hair,
      'M-38 -64Q-60 -56 -60 -28M-22 -76Q-44 -62 -43 -34M-8 -82Q-28 -64 -26 -30M-4 -66Q-12 -52 -9 -36M6 -82Q6 -56 8 -30M17 -74Q28 -58 25 -36M30 -72Q46 -58 42 -30M46 -60Q60 -52 59 -32',
      12,
    ),
    hatFringe: drawRopes(
      hair,
      mirrorPath(
        'M6 -46Q9 -36 8 -26M21 -46Q26 -38 25 -30M36 -44Q43 -36 42 -26M52 -40Q60 -30 58 -18',
      ),
      12,
    ),
    hasClippedSides: true,
    extraHeight: 18,
  }),
  hair_bantu_knots: ({ hair, skin }) => ({
    volume: drawBantuKnots(hair, [-72, -37, 0, 37, 72]),
    belowHat: drawBantuKnots(hair, [-82, 82]),
    shadowPath: HAIRLINES.rounded,
    scalp: {
      mass: fillPath(HAIRLINES.rounded, hair.surface),
      partings: strokePath(mirrorPath('M15 -42Q18 -58 24 -71M46 -30L58 -45'), skin.shade, 2),
    },
    extraHeight: -3,
    peakHeight: 24,
  }),
  hair_twin_braids: ({ hair, top }) =>
    drawScalp(hair, SCALPS.centerPart, {
      tufts: fillPath(mirrorPath('M58 106Q44 120 50 134L56 128L60 137Q74 122 62 106Z'), hair.base),
      ...drawBraids(hair, mirrorPath('M74 4Q76 54 61 94'), 22),
      ties: strokePath(mirrorPath('M52 108L65 111'), top.base, 7),
    }),
  hair_loc_bun: ({ hair }) => ({
    volume: {
      filler: fillPath(createEllipsePath(5, -94, 41, 24), hair.shade),
      ...drawRopes(
        hair,
        'M-30 -98Q-8 -132 26 -108M-36 -84Q-10 -118 34 -98M-26 -78Q4 -102 36 -84M30 -104Q54 -106 56 -84',
        12,
      ),
    },
    belowHat: drawRopes(
      hair,
      'M-60 20Q-86 30 -84 66M-56 30Q-72 46 -70 78M-48 44Q-58 58 -56 76',
      12,
    ),
    shadowPath: HAIRLINES.rounded,
    scalp: {
      roots: fillPath(HAIRLINES.rounded, hair.shade),
      ...drawRopes(
        hair,
        mirrorPath(
          'M67 -10Q68 -52 34 -68M52 -32Q48 -58 24 -70M31 -42Q28 -60 14 -72M10 -46Q9 -60 5 -73',
        ),
        12,
      ),
    },
    extraHeight: -2,
    peakHeight: 42,
  }),
  hair_side_braid: ({ hair, top }) =>
    drawScalp(hair, SCALPS.sweptBangs, {
      tuft: fillPath('M-46 124Q-32 138 -38 152L-44 146L-48 155Q-62 140 -50 124Z', hair.base),
      ...drawBraids(hair, 'M-73 2Q-76 60 -50 110', 28),
      tie: strokePath('M-40 124L-54 129', top.base, 7),
    }),
  hair_crown_braid: ({ hair }) => ({
    ...drawScalp(hair, SCALPS.centerPart),
    crown: drawBraids(hair, 'M-76 -10Q-72 -72 -8 -76M10 -76Q72 -70 76 -12', 24),
    belowHat: drawBraids(hair, mirrorPath('M79 -20Q88 20 62 48'), 20),
    extraHeight: 7,
  }),
};
