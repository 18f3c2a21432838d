import { HEAD_SCALE } from '../../rig/proportions';
import type { Prop, PropTransition } from '../format/clip';
import type { Timing } from '../format/timing';
import { locateTarget } from '../sampler/locateTarget';
import type { Motion, PropMotion, PropValue, Segment } from '../sampler/motion';
import { sampleActors } from '../sampler/sampleActors';
import type { Timeline } from './compileActor';
import type { Sprite } from './compileEffect';
import { compilePart, listPartArts } from './compilePropParts';
import { createSegment, getHoldEndMs } from './createSegment';

const TRANSITION_MS: Record<PropTransition, number> = { pop: 180, fade: 180, cut: 1 };

const DEFAULT_VALUE: Omit<PropValue, 'at'> = {
  releasePoint: null,
  degrees: 0,
  scale: 1,
  scaleX: 1,
  scaleY: 1,
  opacity: 1,
  layer: 'held',
};

function applyKeyframe(previous: PropValue, keyframe: Prop['keyframes'][number]): PropValue {
  const { atMs, moveMs, holdMs, ease, arc, contact, ...changes } = keyframe;
  return { ...previous, ...changes, releasePoint: null };
}

function hideProp(value: PropValue, transition: PropTransition): PropValue {
  return transition === 'pop' ? { ...value, scale: 0 } : { ...value, opacity: 0 };
}

/** A thrown prop leaves from where it was released, wherever the hand moves afterwards. */
function addReleasePoint(segment: Segment<PropValue>, from: PropValue, actors: Motion['actors']) {
  if (segment.arc === 0) return segment;
  const releasePoint = locateTarget(from.at, sampleActors(actors, segment.startMs));
  return { ...segment, value: { ...segment.value, releasePoint } };
}

export function getPropSprites(prop: Prop): Sprite[] {
  return listPartArts(prop).map(art => ({ art, size: prop.size }));
}

/** Returns the index of the prop that changes its target most often, or -1 if none travels. */
export function findFocusPropIndex(props: Prop[]): number {
  const moveCounts = props.map(({ keyframes }) => keyframes.filter(({ at }) => at).length - 1);
  return moveCounts.indexOf(Math.max(1, ...moveCounts));
}

export function compileProp(prop: Prop, actors: Motion['actors'], timeline: Timeline): PropMotion {
  const { size, pivot = { x: 0, y: 0 }, entrance = 'pop', exit = 'pop' } = prop;
  const [firstKeyframe, ...laterKeyframes] = prop.keyframes;
  const firstValue = applyKeyframe({ ...DEFAULT_VALUE, at: firstKeyframe.at }, firstKeyframe);
  const entranceTiming: Timing = {
    atMs: firstKeyframe.atMs,
    moveMs: TRANSITION_MS[entrance],
    ease: 'overshoot',
  };
  const segments = [createSegment({ atMs: 0 }, entranceTiming, firstValue)];

  let value = firstValue;
  let previous: Timing = firstKeyframe;
  for (const keyframe of laterKeyframes) {
    const nextValue = applyKeyframe(value, keyframe);
    segments.push(addReleasePoint(createSegment(previous, keyframe, nextValue), value, actors));
    value = nextValue;
    previous = keyframe;
  }

  const exitMs = Math.min(timeline.durationMs, getHoldEndMs(previous) + TRANSITION_MS[exit]);
  segments.push(
    timeline.isLoop
      ? createSegment(previous, { atMs: timeline.durationMs }, firstValue)
      : createSegment(previous, { atMs: exitMs, ease: 'anticipate' }, hideProp(value, exit)),
  );
  return {
    name: prop.name ?? null,
    parts: (prop.parts ?? []).map(part => compilePart(part, size, timeline)),
    fitScale: prop.worn ? HEAD_SCALE * actors[prop.worn.by].rig.faceWidth : 1,
    track: {
      initialValue: timeline.isLoop ? firstValue : hideProp(firstValue, entrance),
      segments,
    },
    pivot: { x: pivot.x * size, y: pivot.y * size },
    rotatesWithBone: prop.rotatesWithBone ?? false,
    hasText: prop.hasText ?? false,
  };
}
