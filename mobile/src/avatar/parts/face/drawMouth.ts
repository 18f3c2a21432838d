import { WHITE, type Ramp } from '../../ramps';
import { fillPath, outlinePath, strokePath, type NamedShapes } from '../namedShapes';
import { transformPath } from '../paths';
import type { MouthArt } from './faceFormats';
import { getMouthLineColor, getNaturalLipColor, MOUTH_INTERIOR, TONGUE } from './faceColors';
import type { MouthShape } from './mouthShapes';

/** Draws the mouth of an expression with the width, lips and teeth of the chosen mouth. */
export function drawMouth(art: MouthArt, shape: MouthShape, skin: Ramp): NamedShapes {
  if (shape.kind === 'resting') return art.resting;

  const fitPath = (path: string, y = 0) => transformPath(path, { scaleX: art.widthScale, y });
  const lineColor = getMouthLineColor(skin);
  const edge = shape.kind === 'open' ? shape.outline : shape.line;
  const tongue = shape.tongue && { tongue: fillPath(fitPath(shape.tongue), TONGUE) };
  // A lighter lower lip keeps a plain mouth visible on dark skin.
  const lips = art.lips
    ? strokePath(fitPath(edge, 0.5), art.lips.color, 2 * art.lips.width + 1.5)
    : strokePath(fitPath(edge, 1.6), getNaturalLipColor(skin), 3.6, 0.6);

  if (shape.kind === 'closed') {
    return { lips, ...tongue, line: strokePath(fitPath(edge), lineColor, art.lips ? 2 : 3.4) };
  }
  const { teeth } = shape;
  const { teethDetail } = art;
  return {
    lips,
    interior: outlinePath(fitPath(edge), MOUTH_INTERIOR, lineColor, 1.4),
    ...tongue,
    ...(teeth && { teeth: fillPath(fitPath(teeth.path), WHITE) }),
    ...(teeth &&
      teethDetail && {
        detail: fillPath(fitPath(teethDetail.path, teeth.topY), teethDetail.color),
      }),
  };
}
