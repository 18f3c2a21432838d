import {
  fillPath,
  outlinePath,
  strokePath,
  type NamedShapes,
} from '../../../engine/shapes/namedShapes';
import { transformPath } from '../../../engine/shapes/paths';
import { WHITE, type Ramp } from '../ramps';
import {
  getLowerLipOpacity,
  getMouthLineColor,
  getMouthLineScale,
  getNaturalLipColor,
  MOUTH_INTERIOR,
  TONGUE,
} from './faceColors';
import type { MouthArt } from './faceFormats';
import type { MouthShape } from './mouthShapes';

const OUTLINE_WIDTH = 1.6;
const LINE_WIDTH_BETWEEN_LIPS = 2.8;
const PLAIN_LINE_WIDTH = 4;
const LOWER_LIP_Y = 2.4;

/** Draws the mouth of an expression with the width, lips and teeth of the chosen mouth. */
export function drawMouth(art: MouthArt, shape: MouthShape, skin: Ramp): NamedShapes {
  if (shape.kind === 'resting') return art.resting;

  const fitPath = (path: string, y = 0) => transformPath(path, { scaleX: art.widthScale, y });
  const lineColor = getMouthLineColor(skin);
  const edge = shape.kind === 'open' ? shape.outline : shape.line;
  const tongue = shape.tongue && { tongue: fillPath(fitPath(shape.tongue), TONGUE) };
  const lowerLipY = shape.kind === 'closed' ? LOWER_LIP_Y * getMouthLineScale(skin) : LOWER_LIP_Y;
  const lowerLipPath = transformPath(edge, { scaleX: art.widthScale * 0.86, y: lowerLipY });
  const lips = art.lips
    ? strokePath(fitPath(edge, 0.5), art.lips.color, 2 * art.lips.width + OUTLINE_WIDTH)
    : strokePath(lowerLipPath, getNaturalLipColor(skin), 4, getLowerLipOpacity(skin));

  if (shape.kind === 'closed') {
    const lineWidth = art.lips
      ? LINE_WIDTH_BETWEEN_LIPS
      : PLAIN_LINE_WIDTH * getMouthLineScale(skin);
    return { lips, ...tongue, line: strokePath(fitPath(edge), lineColor, lineWidth) };
  }
  const { teeth } = shape;
  const { teethDetail } = art;
  return {
    lips,
    interior: outlinePath(fitPath(edge), MOUTH_INTERIOR, lineColor, OUTLINE_WIDTH),
    ...tongue,
    ...(teeth && { teeth: fillPath(fitPath(teeth.path), WHITE) }),
    ...(teeth &&
      teethDetail && {
        detail: fillPath(fitPath(teethDetail.path, teeth.topY), teethDetail.color),
      }),
  };
}
