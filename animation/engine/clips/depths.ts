import type { AvatarLayer } from '../rig/avatarLayer';
import type { BoneName } from '../rig/rig';
import type { ArmLayer } from './format/actorKeyframe';
import type { SpriteLayer } from './format/clip';

/** Layers of equal depth keep the order in which they are listed. */
const DEPTHS = {
  shadow: 0,
  spriteBehind: 1,
  hairBack: 2,
  armBehind: 3,
  backBody: 4,
  frontBody: 5,
  backBodyArm: 6,
  frontBodyArm: 7,
  spriteHeld: 8,
  frontHand: 9,
  spriteFront: 10,
};

export const SHADOW_DEPTH = DEPTHS.shadow;

export const SPRITE_DEPTHS: Record<SpriteLayer, number> = {
  behind: DEPTHS.spriteBehind,
  held: DEPTHS.spriteHeld,
  front: DEPTHS.spriteFront,
};

export interface Stacking {
  isInFront: boolean;
  leadArmLayer: ArmLayer;
  rearArmLayer: ArmLayer;
}

const ARM_LAYER_KEYS: Partial<Record<BoneName, 'leadArmLayer' | 'rearArmLayer'>> = {
  leadUpperArm: 'leadArmLayer',
  leadForearm: 'leadArmLayer',
  leadHand: 'leadArmLayer',
  rearUpperArm: 'rearArmLayer',
  rearForearm: 'rearArmLayer',
  rearHand: 'rearArmLayer',
};

export function getLayerDepth(layer: AvatarLayer, stacking: Stacking): number {
  // Long hair stays behind both avatars, so that it never hides the partner's face.
  if (layer.name === 'hairBack') return DEPTHS.hairBack;
  const armLayerKey = ARM_LAYER_KEYS[layer.bone];
  switch (armLayerKey ? stacking[armLayerKey] : 'natural') {
    case 'behind':
      return DEPTHS.armBehind;
    case 'natural':
      return stacking.isInFront ? DEPTHS.frontBody : DEPTHS.backBody;
    case 'front':
      if (layer.bone.endsWith('Hand')) return DEPTHS.frontHand;
      return stacking.isInFront ? DEPTHS.frontBodyArm : DEPTHS.backBodyArm;
  }
}
