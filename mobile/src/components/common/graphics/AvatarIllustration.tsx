import type { Avatar } from '@poppet/core';
import { useArtHeight } from '../../../hooks/useArtHeight';
import { useIsScreenActive } from '../../../hooks/useIsScreenActive';
import { SoloAvatar } from '../../scene/SoloAvatar';
import { Glow } from './Glow';

interface AvatarIllustrationProps {
  avatar: Avatar | null;
  heldImage?: number;
  moodId?: string | null;
  /** The height as a fraction of the window's height. */
  heightRatio?: number;
}

export function AvatarIllustration({
  heightRatio = 0.31,
  ...avatarProps
}: AvatarIllustrationProps) {
  const height = useArtHeight(heightRatio);
  const isActive = useIsScreenActive();

  return (
    <Glow size={height}>
      <SoloAvatar height={height} isActive={isActive} {...avatarProps} />
    </Glow>
  );
}
