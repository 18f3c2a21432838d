import type { Shape } from '../shapes/shape';
import type { FaceVariant } from './faceCells';
import type { ArmName, HandShape, HeadView } from './pose';
import type { BoneName, Rig } from './rig';

/** Shapes in the coordinates of `bone`. A layer can have no shapes. */
export type AvatarLayer = { name: string; bone: BoneName } & (
  | { kind: 'static'; shapes: Shape[] }
  | { kind: 'turning'; turnsWith: 'head' | 'body'; draw: (view: HeadView) => Shape[] }
  | { kind: 'face'; draw: (variant: FaceVariant) => Shape[] }
  | { kind: 'hand'; arm: ArmName; draw: (handShape: HandShape) => Shape[] }
);

export interface Figure {
  rig: Rig;
  /** From back to front. */
  layers: AvatarLayer[];
}
