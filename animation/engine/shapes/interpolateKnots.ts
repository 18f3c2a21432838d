/** An output value at one input value. */
export type Knot = [input: number, output: number];

/** Returns a Fritsch-Butland slope, which never overshoots the neighboring knots. */
function getSlope(before: Knot | undefined, knot: Knot, after: Knot | undefined): number {
  if (!before || !after) return 0;
  const left = (knot[1] - before[1]) / (knot[0] - before[0]);
  const right = (after[1] - knot[1]) / (after[0] - knot[0]);
  return left * right > 0 ? (2 * left * right) / (left + right) : 0;
}

/** Returns a smooth function through `knots`, which ascend by input. It is constant outside them. */
export function interpolateKnots(...knots: [Knot, ...Knot[]]): (input: number) => number {
  const nodes = knots.map((knot, index) => ({
    x: knot[0],
    y: knot[1],
    slope: getSlope(knots[index - 1], knot, knots[index + 1]),
  }));
  return input => {
    let from;
    for (const to of nodes) {
      if (input < to.x) {
        if (!from) return to.y;
        const span = to.x - from.x;
        const progress = (input - from.x) / span;
        const rest = 1 - progress;
        const tangents = span * progress * rest * (from.slope * rest - to.slope * progress);
        return from.y + (to.y - from.y) * progress ** 2 * (3 - 2 * progress) + tangents;
      }
      from = to;
    }
    return from?.y ?? 0;
  };
}
