import { DEFAULT_AVATAR } from '@poppet/core';
import { Scene } from '../Scene';

export const POKE_CUE = {
  type: 'action',
  itemId: 'action_poke',
  from: 'partner',
  sentence: 'Theo poked you',
};
export const HUG_CUE = {
  type: 'action',
  itemId: 'action_hug',
  from: 'user',
  sentence: 'You hugged Theo',
};

export function createSpeechCue(text, from = 'partner') {
  return { type: 'speech', text, from, sentence: `Theo: ${text}` };
}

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
