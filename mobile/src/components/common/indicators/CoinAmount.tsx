import coinImage from '@lobehub/fluent-emoji-3d/assets/1fa99.webp';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';

interface CoinAmountProps {
  amount: number;
  variant?: 'label' | 'heading' | 'title';
}

export function CoinAmount({ amount, variant = 'label' }: CoinAmountProps) {
  const imageSize = typography[variant].fontSize + 2;

  return (
    <View accessible aria-label={`${amount} coins`} style={styles.row}>
      <Image source={coinImage} style={{ width: imageSize, height: imageSize }} />
      <AppText variant={variant} color="coinColor" style={styles.amount}>
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  amount: { fontVariant: ['tabular-nums'] },
});
