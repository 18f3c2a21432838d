import speechBubbleImage from '@lobehub/fluent-emoji-3d/assets/1f4ac.webp';
import { matchesSearchText } from '@poppet/core';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { useIsTabCovered } from '../../routing/useIsTabCovered';
import { selectInboxEntries } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import { Button } from '../common/controls/Button';
import { SearchableList } from '../common/lists/SearchableList';
import { NoResults } from '../common/states/NoResults';
import { SectionTitle } from '../common/typography/SectionTitle';
import { MessageResults } from '../search/MessageResults';
import { ArchivedRow } from './ArchivedRow';
import { MoodStrip } from './MoodStrip';
import { NoChats } from './NoChats';
import { useChatRows } from './useChatRows';

export function ChatList() {
  const navigation = useAppNavigation();
  const isCovered = useIsTabCovered();
  // Updates are skipped while another screen covers the list, because they would delay its scene.
  const entries = useAppSelector(
    selectInboxEntries,
    (previous, next) => isCovered || previous === next,
  );
  const { listProps, menu } = useChatRows(entries);
  if (entries.length === 0) return <NoChats />;

  const keptEntries = entries.filter(({ isDeleted }) => !isDeleted);
  const archivedEntries = keptEntries.filter(({ isArchived }) => isArchived);
  const listedEntries = keptEntries.filter(({ isArchived }) => !isArchived);

  function findEntries(searchText: string) {
    if (searchText === '') return listedEntries;
    return keptEntries.filter(({ chat }) =>
      matchesSearchText(chat.partner.displayName, searchText),
    );
  }

  return (
    <>
      <SearchableList
        {...listProps}
        searchLabel="Search chats"
        findItems={findEntries}
        header={
          <>
            <MoodStrip />
            {archivedEntries.length > 0 && <ArchivedRow entries={archivedEntries} />}
          </>
        }
        footer={
          listedEntries.length === 0 ? (
            <NoResults image={speechBubbleImage} message="No chats here right now.">
              <Button label="Start a chat" onPress={() => navigation.navigate('NewChat')} />
            </NoResults>
          ) : undefined
        }
        renderOtherResults={searchText => (
          <>
            <SectionTitle title="Messages" />
            <MessageResults searchText={searchText} conversationId={null} />
          </>
        )}
      />
      {menu}
    </>
  );
}
