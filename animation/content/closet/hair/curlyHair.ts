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
    extraHeight: 44,
  }),
  hair_ringlets: ({ hair }) => ({
    volume: drawCurls(
      hair,
      listArcPoints({ center: { x: 0, y: -16 }, rx: 74, ry: 62, spreadDegrees: 76, count: 9 }),
      17,
    ),
    hanging: {
      neckShadow: fillPath('M-70 0H70V100H-70Z', hair.shade),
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
};
