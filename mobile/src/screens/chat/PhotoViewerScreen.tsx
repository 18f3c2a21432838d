import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { getDisplayedText } from '../../components/chat/eventText';
import { PhotoViewer } from '../../components/chat/photos/PhotoViewer';
import { usePhotoUris } from '../../components/chat/photos/usePhotoUris';
import { Screen } from '../../components/common/layout/Screen';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routing/routes';
import { selectChat } from '../../state/chats/chatSelectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { observeEvent } from '../../state/timeline/timelineThunks';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const dispatch = useAppDispatch();
  const { showErrorText } = useToast();
  const [event, setEvent] = useState(route.params.event);
  const { conversationId, clientId, body } = event;
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const uris = usePhotoUris(event);

  // The chat's own listeners stop while this screen covers it.
  useEffect(
    () => dispatch(observeEvent({ conversationId, clientId }, setEvent)),
    [clientId, conversationId, dispatch],
  );

  const isUnsent = event.deletedAt !== undefined;
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isUnsent || !isFocused) return;
    showErrorText('This photo was unsent.');
    navigation.goBack();
  }, [isFocused, isUnsent, navigation, showErrorText]);

  return (
    <Screen>
      {!isUnsent && (
        <PhotoViewer
          uris={uris}
          initialIndex={route.params.index}
          caption={chat && body !== null ? getDisplayedText(body, chat) : null}
          onClose={navigation.goBack}
        />
      )}
    </Screen>
  );
}
