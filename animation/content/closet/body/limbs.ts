import { PART_LENGTHS } from '../../../engine/rig/proportions';
import type { NamedShapes } from '../../../engine/shapes/namedShapes';
import type { Gradient } from '../../../engine/shapes/shape';
import { INK } from '../ramps';

/** Returns a limb whose round ends are centered on its joints, so that no angle opens a gap. */
export function createLimbPath(startRadius: number, endRadius: number, length: number): string {
  const start = `M${-startRadius} 0A${startRadius} ${startRadius} 0 0 1 ${startRadius} 0`;
  return `${start}L${endRadius} ${length}A${endRadius} ${endRadius} 0 0 1 ${-endRadius} ${length}Z`;
}

export const BARE_UPPER_ARM_PATH = createLimbPath(10.5, 9.5, PART_LENGTHS.upperArm);
export const BARE_FOREARM_PATH = createLimbPath(9.5, 8, 32);
export const BARE_THIGH_PATH = createLimbPath(14, 11.5, PART_LENGTHS.thigh);
export const BARE_SHIN_PATH = createLimbPath(11.5, 9.5, 34);

/** Fades toward the joint, so that the joint shows no seam. */
const CONTOUR_PAINT: Gradient = {
  type: 'linear',
  x1: 0,
  y1: 0,
  x2: 0,
  y2: 1,
  stops: [
    { offset: 0.2, color: INK, opacity: 0 },
    { offset: 0.55, color: INK, opacity: 0.22 },
  ],
};

/** Outlines the first shape of `limb`, which sets an arm apart from a torso of the same cloth. */
export function addContour(limb: NamedShapes): NamedShapes {
  const [name, shape] = Object.entries(limb)[0] ?? [];
  if (name === undefined || shape?.type !== 'path') return limb;
  return { ...limb, [name]: { stroke: CONTOUR_PAINT, strokeWidth: 1.5, ...shape } };
}
