import type { Avatar } from '@poppet/core';
import QuickLRU from 'quick-lru';
import { createAvatarLayers, type AvatarLayer } from '../avatarLayers';

const MAX_CACHED_AVATARS = 8;

const layersByAvatar = new QuickLRU<string, AvatarLayer[]>({ maxSize: MAX_CACHED_AVATARS });

/** Returns the same array for equal avatars, so a new snapshot of a profile redraws nothing. */
export function getAvatarLayers(avatar: Avatar | null): AvatarLayer[] {
  const cacheKey = JSON.stringify(avatar);
  const layers = layersByAvatar.get(cacheKey) ?? createAvatarLayers(avatar);
  layersByAvatar.set(cacheKey, layers);
  return layers;
}
