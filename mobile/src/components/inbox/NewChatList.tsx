import speechBubbleImage from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import { matchesSearchText } from '@poppet/core';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { selectFriends } from '../../state/friends/friendSelectors';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../common/controls/Button';
import { SearchableList } from '../common/lists/SearchableList';
import { PersonRow } from '../common/rows/PersonRow';
import { EmptyState } from '../common/states/EmptyState';

export function NewChatList() {
  const navigation = useAppNavigation();
  const friends = useAppSelector(selectFriends);
  const addFriendButton = (
    <Button label="Add friend" onPress={() => navigation.navigate('AddFriend')} />
  );

  if (friends.length === 0) {
    return (
      <EmptyState
        heldImage={speechBubbleImage}
        title="Nobody to chat with yet"
        message="Add a friend by name or e-mail."
      >
        {addFriendButton}
      </EmptyState>
    );
  }

  return (
    <SearchableList
      searchLabel="Search friends"
      noResultsMessage="No friends with that name."
      findItems={searchText =>
        friends.filter(({ profile }) => matchesSearchText(profile.displayName, searchText))
      }
      keyExtractor={friend => friend.userId}
      renderItem={({ item: { profile, conversationId } }) => (
        <PersonRow
          profile={profile}
          onPress={() => navigation.replace('Chat', { conversationId })}
        />
      )}
      noResultsButton={addFriendButton}
    />
  );
}
