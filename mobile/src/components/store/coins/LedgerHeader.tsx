import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../state/hooks';
import { selectCoinBalance } from '../../../state/rewards/coinSelectors';
import { spacing } from '../../../theme/tokens';
import { Illustration } from '../../common/graphics/Illustration';
import { AppText } from '../../common/typography/AppText';
import { formatCoins } from './coinText';
import { useNextRewardText } from './useNextRewardText';

export function LedgerHeader() {
  const balance = useAppSelector(selectCoinBalance);
  const nextRewardText = useNextRewardText();

  return (
    <View style={styles.container}>
      <Illustration image={coinImage} size={64} />
      <AppText variant="title" color="coinColor">
        {formatCoins(balance)}
      </AppText>
      <AppText variant="secondary" color="textSecondary">
        {nextRewardText}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2, paddingBottom: spacing.xl },
});
