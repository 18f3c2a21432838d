import type { ActorFrame } from './sampler/frame';
import { clampNumber } from './sampler/interpolation';

const MIN_SHADOW_SCALE = 0.4;
const SHRINK_PER_RIG_UNIT = 1 / 220;

/** The shadow shrinks as the avatar leaves the ground. */
export function getShadowScale({ state }: ActorFrame): number {
  'worklet';
  const heightScale = 1 + state.pose.rootOffsetY * SHRINK_PER_RIG_UNIT;
  return state.scale * state.opacity * clampNumber(heightScale, MIN_SHADOW_SCALE, 1);
}
