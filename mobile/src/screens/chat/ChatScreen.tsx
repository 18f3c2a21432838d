import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Conversation } from '../../components/chat/Conversation';
import { MissingChat } from '../../components/chat/MissingChat';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import type { ScreenProps } from '../../routing/routes';
import { selectChat, selectIsChatBlocked } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';

export function ChatScreen({ navigation, route }: ScreenProps<'Chat'>) {
  const { conversationId, jumpTo } = route.params;
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const isBlocked = useAppSelector(state => selectIsChatBlocked(state, conversationId));

  useFocusEffect(
    useCallback(() => {
      if (isBlocked) navigation.goBack();
    }, [isBlocked, navigation]),
  );

  if (!chat) {
    return (
      <Screen>
        <BackHeader />
        {!isBlocked && <MissingChat key={conversationId} />}
      </Screen>
    );
  }
  // `navigate` can replace `conversationId` while the screen stays mounted.
  return (
    <Screen>
      <Conversation key={conversationId} chat={chat} jumpTo={jumpTo} />
    </Screen>
  );
}
