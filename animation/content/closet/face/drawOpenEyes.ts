import { getCachedValue } from '@poppet/core';
import QuickLRU from 'quick-lru';
import { createVerticalGradient } from '../../../engine/shapes/gradients';
import { fillPath, fillRoundedPath, type NamedShapes } from '../../../engine/shapes/namedShapes';
import { transformPath } from '../../../engine/shapes/paths';
import { WHITE, type Ramp } from '../ramps';
import { createEyeGeometry, EYE_CENTER } from './eyeGeometry';
import { EYELINER } from './faceColors';
import type { EyeArt, FaceSide, OpenEye } from './faceFormats';

const FORWARD_GAZE = { x: 0.8, y: -1 };
/** Irises that are centered exactly appear to stare past the viewer. */
const CONVERGENCE = 0.8;
const IRIS_ASPECT_RATIO = 1.15;
const PUPIL_SCALE = 0.58;
const MAX_CACHED_EYES = 64;

type OpenEyePaths = ReturnType<typeof createOpenEyePaths>;

const pathsByEye = new QuickLRU<string, OpenEyePaths>({ maxSize: MAX_CACHED_EYES });

function createOpenEyePaths(art: EyeArt, state: OpenEye, side: FaceSide) {
  const { gaze = FORWARD_GAZE, irisScale = 1, glintScale = 1, upperLid = 0 } = state;
  const { clipEllipse, lashRoot, ...outlines } = createEyeGeometry(art, state, side);
  const radius = art.irisRadius * irisScale;
  const x = side * (EYE_CENTER.x - CONVERGENCE) + gaze.x;
  const y = EYE_CENTER.y + (art.lowerHeight - art.upperHeight) / 2 + gaze.y;
  const glint = { x: x - 0.36 * radius, y: y - (0.42 - 1.3 * upperLid) * radius };
  const glintRadius = 0.34 * radius * glintScale * (1 - 0.8 * upperLid);
  const mainGlint = art.glintPath
    ? transformPath(art.glintPath, { ...glint, scale: glintRadius / 6.5 })
    : clipEllipse(glint, glintRadius);
  return {
    ...outlines,
    irisPath: clipEllipse({ x, y }, radius, radius * IRIS_ASPECT_RATIO),
    pupilPath: clipEllipse(
      { x, y },
      radius * PUPIL_SCALE,
      radius * PUPIL_SCALE * IRIS_ASPECT_RATIO,
    ),
    glintPath:
      mainGlint + clipEllipse({ x: x + 0.42 * radius, y: y + 0.45 * radius }, glintRadius * 0.45),
    lashesPath: transformPath(art.lashesPath ?? '', { ...lashRoot, scaleX: side }),
  };
}

/** The result is memoized, because many expressions and all blinks of a face share their eyes. */
export function getOpenEyePaths(art: EyeArt, state: OpenEye, side: FaceSide): OpenEyePaths {
  return getCachedValue(pathsByEye, JSON.stringify([art, state, side]), () =>
    createOpenEyePaths(art, state, side),
  );
}

export function drawOpenEyes(
  art: EyeArt,
  state: OpenEye,
  sides: FaceSide[],
  iris: Ramp,
): NamedShapes {
  const eyes = sides.map(side => getOpenEyePaths(art, state, side));
  const joinPaths = (name: keyof OpenEyePaths) => eyes.map(eye => eye[name]).join('');
  return {
    whites: fillPath(joinPaths('openingPath'), WHITE),
    irises: fillPath(
      joinPaths('irisPath'),
      createVerticalGradient(iris.shade, iris.base, iris.light),
    ),
    pupils: fillPath(joinPaths('pupilPath'), EYELINER),
    lidShadows: fillPath(joinPaths('shadowPath'), EYELINER, 0.16),
    glints: fillPath(joinPaths('glintPath'), WHITE),
    liner: fillRoundedPath(
      joinPaths('linerPath') + joinPaths('lashesPath'),
      art.linerColor ?? EYELINER,
      0.5,
    ),
  };
}
