import type { Avatar } from '@poppet/core';
import type { Expression } from './pose';
import { drawPortrait } from './stillDrawings';
import { StillImage } from './StillImage';

interface AvatarHeadProps {
  avatar: Avatar | null;
  size: number;
  expression?: Expression;
}

export function AvatarHead({ avatar, size, expression = 'neutral' }: AvatarHeadProps) {
  return (
    <StillImage
      cacheKey={JSON.stringify({ avatar, expression })}
      draw={() => drawPortrait(avatar, expression)}
      style={{ width: size, height: size, borderRadius: size / 2 }}
    />
  );
}
