import magnifierImage from '@lobehub/fluent-emoji-3d/assets/1f50e.webp';
import { createRandomAvatars } from '@poppet/animation/content/closet/createRandomAvatar';
import { getItemIcon } from '@poppet/animation/content/itemIcon';
import type { Expression } from '@poppet/animation/engine/rig/pose';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { AvatarHead } from '../avatar/AvatarHead';
import { Glow } from '../common/graphics/Glow';
import { SoloAvatar } from '../scene/SoloAvatar';
import { Orbit } from './Orbit';
import { PulseRings } from './PulseRings';

const HEAD_SIZE_RATIO = 0.17;
const GIFT_SIZE_RATIO = 0.1;
const AVATAR_HEIGHT_RATIO = 0.58;

/** Each entry is a decorative head and the gift that follows it on the orbit. */
const ORBIT_ENTRIES: { expression: Expression; giftId: string }[] = [
  { expression: 'happy', giftId: 'gift_kitten' },
  { expression: 'winking', giftId: 'gift_pizza' },
  { expression: 'laughing', giftId: 'gift_flowers' },
  { expression: 'neutral', giftId: 'gift_guitar' },
  { expression: 'starstruck', giftId: 'gift_candy' },
];

export function SearchRadar({ size }: { size: number }) {
  const ownAvatar = useOwnAvatar();
  const isActive = useIsScreenActive();
  const [avatars] = useState(() => createRandomAvatars(ORBIT_ENTRIES.length));
  const headSize = Math.round(size * HEAD_SIZE_RATIO);
  const giftSize = Math.round(size * GIFT_SIZE_RATIO);
  const satellites = ORBIT_ENTRIES.flatMap(({ expression, giftId }, index) => [
    <AvatarHead
      key={expression}
      avatar={avatars[index] ?? null}
      expression={expression}
      size={headSize}
    />,
    <Image
      key={giftId}
      source={getItemIcon(giftId)}
      style={{ width: giftSize, height: giftSize }}
    />,
  ]);

  return (
    <Glow size={size}>
      <PulseRings diameter={size - headSize} />
      <Orbit diameter={size - headSize} satellites={satellites} />
      <SoloAvatar
        avatar={ownAvatar}
        heldImage={magnifierImage}
        height={Math.round(size * AVATAR_HEIGHT_RATIO)}
        isActive={isActive}
      />
    </Glow>
  );
}
