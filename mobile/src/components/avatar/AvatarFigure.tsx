import { drawFigure, FIGURE_BOUNDS } from '@poppet/animation/content/closet/stillDrawings';
import type { Pose } from '@poppet/animation/engine/rig/pose';
import type { Avatar } from '@poppet/core';
import { StillImage } from './StillImage';

interface AvatarFigureProps {
  avatar: Avatar | null;
  pose: Pose;
  height: number;
}

export function AvatarFigure({ avatar, pose, height }: AvatarFigureProps) {
  return (
    <StillImage
      cacheKey={JSON.stringify({ avatar, pose })}
      draw={() => drawFigure(avatar, pose)}
      style={{ width: (height * FIGURE_BOUNDS.width) / FIGURE_BOUNDS.height, height }}
    />
  );
}
