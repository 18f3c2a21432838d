import { NewChatList } from '../../components/chats/NewChatList';
import { BackHeader } from '../../components/common/BackHeader';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { RowsSkeleton } from '../../components/common/RowsSkeleton';
import { Screen } from '../../components/common/Screen';

export function NewChatScreen() {
  return (
    <Screen>
      <BackHeader title="New chat" />
      <LoadBoundary
        source="friendships"
        skeleton={<RowsSkeleton />}
        errorTitle="Couldn't load your friends"
      >
        <NewChatList />
      </LoadBoundary>
    </Screen>
  );
}
