import { ChatList } from '../../components/chats/ChatList';
import { ChatsHeader } from '../../components/chats/ChatsHeader';
import { ChatsSkeleton } from '../../components/chats/ChatsSkeleton';
import { ConnectionPill } from '../../components/common/ConnectionPill';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { Screen } from '../../components/common/Screen';

export function ChatsScreen() {
  return (
    <Screen>
      <ChatsHeader />
      <ConnectionPill offlineText="You're offline. Messages will send later." />
      <LoadBoundary
        source="conversations"
        skeleton={<ChatsSkeleton />}
        errorTitle="Couldn't load your chats"
      >
        <ChatList />
      </LoadBoundary>
    </Screen>
  );
}
