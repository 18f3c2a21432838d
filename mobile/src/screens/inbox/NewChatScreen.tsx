import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { LoadBoundary } from '../../components/common/states/LoadBoundary';
import { FriendListSkeleton } from '../../components/friends/FriendListSkeleton';
import { NewChatList } from '../../components/inbox/NewChatList';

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
