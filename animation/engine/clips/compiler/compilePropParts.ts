import type { Prop, PropPart, SpriteArt } from '../format/clip';
import type { PartMotion, PartValue } from '../sampler/motion';
import type { Timeline } from './compileActor';
import { createTrack } from './createSegment';

const REST_PART_VALUE: PartValue = { x: 0, y: 0, degrees: 0, scaleX: 1, scaleY: 1, opacity: 1 };

export function compilePart(part: PropPart, size: number, timeline: Timeline): PartMotion {
  const { joint = { x: 0, y: 0 }, keyframes = [], parts = [] } = part;
  let value = REST_PART_VALUE;
  const steps = keyframes.map(timing => {
    const { atMs, moveMs, holdMs, ease, arc, ...changes } = timing;
    value = { ...value, ...changes };
    return { timing, value };
  });
  const initialValue = keyframes[0]?.atMs === 0 && steps[0] ? steps[0].value : REST_PART_VALUE;
  const closingSteps = timeline.isLoop
    ? [{ timing: { atMs: timeline.durationMs }, value: initialValue }]
    : [];
  return {
    track: createTrack(initialValue, [...steps, ...closingSteps]),
    joint: { x: joint.x * size, y: joint.y * size },
    isBehind: part.isBehind ?? false,
    swing: part.swing ?? 0,
    parts: parts.map(child => compilePart(child, size, timeline)),
  };
}

/** Returns the art of `node` and of its parts in drawing order, which `sampleProp` follows too. */
export function listPartArts(node: Prop | PropPart): SpriteArt[] {
  const { art, parts = [] } = node;
  return [
    ...parts.filter(part => part.isBehind).flatMap(listPartArts),
    art,
    ...parts.filter(part => !part.isBehind).flatMap(listPartArts),
  ];
}
