import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';
import type { PhotoSource } from '../../../services/deviceServices';
import { Button } from '../../common/controls/Button';
import { Illustration } from '../../common/graphics/Illustration';
import { SheetMessage } from '../../common/sheets/SheetMessage';

const TEXT_BY_SOURCE = {
  library: {
    title: 'Allow access to your photos',
    message: 'To send a photo, turn on Photos for Poppet in Settings.',
  },
  camera: {
    title: 'Allow access to your camera',
    message: 'To take a photo, turn on Camera for Poppet in Settings.',
  },
};

export function PhotoPermissionMessage({
  source,
  onClose,
}: {
  source: PhotoSource;
  onClose: () => void;
}) {
  const { systemSettings } = useServices();
  const settingsTask = useTask(async () => {
    await systemSettings.openAppSettings();
    onClose();
  });

  return (
    <SheetMessage
      illustration={<Illustration image={cameraImage} size={72} />}
      {...TEXT_BY_SOURCE[source]}
    >
      <Button label="Open Settings" onPress={settingsTask.run} />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </SheetMessage>
  );
}
