import type { AvatarSlot } from '@poppet/core';

export const SLOT_LABELS: Record<AvatarSlot, string> = {
  skin: 'Skin',
  eyes: 'Eyes',
  nose: 'Nose',
  mouth: 'Mouth',
  hair: 'Hair',
  facialHair: 'Facial hair',
  glasses: 'Glasses',
  headwear: 'Headwear',
  top: 'Top',
  bottom: 'Bottom',
  shoes: 'Shoes',
  faceShape: 'Face shape',
  bodyShape: 'Body shape',
  eyebrows: 'Eyebrows',
  faceDetails: 'Details',
  makeup: 'Makeup',
  earwear: 'Ears',
};

export const SLOT_TABS = Object.entries(SLOT_LABELS).map(([id, label]) => ({
  id: id as AvatarSlot,
  label,
}));
