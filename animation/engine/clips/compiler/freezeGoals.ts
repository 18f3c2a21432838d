import { getCachedValue } from '@poppet/core';
import type { ArmName, Pose } from '../../rig/pose';
import type { ActorFrame } from '../sampler/frame';
import type {
  ActorTrack,
  ActorValue,
  LegName,
  LimbSolution,
  Motion,
  Segment,
} from '../sampler/motion';
import { sampleActors } from '../sampler/sampleActors';
import type { ByRole, Role } from '../world';

type Tracks = Motion['actors'];

function getSolution(pose: Pose, name: ArmName | LegName): LimbSolution {
  if (name === 'leadLeg' || name === 'rearLeg') {
    return {
      upperDegrees: pose[name].hipDegrees,
      lowerDegrees: pose[name].kneeDegrees,
      lengthScale: 1,
    };
  }
  const { shoulderDegrees, elbowDegrees, lengthScale = 1 } = pose[name];
  return { upperDegrees: shoulderDegrees, lowerDegrees: elbowDegrees, lengthScale };
}

function freezeSegment(
  getPose: (timeMs: number) => Pose,
  from: ActorValue,
  segment: Segment<ActorValue>,
) {
  function freezeLimb<Name extends ArmName | LegName>(name: Name): ActorValue[Name] {
    const limb = segment.value[name];
    if ((limb.goal === null) === (from[name].goal === null)) return limb;
    const goalMs = limb.goal === null ? segment.startMs : segment.endMs;
    return { ...limb, frozenGoal: getSolution(getPose(goalMs), name) };
  }
  const limbs = {
    leadArm: freezeLimb('leadArm'),
    rearArm: freezeLimb('rearArm'),
    leadLeg: freezeLimb('leadLeg'),
    rearLeg: freezeLimb('rearLeg'),
  };
  return { ...segment, value: { ...segment.value, ...limbs } };
}

function freezeTrack(track: ActorTrack, getPose: (timeMs: number) => Pose): ActorTrack {
  const { initialValue, segments } = track;
  return {
    ...track,
    segments: segments.map((segment, index) =>
      freezeSegment(getPose, segments[index - 1]?.value ?? initialValue, segment),
    ),
  };
}

/**
 * Sets `frozenGoal` for each move that starts or ends a goal. A limb that followed its target
 * during such a move would jump when the target passed behind the avatar.
 */
export function freezeGoals(tracks: Tracks): Tracks {
  const actorsByTime = new Map<number, ByRole<ActorFrame>>();
  const freezeRole = (role: Role) =>
    freezeTrack(tracks[role], timeMs => {
      const actors = getCachedValue(actorsByTime, timeMs, () => sampleActors(tracks, timeMs));
      return actors[role].state.pose;
    });
  return { sender: freezeRole('sender'), receiver: freezeRole('receiver') };
}
