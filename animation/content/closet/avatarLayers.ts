import type { Avatar } from '@poppet/core';
import type { AvatarLayer, Figure } from '../../engine/rig/avatarLayer';
import { createLimbWarp, createTrunkWarp, type LimbPart } from '../../engine/rig/bodyWarps';
import { getRig } from '../../engine/rig/getRig';
import type { ArmName, HandShape } from '../../engine/rig/pose';
import type { BoneName } from '../../engine/rig/rig';
import { createTurningLayer } from '../../engine/rig/turningLayer';
import { listShapes, type NamedShapes } from '../../engine/shapes/namedShapes';
import { warpShapes } from '../../engine/shapes/warpShapes';
import { createAvatarArt } from './avatarArt';
import { getBuild } from './body/builds';
import { drawHand } from './body/hands';
import { addContour } from './body/limbs';
import { createHeadLayers } from './headLayers';
import type { Material } from './palette';

function createHandLayer(bone: BoneName, arm: ArmName, skin: Material): AvatarLayer {
  const draw = (handShape: HandShape) => listShapes(drawHand(skin, handShape, arm));
  return { kind: 'hand', name: bone, bone, arm, draw };
}

function createGussetLayer(bone: BoneName, gusset?: NamedShapes): AvatarLayer {
  return { kind: 'static', name: bone, bone, shapes: listShapes(gusset) };
}

/** Warps the parts of `avatar` to its shapes, for both the still and the live renderer. */
export function createFigure(avatar: Avatar | null): Figure {
  const art = createAvatarArt(avatar);
  const { palette, top, bottom } = art;
  const build = getBuild(avatar);
  const { hairBack, head } = createHeadLayers(art, build.face);

  function createLimb(
    bone: BoneName,
    part: LimbPart,
    ...drawings: (NamedShapes | undefined)[]
  ): AvatarLayer {
    const shapes = warpShapes(listShapes(...drawings), createLimbWarp(build.body, part));
    return { kind: 'static', name: bone, bone, shapes };
  }

  const hipsArt = (top.coversHips && bottom.coveredHips) || bottom.hips;
  const hips = warpShapes(listShapes(hipsArt), createTrunkWarp(build.body, 'front'));
  const layers: AvatarLayer[] = [
    hairBack,
    createGussetLayer('shinGusset', bottom.shinGusset),
    createGussetLayer('thighGusset', bottom.thighGusset),
    createLimb('leadShin', 'shin', bottom.shin, bottom.hem),
    createLimb('leadThigh', 'thigh', bottom.thigh),
    createLimb('rearShin', 'shin', bottom.shin, bottom.rearHem ?? bottom.hem),
    createLimb('rearThigh', 'thigh', bottom.rearThigh ?? bottom.thigh),
    { kind: 'static', name: 'hips', bone: 'hips', shapes: hips },
    createTurningLayer('torso', 'torso', view =>
      warpShapes(listShapes(top.torso), createTrunkWarp(build.body, view)),
    ),
    createLimb('leadUpperArm', 'upperArm', top.upperArm),
    createLimb('rearUpperArm', 'upperArm', addContour(top.upperArm)),
    ...head,
    createHandLayer('leadHand', 'leadArm', palette.skin),
    createLimb('leadForearm', 'forearm', addContour(top.forearm)),
    createHandLayer('rearHand', 'rearArm', palette.skin),
    createLimb('rearForearm', 'forearm', addContour(top.forearm)),
  ];
  return { rig: getRig(build), layers };
}
