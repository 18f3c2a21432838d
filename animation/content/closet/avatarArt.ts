import {
  DEFAULT_AVATAR,
  getCachedValue,
  type Avatar,
  type AvatarSlots,
  type OptionalSlot,
  type RequiredSlot,
} from '@poppet/core';
import QuickLRU from 'quick-lru';
import { findEntry, resolveEntry } from '../resolveEntry';
import { BOTTOMS } from './bottoms/bottoms';
import { applyEyeMakeup, applyLipstick, drawSkinMakeup } from './face/applyMakeup';
import { EARWEAR } from './face/earwear';
import { EYEBROWS } from './face/eyebrows';
import { EYES } from './face/eyes';
import { drawFaceDetails } from './face/faceDetails';
import { FACIAL_HAIR } from './face/facialHair';
import { GLASSES } from './face/glasses';
import { MAKEUP } from './face/makeup';
import { MOUTHS } from './face/mouths';
import { NOSES } from './face/noses';
import { HAIR_STYLES } from './hair/hairStyles';
import { HEADWEAR } from './headwear/headwear';
import { createPalette, findRamp, getRamp, type Palette } from './palette';
import type { PartsById } from './partFormats';
import { SKIN_RAMPS } from './ramps';
import { combineBottomAndShoes } from './shoes/combineBottomAndShoes';
import { SHOES } from './shoes/shoes';
import { TOPS } from './tops/tops';

const MAX_CACHED_PARTS = 64;
const ANONYMOUS_SLOTS: AvatarSlots = {
  ...DEFAULT_AVATAR.slots,
  eyes: 'eyes_button',
  eyebrows: 'eyebrows_short',
  hair: 'hair_bald',
};
const ANONYMOUS_PALETTE = createPalette({
  skin: { light: '#E6E6EE', base: '#C9C9D6', shade: '#A3A3B5' },
  hair: { light: '#B4B4C4', base: '#9696A8', shade: '#7C7C90' },
  eyes: { light: '#55556A', base: '#3A3A4C', shade: '#262633' },
  top: { light: '#A5A5B8', base: '#86869B', shade: '#68687D' },
  bottom: { light: '#77778C', base: '#5C5C70', shade: '#454557' },
  shoes: { light: '#A5A5B8', base: '#86869B', shade: '#68687D' },
});

/** The tiles of a grid differ in one part or in their pose, so their other parts are cached. */
const partCache = new QuickLRU<string, unknown>({ maxSize: MAX_CACHED_PARTS });

function createAvatarPalette({ slots, colors }: Avatar): Palette {
  return createPalette({
    skin: resolveEntry(SKIN_RAMPS, slots.skin, DEFAULT_AVATAR.slots.skin),
    hair: getRamp('hair', colors.hair),
    eyes: getRamp('eyes', colors.eyes),
    top: getRamp('top', colors.top),
    bottom: getRamp('bottom', colors.bottom),
    facialHair: findRamp('facialHair', colors.facialHair),
    headwear: findRamp('headwear', colors.headwear),
    shoes: findRamp('shoes', colors.shoes),
    glasses: findRamp('glasses', colors.glasses),
    makeup: findRamp('makeup', colors.makeup),
  });
}

/** Returns the art of each slot in the avatar's colors. A null `avatar` is a gray figure. */
export function createAvatarArt(avatar: Avatar | null) {
  const slots = avatar?.slots ?? ANONYMOUS_SLOTS;
  const paletteKey = JSON.stringify([slots.skin, avatar?.colors]);

  /** Together with the palette, `partKey` must determine the result of `draw`. */
  function getPart<Art>(partKey: string, draw: () => Art): Art {
    return getCachedValue(partCache, `${paletteKey} ${partKey}`, draw) as Art;
  }

  const palette = avatar
    ? getPart('palette', () => createAvatarPalette(avatar))
    : ANONYMOUS_PALETTE;

  function getRequiredPart<Art>(parts: PartsById<Art>, slot: RequiredSlot): Art {
    const drawPart = resolveEntry(parts, slots[slot], DEFAULT_AVATAR.slots[slot]);
    return getPart(`${slot} ${slots[slot]}`, () => drawPart(palette));
  }

  function getOptionalPart<Art>(parts: PartsById<Art>, slot: OptionalSlot): Art | undefined {
    const drawPart = findEntry(parts, slots[slot]);
    return drawPart && getPart(`${slot} ${slots[slot]}`, () => drawPart(palette));
  }

  const top = getRequiredPart(TOPS, 'top');
  const legwear = top.legwear ?? getRequiredPart(BOTTOMS, 'bottom');
  const eyes = getRequiredPart(EYES, 'eyes');
  const makeup = getOptionalPart(MAKEUP, 'makeup');
  const facialHair = getOptionalPart(FACIAL_HAIR, 'facialHair');

  return {
    palette,
    hair: getRequiredPart(HAIR_STYLES, 'hair'),
    eyes: applyEyeMakeup(eyes, makeup),
    eyebrows: getRequiredPart(EYEBROWS, 'eyebrows'),
    nose: getRequiredPart(NOSES, 'nose'),
    mouth: applyLipstick(getRequiredPart(MOUTHS, 'mouth'), makeup),
    top,
    bottom: combineBottomAndShoes(legwear, getRequiredPart(SHOES, 'shoes')),
    headwear: getOptionalPart(HEADWEAR, 'headwear'),
    facialHair,
    earwear: getOptionalPart(EARWEAR, 'earwear'),
    /** Lies below the features, in face coordinates, and is the same in every expression. */
    skinMarks: {
      ...drawFaceDetails(slots.faceDetails, palette.skin, facialHair?.isBeard ?? false),
      ...drawSkinMakeup(eyes, makeup),
    },
    glasses: getOptionalPart(GLASSES, 'glasses'),
    /** Equal for two avatars whose faces are drawn the same. */
    faceKey: [
      paletteKey,
      slots.eyes,
      slots.eyebrows,
      slots.makeup,
      slots.nose,
      slots.mouth,
      slots.facialHair,
    ].join(),
  };
}

export type AvatarArt = ReturnType<typeof createAvatarArt>;
