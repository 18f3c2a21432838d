import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import { useEffect, useRef } from 'react';
import { useOwnAvatar } from '../../../hooks/useOwnAvatar';
import { Glow } from '../../common/graphics/Glow';
import { SoloAvatar, type SoloAvatarHandle } from '../../scene/SoloAvatar';

const HEIGHT = 220;

/** The user's avatar plays the `cheer` reaction on mount, and then holds a coin. */
export function CheeringAvatar() {
  const avatar = useOwnAvatar();
  const soloAvatar = useRef<SoloAvatarHandle>(null);
  useEffect(() => soloAvatar.current?.playReaction('cheer'), []);

  return (
    <Glow size={HEIGHT}>
      <SoloAvatar ref={soloAvatar} avatar={avatar} height={HEIGHT} heldImage={coinImage} isActive />
    </Glow>
  );
}
