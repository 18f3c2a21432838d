export interface Point {
  x: number;
  y: number;
}

export interface Bounds extends Point {
  width: number;
  height: number;
}

export interface GradientStop {
  offset: number;
  color: string;
  opacity?: number;
}

/**
 * Coordinates are fractions of the painted shape's bounding box, or drawing units when
 * `isUserSpace` is set, which lets several shapes share one continuous gradient.
 */
export type Gradient = { stops: GradientStop[]; isUserSpace?: boolean } & (
  | { type: 'linear'; x1: number; y1: number; x2: number; y2: number }
  | { type: 'radial'; cx: number; cy: number; r: number }
);

/** A `#RRGGBB` color or a gradient. */
export type Paint = string | Gradient;

/** Scales, then rotates clockwise in degrees, then translates. */
export interface Transform {
  x?: number;
  y?: number;
  rotate?: number;
  scale?: number;
  scaleX?: number;
  scaleY?: number;
}

interface Placement {
  opacity?: number;
  transform?: Transform;
}

/** A shape without `fill` is not filled. Strokes have round caps and joins. */
interface Appearance extends Placement {
  fill?: Paint;
  stroke?: Paint;
  strokeWidth?: number;
}

export type Primitive = Appearance &
  (
    | { type: 'path'; d: string; fillRule?: 'evenodd' }
    | { type: 'circle'; cx?: number; cy?: number; r: number }
    | { type: 'ellipse'; cx?: number; cy?: number; rx: number; ry: number }
    | { type: 'rect'; x?: number; y?: number; width: number; height: number; rx?: number }
  );

export interface Group extends Placement {
  type: 'group';
  children: Shape[];
}

/** The subset of SVG that react-native-svg and both decoders of expo-image draw identically. */
export type Shape = Primitive | Group;
