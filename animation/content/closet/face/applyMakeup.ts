import { fillPath, fillRoundedPath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { mirrorPath, transformPath } from '../../../engine/shapes/paths';
import { EYE_CENTER } from './eyeGeometry';
import type { EyeArt, MakeupArt, MouthArt } from './faceFormats';

/** The distance of a cubic curve's control points that gives it a height of 1. */
const CONTROL_POINT_RATIO = 4 / 3;

export function applyEyeMakeup(eyes: EyeArt, { liner, eyeshadow }: MakeupArt = {}): EyeArt {
  return {
    ...eyes,
    ...(liner && {
      linerColor: liner.color,
      linerWidth: liner.width,
      lashesPath: liner.lashesPath,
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
  const { color, opacity, spread, lowerSpread } = eyeshadow;
  const innerX = -eyes.halfWidth - 1;
  const outerX = eyes.halfWidth + 1 + spread / 2;
  const topY = -(eyes.upperHeight + spread) * CONTROL_POINT_RATIO;
  const bottomY = (lowerSpread ? eyes.lowerHeight + lowerSpread : 4) * CONTROL_POINT_RATIO;
  const path = `M${innerX} 1C${innerX} ${topY} ${outerX} ${topY} ${outerX} ${-eyes.cornerLift}C${outerX - 2} ${bottomY} ${innerX + 2} ${bottomY} ${innerX} 1Z`;
  return {
    ...cheeks,
    eyeshadow: fillPath(mirrorPath(transformPath(path, EYE_CENTER)), color, opacity),
  };
}
