import microphoneImage from '@lobehub/fluent-emoji-3d/assets/1f399-fe0f.webp';
import cameraImage from '@lobehub/fluent-emoji-3d/assets/1f4f8.webp';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { Button } from '../common/controls/Button';
import { Illustration } from '../common/graphics/Illustration';
import { SheetMessage } from '../common/sheets/SheetMessage';

const CONTENT_BY_PURPOSE = {
  library: {
    image: cameraImage,
    title: 'Allow access to your photos',
    message: 'To send a photo, turn on Photos for Poppet in Settings.',
  },
  save: {
    image: cameraImage,
    title: 'Allow access to your photos',
    message: 'To save a photo, let Poppet add to your photos in Settings.',
  },
  camera: {
    image: cameraImage,
    title: 'Allow access to your camera',
    message: 'To take a photo, turn on Camera for Poppet in Settings.',
  },
  microphone: {
    image: microphoneImage,
    title: 'Allow access to your microphone',
    message: 'To record a voice message, turn on Microphone for Poppet in Settings.',
  },
};

interface PermissionMessageProps {
  purpose: keyof typeof CONTENT_BY_PURPOSE;
  onClose: () => void;
}

/** The content of a sheet that explains a denied permission. */
export function PermissionMessage({ purpose, onClose }: PermissionMessageProps) {
  const { image, ...text } = CONTENT_BY_PURPOSE[purpose];
  const { systemSettings } = useServices();
  const settingsTask = useTask(async () => {
    await systemSettings.openAppSettings();
    onClose();
  });

  return (
    <SheetMessage illustration={<Illustration image={image} size={72} />} {...text}>
      <Button label="Open Settings" onPress={settingsTask.run} />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </SheetMessage>
  );
}
