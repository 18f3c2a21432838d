import type { Avatar } from '@poppet/core';
import { createAvatarArt } from '../../avatar/avatarArt';

const RELIGIOUS_HEADWEAR_IDS = ['headwear_hijab', 'headwear_turban', 'headwear_kippah'];

/** A band leaves the top of the head `uncovered`. */
export type HeadwearType = 'uncovered' | 'hat' | 'religious';

export function getHeadwearType(avatar: Avatar | null): HeadwearType {
  if (!avatar?.slots.headwear) return 'uncovered';
  if (RELIGIOUS_HEADWEAR_IDS.includes(avatar.slots.headwear)) return 'religious';
  return createAvatarArt(avatar).headwear?.kind === 'band' ? 'uncovered' : 'hat';
}

/** Makes room for a worn prop. Religious headwear always stays on. */
export function removeHat(avatar: Avatar | null): Avatar | null {
  if (!avatar || getHeadwearType(avatar) !== 'hat') return avatar;
  return { ...avatar, slots: { ...avatar.slots, headwear: null } };
}
