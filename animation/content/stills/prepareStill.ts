import type { Avatar } from '@poppet/core';
import { fitClip, listPropWearers } from '../../engine/clips/fitClip';
import type { Clip } from '../../engine/clips/format/clip';
import type { ByRole, Role } from '../../engine/clips/world';
import { getFigure } from '../closet/getFigure';
import { getHeadwearType, removeHat } from '../closet/headwearType';

/** Fits `clip` to `avatars`, and returns their figures without the hats that worn props replace. */
export function prepareStill(clip: Clip, avatars: ByRole<Avatar | null>) {
  const fittedClip = fitClip(clip, {
    sender: getHeadwearType(avatars.sender),
    receiver: getHeadwearType(avatars.receiver),
  });
  const wearers = listPropWearers(fittedClip);
  const getRoleFigure = (role: Role) =>
    getFigure(wearers.includes(role) ? removeHat(avatars[role]) : avatars[role]);
  return {
    fittedClip,
    figures: { sender: getRoleFigure('sender'), receiver: getRoleFigure('receiver') },
  };
}
