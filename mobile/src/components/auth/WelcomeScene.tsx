import type { PlaybackRequest } from '@poppet/animation/content/playback/playbackRequest';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { BottomFade } from '../common/layout/BottomFade';
import { Scene } from '../scene/Scene';
import { useScenePlayer } from '../scene/useScenePlayer';
import { LEFT_ACTOR, RIGHT_ACTOR } from './welcomeActors';

const REQUEST_INTERVAL_MS = 4500;

// The scene is decorative, so its requests have no sentence to announce.
const REQUESTS: PlaybackRequest[] = [
  { type: 'action', itemId: 'action_wave', from: 'partner', sentence: '' },
  { type: 'action', itemId: 'action_high_five', from: 'user', sentence: '' },
  { type: 'gift', itemId: 'gift_flowers', from: 'partner', to: 'user', sentence: '' },
  { type: 'action', itemId: 'action_hug', from: 'user', sentence: '' },
  { type: 'action', itemId: 'action_poke', from: 'user', sentence: '' },
];

export function WelcomeScene({ width, height }: { width: number; height: number }) {
  const player = useScenePlayer();
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) return;
    let playedCount = 0;
    function playNextRequest() {
      const request = REQUESTS[playedCount % REQUESTS.length];
      playedCount += 1;
      if (request) player.playNow(request);
    }
    playNextRequest();
    const timer = setInterval(playNextRequest, REQUEST_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, player]);

  return (
    <View aria-hidden>
      <Scene
        width={width}
        height={height}
        placeId="place_paris"
        isNight
        partner={LEFT_ACTOR}
        user={RIGHT_ACTOR}
        player={player}
        isActive={isActive}
        accessibilityLabel="Two friends in Paris at night"
      />
      <BottomFade height={36} />
    </View>
  );
}
