import { mirrorPath } from '../../../engine/shapes/paths';
import { HAIRLINES } from './hairlines';
import type { HairSection } from './hairShading';

export const SCALPS = {
  sidePart: {
    outline: HAIRLINES.sidePart,
    strands:
      'M14 -49Q18 -64 13 -80M8 -56Q-14 -36 -58 -28M-30 -46Q-62 -38 -73 -10M22 -52Q36 -38 56 -30M48 -48Q70 -34 74 -6',
    highlights: 'M-62 -42Q-42 -70 -2 -71M-40 -47Q-20 -58 2 -62M28 -69Q50 -63 62 -45',
  },
  centerPart: {
    outline: HAIRLINES.centerPart,
    strands: `M0 -53Q1 -66 0 -81${mirrorPath('M7 -58Q24 -38 58 -24M36 -48Q68 -34 74 -4')}`,
    highlights: 'M-64 -36Q-48 -66 -12 -71M-44 -44Q-30 -54 -14 -62M16 -70Q46 -64 60 -44',
  },
  wispyBangs: {
    outline: HAIRLINES.wispyBangs,
    strands:
      'M-29 -35Q-27 -54 -17 -70M32 -36Q29 -56 19 -70M2 -24Q3 -38 1 -50M-61 -24Q-58 -46 -46 -60M61 -24Q58 -46 46 -60',
    highlights:
      'M-48 -38Q-44 -54 -32 -64M-19 -42Q-17 -56 -10 -67M-8 -46Q-8 -54 -5 -60M17 -42Q16 -56 10 -66M46 -38Q43 -52 35 -61',
  },
  sweptBangs: {
    outline: HAIRLINES.sweptBangs,
    strands:
      'M-38 -47Q-38 -60 -32 -73M-28 -50Q-6 -30 26 -26M-6 -56Q16 -42 39 -25M36 -50Q58 -38 68 -14M-46 -48Q-66 -34 -73 -6',
    highlights: 'M-24 -67Q22 -76 56 -46M-16 -59Q12 -60 34 -42M-66 -36Q-58 -54 -44 -62',
  },
  pulledBack: {
    outline: HAIRLINES.pulledBack,
    strands: `M0 -49Q1 -62 0 -76${mirrorPath('M22 -46Q20 -62 10 -74M46 -38Q42 -58 26 -70M64 -14Q66 -42 48 -59')}`,
    highlights:
      'M-55 -34Q-52 -52 -38 -62M-34 -46Q-30 -61 -20 -69M-12 -52Q-11 -62 -6 -70M34 -47Q30 -60 22 -67',
  },
  choppyBangs: {
    outline: HAIRLINES.choppyBangs,
    strands:
      'M-34 -37Q-30 -56 -18 -70M-6 -37Q-4 -56 2 -72M22 -39Q22 -56 16 -70M44 -33Q42 -50 34 -64M-60 -19Q-58 -42 -46 -58M62 -15Q62 -38 54 -52',
    highlights:
      'M-50 -30Q-44 -54 -30 -66M-24 -36Q-20 -56 -10 -67M5 -32Q10 -50 9 -64M33 -36Q33 -50 28 -60',
  },
} satisfies Record<string, HairSection>;
