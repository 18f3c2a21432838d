import { fillPath } from '../../../engine/shapes/namedShapes';
import { mirrorPath } from '../../../engine/shapes/paths';
import type { HairArt, PartsById } from '../partFormats';
import { HAIRLINES } from './hairlines';
import { drawFade, drawHairSection, drawScalp, type HairSection } from './hairShading';
import { HAT_FRINGES } from './hatFringes';
import { SCALPS } from './scalps';

const COMBED_SCALP: HairSection = {
  outline: HAIRLINES.combedOver,
  strands: 'M-42 -42Q-42 -54 -46 -62M-54 -40Q-66 -30 -69 -10M64 -34Q69 -20 69 -6',
  highlights: 'M-66 -32Q-61 -46 -51 -53',
};

export const SHORT_HAIR: PartsById<HairArt> = {
  hair_quiff: ({ hair }) => ({
    ...drawScalp(hair, COMBED_SCALP),
    crown: drawHairSection(hair, {
      outline:
        'M-42 -43C-66 -62 -44 -100 8 -94C26 -91 42 -92 54 -101Q61 -88 54 -76Q66 -75 76 -82C82 -60 72 -40 60 -31C30 -24 -14 -28 -42 -43Z',
      strands:
        'M-42 -43Q-54 -54 -50 -70M-32 -48Q16 -28 62 -46M-26 -62Q16 -48 55 -76M14 -50Q48 -50 68 -66',
      highlights: 'M-40 -68Q-22 -92 22 -84M-22 -69Q10 -64 44 -84',
    }),
    hatFringe: drawHairSection(hair, HAT_FRINGES.quiff),
    extraHeight: 11,
  }),
  hair_side_part: ({ hair }) => ({
    ...drawScalp(hair, COMBED_SCALP),
    crown: drawHairSection(hair, {
      outline:
        'M-42 -43C-50 -60 -44 -78 -20 -83C24 -92 78 -76 76 -34Q74 -24 64 -20L60 -31C30 -24 -14 -28 -42 -43Z',
      strands: 'M-42 -43Q-48 -58 -42 -71M-34 -48Q14 -56 58 -34M-32 -60Q24 -76 68 -38',
      highlights: 'M-34 -69Q4 -88 48 -68M-26 -56Q10 -65 42 -51',
    }),
    hatFringe: drawHairSection(hair, HAT_FRINGES.sidePart),
    extraHeight: 4,
  }),
  hair_crop: ({ hair }) => ({
    volume: drawHairSection(hair, {
      outline:
        'M-70 -30L-76 -50L-64 -52L-64 -70L-48 -68L-42 -85L-26 -78L-14 -92L-2 -81L14 -92L22 -80L42 -86L44 -72L63 -72L62 -56L76 -50L70 -30Z',
      strands: 'M22 -80Q18 -76 16 -70M44 -72Q40 -68 36 -64',
      highlights: 'M-41 -79Q-38 -72 -33 -68M-14 -86Q-12 -80 -9 -75',
    }),
    ...drawScalp(hair, {
      outline: HAIRLINES.cropped,
      strands:
        'M-33 -33Q-32 -46 -24 -56M2 -33Q2 -48 10 -58M36 -32Q38 -44 34 -56M-12 -56Q-10 -66 -2 -76M52 -36Q56 -44 52 -54',
      highlights:
        'M-50 -38Q-46 -54 -36 -62M-20 -38Q-18 -50 -12 -56M-28 -60Q-24 -68 -18 -73M17 -40Q19 -54 25 -63',
    }),
    hatFringe: drawHairSection(hair, HAT_FRINGES.crop),
    extraHeight: 6,
  }),
  hair_pixie: ({ hair }) => ({
    volume: drawHairSection(hair, {
      outline:
        'M-72 -24Q-84 -28 -86 -38Q-76 -38 -72 -52Q-62 -74 -42 -76Q-48 -84 -46 -92Q-38 -82 -28 -82C20 -102 84 -72 80 -20Z',
      strands: 'M-32 -73Q10 -90 52 -66',
      highlights: 'M-18 -82Q10 -90 36 -80',
    }),
    hanging: drawHairSection(hair, {
      outline: mirrorPath('M72 14Q70 36 78 44Q68 48 62 44Q60 54 64 60Q46 60 40 46Z'),
      strands: mirrorPath('M62 45Q60 40 61 34'),
      highlights: mirrorPath('M68 30Q68 38 72 43'),
    }),
    ...drawScalp(hair, SCALPS.sweptBangs),
    extraHeight: 7,
  }),
  hair_curtains: ({ hair }) => ({
    ...drawScalp(hair, SCALPS.centerPart),
    crown: drawHairSection(hair, {
      outline: mirrorPath(
        'M0 -78C30 -104 78 -74 82 -30Q84 -12 92 -4Q80 0 72 -8Q70 -2 72 4Q54 -2 48 -22L44 -18C20 -26 22 -56 0 -54Z',
      ),
      strands: `M0 -54Q1 -66 0 -79${mirrorPath('M6 -62Q34 -68 48 -22M22 -76Q60 -66 72 -8')}`,
      highlights: mirrorPath('M16 -81Q56 -86 72 -42M20 -69Q44 -64 56 -28'),
    }),
    hatFringe: drawHairSection(hair, HAT_FRINGES.curtains),
    extraHeight: 6,
  }),
  hair_swoop: ({ hair }) => ({
    scalp: drawFade(hair, 0.8),
    crown: drawHairSection(hair, {
      outline:
        'M-60 -36C-72 -78 -24 -102 24 -92C74 -82 96 -34 84 14Q80 34 66 46Q72 26 66 6L62 16C60 -10 48 -20 28 -25C0 -30 -24 -32 -44 -42Z',
      strands: 'M-36 -48Q46 -52 66 6M-34 -64Q66 -82 77 14M-10 -38Q30 -36 50 -20',
      highlights: 'M-38 -72Q4 -100 52 -72M-24 -58Q30 -66 58 -32M70 -52Q86 -26 81 2',
    }),
    hatFringe: drawHairSection(hair, HAT_FRINGES.swoop),
    hasClippedSides: true,
    extraHeight: 10,
  }),
  hair_spikes: ({ hair }) => ({
    volume: drawHairSection(hair, {
      outline:
        'M-72 0L-96 -16L-80 -28Q-96 -42 -102 -60Q-84 -62 -70 -58Q-76 -80 -70 -100Q-50 -94 -38 -82Q-32 -106 -12 -122Q0 -106 4 -88Q20 -108 44 -112Q48 -94 44 -78Q66 -88 88 -82Q84 -66 74 -54Q92 -52 104 -40Q94 -28 82 -24L94 -10L72 0Z',
      strands:
        'M-70 -58Q-62 -54 -56 -48M-38 -82Q-32 -76 -30 -68M4 -88Q4 -82 3 -76M44 -78Q40 -72 36 -68M74 -54Q68 -52 62 -48',
      highlights:
        'M-92 -55Q-82 -50 -72 -42M-65 -91Q-56 -82 -50 -70M-13 -111Q-18 -96 -16 -82M37 -104Q26 -94 20 -82M78 -78Q66 -72 57 -65',
    }),
    belowHat: drawHairSection(hair, {
      outline: mirrorPath('M70 -32L102 -22L86 -13L99 2L70 6Z'),
      strands: mirrorPath('M86 -13Q80 -14 75 -17'),
      highlights: mirrorPath('M91 -1Q84 -6 77 -7'),
    }),
    ...drawScalp(hair, SCALPS.choppyBangs),
    extraHeight: 12,
    peakHeight: 41,
  }),
  hair_bowl_cut: ({ hair }) => ({
    ...drawScalp(hair, { ...SCALPS.wispyBangs, outline: HAIRLINES.bowl }),
    crown: drawHairSection(hair, {
      outline:
        'M-82 -8C-90 -62 -50 -90 0 -90C50 -90 90 -62 82 -8Q70 -8 63 -19Q0 -28 -63 -19Q-70 -8 -82 -8Z',
      strands: `M0 -24Q2 -50 0 -76${mirrorPath('M22 -23Q24 -54 12 -78M44 -21Q46 -56 26 -78M65 -17Q68 -54 42 -74')}`,
      highlights:
        'M-56 -40Q-52 -60 -40 -70M-34 -44Q-31 -62 -22 -74M-11 -46Q-10 -62 -6 -74M33 -46Q31 -60 24 -70',
    }),
    belowHat: { sides: fillPath(mirrorPath('M66 -30H80Q86 -16 83 -2L66 0Z'), hair.base) },
    extraHeight: 8,
  }),
  hair_tousled: ({ hair }) => ({
    hanging: drawHairSection(hair, {
      outline: mirrorPath(
        'M68 -30Q88 -20 86 -4Q88 4 94 6Q88 14 80 12Q86 30 76 36Q78 42 82 44Q62 54 50 38Z',
      ),
      strands: mirrorPath('M76 36Q70 36 66 32'),
      highlights: mirrorPath('M78 -18Q84 -10 83 2'),
    }),
    ...drawScalp(hair, SCALPS.choppyBangs),
    crown: drawHairSection(hair, {
      outline:
        'M-70 -18Q-86 -22 -90 -36Q-78 -36 -78 -50Q-76 -70 -58 -74Q-54 -94 -26 -90Q-14 -102 8 -94Q20 -94 26 -104Q36 -98 34 -88Q60 -90 64 -70Q82 -66 80 -46Q82 -38 90 -38Q86 -22 70 -20Q52 -22 50 -38Q46 -22 28 -20Q34 -30 26 -42Q18 -20 -8 -18Q2 -28 -4 -42Q-14 -22 -38 -22Q-30 -30 -34 -42Q-46 -20 -70 -18Z',
      strands:
        'M-34 -42Q-34 -60 -18 -70M-4 -42Q-6 -62 10 -76M26 -42Q24 -58 32 -68M50 -38Q50 -54 44 -62M-58 -74Q-62 -60 -56 -50M-26 -90Q-36 -82 -38 -72M34 -88Q28 -82 20 -82',
      highlights:
        'M-68 -36Q-54 -42 -48 -62M-22 -34Q-16 -44 -16 -58M10 -32Q16 -46 14 -62M-22 -82Q-8 -92 8 -86M58 -62Q70 -54 70 -36',
    }),
    extraHeight: 13,
  }),
};
