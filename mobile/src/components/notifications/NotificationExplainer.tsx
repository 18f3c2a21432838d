import bellImage from '@lobehub/fluent-emoji-3d/assets/1f514.webp';
import { useOwnAvatar } from '../../hooks/useOwnAvatar';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import { Button } from '../common/controls/Button';
import { AvatarIllustration } from '../common/graphics/AvatarIllustration';
import { SheetMessage } from '../common/sheets/SheetMessage';

export function NotificationExplainer({ onClose }: { onClose: () => void }) {
  const { notificationPresenter } = useServices();
  const avatar = useOwnAvatar();
  const requestTask = useTask(() => notificationPresenter.requestPermission().then(onClose));

  return (
    <SheetMessage
      illustration={<AvatarIllustration avatar={avatar} heldImage={bellImage} heightRatio={0.26} />}
      title="Never miss a poke"
      message="We'll tell you about messages, gifts, friend requests and matches."
    >
      <Button
        label="Turn on notifications"
        isBusy={requestTask.isRunning}
        onPress={requestTask.run}
      />
      <Button label="Not now" variant="secondary" onPress={onClose} />
    </SheetMessage>
  );
}
