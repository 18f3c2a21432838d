import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { ZoomablePhoto } from '../../components/chat/photos/ZoomablePhoto';
import { IconButton } from '../../components/common/controls/IconButton';
import { Header } from '../../components/common/layout/Header';
import { Screen } from '../../components/common/layout/Screen';
import { useServices } from '../../hooks/useServices';
import { useTask } from '../../hooks/useTask';
import type { ScreenProps } from '../../routing/routes';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { uri } = route.params;
  const { shareService } = useServices();
  const shareTask = useTask(() => shareService.shareImage(uri));
  const closeButton = (
    <IconButton
      icon={X}
      variant="filled"
      accessibilityLabel="Close photo"
      onPress={navigation.goBack}
    />
  );

  return (
    <Screen>
      <ZoomablePhoto uri={uri} onDismiss={navigation.goBack} />
      <Header leading={closeButton}>
        <IconButton
          icon={Share}
          variant="filled"
          accessibilityLabel="Share photo"
          isDisabled={shareTask.isRunning}
          onPress={shareTask.run}
        />
      </Header>
    </Screen>
  );
}
