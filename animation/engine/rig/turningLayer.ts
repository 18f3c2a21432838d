import { getCachedValue } from '@poppet/core';
import type { Shape } from '../shapes/shape';
import type { AvatarLayer } from './avatarLayer';
import type { HeadView } from './pose';
import type { BoneName } from './rig';

/** Returns a layer that draws each view when it is first needed. */
export function createTurningLayer(
  name: string,
  bone: BoneName,
  drawView: (view: HeadView) => Shape[],
): AvatarLayer {
  const shapesByView = new Map<HeadView, Shape[]>();
  return {
    kind: 'turning',
    name,
    bone,
    turnsWith: bone === 'torso' ? 'body' : 'head',
    draw: view => getCachedValue(shapesByView, view, () => drawView(view)),
  };
}
