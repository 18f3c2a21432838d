import type { Palette } from '../palette';
import type { NamedShapes } from './namedShapes';

/** Maps Closet item ids to their art. */
export type PartsById<Art> = Record<string, (palette: Palette) => Art>;

// Art for the head and face has its origin at the center of the head, whose radii are 71 and 66.
// All other art has its origin at the pivot of its bone.

export interface HairArt {
  /** Behind the head. A hat replaces it. */
  volume?: NamedShapes;
  /** Behind the body. It shows below a hat. */
  hanging?: NamedShapes;
  /** The outline that casts a shadow on the forehead. */
  shadowPath?: string;
  /** In front of the head, and small enough to fit under every hat. */
  scalp: NamedShapes;
  /** In front of `scalp`. A hat replaces it. */
  crown?: NamedShapes;
  /** Fits headwear that rests on the hair to the size of this style. Defaults to 1. */
  accessoryScale?: number;
}

/** An accessory rests on the hair, a hat replaces its upper part, and a wrap hides all of it. */
export type HeadwearArt =
  | { kind: 'accessory'; front: NamedShapes }
  | { kind: 'hat' | 'wrap'; front: NamedShapes; back?: NamedShapes };

export interface FacialHairArt {
  /** Fixed to the head, while the other shapes slide with the face. */
  jaw?: NamedShapes;
  behindMouth?: NamedShapes;
  overMouth?: NamedShapes;
}

export interface SleeveArt {
  upperArm: NamedShapes;
  forearm: NamedShapes;
}

export interface TopArt extends SleeveArt {
  torso: NamedShapes;
}

export interface BottomArt {
  hips: NamedShapes;
  thigh: NamedShapes;
  /** Includes the shoe. */
  shin: NamedShapes;
}
