import { NewChatList } from '../../components/chats/NewChatList';
import { BackHeader } from '../../components/common/BackHeader';
import { LoadBoundary } from '../../components/common/LoadBoundary';
import { Screen } from '../../components/common/Screen';
import { FriendListSkeleton } from '../../components/friends/FriendListSkeleton';

export function NewChatScreen() {
  return (
    <Screen>
      <BackHeader title="New chat" />
      <LoadBoundary
        source="friendships"
        skeleton={<FriendListSkeleton />}
        errorTitle="Couldn't load your friends"
      >
        <NewChatList />
      </LoadBoundary>
    </Screen>
  );
}
