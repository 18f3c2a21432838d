import type { ArmName, Pose } from '../../rig/pose';
import type {
  ActorTrack,
  ActorValue,
  LegName,
  LimbSolution,
  Motion,
  Segment,
} from '../sampler/motion';
import { sampleActors } from '../sampler/sampleActors';
import type { Role } from '../world';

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

function freezeSegment(tracks: Tracks, role: Role, from: ActorValue, segment: Segment<ActorValue>) {
  function freezeLimb<Name extends ArmName | LegName>(name: Name): ActorValue[Name] {
    const limb = segment.value[name];
    if ((limb.goal === null) === (from[name].goal === null)) return limb;
    const goalMs = limb.goal === null ? segment.startMs : segment.endMs;
    const { pose } = sampleActors(tracks, goalMs)[role].state;
    return { ...limb, frozenGoal: getSolution(pose, name) };
  }
  const limbs = {
    leadArm: freezeLimb('leadArm'),
    rearArm: freezeLimb('rearArm'),
    leadLeg: freezeLimb('leadLeg'),
    rearLeg: freezeLimb('rearLeg'),
  };
  return { ...segment, value: { ...segment.value, ...limbs } };
}

function freezeTrack(tracks: Tracks, role: Role): ActorTrack {
  const { initialValue, segments } = tracks[role];
  return {
    ...tracks[role],
    segments: segments.map((segment, index) =>
      freezeSegment(tracks, role, segments[index - 1]?.value ?? initialValue, segment),
    ),
  };
}

/**
 * Sets `frozenGoal` for each move that starts or ends a goal. A limb that followed its target
 * during such a move would jump when the target passed behind the avatar.
 */
export function freezeGoals(tracks: Tracks): Tracks {
  return { sender: freezeTrack(tracks, 'sender'), receiver: freezeTrack(tracks, 'receiver') };
}
