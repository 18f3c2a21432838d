import { clampNumber, mixNumbers } from './interpolation';
import type { ActorTrack } from './motion';
import { seekTrack } from './seekTrack';

/** The impulse response of a loose spring. The negative weights make it overshoot. */
const SPRING_TAPS = [
  { delayMs: 70, weight: 0.8 },
  { delayMs: 160, weight: 0.6 },
  { delayMs: 290, weight: -0.55 },
  { delayMs: 450, weight: 0.15 },
];

const SETTLE_MS = 160;
const HAIR_DEGREES_PER_UNIT = 0.3;
const SKIRT_DEGREES_PER_UNIT = 0.22;
/** The fraction of the head's tilt that gravity takes out of hanging hair. */
const HAIR_HANG_FRACTION = 0.3;
const MAX_HAIR_DEGREES = 9;
const MAX_EAR_DEGREES = 8;
const MAX_SKIRT_DEGREES = 7;

/**
 * Returns how far a mass on a spring trails `getValue` at `timeMs`. It reads earlier times instead
 * of keeping state, so a still shows the same as the live scene.
 */
export function getSpringLag(getValue: (timeMs: number) => number, timeMs: number): number {
  'worklet';
  const currentValue = getValue(timeMs);
  let lag = 0;
  for (const { delayMs, weight } of SPRING_TAPS) {
    lag += weight * (getValue(timeMs - delayMs) - currentValue);
  }
  return lag;
}

export function limitSoftly(value: number, limit: number): number {
  'worklet';
  return limit * Math.tanh(value / limit);
}

/** Before time 0, a loop continues from its end. */
function sampleTrunk(track: ActorTrack, timeMs: number) {
  'worklet';
  const trackMs = track.isLoop && timeMs < 0 ? timeMs + track.durationMs : timeMs;
  const { from, to, weight } = seekTrack(track, trackMs);
  const fromDegrees = from.torsoDegrees + from.headDegrees;
  return {
    advance: mixNumbers(from.advance, to.advance, weight),
    tiltDegrees: mixNumbers(fromDegrees, to.torsoDegrees + to.headDegrees, weight),
  };
}

/** Returns the swing of hanging hair, a skirt and costume ears. `turn` is negative while facing away. */
export function sampleSway(track: ActorTrack, timeMs: number, turn: number) {
  'worklet';
  const { durationMs, isLoop } = track;
  const strength = isLoop ? 1 : clampNumber((durationMs - timeMs) / SETTLE_MS, 0, 1);
  if (strength === 0) return { hairDegrees: 0, skirtDegrees: 0, earDegrees: 0 };

  const current = sampleTrunk(track, timeMs);
  let travelLag = 0;
  let tiltLag = 0;
  for (const { delayMs, weight } of SPRING_TAPS) {
    const earlier = sampleTrunk(track, timeMs - delayMs);
    travelLag += weight * (earlier.advance - current.advance) * Math.sign(turn);
    tiltLag += weight * (earlier.tiltDegrees - current.tiltDegrees);
  }
  // A positive angle swings a hem backward.
  const hairDegrees =
    -travelLag * HAIR_DEGREES_PER_UNIT - tiltLag / 2 - current.tiltDegrees * HAIR_HANG_FRACTION;
  const skirtDegrees = -travelLag * SKIRT_DEGREES_PER_UNIT + tiltLag / 5;
  const earDegrees = travelLag * HAIR_DEGREES_PER_UNIT + tiltLag / 2;
  return {
    earDegrees: limitSoftly(earDegrees, MAX_EAR_DEGREES) * strength || 0,
    hairDegrees: limitSoftly(hairDegrees, MAX_HAIR_DEGREES) * strength || 0,
    skirtDegrees: limitSoftly(skirtDegrees, MAX_SKIRT_DEGREES) * strength || 0,
  };
}
