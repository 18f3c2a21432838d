import { drawPortrait } from '@poppet/animation/content/closet/stillDrawings';
import type { Expression } from '@poppet/animation/engine/rig/pose';
import type { Avatar } from '@poppet/core';
import type { ImageStyle } from 'expo-image';
import type { StyleProp } from 'react-native';
import { StillImage } from './StillImage';

interface AvatarHeadProps {
  avatar: Avatar | null;
  size: number;
  expression?: Expression;
  style?: StyleProp<ImageStyle>;
}

export function AvatarHead({ avatar, size, expression = 'neutral', style }: AvatarHeadProps) {
  return (
    <StillImage
      cacheKey={JSON.stringify({ avatar, expression })}
      draw={() => drawPortrait(avatar, expression)}
      style={[{ width: size, height: size, borderRadius: size / 2 }, style]}
    />
  );
}
