import type { NamedShapes } from '../../engine/shapes/namedShapes';
import type { Palette } from './palette';

/** Maps Closet item ids to their art. */
export type PartsById<Art> = Record<string, (palette: Palette) => Art>;

// Art for the head and face has its origin at the center of the head, whose radii are 71 and 66.
// All other art has its origin at the pivot of its bone.

export interface HairArt {
  /** Behind the head. A hat replaces it. */
  volume?: NamedShapes;
  /** Behind the body. It shows below a hat. */
  hanging?: NamedShapes;
  /** Behind the head and only below a hat, where it keeps the style recognizable. */
  belowHat?: NamedShapes;
  /** The outline that casts a shadow on the forehead. */
  shadowPath?: string;
  /** In front of the head, and small enough to fit under every hat. */
  scalp: NamedShapes;
  /** In front of `scalp`. A hat replaces it. */
  crown?: NamedShapes;
  /** Replaces `crown` under a hat, and shows below its edge. */
  hatFringe?: NamedShapes;
  /** Set if the hair adds no width above the ears, so that a band must be narrower. */
  hasClippedSides?: boolean;
  /** How far the top of this style is above that of flat hair, which is at y = -81. */
  extraHeight?: number;
  /** Replaces `extraHeight` for floating headwear, which must also clear a knot or crest. */
  peakHeight?: number;
}

export type HeadwearArt = { front: NamedShapes; coversEars?: boolean } &
  /** Stretches around the hair. Its `ears` sway as the head moves. */
  (
    | { kind: 'band'; ears?: NamedShapes }
    /** Rests on top of the hair, which raises it by at most `maxLift`. */
    | { kind: 'topper'; maxLift: number }
    /** Floats above the peak of the hair, which raises it by at most `maxLift`. */
    | { kind: 'floating'; maxLift: number }
    /** Replaces the upper part of the hair. */
    | { kind: 'hat'; back?: NamedShapes }
    /** Hides all hair. */
    | { kind: 'wrap' }
  );

/** Describes the right-hand ear; the other is its reflection. */
export interface EarwearArt {
  /** Hair and headwear cover it as they cover the ear. */
  onEar: NamedShapes;
  /** In front of the hair. A hat or a wrap hides it. */
  overHair?: NamedShapes;
}

export interface FacialHairArt {
  /** Set if it covers the chin and the lower cheeks. */
  isBeard?: boolean;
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
  /** Set if the hem is at about y = 20. */
  coversHips?: boolean;
  /** The lower part of a dress, robe or one-piece suit, which replaces the avatar's bottom. */
  legwear?: BottomArt;
}

export interface BottomArt {
  /** A skirt with a gusset omits it, so that it has no more animated views than trousers. */
  hips?: NamedShapes;
  /** Replaces `hips` under a top that `coversHips`, through which a wide skirt would show. */
  coveredHips?: NamedShapes;
  thigh: NamedShapes;
  /** Replaces `thigh` on the rear leg. */
  rearThigh?: NamedShapes;
  /** Skin or tight cloth, inside every shoe. */
  shin?: NamedShapes;
  /** Not worn in an open shoe. */
  sock?: NamedShapes;
  /** Falls over a low shoe, and is tucked into a boot. */
  trouserLeg?: NamedShapes;
  /** Wide cloth that falls over every shoe. */
  hem?: NamedShapes;
  /** Replaces `hem` on the rear leg. */
  rearHem?: NamedShapes;
  /** Joins the thighs of a skirt when they part. It is drawn at `GUSSET_SIZE`. */
  thighGusset?: NamedShapes;
  /** Joins the shins of a long skirt, and is drawn at the same size. */
  shinGusset?: NamedShapes;
}

export interface ShoeArt {
  kind: 'open' | 'closed' | 'boot';
  /** In the coordinates of the shin: the ankle is at y = 32 and the ground at y = 54. */
  shoe: NamedShapes;
}
