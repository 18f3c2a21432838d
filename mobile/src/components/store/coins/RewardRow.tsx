import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Row } from '../../common/rows/Row';
import { AppText } from '../../common/typography/AppText';
import { REWARD_LABELS, type RewardReason } from './rewardLabels';

interface RewardRowProps {
  reason: RewardReason;
  subtitle: string;
  amount: number;
}

export function RewardRow({ reason, subtitle, amount }: RewardRowProps) {
  const { title, image } = REWARD_LABELS[reason];

  return (
    <Row
      title={title}
      subtitle={subtitle}
      subtitleLineCount={3}
      leading={<Image source={image} style={styles.image} />}
      trailing={
        <AppText variant="heading" color="coinColor" aria-label={`Plus ${amount} coins`}>
          +{amount}
        </AppText>
      }
    />
  );
}

const styles = StyleSheet.create({
  image: { width: 40, height: 40, margin: 4 },
});
