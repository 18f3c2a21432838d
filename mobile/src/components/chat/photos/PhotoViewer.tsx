import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';
import { useToast } from '../../../hooks/useToast';
import { colors, radii, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { Header } from '../../common/layout/Header';
import { Sheet } from '../../common/sheets/Sheet';
import { AppText } from '../../common/typography/AppText';
import { PermissionMessage } from '../PermissionMessage';
import { PhotoPager } from './PhotoPager';
import { ThumbnailStrip } from './ThumbnailStrip';

interface PhotoViewerProps {
  uris: string[];
  initialIndex: number;
  caption: string | null;
  onClose: () => void;
}

export function PhotoViewer({ uris, initialIndex, caption, onClose }: PhotoViewerProps) {
  const { hapticsService, photoLibrary, shareService } = useServices();
  const { showSuccess } = useToast();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  const [index, setIndex] = useState(initialIndex);
  const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(false);
  const closePermissionSheet = () => setIsPermissionSheetOpen(false);
  const uri = uris[index] ?? '';
  const isAlbum = uris.length > 1;

  const shareTask = useTask(() => shareService.shareImage(uri));
  const saveTask = useTask(async () => {
    if ((await photoLibrary.savePhoto(uri)) === 'denied') return setIsPermissionSheetOpen(true);
    hapticsService.playHaptic('light');
    showSuccess('Saved to your photos');
  });
  const closeButton = (
    <IconButton icon={X} variant="filled" accessibilityLabel="Close photo" onPress={onClose} />
  );
  const counter = isAlbum && (
    <View style={styles.counter}>
      <AppText variant="label">
        {index + 1} of {uris.length}
      </AppText>
    </View>
  );

  return (
    <>
      <PhotoPager uris={uris} index={index} onIndexChange={setIndex} onDismiss={onClose} />
      <Header leading={closeButton} titleContent={counter}>
        <IconButton
          icon={Download}
          variant="filled"
          accessibilityLabel="Save photo"
          isDisabled={saveTask.isRunning}
          onPress={saveTask.run}
        />
        <IconButton
          icon={Share}
          variant="filled"
          accessibilityLabel="Share photo"
          isDisabled={shareTask.isRunning}
          onPress={shareTask.run}
        />
      </Header>
      {(isAlbum || caption !== null) && (
        <View style={[styles.footer, { paddingBottom }]}>
          {caption !== null && (
            <AppText align="center" numberOfLines={4} style={styles.caption}>
              {caption}
            </AppText>
          )}
          {isAlbum && <ThumbnailStrip uris={uris} selectedIndex={index} onSelect={setIndex} />}
        </View>
      )}
      <Sheet
        isOpen={isPermissionSheetOpen}
        onClose={closePermissionSheet}
        accessibilityLabel="Photo access"
      >
        <PermissionMessage purpose="save" onClose={closePermissionSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colors.overlayBackground,
  },
  footer: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    gap: spacing.md,
    paddingTop: spacing.md,
    backgroundColor: colors.overlayBackground,
  },
  caption: { paddingHorizontal: spacing.xl },
});
