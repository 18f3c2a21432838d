import { sampleCurves } from '../../../engine/shapes/curves';
import { fillPath, strokePath, strokeTapered } from '../../../engine/shapes/namedShapes';
import { mirrorPath } from '../../../engine/shapes/paths';
import type { HairArt, PartsById } from '../partFormats';
import { HAIRLINES } from './hairlines';
import { drawFade, drawHairSection, drawScalp, drawScalpShine } from './hairShading';
import { drawCurls, listArcPoints } from './hairTextures';
import { HAT_FRINGES } from './hatFringes';

export const CLIPPED_HAIR: PartsById<HairArt> = {
  hair_bald: ({ skin }) => ({ scalp: drawScalpShine(skin), extraHeight: -14 }),
  hair_buzz: ({ hair }) => ({
    scalp: {
      ...drawFade(hair, 0.85, 0.7),
      shine: strokeTapered('M-46 -46Q-30 -63 -4 -63', hair.sheen, 5, 0.45),
    },
    extraHeight: -13,
  }),
  hair_thinning: ({ hair, skin }) => ({
    scalp: {
      ...drawScalpShine(skin),
      ...drawHairSection(hair, {
        outline: mirrorPath('M50 -48C70 -46 82 -22 73 6L66 10C66 -12 60 -30 50 -48Z'),
        strands: mirrorPath('M62 -28Q70 -18 70 0'),
        highlights: mirrorPath('M59 -41Q71 -32 73 -16'),
      }),
      combOver: strokeTapered(
        'M-36 -55Q-2 -75 36 -55M-28 -50Q2 -67 34 -48M-14 -46Q6 -55 26 -42',
        hair.base,
        2.2,
      ),
    },
    belowHat: drawHairSection(hair, {
      outline: mirrorPath('M66 -32Q82 -30 90 -20L83 -18Q90 -12 91 -4L83 -6Q86 2 82 10L66 8Z'),
      strands: mirrorPath('M83 -18Q79 -21 74 -22M83 -6Q80 -10 75 -11'),
      highlights: mirrorPath('M76 -16Q83 -14 86 -9'),
    }),
    extraHeight: -13,
  }),
  hair_receding: ({ hair }) => ({
    ...drawScalp(hair, {
      outline: HAIRLINES.receding,
      strands: `M0 -42Q4 -58 0 -74${mirrorPath('M14 -47Q20 -60 18 -72M63 -20Q66 -36 56 -52')}`,
      highlights: 'M-8 -48Q-12 -60 -9 -71M-48 -58Q-38 -67 -25 -69M9 -50Q12 -60 10 -69',
    }),
    hatFringe: drawHairSection(hair, HAT_FRINGES.receding),
    extraHeight: -5,
  }),
  hair_fade: ({ hair }) => ({
    scalp: drawFade(hair, 1),
    crown: drawCurls(
      hair,
      [
        ...listArcPoints({
          center: { x: 0, y: -42 },
          rx: 57,
          ry: 34,
          spreadDegrees: 96,
          count: 13,
        }),
        ...listArcPoints({ center: { x: 0, y: -48 }, rx: 41, ry: 16, spreadDegrees: 76, count: 6 }),
        ...listArcPoints({ center: { x: 0, y: -48 }, rx: 20, ry: 3, spreadDegrees: 60, count: 3 }),
      ],
      10,
      'M-54 -38C-68 -90 68 -90 54 -38Q0 -44 -54 -38Z',
    ),
    hatFringe: drawCurls(hair, sampleCurves('M-52 -24Q0 -36 52 -24', 16), 9.5),
    hasClippedSides: true,
    extraHeight: 1,
  }),
  hair_flat_top: ({ hair, skin }) => ({
    scalp: {
      ...drawFade(hair, 1),
      razorLines: strokePath('M-66 -20L-57 -29M-68 -12L-61 -19', skin.base, 1.8),
    },
    crown: drawCurls(
      hair,
      sampleCurves(
        'M-54 -88Q0 -96 54 -88M-57 -78Q0 -80 57 -78M-58 -66Q0 -67 58 -66M-58 -54Q0 -54 58 -54',
        11,
      ),
      6,
      'M-65 -28L-62 -84L-54 -90Q0 -98 54 -90L62 -84L65 -28L51 -38Q0 -46 -51 -38Z',
    ),
    hatFringe: { edge: fillPath('M-66 -48H66L73 -12H54V-22Q0 -28 -54 -22V-12H-73Z', hair.base) },
    hasClippedSides: true,
    extraHeight: 16,
  }),
  hair_mohawk: ({ hair }) => ({
    scalp: drawFade(hair, 0.35),
    crown: drawHairSection(hair, {
      outline:
        'M0 -32Q-22 -40 -24 -62Q-34 -78 -34 -98L-20 -88Q-22 -108 -14 -124L-4 -106Q2 -124 16 -134Q18 -116 16 -102L32 -114Q32 -96 26 -82L38 -86Q32 -72 24 -62Q22 -40 0 -32Z',
      strands: 'M-20 -88Q-14 -66 -8 -46M-4 -106Q-2 -76 0 -40M16 -102Q14 -72 8 -46',
      highlights: 'M-14 -110Q-13 -84 -7 -62M10 -120Q6 -96 6 -72',
    }),
    hatFringe: drawHairSection(hair, HAT_FRINGES.mohawk),
    extraHeight: -12,
    peakHeight: 53,
  }),
  hair_brush_waves: ({ hair }) => ({
    scalp: {
      ...drawFade(hair, 1, 0.6),
      mass: fillPath(
        'M-66 -26C-62 -88 62 -88 66 -26L54 -26L51 -37Q0 -43 -51 -37L-54 -26Z',
        hair.surface,
      ),
      ripples: strokeTapered(
        'M-54 -42Q-36 -50 -18 -47Q0 -52 18 -47Q36 -50 54 -42M-48 -51Q-32 -59 -16 -55Q0 -60 16 -55Q32 -59 48 -51M-36 -61Q-24 -66 -12 -63Q0 -68 12 -63Q24 -66 36 -61',
        hair.sheen,
        3.4,
        0.7,
      ),
    },
    hatFringe: { edge: fillPath('M-54 -44H54V-23Q0 -31 -54 -23Z', hair.base) },
    extraHeight: -9,
  }),
};
