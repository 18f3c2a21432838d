import { matchesSearchText } from '@poppet/core';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { selectChats } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import { Deferred } from '../common/Deferred';
import { NoResults } from '../common/NoResults';
import { ScreenList } from '../common/ScreenList';
import { ChatRow } from './ChatRow';
import { MoodStrip } from './MoodStrip';

/** Every event changes a row, also under an open chat, whose scene must not wait for this list. */
export function ChatRows({ searchText }: { searchText: string }) {
  const chats = useAppSelector(selectChats);
  const currentTime = useCurrentTime();

  return (
    <Deferred>
      <ScreenList
        data={chats.filter(chat => matchesSearchText(chat.partner.displayName, searchText))}
        renderItem={({ item }) => <ChatRow chat={item} currentTime={currentTime} />}
        ListHeaderComponent={searchText === '' ? MoodStrip : null}
        ListEmptyComponent={<NoResults message="No chats with that name." />}
      />
    </Deferred>
  );
}
