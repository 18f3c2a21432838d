import { MAX_PHOTOS_PER_EVENT } from '@poppet/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';
import { useToast } from '../../../hooks/useToast';
import type { LocalPhoto, PhotoSource, PickedPhotos } from '../../../services/deviceServices';
import { sendPhotos } from '../../../state/composer/sendThunks';
import { useAppDispatch } from '../../../state/hooks';
import { colors } from '../../../theme/tokens';
import { Header } from '../../common/layout/Header';
import { MenuGroup } from '../../common/rows/MenuGroup';
import { Row } from '../../common/rows/Row';
import { PermissionMessage } from '../PermissionMessage';
import { PhotoPreview } from './PhotoPreview';

interface PhotoChooserProps {
  conversationId: string;
  onClose: () => void;
}

function describeOmittedFiles({ unreadableCount, excessCount }: PickedPhotos): string | null {
  if (unreadableCount > 0) return `We couldn't open ${unreadableCount} of those photos.`;
  if (excessCount > 0) return `You can send ${MAX_PHOTOS_PER_EVENT} photos at once.`;
  return null;
}

/** The content of the sheet that picks or takes photos, previews them and sends them. */
export function PhotoChooser({ conversationId, onClose }: PhotoChooserProps) {
  const dispatch = useAppDispatch();
  const { photoPicker, hapticsService } = useServices();
  const { showErrorText } = useToast();
  const [photos, setPhotos] = useState<LocalPhoto[]>([]);
  const [deniedSource, setDeniedSource] = useState<PhotoSource | null>(null);
  const remainingCount = MAX_PHOTOS_PER_EVENT - photos.length;

  const pickTask = useTask(async (source: PhotoSource) => {
    const result = await photoPicker.pickPhotos(source, remainingCount);
    if (result.status === 'denied') setDeniedSource(source);
    if (result.status !== 'picked') return;

    setPhotos(current => [...current, ...result.photos]);
    const omittedText = describeOmittedFiles(result);
    if (omittedText) showErrorText(omittedText);
  });
  const sendTask = useTask(async () => {
    await dispatch(sendPhotos(conversationId, photos));
    hapticsService.playHaptic('light');
    onClose();
  });

  if (deniedSource) {
    const closeMessage = photos.length > 0 ? () => setDeniedSource(null) : onClose;
    return <PermissionMessage purpose={deniedSource} onClose={closeMessage} />;
  }
  if (photos.length > 0) {
    return (
      <PhotoPreview
        conversationId={conversationId}
        photos={photos}
        isBusy={pickTask.isRunning || sendTask.isRunning}
        onAdd={remainingCount > 0 ? () => pickTask.run('library') : undefined}
        onRemove={removedPhoto => setPhotos(photos.filter(photo => photo !== removedPhoto))}
        onSend={sendTask.run}
        onCancel={onClose}
      />
    );
  }
  return (
    <>
      <Header title="Send photos" titleVariant="heading">
        {pickTask.isRunning && <ActivityIndicator color={colors.textSecondary} />}
      </Header>
      <MenuGroup>
        <Row icon={Images} title="Choose from library" onPress={() => pickTask.run('library')} />
        <Row icon={Camera} title="Take a photo" onPress={() => pickTask.run('camera')} />
      </MenuGroup>
    </>
  );
}
