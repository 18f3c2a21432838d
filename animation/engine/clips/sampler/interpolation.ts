export const RADIANS_PER_DEGREE = Math.PI / 180;

export function mixNumbers(from: number, to: number, weight: number): number {
  'worklet';
  return from * (1 - weight) + to * weight;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(maximum, Math.max(minimum, value));
}

/** Returns a parabola that is 0 at both ends of `progress` and 1 in the middle. */
export function getArcHeight(progress: number): number {
  'worklet';
  return 4 * progress * (1 - progress);
}
