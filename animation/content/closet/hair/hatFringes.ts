import { mirrorPath } from '../../../engine/shapes/paths';
import type { HairSection } from './hairShading';

// The edge of a hat runs from y = -35 at the center to y = -24 at the ears, and hides all above it.
export const HAT_FRINGES = {
  quiff: {
    outline:
      'M-40 -44C-40 -20 -14 -4 14 -10Q2 -15 0 -23Q20 -14 40 -22Q32 -25 30 -31Q54 -20 72 -34L50 -50Z',
    strands: 'M-14 -38Q-10 -27 0 -23M14 -38Q20 -32 30 -31',
    highlights: 'M-28 -32Q-18 -16 -2 -13',
  },
  sidePart: {
    outline: 'M-44 -44C-24 -26 20 -26 46 -20Q60 -16 66 -4Q78 -14 74 -32L50 -50Z',
    strands: 'M-8 -35Q40 -32 62 -15',
    highlights: 'M26 -32Q56 -30 69 -16',
  },
  crop: {
    outline:
      'M-62 -40L-58 -16L-50 -26L-44 -19L-35 -29L-27 -22L-17 -30L-8 -20L1 -29L10 -20L19 -30L29 -22L36 -29L45 -19L50 -26L58 -16L62 -40Z',
    strands: 'M-35 -29Q-34 -34 -32 -39M1 -29Q1 -34 3 -39M36 -29Q37 -34 36 -39',
    highlights: 'M-26 -26Q-26 -32 -23 -38M-8 -25Q-8 -32 -6 -38M10 -25Q10 -32 12 -38',
  },
  curtains: {
    outline: mirrorPath(
      'M8 -50H60L77 -28Q82 -12 92 -4Q80 0 72 -8Q70 -2 72 4Q54 -2 48 -22L44 -18C24 -22 12 -32 8 -50Z',
    ),
    strands: mirrorPath('M36 -42Q42 -32 48 -22M60 -36Q66 -20 72 -8'),
    highlights: mirrorPath('M52 -34Q56 -18 63 -7M22 -38Q27 -29 36 -25'),
  },
  swoop: {
    outline:
      'M-44 -44L50 -50L76 -28Q88 -6 84 14Q80 34 66 46Q72 26 66 6L62 16C60 -10 48 -18 28 -22C0 -26 -24 -28 -44 -44Z',
    strands: 'M10 -34Q58 -30 66 6M60 -32Q78 -14 77 14',
    highlights: 'M40 -33Q62 -24 69 -6M76 -20Q85 0 79 20',
  },
  mohawk: {
    outline: 'M-24 -50Q-26 -30 -17 -18L-10 -27Q-8 -12 2 -2Q4 -16 10 -26L17 -17Q25 -32 24 -50Z',
    strands: 'M-10 -27Q-12 -36 -11 -46M10 -26Q12 -36 11 -46',
    highlights: 'M-2 -36Q-3 -22 0 -11',
  },
  receding: {
    outline: 'M-24 -50Q-20 -26 0 -23Q20 -26 24 -50Z',
    strands: 'M0 -25Q2 -34 1 -44',
    highlights: 'M-8 -28Q-12 -36 -11 -44',
  },
} satisfies Record<string, HairSection>;
