import { CROPS_BY_SLOT, drawClosetItem } from '@poppet/animation/content/closet/drawClosetItem';
import type { Avatar, AvatarSlot } from '@poppet/core';
import { StillImage } from './StillImage';

interface ClosetItemImageProps {
  avatar: Avatar;
  slot: AvatarSlot;
  /** Null shows the avatar with `slot` empty. */
  itemId: string | null;
  size: number;
}

export function ClosetItemImage({ avatar, slot, itemId, size }: ClosetItemImageProps) {
  return (
    <StillImage
      cacheKey={JSON.stringify({ avatar, slot, itemId })}
      draw={() => drawClosetItem(avatar, slot, itemId)}
      style={{
        width: size,
        height: size,
        borderRadius: CROPS_BY_SLOT[slot].isRound ? size / 2 : 0,
      }}
    />
  );
}
