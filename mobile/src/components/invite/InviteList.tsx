import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { filterContactEntries, type ContactEntry } from '../../state/friends/contactEntries';
import { ScreenList } from '../common/layout/ScreenList';
import { NoResults } from '../common/states/NoResults';
import { ContactRow } from './ContactRow';

/** Keeps the error text visible under the focused field. */
const KEYBOARD_OFFSET = 56;

interface InviteListProps {
  entries: ContactEntry[];
  searchText: string;
  header: ReactElement;
}

function renderScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_OFFSET} {...props} />;
}

export function InviteList({ entries, searchText, header }: InviteListProps) {
  return (
    <ScreenList
      data={filterContactEntries(entries, searchText)}
      renderItem={({ item }) => <ContactRow entry={item} />}
      renderScrollComponent={renderScrollView}
      ListHeaderComponent={header}
      ListEmptyComponent={
        searchText === '' ? null : <NoResults message="No contacts match that." />
      }
    />
  );
}
