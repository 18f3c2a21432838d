import { getCachedValue } from '@poppet/core';
import QuickLRU from 'quick-lru';
import type { AvatarLayer } from '../../engine/rig/avatarLayer';
import { getFaceKey, type FaceVariant } from '../../engine/rig/faceCells';
import {
  createBackHairWarp,
  getEarTransform,
  createHeadWarp,
  getHeadTransform,
} from '../../engine/rig/headWarps';
import type { HeadView } from '../../engine/rig/pose';
import type { FaceShape } from '../../engine/rig/proportions';
import { createTurningLayer } from '../../engine/rig/turningLayer';
import { listShapes } from '../../engine/shapes/namedShapes';
import type { Shape } from '../../engine/shapes/shape';
import { transformShapes } from '../../engine/shapes/transforms';
import { warpShapes } from '../../engine/shapes/warpShapes';
import type { AvatarArt } from './avatarArt';
import { drawEar, drawSkull } from './body/head';
import { drawBlink, drawFace } from './face/drawFace';
import { combineHairAndHeadwear } from './hair/combineHairAndHeadwear';
import { drawRimLight } from './hair/drawRimLight';

type Side = 1 | -1;

const NEAR_SIDES: Record<HeadView, Side[]> = {
  front: [1, -1],
  threeQuarter: [-1],
  overShoulder: [1],
};
/** Caches the common faces of both avatars of a chat. */
const MAX_CACHED_FACES = 160;

const faceCache = new QuickLRU<string, Shape[]>({ maxSize: MAX_CACHED_FACES });

/** Returns the hair behind the body, and the layers of the head from back to front. */
export function createHeadLayers(art: AvatarArt, faceShape: FaceShape) {
  const { skin } = art.palette;
  const hair = combineHairAndHeadwear(art);

  function placeOnHead(shapes: Shape[]): Shape[] {
    return shapes.length > 0 ? [transformShapes(getHeadTransform(faceShape), shapes)] : [];
  }

  function warpFront(shapes: Shape[], view: HeadView): Shape[] {
    return warpShapes(shapes, createHeadWarp(faceShape, view));
  }

  function placeOnEars(shapes: Shape[], view: HeadView, sides: Side[]): Shape[] {
    if (shapes.length === 0) return [];
    return sides.map(side => transformShapes(getEarTransform(faceShape, view, side), shapes));
  }

  function drawHead(view: HeadView): Shape[] {
    const hasVisibleEars = !art.headwear?.coversEars;
    const ear = hasVisibleEars ? listShapes(drawEar(skin)) : [];
    const earwear = hasVisibleEars ? listShapes(art.earwear?.onEar) : [];
    const skull = listShapes(drawSkull(skin, hair.shadowPath), art.skinMarks, art.facialHair?.jaw);
    const nearSides = NEAR_SIDES[view];
    const farSides = NEAR_SIDES.front.filter(side => !nearSides.includes(side));
    const isFront = view === 'front';
    return placeOnHead([
      ...placeOnEars(earwear, view, farSides),
      ...placeOnEars(isFront ? ear : [], view, nearSides),
      ...warpFront(skull, view),
      ...placeOnEars(isFront ? earwear : [...ear, ...earwear], view, nearSides),
    ]);
  }

  function drawFrontHair(view: HeadView): Shape[] {
    const isHairCovered = art.headwear?.kind === 'hat' || art.headwear?.kind === 'wrap';
    const earwear = isHairCovered ? [] : listShapes(art.earwear?.overHair);
    return placeOnHead([
      ...warpFront([...hair.front, ...hair.headwearFront], view),
      ...placeOnEars(earwear, view, NEAR_SIDES[view]),
    ]);
  }

  function drawBackHair(view: HeadView): Shape[] {
    const warp = createBackHairWarp(faceShape, view);
    const back = warpShapes(hair.back, warp);
    // The rim light traces warped outlines, because the front and back hair turn differently.
    const front = warpFront([...hair.front, ...listShapes(art.facialHair?.jaw)], view);
    const rimLight = drawRimLight([...back, ...front], art.palette.hair);
    return placeOnHead([...warpShapes(hair.headwearBack, warp), ...rimLight, ...back]);
  }

  const glassesByView = new Map<HeadView, Shape[]>();

  function drawFeatures(variant: FaceVariant): Shape[] {
    const key = `${art.faceKey} ${Object.values(faceShape).join()} ${getFaceKey(variant)}`;
    const features = getCachedValue(faceCache, key, () => {
      const blink = variant.isBlinking ? drawBlink(art, variant.expression) : [];
      return warpFront([...drawFace(art, variant), ...blink], variant.view);
    });
    const glasses = getCachedValue(glassesByView, variant.view, () =>
      warpFront(listShapes(art.glasses), variant.view),
    );
    return placeOnHead([...features, ...glasses]);
  }

  const head: AvatarLayer[] = [
    createTurningLayer('head', 'head', drawHead),
    { kind: 'face', name: 'face', bone: 'face', draw: drawFeatures },
    createTurningLayer('hairFront', 'head', drawFrontHair),
    {
      kind: 'static',
      name: 'ears',
      bone: 'ears',
      shapes: placeOnHead(warpFront(hair.ears, 'front')),
    },
  ];
  const hairBack = createTurningLayer(
    'hairBack',
    art.hair.hanging && art.headwear?.kind !== 'wrap' ? 'hair' : 'headBack',
    drawBackHair,
  );
  return { hairBack, head };
}
