import type { PlaybackRequest } from '@poppet/animation/content/playback/playbackRequest';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useServices } from '../../hooks/useServices';
import { sizes, spacing } from '../../theme/tokens';
import { ActionChip } from '../chat/ActionChip';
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

const SAMPLE_ACTIONS = [
  { itemId: 'action_poke', label: 'Poke', sentence: 'You poked your friend' },
  { itemId: 'action_hug', label: 'Hug', sentence: 'You hugged your friend' },
  { itemId: 'action_pie', label: 'Pie', sentence: 'You threw a pie at your friend' },
];

/** The part of the row of actions that is under the scene. */
const ACTION_ROW_OVERHANG = sizes.touchTarget - spacing.md;

/** Plays by itself until the visitor taps one of its actions. */
export function WelcomeScene({ width, height }: { width: number; height: number }) {
  const player = useScenePlayer();
  const isActive = useIsScreenActive();
  const { hapticsService } = useServices();
  const [hasTapped, setHasTapped] = useState(false);

  useEffect(() => {
    if (!isActive || hasTapped) return;
    let playedCount = 0;
    function playNextRequest() {
      const request = REQUESTS[playedCount % REQUESTS.length];
      playedCount += 1;
      if (request) player.playNow(request);
    }
    playNextRequest();
    const timer = setInterval(playNextRequest, REQUEST_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasTapped, isActive, player]);

  function playAction(itemId: string, sentence: string) {
    setHasTapped(true);
    player.playNow({ type: 'action', itemId, from: 'user', sentence });
  }

  return (
    <>
      <View aria-hidden>
        <Scene
          width={width}
          height={height - ACTION_ROW_OVERHANG}
          placeId="place_paris"
          isNight
          partner={LEFT_ACTOR}
          user={RIGHT_ACTOR}
          player={player}
          isActive={isActive}
          accessibilityLabel="Two friends in Paris at night"
          onHaptic={hasTapped ? hapticsService.playHaptic : undefined}
        />
        <BottomFade height={36} />
      </View>
      <View style={styles.actions}>
        {SAMPLE_ACTIONS.map(({ itemId, label, sentence }) => (
          <ActionChip
            key={itemId}
            itemId={itemId}
            label={label}
            onSendItem={() => playAction(itemId, sentence)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
