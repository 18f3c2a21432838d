import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import { INVITE_COINS, MAX_REWARDED_INVITE_COUNT } from '@poppet/core';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../state/hooks';
import { selectHasInviteRewardsLeft } from '../../state/rewards/coinSelectors';
import { selectUser } from '../../state/user/userSlice';
import { colors, radii, spacing } from '../../theme/tokens';
import { Illustration } from '../common/graphics/Illustration';
import { AppText } from '../common/typography/AppText';

export function InviteRewardCard() {
  const rewardedCount = useAppSelector(state => selectUser(state).rewardedInviteCount);
  const hasRewardsLeft = useAppSelector(selectHasInviteRewardsLeft);

  return (
    <View accessible style={styles.card}>
      <View style={styles.text}>
        <AppText variant="heading">
          {hasRewardsLeft ? `${INVITE_COINS} coins per friend` : 'The more, the merrier'}
        </AppText>
        <AppText variant="secondary" color="accentText">
          {rewardedCount} of {MAX_REWARDED_INVITE_COUNT} have joined
        </AppText>
        <View style={styles.coins}>
          {Array.from({ length: MAX_REWARDED_INVITE_COUNT }, (_, index) => (
            <Image
              key={index}
              source={coinImage}
              style={[styles.coin, index >= rewardedCount && styles.unearnedCoin]}
            />
          ))}
        </View>
      </View>
      <View style={styles.illustration}>
        <Illustration image={letterImage} size={60} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    borderRadius: radii.scene,
    overflow: 'hidden',
    backgroundColor: colors.accentBackground,
  },
  text: { flex: 1, gap: 2, paddingVertical: spacing.md },
  coins: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  coin: { flex: 1, aspectRatio: 1 },
  unearnedCoin: { opacity: 0.25 },
  illustration: { transform: [{ rotate: '8deg' }] },
});
