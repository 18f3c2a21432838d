import { colord } from 'colord';
import { strokePath, type PathShape } from '../../../engine/shapes/namedShapes';
import type { Shape } from '../../../engine/shapes/shape';
import type { Material } from '../palette';

/** Perceived brightness, from 0 to 1. */
const MAX_RIMMED_HAIR_BRIGHTNESS = 0.18;
const MASS_RIM_WIDTH = 4;
const ROPE_RIM_WIDTH = 2.6;

function joinPaths(paths: PathShape[]): string {
  return paths.map(path => path.d).join('');
}

/** Returns an edge to draw behind `hairShapes`, which separates black hair from a black screen. */
export function drawRimLight(hairShapes: Shape[], hair: Material): Shape[] {
  if (colord(hair.base).brightness() > MAX_RIMMED_HAIR_BRIGHTNESS) return [];

  const opaquePaths = hairShapes
    .filter(shape => shape.type === 'path')
    .filter(path => path.opacity === undefined);
  const masses = opaquePaths.filter(path => path.fill);
  const ropes = opaquePaths.filter(path => !path.fill && path.stroke === hair.shade);
  const ropeWidth = Math.max(...ropes.map(rope => rope.strokeWidth ?? 0));
  return [
    strokePath(joinPaths(masses), hair.sheen, MASS_RIM_WIDTH),
    strokePath(joinPaths(ropes), hair.sheen, ropeWidth + ROPE_RIM_WIDTH),
  ].filter(rim => rim.d !== '');
}
