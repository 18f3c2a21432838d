import { Screen } from '../../components/common/layout/Screen';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { LoadBoundary } from '../../components/common/states/LoadBoundary';
import { ChatList } from '../../components/inbox/ChatList';
import { ChatsHeader } from '../../components/inbox/ChatsHeader';
import { ChatsSkeleton } from '../../components/inbox/ChatsSkeleton';
import { SignUpCoinsCard } from '../../components/inbox/SignUpCoinsCard';

export function ChatsScreen() {
  return (
    <Screen>
      <ChatsHeader />
      <ConnectionPill mentionsOutbox />
      <SignUpCoinsCard />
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
