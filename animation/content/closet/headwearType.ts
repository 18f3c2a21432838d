import type { Avatar } from '@poppet/core';
import type { HeadwearType } from '../../engine/clips/fitClip';
import { createAvatarArt } from './avatarArt';
import { RELIGIOUS_HEADWEAR } from './headwear/religiousHeadwear';

export function getHeadwearType(avatar: Avatar | null): HeadwearType {
  if (!avatar?.slots.headwear) return 'uncovered';
  if (avatar.slots.headwear in RELIGIOUS_HEADWEAR) return 'religious';
  return createAvatarArt(avatar).headwear?.kind === 'band' ? 'uncovered' : 'hat';
}

/** Removes a hat that a worn prop would overlap. Religious headwear is never removed. */
export function removeHat(avatar: Avatar | null): Avatar | null {
  if (!avatar || getHeadwearType(avatar) !== 'hat') return avatar;
  return { ...avatar, slots: { ...avatar.slots, headwear: null } };
}
