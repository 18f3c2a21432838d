import { getCachedValue, type Avatar } from '@poppet/core';
import QuickLRU from 'quick-lru';
import type { Figure } from '../../engine/rig/avatarLayer';
import { createFigure } from './avatarLayers';

const MAX_CACHED_AVATARS = 8;

const figuresByAvatar = new QuickLRU<string, Figure>({ maxSize: MAX_CACHED_AVATARS });

/** Returns the same object for equal avatars, so a new snapshot of a profile redraws nothing. */
export function getFigure(avatar: Avatar | null): Figure {
  return getCachedValue(figuresByAvatar, JSON.stringify(avatar), () => createFigure(avatar));
}
