import { DEFAULT_AVATAR, type Avatar, type AvatarSlots, type RequiredSlot } from '@poppet/core';
import QuickLRU from 'quick-lru';
import { getCachedValue } from '../art/getCachedValue';
import { createPalette, getRamp, type Palette } from './palette';
import { BOTTOMS } from './parts/bottoms/bottoms';
import { EYES } from './parts/face/eyes';
import { FACIAL_HAIR } from './parts/face/facialHair';
import { GLASSES } from './parts/face/glasses';
import { MOUTHS } from './parts/face/mouths';
import { NOSES } from './parts/face/noses';
import { HAIR_STYLES } from './parts/hair/hairStyles';
import { HEADWEAR } from './parts/headwear/headwear';
import type { HairArt, PartsById } from './parts/partFormats';
import { TOPS } from './parts/tops/tops';
import { SKIN_RAMPS } from './ramps';
import { findEntry, resolveEntry } from './resolveEntry';

const MAX_CACHED_HAIR_STYLES = 8;
const ANONYMOUS_SLOTS: AvatarSlots = {
  ...DEFAULT_AVATAR.slots,
  eyes: 'eyes_button',
  hair: 'hair_bald',
};
const ANONYMOUS_PALETTE = createPalette({
  skin: { light: '#E6E6EE', base: '#C9C9D6', shade: '#A3A3B5' },
  hair: { light: '#B4B4C4', base: '#9696A8', shade: '#7C7C90' },
  eyes: { light: '#55556A', base: '#3A3A4C', shade: '#262633' },
  top: { light: '#A5A5B8', base: '#86869B', shade: '#68687D' },
  bottom: { light: '#77778C', base: '#5C5C70', shade: '#454557' },
});

/** Curls and braids take longer to draw than all other parts, and most Closet tiles share them. */
const hairCache = new QuickLRU<string, HairArt>({ maxSize: MAX_CACHED_HAIR_STYLES });

function createAvatarPalette({ slots, colors }: Avatar): Palette {
  return createPalette({
    skin: resolveEntry(SKIN_RAMPS, slots.skin, DEFAULT_AVATAR.slots.skin),
    hair: getRamp('hair', colors.hair),
    eyes: getRamp('eyes', colors.eyes),
    top: getRamp('top', colors.top),
    bottom: getRamp('bottom', colors.bottom),
  });
}

/** Returns the art of each slot in the avatar's colors. A null `avatar` is a gray figure. */
export function createAvatarArt(avatar: Avatar | null) {
  const slots = avatar?.slots ?? ANONYMOUS_SLOTS;
  const palette = avatar ? createAvatarPalette(avatar) : ANONYMOUS_PALETTE;

  function drawRequiredPart<Art>(parts: PartsById<Art>, slot: RequiredSlot): Art {
    return resolveEntry(parts, slots[slot], DEFAULT_AVATAR.slots[slot])(palette);
  }

  const hairKey = JSON.stringify([slots.hair, slots.skin, avatar?.colors]);
  const hair = getCachedValue(hairCache, hairKey, () => drawRequiredPart(HAIR_STYLES, 'hair'));

  return {
    palette,
    hair,
    eyes: drawRequiredPart(EYES, 'eyes'),
    nose: drawRequiredPart(NOSES, 'nose'),
    mouth: drawRequiredPart(MOUTHS, 'mouth'),
    top: drawRequiredPart(TOPS, 'top'),
    bottom: drawRequiredPart(BOTTOMS, 'bottom'),
    headwear: findEntry(HEADWEAR, slots.headwear)?.(palette),
    facialHair: findEntry(FACIAL_HAIR, slots.facialHair)?.(palette),
    glasses: findEntry(GLASSES, slots.glasses)?.(palette),
  };
}

export type AvatarArt = ReturnType<typeof createAvatarArt>;
