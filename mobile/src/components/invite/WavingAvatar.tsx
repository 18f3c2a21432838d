import type { Avatar } from '@poppet/core';
import { useEffect, useRef } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { SoloAvatar, type SoloAvatarHandle } from '../scene/SoloAvatar';

const WAVE_INTERVAL_MS = 4000;

interface WavingAvatarProps {
  avatar: Avatar | null;
  height: number;
  isMirrored?: boolean;
}

export function WavingAvatar(props: WavingAvatarProps) {
  const isActive = useIsScreenActive();
  const handle = useRef<SoloAvatarHandle>(null);

  useEffect(() => {
    if (!isActive) return;
    const playWave = () => handle.current?.playReaction('wave');
    playWave();
    const timer = setInterval(playWave, WAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  return <SoloAvatar ref={handle} isActive={isActive} {...props} />;
}
