import type { Avatar } from '@poppet/core';
import { getAvatarLayers } from '../../avatar/live/getAvatarLayers';
import type { Clip } from '../clips/clip';
import { fitClip, listPropWearers } from '../headwear/fitClip';
import { getHeadwearType, removeHat } from '../headwear/headwearType';
import type { ByRole, Role } from '../stage';

/** Fits `clip` to `avatars`, and returns their layers without the hats that worn props replace. */
export function prepareStill(clip: Clip, avatars: ByRole<Avatar | null>) {
  const fittedClip = fitClip(clip, {
    sender: getHeadwearType(avatars.sender),
    receiver: getHeadwearType(avatars.receiver),
  });
  const wearers = listPropWearers(fittedClip);
  const getLayers = (role: Role) =>
    getAvatarLayers(wearers.includes(role) ? removeHat(avatars[role]) : avatars[role]);
  return { fittedClip, cast: { sender: getLayers('sender'), receiver: getLayers('receiver') } };
}
