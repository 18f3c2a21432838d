import type { ArmName } from '../../rig/pose';
import type { ByRole, Role } from '../world';
import type { ActorFrame } from './frame';
import { mixNumbers } from './interpolation';
import { getArmChain, getLegChain } from './limbChains';
import { locateTarget } from './locateTarget';
import type { ActorValue, LegName, LimbSolution } from './motion';
import { convertWorldToRig, positionActor } from './positionActor';
import type { TrackPosition } from './seekTrack';
import { solveLimb } from './solveLimb';

export const LIMB_NAMES = ['leadArm', 'rearArm', 'leadLeg', 'rearLeg'] as const;

function resolveLimb(
  actors: ByRole<ActorFrame>,
  role: Role,
  value: ActorValue,
  name: ArmName | LegName,
): LimbSolution {
  'worklet';
  const { goal, upperDegrees, lowerDegrees } = value[name];
  if (goal === null) return { upperDegrees, lowerDegrees, lengthScale: 1 };
  const actor = actors[role];
  const chain =
    name === 'leadArm' || name === 'rearArm'
      ? getArmChain(actor, name, value[name])
      : getLegChain(actor, name);
  return solveLimb(chain, convertWorldToRig(actor, locateTarget(goal.target, actors)), goal.bend);
}

/** Returns the avatar of `role` with each limb that has a goal solved against `actors`. */
export function reachGoals(
  actors: ByRole<ActorFrame>,
  role: Role,
  { from, to, weight }: TrackPosition<ActorValue>,
): ActorFrame {
  'worklet';
  const { state } = actors[role];
  const pose = { ...state.pose };
  let hasGoal = false;

  for (const name of LIMB_NAMES) {
    const startsFree = from[name].goal === null;
    const endsFree = to[name].goal === null;
    if (startsFree && endsFree) continue;
    const { frozenGoal } = to[name];
    const start = (endsFree && frozenGoal) || resolveLimb(actors, role, from, name);
    const end =
      from === to ? start : (startsFree && frozenGoal) || resolveLimb(actors, role, to, name);
    const upperDegrees = mixNumbers(start.upperDegrees, end.upperDegrees, weight);
    const lowerDegrees = mixNumbers(start.lowerDegrees, end.lowerDegrees, weight);
    const lengthScale = mixNumbers(start.lengthScale, end.lengthScale, weight);
    hasGoal = true;
    if (name === 'leadArm' || name === 'rearArm') {
      pose[name] = {
        ...pose[name],
        shoulderDegrees: upperDegrees,
        elbowDegrees: lowerDegrees,
        lengthScale,
      };
    } else {
      pose[name] = { hipDegrees: upperDegrees, kneeDegrees: lowerDegrees };
    }
  }
  return hasGoal ? positionActor({ ...state, pose }, role === 'sender' ? 1 : -1) : actors[role];
}
