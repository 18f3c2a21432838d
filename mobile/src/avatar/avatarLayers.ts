import type { Avatar } from '@poppet/core';
import QuickLRU from 'quick-lru';
import { getCachedValue } from '../caching/getCachedValue';
import type { Shape } from '../art/shape';
import { transformShapes } from '../art/transforms';
import { createAvatarArt } from './avatarArt';
import type { Material } from './palette';
import { drawHand, type ArmName } from './parts/body/hands';
import { drawHead } from './parts/body/head';
import { drawBlink, drawFace } from './parts/face/drawFace';
import { combineHairAndHeadwear } from './parts/hair/combineHairAndHeadwear';
import { listShapes } from './parts/namedShapes';
import type { Expression, HandShape } from './pose';
import type { BoneName } from './rig';

/** Shapes in the coordinates of `bone`. A layer can have no shapes. */
export type AvatarLayer = { name: string; bone: BoneName } & (
  | { kind: 'static'; shapes: Shape[] }
  | { kind: 'face' | 'blink'; draw: (expression: Expression) => Shape[] }
  | { kind: 'hand'; arm: ArmName; draw: (handShape: HandShape) => Shape[] }
);

const HEAD_CENTER_Y = -60;
const MAX_CACHED_FACES = 32;

const faceCache = new QuickLRU<string, Shape[]>({ maxSize: MAX_CACHED_FACES });

function centerOnHead(shapes: Shape[]): Shape[] {
  return shapes.length > 0 ? [transformShapes({ y: HEAD_CENTER_Y }, shapes)] : [];
}

function createStaticLayer(bone: BoneName, shapes: Shape[], name: string = bone): AvatarLayer {
  return { kind: 'static', name, bone, shapes };
}

function createHandLayer(bone: BoneName, arm: ArmName, skin: Material): AvatarLayer {
  const draw = (handShape: HandShape) => listShapes(drawHand(skin, handShape, arm));
  return { kind: 'hand', name: bone, bone, arm, draw };
}

/** Returns the layers from back to front, for both the still and the live renderer. */
export function createAvatarLayers(avatar: Avatar | null): AvatarLayer[] {
  const art = createAvatarArt(avatar);
  const { palette, top, bottom } = art;
  const hair = combineHairAndHeadwear(art);
  const head = listShapes(drawHead(palette.skin, hair.shadowPath), art.facialHair?.jaw);
  return [
    createStaticLayer('head', centerOnHead(hair.back), 'hairBack'),
    createStaticLayer('leadShin', listShapes(bottom.shin)),
    createStaticLayer('leadThigh', listShapes(bottom.thigh)),
    createStaticLayer('rearShin', listShapes(bottom.shin)),
    createStaticLayer('rearThigh', listShapes(bottom.rearThigh ?? bottom.thigh)),
    createStaticLayer('root', listShapes(bottom.hips), 'hips'),
    createStaticLayer('leadUpperArm', listShapes(top.upperArm)),
    createStaticLayer('torso', listShapes(top.torso)),
    createStaticLayer('rearUpperArm', listShapes(top.upperArm)),
    createStaticLayer('head', centerOnHead(head)),
    {
      kind: 'face',
      name: 'face',
      bone: 'face',
      draw: expression =>
        getCachedValue(faceCache, `${art.faceKey} ${expression}`, () =>
          centerOnHead(drawFace(art, expression)),
        ),
    },
    {
      kind: 'blink',
      name: 'blink',
      bone: 'face',
      draw: expression => centerOnHead(drawBlink(art, expression)),
    },
    createStaticLayer('face', centerOnHead(listShapes(art.glasses)), 'glasses'),
    createStaticLayer('head', centerOnHead(hair.front), 'hairFront'),
    createHandLayer('leadHand', 'leadArm', palette.skin),
    createStaticLayer('leadForearm', listShapes(top.forearm)),
    createHandLayer('rearHand', 'rearArm', palette.skin),
    createStaticLayer('rearForearm', listShapes(top.forearm)),
  ];
}
