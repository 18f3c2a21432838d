import type { LimitedProfile } from '@poppet/core';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectIsForeground } from '../../state/session/sessionSlice';
import { selectScenePlace } from '../../state/timeline/placeSelectors';
import { spacing } from '../../theme/tokens';
import { PlaceCard } from '../common/graphics/PlaceCard';
import { SoloAvatar } from '../scene/SoloAvatar';

const HEIGHT_RATIO = 0.27;

interface ProfileSceneProps {
  profile: LimitedProfile;
  conversationId: string;
}

/** The live avatar, in the current place of the conversation. */
export function ProfileScene({ profile, conversationId }: ProfileSceneProps) {
  const height = Math.round(useWindowDimensions().height * HEIGHT_RATIO);
  const place = useAppSelector(state => selectScenePlace(state, conversationId));
  const isForeground = useAppSelector(selectIsForeground);

  return (
    <PlaceCard {...place} style={styles.card}>
      <SoloAvatar
        avatar={profile.avatar}
        moodId={profile.mood}
        height={height}
        isActive={isForeground}
      />
    </PlaceCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: spacing.sm },
});
