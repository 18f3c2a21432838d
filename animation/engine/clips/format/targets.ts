import type { AnchorName } from '../../rig/anchors';
import type { Point } from '../../shapes/shape';
import type { Role } from '../world';

/**
 * A point in the world, or an anchor on an avatar with an offset in rig units. A positive offset
 * points forward along x and down along y.
 */
export type Target = Point & ({ owner: 'world' } | { owner: Role; anchor: AnchorName });

/** In the keyframes of an avatar, a target can also be relative to that avatar. */
export type RelativeTarget = Target | (Point & { owner: 'self' | 'partner'; anchor: AnchorName });

export function targetWorld(x: number, y: number): Target {
  return { owner: 'world', x, y };
}

export function targetSender(anchor: AnchorName, offset?: Partial<Point>): Target {
  return { owner: 'sender', anchor, x: 0, y: 0, ...offset };
}

export function targetReceiver(anchor: AnchorName, offset?: Partial<Point>): Target {
  return { owner: 'receiver', anchor, x: 0, y: 0, ...offset };
}

export function targetSelf(anchor: AnchorName, offset?: Partial<Point>): RelativeTarget {
  return { owner: 'self', anchor, x: 0, y: 0, ...offset };
}

export function targetPartner(anchor: AnchorName, offset?: Partial<Point>): RelativeTarget {
  return { owner: 'partner', anchor, x: 0, y: 0, ...offset };
}
