import type { ColorRamp } from '../../../engine/shapes/gradients';
import { fillPath } from '../../../engine/shapes/namedShapes';
import type { Shape, Transform } from '../../../engine/shapes/shape';
import { createFadeGradient } from './primitives';
import { copyShapes } from './repetition';

interface MountainColors {
  rock: ColorRamp;
  snow: string;
}

/** Draws snow-capped peaks, each 120 units tall and 220 wide. */
export function drawMountains(colors: MountainColors, transforms: Transform[]): Shape {
  return copyShapes(
    [
      fillPath(
        'M-110 0L-62 -58L-52 -54L-28 -90L-20 -92L0 -120L22 -94L30 -92L54 -56L64 -58L110 0Z',
        colors.rock,
      ),
      fillPath(
        'M-42 -69L-28 -90L-20 -92L0 -120L22 -94L30 -92L46 -68L30 -75L25 -60L12 -76L1 -56L-8 -78L-24 -62L-25 -76Z',
        colors.snow,
      ),
      fillPath(
        'M0 -120L22 -94L30 -92L54 -56L64 -58L110 0H28L8 -30L16 -50L-2 -80L5 -96Z',
        createFadeGradient('#2F55C9', 0.26, 0.06),
      ),
      fillPath('M-52 -54L-44 -34L-54 -14L-34 -36ZM-16 -56L-12 -38L-20 -22L-6 -38Z', '#2F3A9A', 0.1),
    ],
    transforms,
  );
}
