import { LOUDNESS_INTERVAL_MS, MAX_VOICE_DURATION_MS } from '@poppet/core';

const MAX_DIGIT = 9;
/** A level that is this far below the peak is encoded as 0. */
const RANGE_DECIBELS = 32;
/** The lower bound of the peak, so that a silent recording is not amplified. */
const MIN_PEAK_DECIBELS = -25;

/** Returns one digit for each level. It is relative to the peak, because microphones differ. */
export function encodeLoudness(decibels: number[]): string {
  const floor = Math.max(MIN_PEAK_DECIBELS, ...decibels) - RANGE_DECIBELS;
  return decibels
    .slice(0, MAX_VOICE_DURATION_MS / LOUDNESS_INTERVAL_MS)
    .map(level => Math.round((Math.max(0, level - floor) / RANGE_DECIBELS) * MAX_DIGIT))
    .join('');
}

/** Returns a value from 0 to 1, interpolated between two digits. */
export function getLoudnessAt(loudness: string, positionMs: number): number {
  'worklet';
  const position = positionMs / LOUDNESS_INTERVAL_MS;
  const index = Math.floor(position);
  const current = Number(loudness[index] ?? 0);
  const next = Number(loudness[index + 1] ?? 0);
  return (current + (next - current) * (position - index)) / MAX_DIGIT;
}

/** Returns `barCount` values from 0 to 1, each the mean of its part of the recording. */
export function getBarLevels(loudness: string, barCount: number): number[] {
  const digits = Array.from(loudness, Number);
  return Array.from({ length: barCount }, (_, index) => {
    const start = Math.floor((index * digits.length) / barCount);
    const end = Math.max(start + 1, Math.floor(((index + 1) * digits.length) / barCount));
    const sum = digits.slice(start, end).reduce((total, digit) => total + digit, 0);
    return sum / (end - start) / MAX_DIGIT;
  });
}
