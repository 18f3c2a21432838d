import { getCachedValue } from '@poppet/core';
import type { Clip, Loop, Prop } from '../../engine/clips/format/clip';
import { targetWorld } from '../../engine/clips/format/targets';
import type { Point } from '../../engine/shapes/shape';
import { findGiftArt } from '../clipLibrary';
import { loadEntry } from '../lazyRegistry';
import { findEntry } from '../resolveEntry';
import { createPetProp, type Pet } from './pet';
import { PETS_BY_GIFT } from './petsByGift';

const IDLE_MS = 4200;
const TAP_MS = 1200;
const MAX_SIZE = 170;
const IMAGE_BASE = { x: 0, y: 0.44 };

/** From the center of the world: behind the owner, who is the sender of both clips. */
export const COMPANION_DISTANCE = 262;
const POSITION = targetWorld(-COMPANION_DISTANCE, 0);

const OWNER_LOOKING_BACK: Clip['sender'] = [
  {
    atMs: 260,
    holdMs: 660,
    expression: 'happy',
    headTurn: -1,
    headDegrees: -8,
    torsoDegrees: -4,
    lookAt: targetWorld(-COMPANION_DISTANCE, -60),
  },
];

interface Figurine {
  size: number;
  swayDegrees: number;
  /** For an image that is drawn at an angle: its base, and the rotation that stands it up. */
  stance?: { pivot: Point; degrees: number };
}

const PLANT: Figurine = { size: 130, swayDegrees: 4 };
const TOY: Figurine = { size: 104, swayDegrees: 2 };
const BALL: Figurine = { size: 76, swayDegrees: 10 };

const FIGURINES: Record<string, Figurine> = {
  gift_cactus: PLANT,
  gift_flowers: { ...PLANT, stance: { pivot: { x: 0.34, y: 0.34 }, degrees: 48 } },
  gift_rose: PLANT,
  gift_sunflower: PLANT,
  gift_balloon: { size: 150, swayDegrees: 7 },
  gift_basketball: BALL,
  gift_boomerang: TOY,
  gift_flying_saucer: TOY,
  gift_kite: TOY,
  gift_rocket: { ...TOY, stance: { pivot: { x: -0.34, y: 0.34 }, degrees: -45 } },
  gift_scooter: { size: 140, swayDegrees: 0.5 },
  gift_skateboard: { ...TOY, stance: { pivot: { x: 0.16, y: 0.16 }, degrees: 45 } },
  gift_soccer_ball: BALL,
  gift_teddy_bear: TOY,
  gift_yo_yo: BALL,
};

/** Each of the two clips has one prop, and both props have the same sprites. */
export interface Companion {
  idle: Loop;
  tap: Clip;
}

const HOP: Prop['keyframes'] = [
  { atMs: 0, layer: 'behind', at: POSITION },
  { atMs: 140, scaleY: 0.86 },
  { atMs: 520, arc: 56, scaleY: 1.04 },
  { atMs: 620, scaleY: 0.9 },
  { atMs: 900, ease: 'overshoot', holdMs: TAP_MS - 900, scaleY: 1 },
];

function createCompanion(idleProp: Prop, tapProp: Prop): Companion {
  return {
    idle: { isLoop: true, durationMs: IDLE_MS, keyMs: 0, sender: [], props: [idleProp] },
    tap: {
      durationMs: TAP_MS,
      keyMs: 330,
      sender: OWNER_LOOKING_BACK,
      props: [tapProp],
      haptics: [{ atMs: 0, type: 'selection' }],
      sounds: [{ atMs: 140, name: 'boing' }],
    },
  };
}

function createPetCompanion(pet: Pet): Companion {
  const size = Math.min(pet.size, MAX_SIZE);
  return createCompanion(
    createPetProp(pet, {
      size,
      acts: [
        { atMs: 0, behavior: 'idle' },
        { atMs: 2400, behavior: 'lookUp' },
        { atMs: 3100, behavior: 'idle' },
      ],
      keyframes: [
        { atMs: 0, layer: 'behind', at: POSITION },
        { atMs: IDLE_MS / 2, scaleY: 1.025 },
        { atMs: IDLE_MS - 200, scaleY: 1 },
      ],
    }),
    createPetProp(pet, {
      size,
      acts: [
        { atMs: 0, behavior: 'lookUp' },
        { atMs: 140, behavior: 'greet' },
        { atMs: 480, behavior: 'rejoice' },
        { atMs: 1050, behavior: 'idle' },
      ],
      keyframes: HOP,
    }),
  );
}

function createFigurineCompanion(
  art: Prop['art'],
  { size, swayDegrees, stance }: Figurine,
): Companion {
  const { pivot, degrees } = stance ?? { pivot: IMAGE_BASE, degrees: 0 };
  const prop = { art, size, pivot, entrance: 'cut', exit: 'cut' } as const;
  const sway: Prop['keyframes'] = [
    { atMs: 0, degrees, layer: 'behind', at: POSITION },
    { atMs: IDLE_MS / 4, degrees: degrees + swayDegrees },
    { atMs: (IDLE_MS * 3) / 4, degrees: degrees - swayDegrees },
  ];
  const [hopStart, ...hopRest] = HOP;
  return createCompanion(
    { ...prop, keyframes: sway },
    { ...prop, keyframes: [{ ...hopStart, degrees }, ...hopRest] },
  );
}

function createCompanionForGift(itemId: string): Companion | undefined {
  const pet = loadEntry(PETS_BY_GIFT, itemId);
  if (pet) return createPetCompanion(pet);
  const figurine = findEntry(FIGURINES, itemId);
  const gift = figurine && findGiftArt(itemId);
  return gift && createFigurineCompanion(gift.image, figurine);
}

const companionsById = new Map<string, Companion | undefined>();

/** Returns the clips of a pet, a plant or a toy on the ground, and undefined for any other id. */
export function findCompanion(itemId: string): Companion | undefined {
  return getCachedValue(companionsById, itemId, () => createCompanionForGift(itemId));
}
