/** Rounds `degrees`, so that a value near zero is never written with an exponent. */
export function formatDegrees(degrees: number): string {
  'worklet';
  return `${Math.round(degrees * 100) / 100}deg`;
}
