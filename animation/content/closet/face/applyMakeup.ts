import { fillPath, fillRoundedPath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { mirrorPath, transformPath } from '../../../engine/shapes/paths';
import { EYE_CENTER } from './eyeGeometry';
import type { EyeArt, MakeupArt, MouthArt } from './faceFormats';

/** The distance of a cubic curve's control points that gives it a height of 1. */
const CONTROL_POINT_RATIO = 4 / 3;
/** How far eyeshadow reaches below the center of the eye, to meet a closed lid. */
const EYESHADOW_DEPTH = 4;

/** Returns an area over each eye that reaches from `topY` to `bottomY`, relative to its center. */
function createEyeAreaPath(
  { halfWidth, cornerLift }: EyeArt,
  topY: number,
  bottomY: number,
): string {
  const [innerX, outerX] = [-halfWidth - 1, halfWidth + 3];
  const [upperY, lowerY] = [topY * CONTROL_POINT_RATIO, bottomY * CONTROL_POINT_RATIO];
  const upperEdge = `C${innerX} ${upperY} ${outerX} ${upperY} ${outerX} ${-cornerLift}`;
  const lowerEdge = `C${outerX - 3} ${lowerY} ${innerX + 2} ${lowerY} ${innerX} 1`;
  return mirrorPath(transformPath(`M${innerX} 1${upperEdge}${lowerEdge}Z`, EYE_CENTER));
}

export function applyEyeMakeup(
  eyes: EyeArt,
  { liner, lowerLiner, eyeshadow }: MakeupArt = {},
): EyeArt {
  return {
    ...eyes,
    ...(liner && {
      linerColor: liner.color,
      linerWidth: liner.width,
      lashesPath: liner.lashesPath,
    }),
    ...(lowerLiner && {
      surround: fillPath(
        createEyeAreaPath(eyes, 0, eyes.lowerHeight + lowerLiner.width),
        lowerLiner.color,
        lowerLiner.opacity,
      ),
    }),
    ...(eyeshadow && { lidTint: eyeshadow }),
  };
}

/** Replaces the natural lips of `mouth` in every expression. */
export function applyLipstick(mouth: MouthArt, { lips }: MakeupArt = {}): MouthArt {
  if (!lips) return mouth;
  const { lips: _naturalLips, ...features } = mouth.resting;
  const paintedLips = fillRoundedPath(mouth.lipsPath, lips.color, lips.width / 2);
  return { ...mouth, lips, resting: { lips: paintedLips, ...features } };
}

/** Draws the makeup that lies on the skin, and so stays the same in every expression. */
export function drawSkinMakeup(eyes: EyeArt, { eyeshadow, cheeks }: MakeupArt = {}): NamedShapes {
  if (!eyeshadow) return { ...cheeks };
  const path = createEyeAreaPath(eyes, -eyes.upperHeight - eyeshadow.spread, EYESHADOW_DEPTH);
  return { ...cheeks, eyeshadow: fillPath(path, eyeshadow.color, eyeshadow.opacity) };
}
