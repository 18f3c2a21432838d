import type { Avatar } from '@poppet/core';
import { fitClip, listPropWearers } from '../../engine/clips/fitClip';
import type { Clip } from '../../engine/clips/format/clip';
import type { ByRole, Role } from '../../engine/clips/world';
import { getAvatarLayers } from '../closet/getAvatarLayers';
import { getHeadwearType, removeHat } from '../closet/headwearType';

/** Fits `clip` to `avatars`, and returns their layers without the hats that worn props replace. */
export function prepareStill(clip: Clip, avatars: ByRole<Avatar | null>) {
  const fittedClip = fitClip(clip, {
    sender: getHeadwearType(avatars.sender),
    receiver: getHeadwearType(avatars.receiver),
  });
  const wearers = listPropWearers(fittedClip);
  const getLayers = (role: Role) =>
    getAvatarLayers(wearers.includes(role) ? removeHat(avatars[role]) : avatars[role]);
  return {
    fittedClip,
    layersByRole: { sender: getLayers('sender'), receiver: getLayers('receiver') },
  };
}
