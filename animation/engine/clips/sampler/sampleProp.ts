import { attachBone } from '../../rig/rig';
import type { ByRole, Direction } from '../world';
import type { ActorFrame, SpriteFrame } from './frame';
import { clampNumber, mixNumbers } from './interpolation';
import { locateTarget } from './locateTarget';
import type { PropMotion } from './motion';
import { seekTrack } from './seekTrack';

export function sampleProp(
  prop: PropMotion,
  actors: ByRole<ActorFrame>,
  timeMs: number,
  direction: Direction,
): SpriteFrame {
  'worklet';
  const { from, to, nearest, weight, moveMs, arcOffset } = seekTrack(prop.track, timeMs);
  const start = locateTarget(from.at, actors);
  const end = locateTarget(to.at, actors);
  const startPoint = (moveMs > 0 && to.releasePoint) || start;
  const boneDegrees = prop.rotatesWithBone ? mixNumbers(start.degrees, end.degrees, weight) : 0;
  const scale = Math.max(0, mixNumbers(from.scale, to.scale, weight));
  const scaleX = scale * mixNumbers(from.scaleX, to.scaleX, weight);
  const scaleY = scale * mixNumbers(from.scaleY, to.scaleY, weight);
  const pivot = {
    x: mixNumbers(startPoint.x, end.x, weight),
    y: mixNumbers(startPoint.y, end.y, weight) - arcOffset,
    degrees: boneDegrees + mixNumbers(from.degrees, to.degrees, weight),
    lengthScale: 1,
  };
  const center = attachBone(pivot, { x: -prop.pivot.x * scaleX, y: -prop.pivot.y * scaleY }, 0);
  return {
    x: center.x * direction,
    y: center.y,
    degrees: center.degrees * direction,
    scaleX: prop.hasText ? scaleX : scaleX * direction,
    scaleY,
    opacity: clampNumber(mixNumbers(from.opacity, to.opacity, weight), 0, 1),
    layer: nearest.layer,
  };
}
