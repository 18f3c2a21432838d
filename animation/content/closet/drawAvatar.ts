import type { Avatar } from '@poppet/core';
import type { Pose } from '../../engine/rig/pose';
import { poseLayers } from '../../engine/rig/poseLayers';
import type { Shape } from '../../engine/shapes/shape';
import { createFigure } from './avatarLayers';

/** Draws `avatar` on the rig canvas, without a ground shadow. A null `avatar` is a gray figure. */
export function drawAvatar(avatar: Avatar | null, pose: Pose): Shape[] {
  return poseLayers(createFigure(avatar), pose);
}
