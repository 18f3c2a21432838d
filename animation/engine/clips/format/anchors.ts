import type { BoneName } from '../../rig/rig';
import type { Point } from '../../shapes/shape';

interface BoneAnchor extends Point {
  bone: BoneName;
}

/** A name without `rear` is on the side that the avatar faces. */
export const BONE_ANCHORS = {
  aboveHead: { bone: 'head', x: 0, y: -195 },
  headTop: { bone: 'head', x: 0, y: -138 },
  head: { bone: 'head', x: 0, y: -60 },
  temple: { bone: 'head', x: 60, y: -100 },
  ear: { bone: 'head', x: 74, y: -44 },
  rearEar: { bone: 'head', x: -74, y: -44 },
  cheek: { bone: 'head', x: 54, y: -24 },
  rearCheek: { bone: 'head', x: -50, y: -24 },
  forehead: { bone: 'face', x: 0, y: -86 },
  eyes: { bone: 'face', x: 0, y: -50 },
  eye: { bone: 'face', x: 28, y: -50 },
  rearEye: { bone: 'face', x: -28, y: -50 },
  nose: { bone: 'face', x: 0, y: -31 },
  mouth: { bone: 'face', x: 0, y: -16 },
  chin: { bone: 'face', x: 0, y: 6 },
  shoulder: { bone: 'torso', x: 34, y: -70 },
  rearShoulder: { bone: 'torso', x: -34, y: -70 },
  chest: { bone: 'torso', x: 4, y: -50 },
  belly: { bone: 'torso', x: 4, y: -20 },
  ribs: { bone: 'torso', x: 34, y: -38 },
  back: { bone: 'torso', x: -34, y: -38 },
  hip: { bone: 'root', x: 38, y: -8 },
  rearHip: { bone: 'root', x: -38, y: -8 },
  seat: { bone: 'root', x: 0, y: 18 },
  knee: { bone: 'leadShin', x: 0, y: 0 },
  leadHand: { bone: 'leadHand', x: 0, y: 0 },
  rearHand: { bone: 'rearHand', x: 0, y: 0 },
  leadFoot: { bone: 'leadShin', x: 0, y: 48 },
  rearFoot: { bone: 'rearShin', x: 0, y: 48 },
} as const satisfies Record<string, BoneAnchor>;

/** `hands` is midway between the hands, and `ground` is on the ground under the avatar. */
export type AnchorName = keyof typeof BONE_ANCHORS | 'hands' | 'ground';

/** A pointing hand touches its target this far beyond the center of the hand. */
export const FINGER_LENGTH = 22;
