import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import type { Person } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { selectScenePlace } from '../../state/timeline/placeSelectors';
import { selectOwnMood } from '../../state/user/userSelectors';
import { radii, spacing } from '../../theme/tokens';
import { Scene } from '../scene/Scene';
import { useScenePlayer } from '../scene/useScenePlayer';

/** Both avatars in the place of their chat. They greet each other when the profile opens. */
export function FriendshipScene({ friend: { profile, conversationId } }: { friend: Person }) {
  const width = useWindowDimensions().width - 2 * spacing.lg;
  const place = useAppSelector(state => selectScenePlace(state, conversationId));
  const avatar = useOwnAvatar();
  const moodId = useAppSelector(selectOwnMood);
  const isActive = useIsScreenActive();
  const player = useScenePlayer();

  useEffect(() => {
    player.playNow({ type: 'action', itemId: 'action_high_five', from: 'user', sentence: '' });
  }, [player]);

  return (
    <View style={styles.card}>
      <Scene
        {...place}
        width={width}
        partner={{ avatar: profile.avatar, moodId: profile.mood }}
        user={{ avatar, moodId }}
        player={player}
        isActive={isActive}
        accessibilityLabel={`You and ${profile.displayName}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignSelf: 'center', borderRadius: radii.scene, overflow: 'hidden' },
});
