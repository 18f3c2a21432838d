import type { Bounds } from '../shapes/shape';

/**
 * Clips use world coordinates: rig units, with x = 0 midway between the avatars, y = 0 on the
 * ground and negative y above it. The sender stands on the left.
 */
export const WORLD_BOUNDS: Bounds = { x: -348, y: -468, width: 696, height: 500 };

/** The distance from the center of the world to an avatar at rest. */
export const REST_DISTANCE = 125;

export type Role = 'sender' | 'receiver';
export type ByRole<Value> = Record<Role, Value>;

/** 1 faces right, and -1 faces left. */
export type Direction = 1 | -1;

/** The square in which a vector prop or particle is drawn. */
export const VECTOR_SPRITE_BOUNDS: Bounds = { x: -50, y: -50, width: 100, height: 100 };

/** The number of props, prop parts and particles that a scene can animate for one clip. */
export const MAX_CLIP_SPRITES = 18;
