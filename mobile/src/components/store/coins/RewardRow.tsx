import partyImage from '@lobehub/fluent-emoji-3d/assets/1f389.webp';
import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import speechImage from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import sunImage from '@lobehub/fluent-emoji-3d/assets/2600-fe0f.webp';
import type { LedgerReason } from '@poppet/core';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Row } from '../../common/rows/Row';
import { AppText } from '../../common/typography/AppText';

type RewardReason = Exclude<LedgerReason, 'purchase'>;

const REWARD_LABELS: Record<RewardReason, { title: string; image: number }> = {
  signup_bonus: { title: 'Welcome bonus', image: partyImage },
  daily_login: { title: 'Daily reward', image: sunImage },
  message_streak: { title: 'Chat bonus', image: speechImage },
  first_invite_joined: { title: 'Invite bonus', image: letterImage },
};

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
