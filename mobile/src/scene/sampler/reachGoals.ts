import type { ByRole, Role } from '../stage';
import type { ActorFrame } from './frame';
import { mixNumbers } from './interpolation';
import { getArmChain, getLegChain } from './limbChains';
import { locateTarget } from './locateTarget';
import type { ActorValue, LimbValue } from './motion';
import { convertStageToRig, placeActor } from './placeActor';
import type { TrackPosition } from './seekTrack';
import { solveLimb, type LimbChain, type LimbSolution } from './solveLimb';

const ARM_NAMES = ['leadArm', 'rearArm'] as const;
const LEG_NAMES = ['leadLeg', 'rearLeg'] as const;

function resolveLimb(
  { goal, upperDegrees, lowerDegrees }: LimbValue,
  chain: LimbChain,
  actors: ByRole<ActorFrame>,
  role: Role,
): LimbSolution {
  'worklet';
  if (goal === null) return { upperDegrees, lowerDegrees, lengthScale: 1 };
  const target = convertStageToRig(actors[role], locateTarget(goal.target, actors));
  return solveLimb(chain, target, goal.bend);
}

/** Returns the avatar of `role` with each limb that has a goal solved against `actors`. */
export function reachGoals(
  actors: ByRole<ActorFrame>,
  role: Role,
  { from, to, weight }: TrackPosition<ActorValue>,
): ActorFrame {
  'worklet';
  const { state, skeleton } = actors[role];
  const pose = { ...state.pose };
  let hasGoal = false;

  for (const name of ARM_NAMES) {
    if (from[name].goal === null && to[name].goal === null) continue;
    const start = resolveLimb(from[name], getArmChain(skeleton, name, from[name]), actors, role);
    const end = resolveLimb(to[name], getArmChain(skeleton, name, to[name]), actors, role);
    hasGoal = true;
    pose[name] = {
      ...pose[name],
      shoulderDegrees: mixNumbers(start.upperDegrees, end.upperDegrees, weight),
      elbowDegrees: mixNumbers(start.lowerDegrees, end.lowerDegrees, weight),
      lengthScale: mixNumbers(start.lengthScale, end.lengthScale, weight),
    };
  }
  for (const name of LEG_NAMES) {
    if (from[name].goal === null && to[name].goal === null) continue;
    const chain = getLegChain(skeleton, name);
    const start = resolveLimb(from[name], chain, actors, role);
    const end = resolveLimb(to[name], chain, actors, role);
    hasGoal = true;
    pose[name] = {
      hipDegrees: mixNumbers(start.upperDegrees, end.upperDegrees, weight),
      kneeDegrees: mixNumbers(start.lowerDegrees, end.lowerDegrees, weight),
    };
  }
  return hasGoal ? placeActor({ ...state, pose }, role === 'sender' ? 1 : -1) : actors[role];
}
