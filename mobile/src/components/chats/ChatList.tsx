import { useState } from 'react';
import { selectChats } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import { SearchField } from '../common/SearchField';
import { ChatRows } from './ChatRows';
import { NoChats } from './NoChats';

export function ChatList() {
  const hasChats = useAppSelector(state => selectChats(state).length > 0);
  const [searchText, setSearchText] = useState('');
  if (!hasChats) return <NoChats />;

  return (
    <>
      <SearchField
        accessibilityLabel="Search chats"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ChatRows searchText={searchText} />
    </>
  );
}
