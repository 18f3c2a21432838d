import { sampleCurves } from '../../../engine/shapes/curves';
import {
  fillPath,
  fillRoundedPath,
  strokePath,
  strokeTapered,
} from '../../../engine/shapes/namedShapes';
import { repeatPath } from '../../../engine/shapes/paths';
import { getContrastColor } from '../clothing/garment';
import { createHatMaterial, createMaterial } from '../palette';
import type { HeadwearArt, PartsById } from '../partFormats';
import { CLOTHING_RAMPS, INK } from '../ramps';

const { denim, sky } = CLOTHING_RAMPS;
const HIJAB_LIGHTING = { cx: -30, cy: -56, r: 190 };
const HIJAB_OUTLINE =
  'M0 -82C54 -82 86 -44 86 10C86 44 70 62 44 70Q48 78 43 86Q30 108 4 114Q-28 106 -42 86Q-47 78 -43 69C-70 60 -86 44 -86 10C-86 -44 -54 -82 0 -82Z';
/** Winds against the outline, which leaves it unfilled. */
const HIJAB_FACE_OPENING =
  'M0 -52C-36 -46 -65 -24 -65 12C-65 46 -34 65 0 65C34 65 65 46 65 12C65 -24 36 -46 0 -52Z';

export const RELIGIOUS_HEADWEAR: PartsById<HeadwearArt> = {
  headwear_hijab: ({ headwear = sky }) => {
    const cloth = createMaterial(headwear, HIJAB_LIGHTING);
    return {
      kind: 'wrap',
      coversEars: true,
      front: {
        undercap: fillPath('M-58 -22Q-40 -56 0 -58Q40 -56 58 -22Q0 -46 -58 -22Z', '#FFF4E8'),
        faceShadow: strokePath(HIJAB_FACE_OPENING, INK, 6, 0.14),
        scarf: fillPath(HIJAB_OUTLINE + HIJAB_FACE_OPENING, cloth.surface),
        folds: strokeTapered(
          'M76 26Q56 84 -38 73M42 78Q16 104 -28 92M-76 22Q-70 52 -42 62M6 -60Q62 -48 75 2M-12 -58Q-56 -44 -72 -8',
          cloth.shade,
          3.6,
          0.85,
        ),
        highlights: strokeTapered(
          'M-72 -28Q-54 -68 -12 -73M-12 84Q10 89 32 79',
          cloth.sheen,
          4.5,
          0.6,
        ),
        pin: strokePath('M69 -24h0.1', '#FFF4E8', 7),
      },
    };
  },
  headwear_turban: ({ headwear = denim }) => {
    const cloth = createHatMaterial(headwear);
    return {
      kind: 'wrap',
      front: {
        undercloth: fillPath('M-26 -32L0 -58L26 -32Q0 -38 -26 -32Z', '#FFF4E8'),
        wrap: fillRoundedPath(
          'M-72 12C-96 -30 -80 -84 -30 -104Q0 -118 30 -104C80 -84 96 -30 72 12C62 -18 28 -28 0 -48C-28 -28 -62 -18 -72 12Z',
          cloth.surface,
        ),
        folds: strokeTapered(
          'M0 -47Q34 -68 52 -91M-78 -14Q-16 -54 34 -101M-80 -38Q-30 -68 10 -109M-70 -64Q-44 -82 -22 -105M14 -56Q56 -38 78 -12M28 -68Q62 -54 81 -34M42 -80Q62 -72 74 -58',
          cloth.shade,
          3.4,
        ),
        highlights: strokeTapered(
          'M-70 -32Q-30 -58 4 -88M-68 -56Q-44 -73 -20 -95M-56 -20Q-20 -42 12 -67',
          cloth.sheen,
          3.6,
          0.55,
        ),
      },
    };
  },
  headwear_kippah: ({ headwear = denim }) => ({
    kind: 'topper',
    maxLift: 54,
    front: {
      cap: fillRoundedPath(
        'M-40 -68C-28 -95 28 -95 40 -68Q0 -60 -40 -68Z',
        createHatMaterial(headwear).surface,
      ),
      embroidery: fillPath(
        repeatPath('M0 -3L3 0L0 3L-3 0Z', sampleCurves('M-32 -72Q0 -66 32 -72', 8)),
        getContrastColor(headwear),
      ),
    },
  }),
};
