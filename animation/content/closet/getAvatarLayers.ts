import { getCachedValue, type Avatar } from '@poppet/core';
import QuickLRU from 'quick-lru';
import type { AvatarLayer } from '../../engine/rig/avatarLayer';
import { createAvatarLayers } from './avatarLayers';

const MAX_CACHED_AVATARS = 8;

const layersByAvatar = new QuickLRU<string, AvatarLayer[]>({ maxSize: MAX_CACHED_AVATARS });

/** Returns the same array for equal avatars, so a new snapshot of a profile redraws nothing. */
export function getAvatarLayers(avatar: Avatar | null): AvatarLayer[] {
  return getCachedValue(layersByAvatar, JSON.stringify(avatar), () => createAvatarLayers(avatar));
}
