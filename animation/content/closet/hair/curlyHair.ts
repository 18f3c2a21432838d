import { sampleCurves } from '../../../engine/shapes/curves';
import {
  fillPath,
  strokePath,
  strokeTapered,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import { createEllipsePath, mirrorPath } from '../../../engine/shapes/paths';
import type { Point } from '../../../engine/shapes/shape';
import type { Material } from '../palette';
import type { HairArt, PartsById } from '../partFormats';
import { HAIRLINES } from './hairlines';
import { drawScalp } from './hairShading';
import { createCoilCurves, drawCurls, listArcPoints, mirrorPoints } from './hairTextures';
import { SCALPS } from './scalps';

const AFRO_CENTER = { x: 0, y: -30 };
const HIGH_PUFF_CENTER = { x: 0, y: -91 };

function drawCurlyScalp(hair: Material): HairArt {
  const fringe = listArcPoints({
    center: { x: 0, y: -14 },
    rx: 62,
    ry: 34,
    spreadDegrees: 56,
    count: 5,
  });
  const upperRow = listArcPoints({ rx: 70, ry: 71, spreadDegrees: 13, count: 2 });
  return {
    shadowPath: HAIRLINES.curly,
    scalp: drawCurls(hair, [...upperRow, ...fringe], 15, HAIRLINES.curly),
  };
}

function drawCoilyScalp(hair: Material): HairArt {
  return {
    shadowPath: HAIRLINES.rounded,
    scalp: {
      mass: fillPath(HAIRLINES.rounded, hair.surface),
      coils: strokeTapered(
        createCoilCurves(listArcPoints({ rx: 66, ry: 57, spreadDegrees: 56, count: 7 }), 11),
        hair.sheen,
        2.4,
        0.5,
      ),
    },
  };
}

function drawPuffs(hair: Material, center: Point, radius: number): NamedShapes {
  const rim = listArcPoints({ center, rx: radius, ry: radius, spreadDegrees: 162, count: 10 });
  const filler = mirrorPoints([center]).map(({ x, y }) => createEllipsePath(x, y, radius));
  return drawCurls(hair, mirrorPoints([center, ...rim]), 11, filler.join(''));
}

export const CURLY_HAIR: PartsById<HairArt> = {
  hair_curls: ({ hair }) => ({
    volume: drawCurls(
      hair,
      listArcPoints({ center: { x: 0, y: -20 }, rx: 74, ry: 66, spreadDegrees: 94, count: 9 }),
      22,
    ),
    belowHat: drawCurls(hair, mirrorPoints(sampleCurves('M76 -18Q82 -10 78 0', 20)), 13),
    ...drawCurlyScalp(hair),
    extraHeight: 24,
  }),
  hair_afro: ({ hair }) => ({
    volume: drawCurls(
      hair,
      [
        ...listArcPoints({ center: AFRO_CENTER, rx: 94, ry: 84, spreadDegrees: 124, count: 21 }),
        ...listArcPoints({ center: AFRO_CENTER, rx: 76, ry: 62, spreadDegrees: 76, count: 9 }),
      ],
      13,
      createEllipsePath(AFRO_CENTER.x, AFRO_CENTER.y, 96, 86),
    ),
    hanging: drawCurls(hair, mirrorPoints(sampleCurves('M76 -16Q88 8 70 32', 16)), 13),
    ...drawCoilyScalp(hair),
    extraHeight: 44,
  }),
  hair_ringlets: ({ hair }) => ({
    volume: drawCurls(
      hair,
      listArcPoints({ center: { x: 0, y: -16 }, rx: 74, ry: 62, spreadDegrees: 76, count: 9 }),
      17,
    ),
    hanging: {
      neckShadow: fillPath('M-74 -20H74L88 30L72 100H-72L-88 30Z', hair.shade),
      ...drawCurls(
        hair,
        mirrorPoints(sampleCurves('M76 -12Q98 40 88 88M66 44Q70 76 66 106M44 76Q44 90 44 102', 23)),
        16,
      ),
    },
    ...drawCurlyScalp(hair),
    extraHeight: 12,
  }),
  hair_puffs: ({ hair, top }) => ({
    volume: {
      ...drawPuffs(hair, { x: 66, y: -70 }, 26),
      ties: strokePath(mirrorPath('M38 -70Q54 -62 63 -47'), top.base, 9),
    },
    belowHat: drawPuffs(hair, { x: 70, y: 34 }, 17),
    ...drawScalp(hair, SCALPS.pulledBack),
    extraHeight: -5,
    peakHeight: 26,
  }),
  hair_short_afro: ({ hair }) => ({
    volume: drawCurls(
      hair,
      [
        ...listArcPoints({
          center: { x: 0, y: -18 },
          rx: 75,
          ry: 70,
          spreadDegrees: 100,
          count: 23,
        }),
        ...listArcPoints({ rx: 76, ry: 78, spreadDegrees: 44, count: 8 }),
      ],
      8,
      createEllipsePath(0, -20, 76, 69),
    ),
    belowHat: drawCurls(hair, mirrorPoints(sampleCurves('M74 -22Q78 -12 74 -2', 10)), 8),
    ...drawCoilyScalp(hair),
    extraHeight: 13,
  }),
  hair_high_puff: ({ hair, top }) => ({
    volume: {
      ...drawCurls(
        hair,
        [
          ...listArcPoints({
            center: HIGH_PUFF_CENTER,
            rx: 46,
            ry: 32,
            spreadDegrees: 120,
            count: 13,
          }),
          ...listArcPoints({
            center: HIGH_PUFF_CENTER,
            rx: 26,
            ry: 13,
            spreadDegrees: 90,
            count: 4,
          }),
        ],
        11,
        createEllipsePath(HIGH_PUFF_CENTER.x, HIGH_PUFF_CENTER.y, 47, 33),
      ),
      tie: strokePath('M-34 -70Q0 -86 34 -70', top.base, 9),
    },
    belowHat: drawPuffs(hair, { x: 50, y: 50 }, 15),
    ...drawScalp(hair, SCALPS.pulledBack),
    extraHeight: -5,
    peakHeight: 52,
  }),
  hair_curly_bob: ({ hair }) => ({
    volume: drawCurls(
      hair,
      listArcPoints({ center: { x: 0, y: -16 }, rx: 70, ry: 60, spreadDegrees: 74, count: 9 }),
      14,
    ),
    hanging: drawCurls(
      hair,
      mirrorPoints(sampleCurves('M76 -18Q100 14 92 44M78 22Q80 44 74 58M56 52Q54 58 50 62', 19)),
      14,
      'M-72 -20H72L84 16L70 62H-70L-84 16Z',
    ),
    shadowPath: HAIRLINES.sidePart,
    scalp: drawCurls(
      hair,
      sampleCurves('M2 -68Q-44 -62 -62 -34M4 -50Q-40 -30 -68 -12M28 -62Q48 -36 68 -16', 19),
      11,
      HAIRLINES.sidePart,
    ),
    extraHeight: 8,
  }),
};
