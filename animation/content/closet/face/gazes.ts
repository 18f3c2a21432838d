import type { FaceVariant } from '../../../engine/rig/faceCells';
import { HEAD_TURNS, type Gaze } from '../../../engine/rig/pose';
import type { Point } from '../../../engine/shapes/shape';
import type { EyeState } from './faceFormats';

const IRIS_OFFSETS: Record<Exclude<Gaze, 'natural' | 'viewer'>, Point> = {
  ahead: { x: 4.2, y: -0.6 },
  aheadUp: { x: 3.4, y: -4.2 },
  up: { x: 0.6, y: -5 },
  backUp: { x: -3.4, y: -4.2 },
  back: { x: -4.6, y: -0.6 },
  backDown: { x: -3.4, y: 3.6 },
  down: { x: 0.6, y: 4.4 },
  aheadDown: { x: 3.4, y: 3.6 },
};

/** The eyes of a turned head look back by this much to meet the viewer's. */
const VIEWER_OFFSET_PER_TURN = -1.6;

/** Returns `eyes` with their irises moved to the gaze of the variant. */
export function aimEyes(eyes: EyeState, { gaze, view }: FaceVariant): EyeState {
  if (eyes.kind !== 'open') return eyes;
  const turn = HEAD_TURNS[view];
  switch (gaze) {
    case 'natural': {
      const { x = 0, y = -1 } = eyes.gaze ?? {};
      return { ...eyes, gaze: { x: x === 0 ? turn * IRIS_OFFSETS.ahead.x : x, y } };
    }
    case 'viewer':
      return { ...eyes, gaze: { x: turn * VIEWER_OFFSET_PER_TURN, y: -1 } };
    default:
      return { ...eyes, gaze: IRIS_OFFSETS[gaze] };
  }
}
