import type { CameraKeyframe, TimeOfDayKeyframe } from '../format/camera';
import { targetWorld } from '../format/targets';
import { locateTarget } from '../sampler/locateTarget';
import type { CameraValue, Daylight, Motion, Track } from '../sampler/motion';
import { sampleActors } from '../sampler/sampleActors';
import { createTrack } from './createSegment';

const FACES_CENTER = targetWorld(0, -220);
const CURRENT_DAYLIGHT: Daylight = { night: 0, day: 0 };

export function compileCamera(
  keyframes: CameraKeyframe[],
  actors: Motion['actors'],
  durationMs: number,
): Track<CameraValue> {
  let center = { x: FACES_CENTER.x, y: FACES_CENTER.y };
  const steps = keyframes.map(timing => {
    if (timing.at) center = locateTarget(timing.at, sampleActors(actors, timing.atMs));
    return { timing, value: { x: center.x, y: center.y, zoom: timing.zoom } };
  });
  const initialValue = { ...(steps[0]?.value ?? center), zoom: 1 };
  return createTrack(initialValue, [
    ...steps,
    { timing: { atMs: durationMs }, value: { x: center.x, y: center.y, zoom: 1 } },
  ]);
}

export function compileTimeOfDay(
  keyframes: TimeOfDayKeyframe[],
  durationMs: number,
): Track<Daylight> {
  const steps = keyframes.map(timing => ({
    timing,
    value: { night: Number(timing.value === 'night'), day: Number(timing.value === 'day') },
  }));
  return createTrack(CURRENT_DAYLIGHT, [
    ...steps,
    { timing: { atMs: durationMs }, value: CURRENT_DAYLIGHT },
  ]);
}
