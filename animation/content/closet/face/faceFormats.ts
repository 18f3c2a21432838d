import type { NamedShapes, PathShape } from '../../../engine/shapes/namedShapes';
import type { Point } from '../../../engine/shapes/shape';

/** Describes the right-hand eye around its own center; +x is its outer corner. */
export interface EyeArt {
  halfWidth: number;
  upperHeight: number;
  lowerHeight: number;
  /** 0.5 gives an ellipse, and 1 gives pointed corners. */
  taper: number;
  /** How far the outer corner is above the center. */
  cornerLift: number;
  irisRadius: number;
  linerWidth: number;
  /** Filled path data with its origin at the outer corner. */
  lashesPath?: string;
  /** Replaces the round reflection in the iris. */
  glintPath?: string;
  /** Defaults to EYELINER. */
  linerColor?: string;
  /** Colors the lid while it blinks. */
  lidTint?: { color: string; opacity: number };
  /** Creases and makeup for both eyes, in face coordinates. */
  surround?: PathShape;
}

export interface EyebrowArt {
  /** Filled path data of the right-hand brow, with its origin at the center. */
  path: string;
  color: string;
}

export interface OpenEye {
  kind: 'open';
  scale?: number;
  irisScale?: number;
  /** The fraction of the eye's height that the upper lid covers. */
  upperLid?: number;
  /** The slope of the upper lid; a positive value lowers its inner end. */
  lidSlope?: number;
  /** The fraction of the eye's height that the lower lid covers. */
  lowerLid?: number;
  gaze?: Point;
  glintScale?: number;
}

export interface ClosedEye {
  kind: 'closed';
  curve: 'arched' | 'relaxed' | 'squeezed' | 'weeping' | 'spiral';
}

interface SymbolEye {
  kind: 'symbol';
  symbol: 'heart' | 'star';
}

export type EyeState = OpenEye | ClosedEye | SymbolEye;

export interface BrowState {
  lift: number;
  /** A positive angle lowers the inner end. */
  degrees: number;
}

/** 1 is the lead side of the face, and -1 is the rear side. */
export type FaceSide = 1 | -1;

/** Drawn over the upper teeth, with y = 0 at their top edge. */
export interface TeethDetail {
  path: string;
  color: string;
}

/** Has its origin at the center of the mouth. */
export interface MouthArt {
  /** The mouth of the neutral expression. */
  resting: NamedShapes;
  /** What lipstick fills in `resting`, where it replaces the shape named `lips`. */
  lipsPath: string;
  /** The remaining fields adapt the mouths of all other expressions. */
  widthScale: number;
  lips?: { color: string; width: number };
  teethDetail?: TeethDetail;
  /** Drawn in every expression. */
  marks?: NamedShapes;
}

export interface MakeupArt {
  lips?: { color: string; width: number };
  liner?: { color: string; width: number; lashesPath: string };
  /** `spread` is its distance above the eye. */
  eyeshadow?: { color: string; opacity: number; spread: number };
  /** Shows only around open eyes, because it would be a dark patch behind closed ones. */
  lowerLiner?: { color: string; opacity: number; width: number };
  /** In face coordinates. */
  cheeks?: NamedShapes;
}
