import { matchesSearchText } from '@poppet/core';
import { useState } from 'react';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsTabCovered } from '../../routing/useIsTabCovered';
import { selectInboxEntries } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import { SearchField } from '../common/forms/SearchField';
import { ScreenList } from '../common/layout/ScreenList';
import { NoResults } from '../common/states/NoResults';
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
  const [searchText, setSearchText] = useState('');
  if (entries.length === 0) return <NoChats />;

  const isSearching = searchText !== '';
  return (
    <>
      <SearchField
        accessibilityLabel="Search chats"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScreenList
        data={entries.filter(({ chat }) => matchesSearchText(chat.partner.displayName, searchText))}
        keyExtractor={({ chat }) => chat.id}
        renderItem={({ item }) => <ChatRow entry={item} currentTime={currentTime} />}
        ListHeaderComponent={isSearching ? null : MoodStrip}
        ListEmptyComponent={<NoResults message="No chats with that name." />}
      />
    </>
  );
}
