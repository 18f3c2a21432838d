import { DEFAULT_AVATAR } from '@poppet/core';
import { Scene } from '../Scene';

export function TestScene(props) {
  return (
    <Scene
      width={390}
      placeId="place_beach"
      isNight={false}
      partner={{ avatar: DEFAULT_AVATAR, moodId: 'mood_unhappy' }}
      user={{ avatar: DEFAULT_AVATAR, moodId: 'mood_happy' }}
      isActive
      accessibilityLabel="You and Theo"
      {...props}
    />
  );
}
