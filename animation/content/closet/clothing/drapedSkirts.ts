import { GUSSET_SIZE } from '../../../engine/rig/gussets';
import { fillPath, strokeTapered, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { transformPath } from '../../../engine/shapes/paths';
import type { Gradient, Transform } from '../../../engine/shapes/shape';
import type { Material } from '../palette';
import type { BottomArt } from '../partFormats';
import { drawBareShin, drawBareThigh } from './legwear';

// A draped skirt is one panel for each bone of a leg, so that it follows a step or a seated pose.
// The panels of the two legs overlap at rest, and a gusset joins them when the legs part. Paths are
// those of the lead leg, with +x outward.

/** Draws on a panel. `orientPath` moves a path of the lead leg to the rear leg or the gusset. */
type DrawDetails = (orientPath: (path: string) => string) => NamedShapes;
/** 1 for the lead leg, -1 for the rear leg. */
type Side = 1 | -1;

const LEG_CENTER_X = 19;
const DRAPE_RADIUS = 48;
const KNEE_PANEL_PATH = 'M-20 0A20 20 0 0 1 20 0Q24 22 31 42Q4 54 -30 50Z';
const ROBE_THIGH_PATH = 'M-21 0A20.5 20.5 0 0 1 20 0L22 38C22 66 -28 66 -28 38Z';
const ROBE_HEM_PATH = 'M-26 0C-26 -28 22 -28 22 0L26 35Q0 42 -28 39Z';

/** The lower edges of the panels, as quadratic curves for trim. */
export const KNEE_HEM_CURVE = 'M29 40Q4 51 -28 47.5';
export const ROBE_HEM_CURVE = 'M23.5 33Q0 39 -25.5 36.5';

/** These level the hem curve of a panel and fit it to the hem of a gusset. */
const KNEE_HEM_TO_GUSSET: Transform = { x: 7, y: 14, rotate: 7.5, scale: 1.25 };
const ROBE_HEM_TO_GUSSET: Transform = { x: 4.5, y: 19, rotate: 4, scale: 1.42 };

/** Shades across the whole body, for a bone that is `centerX` from its center line. */
export function createDrapeGradient({ light, base, shade }: Material, centerX = 0): Gradient {
  const stops = [
    { offset: 0, color: light },
    { offset: 0.38, color: base },
    { offset: 0.64, color: base },
    { offset: 1, color: shade },
  ];
  const [x1, x2] = [-DRAPE_RADIUS - centerX, DRAPE_RADIUS - centerX];
  return { type: 'linear', x1, y1: 0, x2, y2: 0, stops, isUserSpace: true };
}

function drawPanel(
  cloth: Material,
  side: Side,
  { outline, folds }: { outline: string; folds: string },
  drawDetails?: DrawDetails,
): NamedShapes {
  const orientPath = (path: string) => transformPath(path, { scaleX: side });
  return {
    panel: fillPath(orientPath(outline), createDrapeGradient(cloth, side * LEG_CENTER_X)),
    folds: strokeTapered(orientPath(folds), cloth.shade, 2.6, 0.6),
    ...drawDetails?.(orientPath),
  };
}

export function drawGusset(cloth: Material): NamedShapes {
  const { halfWidth, length } = GUSSET_SIZE;
  const hem = `L${halfWidth} ${length}Q0 ${length + 7} ${-halfWidth} ${length}`;
  return {
    gusset: fillPath(`M-12 0H12${hem}Z`, cloth.base),
    folds: strokeTapered('M-3 24Q-9 48 -13 72M3 24Q9 48 13 72', cloth.shade, 3, 0.6),
  };
}

export function drawKneeSkirt(
  cloth: Material,
  skin: Material,
  drawDetails?: DrawDetails,
): BottomArt {
  const panel = { outline: KNEE_PANEL_PATH, folds: 'M8 12Q14 28 16 46M-7 18Q-5 34 -6 50' };
  return {
    thigh: { ...drawBareThigh(skin), ...drawPanel(cloth, 1, panel, drawDetails) },
    rearThigh: { ...drawBareThigh(skin), ...drawPanel(cloth, -1, panel, drawDetails) },
    thighGusset: {
      ...drawGusset(cloth),
      ...drawDetails?.(path => transformPath(path, KNEE_HEM_TO_GUSSET)),
    },
    shin: drawBareShin(skin),
  };
}

export function drawAnkleSkirt(cloth: Material, drawHemDetails?: DrawDetails): BottomArt {
  const thigh = { outline: ROBE_THIGH_PATH, folds: 'M3 12Q7 34 6 57' };
  const hem = { outline: ROBE_HEM_PATH, folds: 'M6 4Q9 22 11 38M-9 12Q-9 26 -8 39' };
  return {
    thigh: drawPanel(cloth, 1, thigh),
    rearThigh: drawPanel(cloth, -1, thigh),
    hem: drawPanel(cloth, 1, hem, drawHemDetails),
    rearHem: drawPanel(cloth, -1, hem, drawHemDetails),
    shinGusset: {
      ...drawGusset(cloth),
      ...drawHemDetails?.(path => transformPath(path, ROBE_HEM_TO_GUSSET)),
    },
  };
}
