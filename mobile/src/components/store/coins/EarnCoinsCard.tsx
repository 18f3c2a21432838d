import moneyBagImage from '@lobehub/fluent-emoji-3d/assets/1f4b0.webp';
import type { Gradient } from '@poppet/animation/engine/shapes/shape';
import { STREAK_EVENT_COUNT } from '@poppet/core';
import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectRemainingEventCount } from '../../../state/rewards/coinSelectors';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { GradientFill } from '../../common/graphics/GradientFill';
import { ProgressBar } from '../../common/indicators/ProgressBar';
import { AppText } from '../../common/typography/AppText';
import { getStreakText } from './coinText';

export const REWARD_GRADIENT: Gradient = {
  type: 'linear',
  x1: 0,
  y1: 0,
  x2: 1,
  y2: 0.3,
  stops: [
    { offset: 0, color: colors.rewardCardStart },
    { offset: 1, color: colors.rewardCardEnd },
  ],
};

export const EarnCoinsCard = memo(function EarnCoinsCard({ onPress }: { onPress: () => void }) {
  const remainingEventCount = useAppSelector(selectRemainingEventCount);
  const streakText = getStreakText(remainingEventCount);

  return (
    <Touchable
      accessibilityLabel={`Earn coins. ${streakText}`}
      onPress={() => onPress()}
      style={styles.card}
    >
      <GradientFill gradient={REWARD_GRADIENT} />
      <View style={styles.text}>
        <AppText variant="heading" align="left">
          Earn coins
        </AppText>
        <AppText variant="secondary" align="left">
          {streakText}
        </AppText>
        <ProgressBar
          fraction={1 - remainingEventCount / STREAK_EVENT_COUNT}
          height={spacing.sm}
          color="coinColor"
          trackColor="accentBackground"
          style={styles.bar}
        />
      </View>
      <Image source={moneyBagImage} style={styles.image} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    marginHorizontal: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.sm,
    paddingVertical: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    borderRadius: radii.tile,
  },
  text: { flex: 1, gap: 2 },
  bar: { marginTop: spacing.sm },
  image: { width: 60, height: 60 },
});
