import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import type { Person } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectScenePlace } from '../../state/timeline/placeSelectors';
import { selectOwnMood } from '../../state/user/userSelectors';
import { colors, radii, spacing } from '../../theme/tokens';
import { DelayedMount } from '../deferred/DelayedMount';
import { Scene } from '../scene/Scene';
import { getSceneHeight } from '../scene/sceneLayout';
import { useScenePlayer } from '../scene/useScenePlayer';

function GreetingScene({ friend, width }: { friend: Person; width: number }) {
  const { profile, conversationId } = friend;
  const place = useAppSelector(state => selectScenePlace(state, conversationId));
  const avatar = useOwnAvatar();
  const moodId = useAppSelector(selectOwnMood);
  const isActive = useIsScreenActive();
  const player = useScenePlayer();

  useEffect(() => {
    player.playNow({ type: 'action', itemId: 'action_high_five', from: 'user', sentence: '' });
  }, [player]);

  return (
    <Scene
      {...place}
      width={width}
      partner={{ avatar: profile.avatar, moodId: profile.mood }}
      user={{ avatar, moodId }}
      player={player}
      isActive={isActive}
      accessibilityLabel={`You and ${profile.displayName}`}
    />
  );
}

/** Both avatars in the place of their chat. They greet each other when the profile opens. */
export function FriendshipScene({ friend }: { friend: Person }) {
  const width = useWindowDimensions().width - 2 * spacing.lg;

  return (
    <View style={[styles.card, { width, height: getSceneHeight(width) }]}>
      <DelayedMount>
        <GreetingScene friend={friend} width={width} />
      </DelayedMount>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    borderRadius: radii.scene,
    overflow: 'hidden',
    backgroundColor: colors.cardBackground,
  },
});
