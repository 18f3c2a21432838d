import type { Gradient } from '@poppet/animation/engine/shapes/shape';
import { formatInviteCode, type InviteLink } from '@poppet/core';
import { StyleSheet, View } from 'react-native';
import { useArtHeight } from '../../hooks/useArtHeight';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useAppSelector } from '../../state/hooks';
import { selectOwnDisplayName } from '../../state/user/userSelectors';
import { colors, radii, spacing } from '../../theme/tokens';
import { AvatarHead } from '../avatar/AvatarHead';
import { Button } from '../common/controls/Button';
import { GradientFill } from '../common/graphics/GradientFill';
import { Wordmark } from '../common/graphics/Wordmark';
import { AppText } from '../common/typography/AppText';
import { QrCodeImage } from './QrCodeImage';

const QR_HEIGHT_RATIO = 0.25;
const CARD_GRADIENT: Gradient = {
  type: 'linear',
  x1: 0,
  y1: 0,
  x2: 1,
  y2: 1,
  stops: [
    { offset: 0, color: colors.rewardCardStart },
    { offset: 1, color: colors.rewardCardEnd },
  ],
};

export function InviteQrCard({ link, onClose }: { link: InviteLink; onClose: () => void }) {
  const avatar = useOwnAvatar();
  const displayName = useAppSelector(selectOwnDisplayName);
  const qrSize = useArtHeight(QR_HEIGHT_RATIO);

  return (
    <View style={styles.container}>
      <View style={styles.card}>
        <GradientFill gradient={CARD_GRADIENT} />
        <View style={styles.owner}>
          <AvatarHead avatar={avatar} expression="happy" size={52} />
          <AppText variant="subtitle" numberOfLines={2} style={styles.name}>
            {displayName}
          </AppText>
          <Wordmark width={64} />
        </View>
        <View accessible role="img" aria-label="QR code of your invite link" style={styles.qrCode}>
          <QrCodeImage text={link.url} size={qrSize} />
        </View>
        <AppText variant="heading" style={styles.code}>
          {formatInviteCode(link.code)}
        </AppText>
      </View>
      <AppText variant="secondary" color="textSecondary" align="center">
        Your friend scans this with their camera, or enters the code in Poppet.
      </AppText>
      <Button label="Done" variant="secondary" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, paddingHorizontal: spacing.xl },
  card: {
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.scene,
    overflow: 'hidden',
  },
  owner: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1, minWidth: 0 },
  qrCode: { padding: 20, borderRadius: radii.tile, backgroundColor: colors.textPrimary },
  code: { letterSpacing: 2 },
});
