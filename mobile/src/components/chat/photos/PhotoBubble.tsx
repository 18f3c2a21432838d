import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../routing/useAppNavigation';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { colors } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import type { EventViewProps } from '../timeline/eventViewProps';
import { getCornerStyle } from '../timeline/getCornerStyle';
import { PlaceholderBubble } from '../timeline/PlaceholderBubble';
import { getPhotoSize } from './getPhotoSize';
import { PhotoImage } from './PhotoImage';
import { PhotoMessage } from './PhotoMessage';
import { UploadProgress } from './UploadProgress';

/** Returns null for a `photoUrl` on another host, which would learn the reader's IP address. */
function usePhotoUri({ photoFileName, photoUrl }: TimelineEvent): string | null {
  const { fileStore, mediaStore } = useServices();
  if (photoFileName !== null) return fileStore.getFileUri(photoFileName);
  return photoUrl !== null && mediaStore.isOwnUrl(photoUrl) ? photoUrl : null;
}

export function PhotoBubble(props: EventViewProps) {
  const { event, chat, handlers } = props;
  const navigation = useAppNavigation();
  const uri = usePhotoUri(event);
  const [isRevealed, setIsRevealed] = useState(false);
  if (uri === null) return <PlaceholderBubble text="This photo isn't available" />;

  const isOwn = event.senderId === chat.userId;
  const { status } = event.delivery;
  const frameStyle = [styles.frame, getCornerStyle(props), getPhotoSize(event.photoAspectRatio)];

  if (chat.isMatch && !isOwn && !isRevealed) {
    return (
      <Touchable
        accessibilityLabel="Show covered photo"
        onPress={() => setIsRevealed(true)}
        style={frameStyle}
      >
        <PhotoMessage icon={EyeOff} text={'Photo from a new match\nTap to show'} />
      </Touchable>
    );
  }
  return (
    <Touchable
      accessibilityLabel={`Photo from ${isOwn ? 'you' : chat.partner.displayName}`}
      onPress={() =>
        status === 'failed'
          ? handlers.onRetry?.(event)
          : navigation.navigate('PhotoViewer', { uri })
      }
      onLongPress={isOwn && status === 'sent' ? () => handlers.onOpenMenu?.(event) : undefined}
      style={frameStyle}
    >
      <PhotoImage uri={uri} contentFit="cover" />
      {status === 'queued' && <UploadProgress clientId={event.clientId} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.cardBackground },
});
