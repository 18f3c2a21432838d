import type { AvatarSlot } from '@poppet/core';

export const SLOT_LABELS: Record<AvatarSlot, string> = {
  faceShape: 'Face shape',
  eyes: 'Eyes',
  eyebrows: 'Eyebrows',
  nose: 'Nose',
  mouth: 'Mouth',
  faceDetails: 'Details',
  makeup: 'Makeup',
  glasses: 'Glasses',
  earwear: 'Ears',
  hair: 'Hair',
  facialHair: 'Facial hair',
  skin: 'Skin',
  bodyShape: 'Body shape',
  top: 'Top',
  bottom: 'Bottom',
  shoes: 'Shoes',
  headwear: 'Headwear',
};
