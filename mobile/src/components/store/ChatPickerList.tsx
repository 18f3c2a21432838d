import letterImage from '@lobehub/fluent-emoji-3d/assets/1f48c.webp';
import { matchesSearchText } from '@poppet/core';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import type { Chat } from '../../state/chats/chat';
import { selectChats } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';
import { colors, sizes } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { SearchField } from '../common/forms/SearchField';
import { Illustration } from '../common/graphics/Illustration';
import { PersonRow } from '../common/rows/PersonRow';
import { NoResults } from '../common/states/NoResults';
import { StateMessage } from '../common/states/StateMessage';

export function ChatPickerList({ onSelect }: { onSelect: (chat: Chat) => void }) {
  const navigation = useAppNavigation();
  const chats = useAppSelector(selectChats).filter(({ status }) => status === 'active');
  const [searchText, setSearchText] = useState('');

  if (chats.length === 0) {
    return (
      <StateMessage
        illustration={<Illustration image={letterImage} />}
        title="No chats yet"
        message="Bring a friend, and you'll have someone to send it to."
      >
        <Button label="Invite a friend" onPress={() => navigation.navigate('Invite')} />
      </StateMessage>
    );
  }

  return (
    <>
      <SearchField
        accessibilityLabel="Search chats"
        value={searchText}
        onChangeText={setSearchText}
      />
      <FlatList
        data={chats.filter(({ partner }) => matchesSearchText(partner.displayName, searchText))}
        renderItem={({ item: chat }) => (
          <PersonRow
            profile={chat.partner}
            trailing={<SendHorizontal size={sizes.icon} color={colors.accentText} />}
            onPress={() => onSelect(chat)}
          />
        )}
        ListEmptyComponent={<NoResults message="No chats match that name." />}
        initialNumToRender={6}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}
