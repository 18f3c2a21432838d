import { getCachedValue } from '@poppet/core';
import { compileClip } from '../../engine/clips/compiler/compileClip';
import { targetWorld } from '../../engine/clips/format/targets';
import { sampleClip } from '../../engine/clips/sampler/sampleClip';
import { measureShapes } from '../../engine/shapes/measureShapes';
import { renderSvgDataUri } from '../../engine/shapes/renderSvg';
import type { Bounds } from '../../engine/shapes/shape';
import { composeStill } from '../../engine/stills/composeStill';
import { loadEntry } from '../lazyRegistry';
import { createPetProp, type Pet } from '../pets/pet';
import { PETS_BY_GIFT } from '../pets/petsByGift';

/** This gift is an egg until it is used, so its picture does not show the chick. */
const EGG_ID = 'gift_egg';
const DURATION_MS = 1000;
/** The joints have entered the behavior by this time. */
const KEY_MS = 100;

const urisByPet = new Map<Pet, string>();

function expandToSquare({ x, y, width, height }: Bounds): Bounds {
  const size = Math.max(width, height);
  return { x: x - (size - width) / 2, y: y - (size - height) / 2, width: size, height: size };
}

function renderPet(pet: Pet): string {
  const prop = createPetProp(pet, {
    acts: [{ atMs: 0, behavior: 'idle' }],
    keyframes: [{ atMs: 0, holdMs: DURATION_MS, at: targetWorld(0, 0) }],
  });
  const clip = { durationMs: DURATION_MS, keyMs: KEY_MS, sender: [], props: [prop] };
  const { motion, sprites } = compileClip(clip);
  const layers = composeStill(sampleClip(motion, KEY_MS, 1), sprites, {});
  const shapes = layers.flatMap(layer => (layer.type === 'shapes' ? layer.shapes : []));
  return renderSvgDataUri(shapes, expandToSquare(measureShapes(shapes)));
}

/** Returns a square picture of the pet that the gift `itemId` is, and undefined for any other id. */
export function findPetImage(itemId: string | null): string | undefined {
  const pet = itemId === EGG_ID ? undefined : loadEntry(PETS_BY_GIFT, itemId);
  return pet && getCachedValue(urisByPet, pet, () => renderPet(pet));
}
