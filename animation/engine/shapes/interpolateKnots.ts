/** An output value at one input value. */
type Knot = [input: number, output: number];

/** Returns a Fritsch-Butland slope, which never overshoots the neighboring knots. */
function getSlope(before: Knot | undefined, knot: Knot, after: Knot | undefined): number {
  if (!before || !after) return 0;
  const left = (knot[1] - before[1]) / (knot[0] - before[0]);
  const right = (after[1] - knot[1]) / (after[0] - knot[0]);
  return left * right > 0 ? (2 * left * right) / (left + right) : 0;
}

/** Returns the cubic Hermite curve through `knots` at `input`. */
function evaluateCurve(knots: Knot[], input: number): number {
  const index = knots.findLastIndex(([knotInput]) => knotInput <= input);
  const [before, from, to, after] = [-1, 0, 1, 2].map(offset => knots[index + offset]);
  if (!from || !to) return from?.[1] ?? 0;
  const span = to[0] - from[0];
  const progress = (input - from[0]) / span;
  const rest = 1 - progress;
  const slopes = getSlope(before, from, to) * rest - getSlope(from, to, after) * progress;
  const blend = progress ** 2 * (3 - 2 * progress);
  return from[1] + (to[1] - from[1]) * blend + span * progress * rest * slopes;
}

/**
 * Returns a smooth function through `knots`, whose inputs are ascending integers. It is constant
 * outside them. It reads a table, because a warp calls it for every point.
 */
export function interpolateKnots(...knots: [Knot, ...Knot[]]): (input: number) => number {
  const [[firstInput, firstOutput]] = knots;
  const [lastInput, lastOutput] = knots.at(-1) ?? knots[0];
  const table: number[] = [];
  return input => {
    if (input <= firstInput) return firstOutput;
    if (input >= lastInput) return lastOutput;
    const offset = input - firstInput;
    const index = Math.floor(offset);
    const from = (table[index] ??= evaluateCurve(knots, firstInput + index));
    const to = (table[index + 1] ??= evaluateCurve(knots, firstInput + index + 1));
    return from + (to - from) * (offset - index);
  };
}
