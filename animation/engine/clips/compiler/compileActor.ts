import { HEAD_TURNS } from '../../rig/pose';
import type { Rig } from '../../rig/rig';
import type { ActorKeyframe, LookTarget, PoseSpec } from '../format/actorKeyframe';
import { targetPartner } from '../format/targets';
import type { Timing } from '../format/timing';
import type { ActorTrack, ActorValue, LookValue, Segment } from '../sampler/motion';
import type { Role } from '../world';
import { applyArmSpec, applyLegSpec, resolveTarget } from './applyLimbSpec';
import { createSegment } from './createSegment';
import { REST_VALUE } from './restValue';

export interface Timeline {
  durationMs: number;
  isLoop: boolean;
}

function resolveLookTarget(lookAt: LookTarget, role: Role): LookValue {
  if (lookAt === 'partner') return resolveTarget(targetPartner('eyes'), role);
  return typeof lookAt === 'string' || 'prop' in lookAt ? lookAt : resolveTarget(lookAt, role);
}

function applyPoseSpec(value: ActorValue, spec: PoseSpec, role: Role): ActorValue {
  const { leadArm = {}, rearArm = {}, leadLeg = {}, rearLeg = {}, lookAt, ...body } = spec;
  return {
    ...value,
    ...(body.view && { headTurn: HEAD_TURNS[body.view] }),
    ...body,
    lookAt: lookAt ? resolveLookTarget(lookAt, role) : value.lookAt,
    leadArm: applyArmSpec(value.leadArm, leadArm, role, 'leadArm'),
    rearArm: applyArmSpec(value.rearArm, rearArm, role, 'rearArm'),
    leadLeg: applyLegSpec(value.leadLeg, leadLeg, role),
    rearLeg: applyLegSpec(value.rearLeg, rearLeg, role),
  };
}

function applyKeyframe(previous: ActorValue, keyframe: ActorKeyframe, role: Role): ActorValue {
  const { atMs, moveMs, holdMs, ease, arc, pose, travel = 'step', ...changes } = keyframe;
  const { expression, lookAt, facing, advance, scale, opacity } = previous;
  const base = pose
    ? applyPoseSpec(
        { ...REST_VALUE, expression, lookAt, facing, advance, scale, opacity },
        pose,
        role,
      )
    : previous;
  return { ...applyPoseSpec(base, changes, role), travel };
}

export function compileActor(
  keyframes: ActorKeyframe[],
  role: Role,
  rig: Rig,
  { durationMs, isLoop }: Timeline,
): ActorTrack {
  const segments: Segment<ActorValue>[] = [];
  let value = REST_VALUE;
  let previous: Timing = { atMs: 0 };
  for (const keyframe of keyframes) {
    value = applyKeyframe(value, keyframe, role);
    segments.push(createSegment(previous, keyframe, value));
    // A completed flip counts as upright, so that the next move does not unwind it.
    if (value.rootDegrees !== 0 && value.rootDegrees % 360 === 0) {
      value = { ...value, rootDegrees: 0 };
      segments.push(createSegment({ atMs: keyframe.atMs }, { atMs: keyframe.atMs }, value));
    }
    previous = keyframe;
  }
  const initialValue = (isLoop && segments[0]?.value) || REST_VALUE;
  segments.push(createSegment(previous, { atMs: durationMs }, initialValue));
  return { initialValue, segments, rig, durationMs, isLoop };
}
