import { findRamp } from '@poppet/animation/content/closet/palette';
import { SKIN_RAMPS } from '@poppet/animation/content/closet/ramps';
import {
  AVATAR_COLOR_IDS,
  ITEMS_BY_KIND,
  OPTIONAL_COLOR_SLOTS,
  type ColorId,
  type ColorSlot,
} from '@poppet/core';

export interface Swatch<Id> {
  id: Id;
  name: string;
  /** Undefined for the swatch that selects no color. */
  color?: string;
}

export const SKIN_SWATCHES: Swatch<string>[] = ITEMS_BY_KIND.closet
  .filter(({ slot }) => slot === 'skin')
  .map(({ id, name }) => ({ id, name, color: SKIN_RAMPS[id]?.base }));

export function getColorName(colorId: ColorId | null): string {
  if (colorId === null) return 'Original';
  return colorId.charAt(0).toUpperCase() + colorId.slice(1).replaceAll('_', ' ');
}

export function listColorSwatches(slot: ColorSlot): Swatch<ColorId>[] {
  return AVATAR_COLOR_IDS[slot].map(id => ({
    id,
    name: getColorName(id),
    color: findRamp(slot, id)?.base,
  }));
}

/** Starts with the item's own color, if `slot` allows that. */
export function listRowSwatches(slot: ColorSlot): Swatch<ColorId | null>[] {
  const isOptional = OPTIONAL_COLOR_SLOTS.some(optionalSlot => optionalSlot === slot);
  return [
    ...(isOptional ? [{ id: null, name: getColorName(null) }] : []),
    ...listColorSwatches(slot),
  ];
}
