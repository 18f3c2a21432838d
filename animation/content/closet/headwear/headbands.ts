import { createVerticalGradient } from '../../../engine/shapes/gradients';
import {
  fillPath,
  fillRoundedPath,
  outlinePath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import {
  createEllipsePath,
  getEllipsePoint,
  mirrorPath,
  repeatPath,
  transformPath,
} from '../../../engine/shapes/paths';
import { FLOWER_PATH, LEAF_PATH, STAR_PATH } from '../motifs';
import { createHatMaterial } from '../palette';
import type { HeadwearArt, PartsById } from '../partFormats';
import { CLOTHING_RAMPS, GOLD_RAMP, WHITE, type Ramp } from '../ramps';

const { pink, violet, white, yellow } = CLOTHING_RAMPS;
const CAT_FUR: Ramp = { light: '#C9C4DE', base: '#9E97BA', shade: '#766F96' };
const BOW_PLACEMENT = { x: 42, y: -66, rotate: 26 };
const INNER_EAR = createVerticalGradient(pink.light, pink.base);

function drawBand({ base, light }: Ramp): NamedShapes {
  return {
    band: fillRoundedPath('M-72 -14C-76 -96 76 -96 72 -14C64 -84 -64 -84 -72 -14Z', base, 2),
    bandHighlight: strokeTapered('M-58 -52Q-42 -69 -14 -72', light, 3.4),
  };
}

function placeOnWreath(angles: number[], scale: number) {
  return angles.map(rotate => {
    const { x, y } = getEllipsePoint(rotate, 76, 38);
    return { x, y: y - 22, rotate, scale };
  });
}

export const HEADBANDS: PartsById<HeadwearArt> = {
  headwear_bow: ({ headwear = yellow }) => ({
    kind: 'band',
    front: {
      ...drawBand(headwear),
      loops: fillPath(
        transformPath(mirrorPath('M0 0C14 -27 36 -22 30 0C36 21 14 23 0 0Z'), BOW_PLACEMENT),
        createVerticalGradient(headwear.light, headwear.base),
      ),
      creases: strokeTapered(
        transformPath(mirrorPath('M5 -2Q13 -8 21 -9M5 2Q13 6 21 7'), BOW_PLACEMENT),
        headwear.shade,
        3,
      ),
      knot: outlinePath(
        createEllipsePath(BOW_PLACEMENT.x, BOW_PLACEMENT.y, 7.5),
        headwear.light,
        headwear.shade,
        1.2,
      ),
    },
  }),
  headwear_cat_ears: ({ headwear = CAT_FUR }) => ({
    kind: 'band',
    front: drawBand(headwear),
    ears: {
      ears: fillRoundedPath(
        mirrorPath('M22 -73Q40 -102 64 -108Q74 -80 64 -50Z'),
        createHatMaterial(headwear).surface,
        3,
      ),
      innerEars: fillRoundedPath(mirrorPath('M36 -72Q46 -90 59 -96Q64 -78 59 -61Z'), INNER_EAR),
      tufts: fillPath(mirrorPath('M36 -70L44 -79L46 -74L53 -79L52 -71L59 -71L57 -58Z'), WHITE),
    },
  }),
  headwear_bunny_ears: ({ headwear = white }) => ({
    kind: 'band',
    front: drawBand(headwear),
    ears: {
      ears: fillPath(
        'M-38 -66C-62 -96 -58 -138 -42 -142C-22 -140 -10 -102 -18 -72ZM18 -72C10 -100 20 -134 42 -134C56 -126 56 -92 38 -66Z',
        createHatMaterial(headwear).surface,
      ),
      innerEars: fillPath(
        'M-31 -72C-48 -96 -48 -124 -41 -129C-30 -124 -22 -98 -25 -74ZM25 -74C22 -96 28 -120 39 -122C46 -112 44 -92 32 -72Z',
        INNER_EAR,
      ),
      foldedTip: outlinePath(
        'M30 -130C48 -144 76 -124 76 -104C60 -100 40 -114 30 -130Z',
        headwear.light,
        headwear.shade,
        1,
      ),
    },
  }),
  headwear_star_boppers: ({ headwear = violet }) => ({
    kind: 'band',
    front: drawBand(headwear),
    ears: {
      springs: strokePath(
        mirrorPath('M26 -72L33 -78L26 -84L37 -88L31 -95L42 -99L40 -108'),
        '#7F86A3',
        2.6,
      ),
      stars: fillRoundedPath(
        mirrorPath(transformPath(STAR_PATH, { x: 44, y: -117, rotate: 16, scale: 1.7 })),
        createVerticalGradient(GOLD_RAMP.light, GOLD_RAMP.base, GOLD_RAMP.shade),
        2,
      ),
    },
  }),
  headwear_flower_crown: ({ headwear = pink }) => {
    const largeFlowers = placeOnWreath([-62, -18, 18, 62], 1.7);
    const smallFlowers = placeOnWreath([-88, -38, 0, 38, 88], 1.25);
    return {
      kind: 'band',
      front: {
        leaves: outlinePath(
          repeatPath(
            repeatPath(LEAF_PATH, [
              { x: 3, y: -11, rotate: -55 },
              { x: -2, y: 9, rotate: -50 },
            ]),
            smallFlowers,
          ),
          '#5CC26B',
          '#35924D',
          1,
        ),
        largePetals: outlinePath(
          repeatPath(FLOWER_PATH, largeFlowers),
          headwear.base,
          headwear.shade,
          1.2,
        ),
        smallPetals: outlinePath(repeatPath(FLOWER_PATH, smallFlowers), WHITE, white.shade, 1),
        centers: fillPath(
          repeatPath(createEllipsePath(0, 0, 2.8), [...largeFlowers, ...smallFlowers]),
          GOLD_RAMP.base,
        ),
      },
    };
  },
};
