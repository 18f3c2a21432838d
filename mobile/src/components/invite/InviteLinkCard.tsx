import { INVITE_LINK_INSTANT_DAYS, type InviteLink } from '@poppet/core';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import QrCode from 'lucide-react-native/icons/qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useTask } from '../../hooks/useTask';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { AvatarBanner } from '../common/graphics/AvatarBanner';
import { Sheet } from '../common/sheets/Sheet';
import { InviteQrCard } from './InviteQrCard';
import { useInviteLink } from './useInviteLink';
import { WavingAvatar } from './WavingAvatar';

export function InviteLinkCard() {
  const avatar = useOwnAvatar();
  const { showSuccess } = useToast();
  const { createLink, shareLink } = useInviteLink();
  const [qrLink, setQrLink] = useState<InviteLink | null>(null);
  const shareTask = useTask(shareLink);
  const qrTask = useTask(async () => setQrLink(await createLink()));
  const copyTask = useTask(async () => {
    await setStringAsync((await createLink()).url);
    showSuccess('Link copied');
  });

  return (
    <>
      <AvatarBanner
        placeId="place_funfair"
        title="Bring a friend"
        message={`The first to accept your link within ${INVITE_LINK_INSTANT_DAYS} days lands in your chat.`}
        renderFigure={height => <WavingAvatar avatar={avatar} height={height} isMirrored />}
      >
        <Button
          label="Share link"
          icon={Share}
          variant="light"
          size="compact"
          isBusy={shareTask.isRunning}
          onPress={shareTask.run}
        />
      </AvatarBanner>
      <View style={styles.buttons}>
        <Button
          label="Copy link"
          icon={Copy}
          variant="secondary"
          size="compact"
          isBusy={copyTask.isRunning}
          onPress={copyTask.run}
          style={styles.button}
        />
        <Button
          label="QR code"
          icon={QrCode}
          variant="secondary"
          size="compact"
          isBusy={qrTask.isRunning}
          onPress={qrTask.run}
          style={styles.button}
        />
      </View>
      <Sheet
        isOpen={qrLink !== null}
        onClose={() => setQrLink(null)}
        accessibilityLabel="Your QR code"
      >
        {qrLink && <InviteQrCard link={qrLink} onClose={() => setQrLink(null)} />}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginVertical: -spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  button: { flex: 1 },
});
