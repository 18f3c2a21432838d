import type { AvatarSlot } from '@poppet/core';
import { SLOT_LABELS } from './slotLabels';

/** A panel lists the items of a slot, a large set of colors, or the saved outfits. */
export type PanelId = AvatarSlot | 'hairColor' | 'facialHairColor' | 'outfits';
export type GroupName = 'Face' | 'Hair' | 'Body' | 'Outfit';

export const PANELS_BY_GROUP: Record<GroupName, [PanelId, ...PanelId[]]> = {
  Face: [
    'faceShape',
    'eyes',
    'eyebrows',
    'nose',
    'mouth',
    'faceDetails',
    'makeup',
    'glasses',
    'earwear',
  ],
  Hair: ['hair', 'hairColor', 'facialHair', 'facialHairColor'],
  Body: ['skin', 'bodyShape'],
  Outfit: ['top', 'bottom', 'shoes', 'headwear', 'outfits'],
};

export const GROUP_NAMES = Object.keys(PANELS_BY_GROUP) as GroupName[];

export const PANEL_LABELS: Record<PanelId, string> = {
  ...SLOT_LABELS,
  hair: 'Hairstyle',
  hairColor: 'Hair color',
  facialHairColor: 'Beard color',
  outfits: 'Saved',
};

export function getGroupName(panelId: PanelId): GroupName {
  return GROUP_NAMES.find(name => PANELS_BY_GROUP[name].includes(panelId)) ?? 'Face';
}

/** Returns the slot that the preview shows while the panel is open. */
export function getPreviewSlot(panelId: PanelId): AvatarSlot {
  switch (panelId) {
    case 'hairColor':
      return 'hair';
    case 'facialHairColor':
      return 'facialHair';
    case 'outfits':
      return 'top';
    default:
      return panelId;
  }
}
