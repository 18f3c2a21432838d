import type { Gradient, Shape } from '../../engine/shapes/shape';

/** Center lines in a cell of 20 × 44 around the origin, for the digits of the milestones. */
const DIGIT_PATHS: Record<string, string> = {
  '0': 'M0 -20C13 -20 13 20 0 20C-13 20 -13 -20 0 -20Z',
  '1': 'M-6 -13L3 -20V20',
  '3': 'M-9 -16C-2 -25 17 -14 -1 -1C19 6 5 28 -9 16',
  '7': 'M-10 -19H10C2 -8 -1 5 -2 20',
};
const DIGIT_SPACING = 32;
const TILT_DEGREES = 6;

const PINK_FOIL: Gradient = {
  type: 'linear',
  isUserSpace: true,
  x1: -12,
  y1: -26,
  x2: 12,
  y2: 26,
  stops: [
    { offset: 0, color: '#FF8FC4' },
    { offset: 0.5, color: '#F5418F' },
    { offset: 1, color: '#9345D8' },
  ],
};

function drawDigit(digit: string): Shape[] {
  const d = DIGIT_PATHS[digit];
  if (!d) throw new Error(`digit ${digit} has no path in DIGIT_PATHS`);
  return [
    { type: 'path', d: 'M0 24C5 31 -5 38 1 47', stroke: '#FFFFFF', strokeWidth: 0.9 },
    { type: 'path', d, stroke: '#6E1F86', strokeWidth: 11.5, transform: { x: 0.5, y: 0.7 } },
    { type: 'path', d, stroke: PINK_FOIL, strokeWidth: 10 },
    {
      type: 'path',
      d,
      stroke: '#FFEAF5',
      strokeWidth: 1.8,
      opacity: 0.75,
      transform: { x: -1.8, y: -1.8 },
    },
  ];
}

/** Draws `count`, of at most three digits, as one foil balloon for each digit. */
export function drawNumberBalloons(count: number): Shape[] {
  const digits = [...String(count)];
  return digits.map((digit, index): Shape => {
    const offset = index - (digits.length - 1) / 2;
    return {
      type: 'group',
      children: drawDigit(digit),
      transform: {
        x: offset * DIGIT_SPACING,
        y: Math.abs(offset) * 2,
        rotate: offset * TILT_DEGREES,
      },
    };
  });
}
