import type { Shape } from '../shapes/shape';
import type { ArmName, Expression, HandShape } from './pose';
import type { BoneName } from './rig';

/** Shapes in the coordinates of `bone`. A layer can have no shapes. */
export type AvatarLayer = { name: string; bone: BoneName } & (
  | { kind: 'static'; shapes: Shape[] }
  | { kind: 'face' | 'blink'; draw: (expression: Expression) => Shape[] }
  | { kind: 'hand'; arm: ArmName; draw: (handShape: HandShape) => Shape[] }
);
