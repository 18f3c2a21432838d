import { GOLD_RAMP } from '../../ramps';
import { fillPath, strokePath } from '../namedShapes';
import type { HairArt, PartsById } from '../partFormats';
import { getEllipsePoint, mirrorPath, repeatPath } from '../paths';
import { HAIRLINES } from './hairlines';
import { drawFade, drawHairSection, drawScalp, SCALPS } from './hairShading';
import { drawBraids, drawRopes } from './hairTextures';

const BANTU_KNOTS = [-72, -37, 0, 37, 72].map(rotate => ({
  ...getEllipsePoint(rotate, 82, 85),
  rotate,
}));

export const BRAIDED_HAIR: PartsById<HairArt> = {
  hair_locs: ({ hair }) => ({
    volume: drawRopes(hair, mirrorPath('M4 -78Q52 -102 80 -48M40 -72Q90 -62 95 4'), 13),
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
    accessoryScale: 1.04,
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
  hair_cornrows: ({ hair }) => ({
    hanging: {
      ...drawRopes(hair, mirrorPath('M60 30Q66 56 63 80M49 44Q53 66 51 88'), 8),
      beads: strokePath(mirrorPath('M63 80V83M51 88V91'), GOLD_RAMP.base, 9),
    },
    scalp: {
      ...drawFade(hair, 0.5),
      ...drawRopes(
        hair,
        `M0 -44Q0 -58 0 -71${mirrorPath('M17 -43Q18 -58 13 -70M33 -41Q35 -56 26 -67M49 -35Q51 -50 39 -61M63 -14Q68 -34 53 -52')}`,
        9,
      ),
    },
    accessoryScale: 0.94,
  }),
  hair_twists: ({ hair }) => ({
    volume: drawRopes(
      hair,
      `M0 -60Q-3 -84 2 -102${mirrorPath('M12 -60Q16 -86 24 -99M24 -56Q34 -80 46 -90M36 -50Q52 -70 65 -74M46 -42Q64 -56 77 -54M54 -32Q70 -40 81 -33')}`,
      12,
    ),
    scalp: drawFade(hair, 1),
    crown: drawRopes(
      hair,
      'M-34 -66Q-52 -56 -55 -34M-18 -72Q-36 -58 -36 -34M-5 -76Q-18 -58 -16 -36M6 -76Q2 -56 5 -32M17 -72Q26 -56 25 -36M32 -68Q46 -56 46 -34',
      11,
    ),
    accessoryScale: 1.02,
  }),
  hair_bantu_knots: ({ hair, skin }) => ({
    volume: drawHairSection(hair, {
      outline: repeatPath(
        'M-14 14C-22 8 -20 0 -15 -2C-18 -10 -12 -13 -9 -13C-8 -22 8 -22 9 -13C12 -13 18 -10 15 -2C20 0 22 8 14 14Z',
        BANTU_KNOTS,
      ),
      strands: repeatPath('M-15 -2Q0 5 15 -2M-9 -13Q0 -7 9 -13M-16 9Q0 13 16 9', BANTU_KNOTS),
      highlights: repeatPath('M-11 -7Q-4 -3 4 -5M-14 3Q-6 7 3 6', BANTU_KNOTS),
    }),
    shadowPath: HAIRLINES.rounded,
    scalp: {
      mass: fillPath(HAIRLINES.rounded, hair.surface),
      partings: strokePath(mirrorPath('M15 -42Q18 -58 24 -71M46 -30L58 -45'), skin.shade, 2),
    },
    accessoryScale: 0.96,
  }),
  hair_twin_braids: ({ hair, top }) =>
    drawScalp(hair, SCALPS.centerPart, {
      tufts: fillPath(mirrorPath('M58 106Q44 120 50 134L56 128L60 137Q74 122 62 106Z'), hair.base),
      ...drawBraids(hair, mirrorPath('M75 14Q74 56 61 94'), 22),
      ties: strokePath(mirrorPath('M52 108L65 111'), top.base, 7),
    }),
};
