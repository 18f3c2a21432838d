import { strokePath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath, repeatPath } from '../../../engine/shapes/paths';
import type { Transform } from '../../../engine/shapes/shape';
import type { Material } from '../palette';
import type { HairArt, PartsById } from '../partFormats';
import { drawHairSection, drawScalp } from './hairShading';
import { SCALPS } from './scalps';

function drawLowBuns(hair: Material, transforms: Transform[]): NamedShapes {
  return drawHairSection(hair, {
    outline: repeatPath(createEllipsePath(0, 0, 24), transforms),
    strands: repeatPath('M12 -16Q24 14 -10 18M6 -6Q10 8 -6 9', transforms),
    highlights: repeatPath('M19 -6Q22 10 8 18', transforms),
  });
}

export const TIED_HAIR: PartsById<HairArt> = {
  hair_buns: ({ hair, top }) => ({
    volume: {
      ...drawHairSection(hair, {
        outline: mirrorPath(createEllipsePath(60, -72, 28)),
        strands: mirrorPath('M42 -86Q70 -94 78 -58M54 -80Q68 -78 69 -62'),
        highlights: 'M-82 -76Q-76 -96 -54 -94M46 -92Q64 -99 78 -85',
      }),
      ties: strokePath(mirrorPath('M36 -76Q56 -68 67 -50'), top.base, 8),
    },
    belowHat: drawLowBuns(hair, [
      { x: 68, y: 38 },
      { x: -68, y: 38, scaleX: -1 },
    ]),
    ...drawScalp(hair, SCALPS.wispyBangs),
    peakHeight: 19,
  }),
  hair_ponytail: ({ hair, top }) => ({
    volume: {
      ...drawHairSection(hair, {
        outline: 'M-40 -70C-50 -108 -106 -100 -107 -48C-108 -24 -100 -8 -98 14L-70 0Z',
        strands: 'M-56 -76Q-88 -76 -86 -14M-66 -88Q-104 -76 -96 -22',
        highlights: 'M-54 -85Q-90 -92 -98 -50',
      }),
      tie: strokePath('M-43 -73Q-56 -68 -63 -56', top.base, 11),
    },
    hanging: drawHairSection(hair, {
      outline:
        'M-72 -28C-92 -20 -100 -4 -98 20C-96 46 -96 64 -108 82Q-94 84 -86 74Q-86 90 -92 100C-60 92 -50 50 -56 20Z',
      strands: 'M-86 -10Q-78 36 -86 75M-72 36Q-68 64 -78 88',
      highlights: 'M-92 0Q-86 40 -95 70',
    }),
    ...drawScalp(hair, SCALPS.sweptBangs),
  }),
  hair_top_knot: ({ hair, top }) => ({
    volume: {
      ...drawHairSection(hair, {
        outline: createEllipsePath(0, -95, 29, 24),
        strands: 'M-10 -78Q-18 -100 0 -117M6 -78Q4 -98 16 -112M18 -80Q24 -90 24 -102',
        highlights: 'M-21 -88Q-23 -104 -10 -112M-3 -88Q-4 -102 6 -112',
      }),
      tie: strokePath('M-18 -76Q0 -81 18 -76', top.base, 8),
    },
    belowHat: drawLowBuns(hair, [{ x: -64, y: 46, scaleX: -1 }]),
    ...drawScalp(hair, SCALPS.pulledBack),
    extraHeight: -5,
    peakHeight: 38,
  }),
  hair_pigtails: ({ hair, top }) => ({
    hanging: {
      ...drawHairSection(hair, {
        outline: mirrorPath(
          'M72 -18C100 -34 120 -4 116 30C114 54 106 66 114 84Q102 84 96 74Q94 86 98 96C70 84 76 48 80 26Z',
        ),
        strands: mirrorPath('M86 -10Q106 20 96 75M84 12Q92 40 85 70'),
        highlights: mirrorPath('M94 -14Q114 8 107 48'),
      }),
      ties: strokePath(mirrorPath('M79 -20Q84 -12 81 -2'), top.base, 9),
    },
    ...drawScalp(hair, SCALPS.centerPart),
  }),
  hair_beehive: ({ hair, top }) => ({
    volume: {
      ...drawHairSection(hair, {
        outline: 'M-68 -40C-78 -100 -44 -136 0 -136C44 -136 78 -100 68 -40Z',
        strands: 'M-62 -76Q-20 -118 46 -116M-36 -84Q14 -108 60 -94M10 -86Q42 -92 66 -72',
        highlights: 'M-56 -96Q-34 -128 12 -127M-34 -92Q0 -113 38 -108',
      }),
      ribbon: strokePath('M-64 -52C-38 -92 38 -92 64 -52', top.base, 9),
    },
    hanging: drawHairSection(hair, {
      outline:
        'M-73 -30C-84 0 -74 36 -84 44Q-92 46 -96 38C-102 72 -60 76 -40 62H40C60 76 102 72 96 38Q92 46 84 44C74 36 84 0 73 -30Z',
      strands: mirrorPath('M66 38Q70 62 90 56'),
      highlights: mirrorPath('M74 32Q76 54 92 49'),
    }),
    ...drawScalp(hair, SCALPS.sweptBangs),
    extraHeight: 54,
  }),
};
