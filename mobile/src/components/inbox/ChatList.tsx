import { matchesSearchText } from '@poppet/core';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsTabCovered } from '../../routing/useIsTabCovered';
import { selectInboxEntries } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import { SearchableList } from '../common/lists/SearchableList';
import { SectionTitle } from '../common/typography/SectionTitle';
import { MessageResults } from '../search/MessageResults';
import { ChatRow } from './ChatRow';
import { MoodStrip } from './MoodStrip';
import { NoChats } from './NoChats';

export function ChatList() {
  const isCovered = useIsTabCovered();
  // Each event of an open chat changes its row several times, which would delay the scene.
  const entries = useAppSelector(
    selectInboxEntries,
    (previous, next) => isCovered || previous === next,
  );
  const currentTime = useCurrentTime();
  if (entries.length === 0) return <NoChats />;

  return (
    <SearchableList
      searchLabel="Search chats"
      findItems={searchText =>
        entries.filter(({ chat }) => matchesSearchText(chat.partner.displayName, searchText))
      }
      keyExtractor={({ chat }) => chat.id}
      renderItem={({ item }) => <ChatRow entry={item} currentTime={currentTime} />}
      header={<MoodStrip />}
      renderOtherResults={searchText => (
        <>
          <SectionTitle title="Messages" />
          <MessageResults searchText={searchText} conversationId={null} />
        </>
      )}
    />
  );
}
