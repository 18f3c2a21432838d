import { getCachedValue, type Avatar } from '@poppet/core';
import QuickLRU from 'quick-lru';
import type { AvatarLayer } from '../../engine/rig/avatarLayer';
import type { ArmName, HandShape } from '../../engine/rig/pose';
import type { BoneName } from '../../engine/rig/rig';
import { listShapes, type NamedShapes } from '../../engine/shapes/namedShapes';
import type { Shape } from '../../engine/shapes/shape';
import { transformShapes } from '../../engine/shapes/transforms';
import { createAvatarArt } from './avatarArt';
import { drawHand } from './body/hands';
import { drawHead } from './body/head';
import { drawBlink, drawFace } from './face/drawFace';
import { combineHairAndHeadwear } from './hair/combineHairAndHeadwear';
import type { Material } from './palette';

const HEAD_CENTER_Y = -60;
const MAX_CACHED_FACES = 32;

const faceCache = new QuickLRU<string, Shape[]>({ maxSize: MAX_CACHED_FACES });

function centerOnHead(shapes: Shape[]): Shape[] {
  return shapes.length > 0 ? [transformShapes({ y: HEAD_CENTER_Y }, shapes)] : [];
}

function drawOnBothEars(part?: NamedShapes): Shape[] {
  const shapes = listShapes(part);
  return part ? [...shapes, transformShapes({ scaleX: -1 }, shapes)] : [];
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
  const isHairCovered = art.headwear?.kind === 'hat' || art.headwear?.kind === 'wrap';
  const earwearOverHair = isHairCovered ? [] : drawOnBothEars(art.earwear?.overHair);
  return [
    createStaticLayer('head', centerOnHead(hair.back), 'hairBack'),
    createStaticLayer('leadShin', listShapes(bottom.shin, bottom.hem)),
    createStaticLayer('leadThigh', listShapes(bottom.thigh)),
    createStaticLayer('rearShin', listShapes(bottom.shin, bottom.rearHem ?? bottom.hem)),
    createStaticLayer('rearThigh', listShapes(bottom.rearThigh ?? bottom.thigh)),
    createStaticLayer('root', listShapes(bottom.hips), 'hips'),
    createStaticLayer('leadUpperArm', listShapes(top.upperArm)),
    createStaticLayer('torso', listShapes(top.torso)),
    createStaticLayer('rearUpperArm', listShapes(top.upperArm)),
    createStaticLayer('head', centerOnHead([...head, ...drawOnBothEars(art.earwear?.onEar)])),
    createStaticLayer('face', centerOnHead(listShapes(art.skinMarks)), 'skinMarks'),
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
    createStaticLayer('head', centerOnHead([...hair.front, ...earwearOverHair]), 'hairFront'),
    createHandLayer('leadHand', 'leadArm', palette.skin),
    createStaticLayer('leadForearm', listShapes(top.forearm)),
    createHandLayer('rearHand', 'rearArm', palette.skin),
    createStaticLayer('rearForearm', listShapes(top.forearm)),
  ];
}
