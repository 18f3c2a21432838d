import { sampleCurves } from '../../../engine/shapes/curves';
import { fillPath, strokeTapered } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath } from '../../../engine/shapes/paths';
import type { HairArt, PartsById } from '../partFormats';
import { HAIRLINES } from './hairlines';
import { drawFade, drawHairSection, drawScalp, drawScalpShine } from './hairShading';
import { drawCurls, listArcPoints, mirrorPoints } from './hairTextures';
import { SCALPS } from './scalps';

export const MATURE_HAIR: PartsById<HairArt> = {
  hair_horseshoe: ({ hair, skin }) => ({
    hanging: drawHairSection(hair, {
      outline: mirrorPath('M58 -36C76 -34 82 -12 78 10Q78 32 64 40L36 36Z'),
      strands: mirrorPath('M72 -20Q78 -10 76 4'),
      highlights: mirrorPath('M72 -26Q79 -16 78 -4'),
    }),
    scalp: {
      ...drawScalpShine(skin),
      ...drawHairSection(hair, {
        outline: mirrorPath(
          'M60 -35C74 -32 78 -14 73 4L66 14Q66 -2 60 -10Q64 -14 59 -21Q63 -26 60 -35Z',
        ),
        strands: mirrorPath('M61 -11Q68 -10 72 -2M61 -22Q69 -21 74 -13'),
        highlights: mirrorPath('M64 -30Q71 -28 74 -20'),
      }),
    },
    extraHeight: -14,
  }),
  hair_comb_over: ({ hair, skin }) => ({
    scalp: {
      ...drawScalpShine(skin),
      ...drawHairSection(hair, {
        outline: mirrorPath('M52 -50C72 -44 79 -20 73 5L66 11Q64 -12 57 -24Q58 -38 52 -50Z'),
        strands: mirrorPath('M60 -34Q70 -22 69 0'),
        highlights: mirrorPath('M61 -42Q72 -32 73 -16'),
      }),
    },
    crown: drawHairSection(hair, {
      outline:
        'M-58 -42C-54 -80 30 -88 62 -46L52 -47Q6 -70 -50 -50Q8 -68 60 -36Q4 -60 -52 -43Q0 -54 40 -36Q-8 -47 -58 -38Z',
      strands: 'M-48 -54Q-6 -80 44 -60',
      highlights: 'M-44 -60Q-18 -76 14 -72',
    }),
    hatFringe: {
      wisps: strokeTapered('M-50 -32Q0 -36 52 -20M-40 -27Q-6 -29 24 -21', hair.base, 4),
    },
    extraHeight: -7,
  }),
  hair_sparse: ({ hair }) => ({
    scalp: {
      ...drawFade(hair, 0.16, 1),
      ...drawHairSection(hair, {
        outline: mirrorPath('M46 -54C68 -48 78 -22 72 5L66 11Q64 -12 55 -24Q54 -42 46 -54Z'),
        strands: mirrorPath('M57 -36Q69 -24 69 0'),
        highlights: mirrorPath('M57 -45Q69 -34 71 -18'),
      }),
      tufts: strokeTapered(
        'M-46 -42Q-46 -58 -32 -65M-34 -44Q-34 -62 -18 -70M-22 -43Q-22 -62 -6 -72M-10 -41Q-10 -62 6 -72M2 -41Q2 -60 18 -70M14 -43Q16 -58 29 -66M27 -44Q29 -56 39 -62M39 -42Q41 -52 48 -56',
        hair.base,
        3.4,
        0.85,
      ),
    },
    extraHeight: -12,
  }),
  hair_slicked_back: ({ hair }) => ({
    volume: drawHairSection(hair, {
      outline: 'M-70 -20C-80 -66 -46 -94 0 -94C46 -94 80 -66 70 -20Z',
      strands: mirrorPath('M10 -72Q14 -84 10 -93M32 -66Q38 -80 30 -89M52 -52Q56 -66 47 -77'),
      highlights: 'M-60 -60Q-48 -82 -22 -87',
    }),
    ...drawScalp(hair, {
      outline: HAIRLINES.widowsPeak,
      strands: `M0 -36Q2 -56 0 -77${mirrorPath('M14 -44Q22 -58 18 -76M34 -49Q42 -58 36 -70M58 -26Q66 -40 56 -56')}`,
      highlights:
        'M-7 -44Q-12 -60 -9 -76M-25 -51Q-31 -62 -27 -73M-50 -46Q-52 -56 -46 -65M8 -46Q12 -60 9 -74',
    }),
    extraHeight: 10,
  }),
  hair_set_curls: ({ hair }) => ({
    volume: drawCurls(
      hair,
      listArcPoints({ center: { x: 0, y: -20 }, rx: 71, ry: 60, spreadDegrees: 84, count: 11 }),
      14,
    ),
    hanging: drawCurls(
      hair,
      mirrorPoints(sampleCurves('M77 -12Q88 16 66 42', 16)),
      12,
      'M-74 -12H74L80 14L62 42H-62L-80 14Z',
    ),
    shadowPath: HAIRLINES.rounded,
    scalp: drawCurls(
      hair,
      [
        ...listArcPoints({ center: { x: 0, y: -30 }, rx: 52, ry: 36, spreadDegrees: 56, count: 6 }),
        ...listArcPoints({
          center: { x: 0, y: -12 },
          rx: 67,
          ry: 38,
          spreadDegrees: 88,
          count: 10,
        }),
      ],
      11,
      HAIRLINES.rounded,
    ),
    extraHeight: 11,
  }),
  hair_feathered: ({ hair }) => ({
    hanging: drawHairSection(hair, {
      outline:
        'M-72 -32Q-84 -14 -94 -8Q-90 0 -83 1Q-86 14 -93 22Q-86 28 -78 27Q-78 42 -82 50Q-60 62 -40 52H40Q60 62 82 50Q78 42 78 27Q86 28 93 22Q86 14 83 1Q90 0 94 -8Q84 -14 72 -32Z',
      strands: mirrorPath('M83 1Q78 0 74 -4M78 27Q72 28 68 26M58 42Q64 52 74 52'),
      highlights: mirrorPath('M77 -18Q81 -9 88 -6M68 34Q70 44 76 48'),
    }),
    ...drawScalp(hair, SCALPS.sidePart),
    crown: drawHairSection(hair, {
      outline:
        'M18 -50C4 -56 -10 -26 -44 -24L-40 -30Q-58 -14 -84 -20Q-76 -26 -76 -36L-86 -40C-72 -56 -66 -94 -12 -94Q12 -94 22 -82C56 -94 74 -60 86 -42L77 -38Q78 -26 85 -20Q60 -16 50 -32C34 -34 32 -54 18 -50Z',
      strands:
        'M18 -51Q16 -68 22 -82M12 -60Q-14 -66 -40 -30M8 -74Q-38 -78 -76 -36M26 -60Q44 -62 50 -32M32 -74Q60 -70 77 -38',
      highlights: 'M4 -85Q-42 -90 -66 -54M0 -68Q-30 -66 -56 -32M36 -80Q58 -78 70 -56',
    }),
    extraHeight: 11,
  }),
  hair_chignon: ({ hair }) => ({
    hanging: drawHairSection(hair, {
      outline: createEllipsePath(-68, 44, 30, 27),
      strands: 'M-90 34Q-88 66 -54 64M-78 32Q-80 54 -58 54',
      highlights: 'M-92 42Q-88 60 -74 65',
    }),
    ...drawScalp(hair, SCALPS.centerPart),
  }),
  hair_crew_cut: ({ hair }) => ({
    scalp: drawFade(hair, 1, 0.55),
    crown: drawHairSection(hair, {
      outline:
        'M-71 -12Q-72 -46 -54 -62Q-44 -72 -32 -74L-28 -80L-18 -77L-10 -84L-2 -79L8 -85L14 -78L26 -81L30 -74Q44 -72 54 -62Q72 -46 71 -12L63 -14L54 -24L50 -38Q26 -44 14 -40L6 -44L0 -40Q-26 -45 -50 -38L-54 -24L-63 -14Z',
      strands:
        'M-36 -43Q-40 -56 -34 -68M-16 -45Q-20 -62 -18 -76M6 -44Q4 -64 -2 -78M22 -44Q22 -62 14 -77M40 -42Q44 -56 36 -70',
      highlights:
        'M-48 -46Q-52 -58 -44 -68M-26 -50Q-30 -62 -25 -74M-7 -52Q-9 -66 -8 -78M13 -52Q13 -64 9 -76',
    }),
    hatFringe: { edge: fillPath('M-60 -44H60L58 -22Q0 -36 -58 -22Z', hair.base) },
    extraHeight: 2,
  }),
};
