import { wearItem, type Avatar, type AvatarSlot, type OptionalSlot } from '@poppet/core';
import { FRONT_POSE } from '../../engine/rig/pose';
import { HEAD_BONES, poseLayers, UPPER_BODY_BONES } from '../../engine/rig/poseLayers';
import type { BoneName } from '../../engine/rig/rig';
import type { Bounds } from '../../engine/shapes/shape';
import { createAvatarArt } from './avatarArt';
import { createFigure } from './avatarLayers';
import type { StillDrawing } from './stillDrawings';
import { uncoverSlot } from './uncoverSlot';

interface Crop {
  bounds: Bounds;
  /** The bones to draw. Defaults to UPPER_BODY_BONES. */
  bones?: BoneName[];
  /** A slot whose item would obscure the one to show at the size of a tile. */
  hiddenSlot?: OptionalSlot;
  /** Set where long hair or bangs would hide the item. */
  hasShortHair?: boolean;
  /** Set for a close-up, which cuts through the head on every side. */
  isRound?: boolean;
}

const SHORT_HAIR_ID = 'hair_buzz';
const HEAD_BOUNDS: Bounds = { x: 29, y: 2, width: 182, height: 182 };
const FACE_CROP: Crop = {
  bounds: { x: 68, y: 49, width: 104, height: 104 },
  bones: HEAD_BONES,
  hiddenSlot: 'glasses',
  isRound: true,
};
const LOWER_FACE_CROP: Crop = { ...FACE_CROP, bounds: { x: 78, y: 69, width: 84, height: 84 } };
const TORSO_BONES: BoneName[] = [
  'torso',
  'leadUpperArm',
  'leadForearm',
  'leadHand',
  'rearUpperArm',
  'rearForearm',
  'rearHand',
];
const LEG_BONES: BoneName[] = ['hips', 'leadThigh', 'leadShin', 'rearThigh', 'rearShin'];

export const CROPS_BY_SLOT: Record<AvatarSlot, Crop> = {
  skin: { bounds: HEAD_BOUNDS },
  faceShape: {
    bounds: { x: 37, y: 12, width: 166, height: 166 },
    hiddenSlot: 'facialHair',
    hasShortHair: true,
  },
  bodyShape: {
    bounds: { x: 0, y: 120, width: 240, height: 240 },
    bones: [...TORSO_BONES, ...LEG_BONES],
  },
  eyes: FACE_CROP,
  eyebrows: { ...FACE_CROP, hasShortHair: true },
  faceDetails: { ...FACE_CROP, hasShortHair: true },
  makeup: FACE_CROP,
  earwear: { bounds: { x: 40, y: 22, width: 160, height: 160 }, hasShortHair: true },
  shoes: { bounds: { x: 70, y: 280, width: 110, height: 80 }, bones: LEG_BONES },
  nose: LOWER_FACE_CROP,
  mouth: { ...LOWER_FACE_CROP, hiddenSlot: 'facialHair' },
  facialHair: { bounds: HEAD_BOUNDS },
  glasses: { bounds: HEAD_BOUNDS },
  hair: { bounds: { x: 15, y: -18, width: 210, height: 210 } },
  headwear: { bounds: { x: 15, y: -33, width: 210, height: 210 } },
  top: {
    bounds: { x: 38, y: 126, width: 164, height: 164 },
    bones: TORSO_BONES,
  },
  bottom: {
    bounds: { x: 44, y: 222, width: 152, height: 134 },
    bones: LEG_BONES,
  },
};

/** A dress or robe needs the whole body, because its upper half looks like a shirt. */
function getCrop(avatar: Avatar, slot: AvatarSlot, itemId: string | null): Crop {
  const coversLegs = slot === 'top' && createAvatarArt(wearItem(avatar, slot, itemId)).top.legwear;
  return CROPS_BY_SLOT[coversLegs ? 'bodyShape' : slot];
}

/** Draws `avatar` with `itemId` in `slot`, cropped to that slot. */
export function drawClosetItem(
  avatar: Avatar,
  slot: AvatarSlot,
  itemId: string | null,
): StillDrawing {
  const {
    bounds,
    bones = UPPER_BODY_BONES,
    hiddenSlot,
    hasShortHair,
  } = getCrop(avatar, slot, itemId);
  const dressedAvatar = uncoverSlot(
    hasShortHair ? wearItem(avatar, 'hair', SHORT_HAIR_ID) : avatar,
    slot,
  );
  const uncoveredAvatar = hiddenSlot ? wearItem(dressedAvatar, hiddenSlot, null) : dressedAvatar;
  const figure = createFigure(wearItem(uncoveredAvatar, slot, itemId));
  return { shapes: poseLayers(figure, FRONT_POSE, bones), bounds };
}
