import { useEffect, useState } from 'react';
import { getDisplayedText } from '../../components/chat/eventText';
import { PhotoViewer } from '../../components/chat/photos/PhotoViewer';
import { usePhotoUris } from '../../components/chat/photos/usePhotoUris';
import { Screen } from '../../components/common/layout/Screen';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routing/routes';
import { selectChat } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { firebaseClient, errorReporter } = useServices();
  const { showErrorText } = useToast();
  const [event, setEvent] = useState(route.params.event);
  const { conversationId, clientId, body } = event;
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const uris = usePhotoUris(event);

  // The chat's own listeners stop while this screen covers it.
  useEffect(
    () =>
      firebaseClient.listeners.observeEvent(
        { conversationId, clientId },
        {
          onNext: storedEvent => storedEvent && setEvent(storedEvent),
          onError: error => errorReporter.reportError('observeEvent', error),
        },
      ),
    [clientId, conversationId, errorReporter, firebaseClient],
  );

  const isUnsent = event.deletedAt !== undefined;
  useEffect(() => {
    if (!isUnsent) return;
    showErrorText('This photo was unsent.');
    navigation.goBack();
  }, [isUnsent, navigation, showErrorText]);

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
