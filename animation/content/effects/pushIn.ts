import type { CameraKeyframe } from '../../engine/clips/format/camera';
import { targetWorld } from '../../engine/clips/format/targets';
import type { Point } from '../../engine/shapes/shape';

const PUSH_IN_MS = 500;

interface PushIn extends Partial<Point> {
  fromMs: number;
  toMs: number;
  zoom?: number;
}

/** Holds the camera close from `fromMs` to `toMs`. The defaults frame two standing avatars. */
export function createPushIn({
  fromMs,
  toMs,
  zoom = 1.24,
  x = 0,
  y = -180,
}: PushIn): CameraKeyframe[] {
  return [{ atMs: fromMs, moveMs: PUSH_IN_MS, holdMs: toMs - fromMs, zoom, at: targetWorld(x, y) }];
}
