import type { Avatar, AvatarSlot, OptionalSlot } from '@poppet/core';
import { IDLE_POSE, type Pose } from '../../engine/rig/pose';
import { poseLayers, UPPER_BODY_BONES } from '../../engine/rig/poseLayers';
import type { BoneName } from '../../engine/rig/rig';
import type { Bounds } from '../../engine/shapes/shape';
import { createAvatarLayers } from './avatarLayers';
import type { StillDrawing } from './stillDrawings';

interface Crop {
  bounds: Bounds;
  /** The bones to draw. Defaults to UPPER_BODY_BONES. */
  bones?: BoneName[];
  /** A slot whose item would hide the one to show. */
  hiddenSlot?: OptionalSlot;
  /** Set for a close-up, which cuts through the head on every side. */
  isRound?: boolean;
}

const HEAD_BOUNDS: Bounds = { x: 12, y: -2, width: 216, height: 216 };
const LOWER_FACE_BOUNDS: Bounds = { x: 70, y: 78, width: 100, height: 100 };

export const CROPS_BY_SLOT: Record<AvatarSlot, Crop> = {
  skin: { bounds: HEAD_BOUNDS },
  eyes: { bounds: { x: 58, y: 54, width: 124, height: 124 }, hiddenSlot: 'glasses', isRound: true },
  nose: { bounds: LOWER_FACE_BOUNDS, hiddenSlot: 'glasses', isRound: true },
  mouth: {
    bounds: LOWER_FACE_BOUNDS,
    hiddenSlot: 'facialHair',
    isRound: true,
  },
  facialHair: { bounds: HEAD_BOUNDS },
  glasses: { bounds: HEAD_BOUNDS },
  hair: { bounds: { x: -5, y: -26, width: 250, height: 250 }, hiddenSlot: 'headwear' },
  headwear: { bounds: { x: -5, y: -44, width: 250, height: 250 } },
  top: {
    bounds: { x: 42, y: 143, width: 156, height: 156 },
    bones: [
      'torso',
      'leadUpperArm',
      'leadForearm',
      'leadHand',
      'rearUpperArm',
      'rearForearm',
      'rearHand',
    ],
  },
  bottom: {
    bounds: { x: 52, y: 242, width: 136, height: 114 },
    bones: ['root', 'leadThigh', 'leadShin', 'rearThigh', 'rearShin'],
  },
};

const DISPLAY_POSE: Pose = {
  ...IDLE_POSE,
  faceOffsetX: 0,
  leadArm: { shoulderDegrees: -30, elbowDegrees: 10, handShape: 'fist' },
  rearArm: { shoulderDegrees: 30, elbowDegrees: -10, handShape: 'fist' },
};

/** Draws `avatar` with `itemId` in `slot`, cropped to that slot. */
export function drawClosetItem(
  avatar: Avatar,
  slot: AvatarSlot,
  itemId: string | null,
): StillDrawing {
  const { bounds, bones = UPPER_BODY_BONES, hiddenSlot } = CROPS_BY_SLOT[slot];
  const slots = { ...avatar.slots, ...(hiddenSlot && { [hiddenSlot]: null }), [slot]: itemId };
  const layers = createAvatarLayers({ ...avatar, slots }).filter(({ bone }) =>
    bones.includes(bone),
  );
  return { shapes: poseLayers(layers, DISPLAY_POSE), bounds };
}
