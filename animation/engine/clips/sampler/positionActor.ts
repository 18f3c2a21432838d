import { computeSkeleton, GROUND_Y, ROOT_POSITION } from '../../rig/rig';
import type { Point } from '../../shapes/shape';
import { REST_DISTANCE, type Direction } from '../world';
import type { ActorFrame, ActorState } from './frame';

const WIDTH_GAIN_PER_SQUASH = 0.7;

/** `direction` is the way that the avatar faces at rest, so 1 places it on the left. */
export function positionActor(state: ActorState, direction: Direction): ActorFrame {
  'worklet';
  return {
    state,
    skeleton: computeSkeleton(state.pose, state.rig),
    x: direction * (state.advance - REST_DISTANCE),
    scaleX: direction * state.turn * state.scale * (1 + state.squash * WIDTH_GAIN_PER_SQUASH),
    scaleY: state.scale * (1 - state.squash),
  };
}

export function convertRigToWorld(actor: ActorFrame, point: Point): Point {
  'worklet';
  return {
    x: actor.x + (point.x - ROOT_POSITION.x) * actor.scaleX,
    y: (point.y - GROUND_Y) * actor.scaleY,
  };
}

export function convertWorldToRig(actor: ActorFrame, point: Point): Point {
  'worklet';
  return {
    x: ROOT_POSITION.x + (point.x - actor.x) / actor.scaleX,
    y: GROUND_Y + point.y / actor.scaleY,
  };
}
