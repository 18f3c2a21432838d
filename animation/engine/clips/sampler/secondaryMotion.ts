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

function limitSoftly(value: number, limit: number): number {
  'worklet';
  return limit * Math.tanh(value / limit);
}

/** Returns the swing of hanging hair, a skirt and costume ears. `turn` is negative while facing away. */
export function sampleSway(track: ActorTrack, timeMs: number, turn: number) {
  'worklet';
  const { durationMs, isLoop } = track;
  const seek = (atMs: number) => seekTrack(track, isLoop && atMs < 0 ? atMs + durationMs : atMs);
  const getAdvance = (atMs: number) => {
    const { from, to, weight } = seek(atMs);
    return mixNumbers(from.advance, to.advance, weight) * Math.sign(turn);
  };
  const getTilt = (atMs: number) => {
    const { from, to, weight } = seek(atMs);
    return mixNumbers(
      from.torsoDegrees + from.headDegrees,
      to.torsoDegrees + to.headDegrees,
      weight,
    );
  };
  const travelLag = getSpringLag(getAdvance, timeMs);
  const tiltLag = getSpringLag(getTilt, timeMs);
  const strength = isLoop ? 1 : clampNumber((durationMs - timeMs) / SETTLE_MS, 0, 1);
  if (strength === 0) return { hairDegrees: 0, skirtDegrees: 0, earDegrees: 0 };
  // A positive angle swings a hem backward.
  const hairDegrees =
    -travelLag * HAIR_DEGREES_PER_UNIT - tiltLag / 2 - getTilt(timeMs) * HAIR_HANG_FRACTION;
  const skirtDegrees = -travelLag * SKIRT_DEGREES_PER_UNIT + tiltLag / 5;
  const earDegrees = travelLag * HAIR_DEGREES_PER_UNIT + tiltLag / 2;
  return {
    earDegrees: limitSoftly(earDegrees, MAX_EAR_DEGREES) * strength || 0,
    hairDegrees: limitSoftly(hairDegrees, MAX_HAIR_DEGREES) * strength || 0,
    skirtDegrees: limitSoftly(skirtDegrees, MAX_SKIRT_DEGREES) * strength || 0,
  };
}
