import type { Point } from '../shapes/shape';
import type { Skeleton } from './rig';

export interface BoneAnchor extends Point {
  bone: keyof Skeleton;
}

/**
 * In part coordinates, so that each anchor follows the warps of its part. A name without `rear` is
 * on the side that the avatar faces.
 */
export const PART_ANCHORS = {
  aboveHead: { bone: 'head', x: 0, y: -150 },
  headTop: { bone: 'head', x: 0, y: -78 },
  head: { bone: 'head', x: 0, y: 0 },
  temple: { bone: 'head', x: 60, y: -40 },
  ear: { bone: 'head', x: 74, y: 16 },
  rearEar: { bone: 'head', x: -74, y: 16 },
  cheek: { bone: 'head', x: 54, y: 36 },
  rearCheek: { bone: 'head', x: -50, y: 36 },
  forehead: { bone: 'face', x: 0, y: -26 },
  eyes: { bone: 'face', x: 0, y: 10 },
  eye: { bone: 'face', x: 28, y: 10 },
  rearEye: { bone: 'face', x: -28, y: 10 },
  nose: { bone: 'face', x: 0, y: 29 },
  mouth: { bone: 'face', x: 0, y: 44 },
  chin: { bone: 'face', x: 0, y: 66 },
  shoulder: { bone: 'torso', x: 34, y: -70 },
  rearShoulder: { bone: 'torso', x: -34, y: -70 },
  chest: { bone: 'torso', x: 4, y: -50 },
  belly: { bone: 'torso', x: 4, y: -20 },
  ribs: { bone: 'torso', x: 34, y: -38 },
  back: { bone: 'torso', x: -34, y: -38 },
  hip: { bone: 'root', x: 38, y: -8 },
  rearHip: { bone: 'root', x: -38, y: -8 },
  seat: { bone: 'root', x: 0, y: 15 },
  knee: { bone: 'leadShin', x: 0, y: 0 },
  leadHand: { bone: 'leadHand', x: 0, y: 0 },
  rearHand: { bone: 'rearHand', x: 0, y: 0 },
  leadFoot: { bone: 'leadShin', x: 0, y: 48 },
  rearFoot: { bone: 'rearShin', x: 0, y: 48 },
} as const satisfies Record<string, BoneAnchor>;

export type BoneAnchorName = keyof typeof PART_ANCHORS;

/** `hands` is midway between the hands, and `ground` is on the ground under the avatar. */
export type AnchorName = BoneAnchorName | 'hands' | 'ground';

/** A pointing finger or a little finger touches its target this far beyond the center of the hand. */
export const FINGER_LENGTH = 27;

/** The distance from the knee to the anchor of a foot. */
export const FOOT_DISTANCE = 56;
