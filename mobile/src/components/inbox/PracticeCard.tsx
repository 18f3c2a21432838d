import { MASCOT_AVATAR, MASCOT_NAME } from '@poppet/animation/content/mascot';
import { DEFAULT_PLACE_ID } from '@poppet/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useArtHeight } from '../../hooks/useArtHeight';
import { useIsScreenActive } from '../../hooks/useIsScreenActive';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/typography/AppText';
import { Scene } from '../scene/Scene';
import { getSceneHeight } from '../scene/sceneLayout';
import { useScenePlayer } from '../scene/useScenePlayer';

const LABEL = `Practice with ${MASCOT_NAME}`;
const MASCOT = { avatar: MASCOT_AVATAR, moodId: null };
const GREETING = {
  type: 'speech',
  text: 'Hi! Come and poke me',
  from: 'partner',
  sentence: '',
} as const;
const MAX_HEIGHT_RATIO = 0.3;

/** The mascot greets the user's avatar. A tap opens the practice chat. */
export function PracticeCard() {
  const navigation = useAppNavigation();
  const avatar = useOwnAvatar();
  const player = useScenePlayer();
  const isActive = useIsScreenActive();
  const fullWidth = useWindowDimensions().width - 2 * spacing.lg;
  const scale = Math.min(1, useArtHeight(MAX_HEIGHT_RATIO) / getSceneHeight(fullWidth));

  useEffect(() => {
    if (isActive) player.playNow(GREETING);
    return player.clear;
  }, [isActive, player]);

  return (
    <Touchable
      accessibilityLabel={LABEL}
      onPress={() => navigation.navigate('Practice')}
      style={styles.card}
    >
      <View aria-hidden style={styles.scene}>
        <Scene
          width={Math.round(fullWidth * scale)}
          placeId={DEFAULT_PLACE_ID}
          isNight={false}
          partner={MASCOT}
          user={{ avatar, moodId: null }}
          player={player}
          isActive={isActive}
          accessibilityLabel={LABEL}
        />
      </View>
      <View style={styles.footer}>
        <Sparkles size={18} color={colors.accentText} />
        <AppText variant="bodyStrong" color="accentText">
          {LABEL}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.scene, backgroundColor: colors.accentBackground },
  scene: { pointerEvents: 'none' },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});
