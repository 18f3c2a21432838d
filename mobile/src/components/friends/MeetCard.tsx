import { IDLE_POSE, type Pose } from '@poppet/animation/engine/rig/pose';
import { StyleSheet, View } from 'react-native';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { AvatarFigure } from '../avatar/AvatarFigure';
import { Button } from '../common/controls/Button';
import { AvatarBanner } from '../common/graphics/AvatarBanner';

const WAVING_POSE: Pose = {
  ...IDLE_POSE,
  expression: 'happy',
  headDegrees: -5,
  leadArm: { shoulderDegrees: -75, elbowDegrees: -65, handShape: 'open' },
};

export function MeetCard() {
  const navigation = useAppNavigation();
  const avatar = useOwnAvatar();

  return (
    <AvatarBanner
      placeId="place_beach"
      title="Meet someone new"
      message="They only see your name, avatar and mood."
      renderFigure={height => (
        <View style={styles.mirrored}>
          <AvatarFigure avatar={avatar} pose={WAVING_POSE} height={height} />
        </View>
      )}
    >
      <Button
        label="Find me a new friend"
        variant="light"
        size="compact"
        onPress={() => navigation.navigate('Matching')}
      />
    </AvatarBanner>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
