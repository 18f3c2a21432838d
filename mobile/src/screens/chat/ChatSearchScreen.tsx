import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SearchField } from '../../components/common/forms/SearchField';
import { BackHeader } from '../../components/common/layout/BackHeader';
import { Screen } from '../../components/common/layout/Screen';
import { ConnectionPill } from '../../components/common/states/ConnectionPill';
import { NoResults } from '../../components/common/states/NoResults';
import { MessageResults } from '../../components/search/MessageResults';
import { useListBottomPadding } from '../../hooks/useListBottomPadding';
import type { ScreenProps } from '../../routing/routes';
import { selectChat } from '../../state/chats/chatSelectors';
import { useAppSelector } from '../../state/hooks';

export function ChatSearchScreen({ route }: ScreenProps<'ChatSearch'>) {
  const { conversationId } = route.params;
  const partnerName = useAppSelector(
    state => selectChat(state, conversationId)?.partner.displayName,
  );
  const paddingBottom = useListBottomPadding();
  const [searchText, setSearchText] = useState('');
  const searchField = (
    <SearchField
      accessibilityLabel="Search messages"
      placeholder="Search this chat"
      autoFocus
      value={searchText}
      onChangeText={setSearchText}
      style={styles.field}
    />
  );

  return (
    <Screen>
      <BackHeader titleContent={searchField} />
      <ConnectionPill />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingBottom }}
      >
        {searchText.trim() === '' ? (
          <NoResults
            message={`Find a message or a caption in your chat with ${partnerName ?? 'them'}.`}
          />
        ) : (
          <MessageResults searchText={searchText} conversationId={conversationId} />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: 0, marginBottom: 0 },
});
