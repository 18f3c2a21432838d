import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';
import type { LocalPhoto, PhotoPickResult, PhotoSource } from '../../../services/deviceServices';
import { sendPhoto } from '../../../state/composer/sendThunks';
import { useAppDispatch } from '../../../state/hooks';
import { colors } from '../../../theme/tokens';
import { Header } from '../../common/layout/Header';
import { Row } from '../../common/rows/Row';
import { PhotoPermissionMessage } from './PhotoPermissionMessage';
import { PhotoPreview } from './PhotoPreview';

interface PhotoChooserProps {
  conversationId: string;
  onClose: () => void;
}

/** The content of the sheet that picks or takes a photo, previews it and sends it. */
export function PhotoChooser({ conversationId, onClose }: PhotoChooserProps) {
  const dispatch = useAppDispatch();
  const { photoPicker, hapticsService } = useServices();
  const [result, setResult] = useState<(PhotoPickResult & { source: PhotoSource }) | null>(null);

  const pickTask = useTask(async (source: PhotoSource) => {
    setResult({ ...(await photoPicker.pickPhotos(source, 1)), source });
  });
  const sendTask = useTask(async (photo: LocalPhoto) => {
    await dispatch(sendPhoto(conversationId, photo));
    hapticsService.playHaptic('light');
    onClose();
  });

  if (result?.status === 'denied')
    return <PhotoPermissionMessage source={result.source} onClose={onClose} />;
  const photo = result?.status === 'picked' ? result.photos[0] : undefined;
  if (photo) {
    return <PhotoPreview photo={photo} onSend={() => sendTask.run(photo)} onCancel={onClose} />;
  }
  return (
    <>
      <Header title="Send a photo" titleVariant="heading">
        {pickTask.isRunning && <ActivityIndicator color={colors.textSecondary} />}
      </Header>
      <Row icon={Images} title="Choose from library" onPress={() => pickTask.run('library')} />
      <Row icon={Camera} title="Take a photo" onPress={() => pickTask.run('camera')} />
    </>
  );
}
