import { useState, type ReactElement, type ReactNode } from 'react';
import type { FlatListProps } from 'react-native';
import { SearchField } from '../forms/SearchField';
import { ScreenList } from '../layout/ScreenList';
import { NoResults } from '../states/NoResults';

interface SearchableListProps<Item> extends Pick<
  FlatListProps<Item>,
  'renderItem' | 'keyExtractor' | 'ListHeaderComponentStyle'
> {
  searchLabel: string;
  findItems: (searchText: string) => Item[];
  /** Hidden during a search, like `footer`. */
  header?: ReactElement;
  footer?: ReactElement;
  noResultsMessage: string;
  noResultsButton?: ReactNode;
}

export function SearchableList<Item>({
  searchLabel,
  findItems,
  header,
  footer,
  noResultsMessage,
  noResultsButton,
  ...listProps
}: SearchableListProps<Item>) {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';

  return (
    <>
      <SearchField
        accessibilityLabel={searchLabel}
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScreenList
        data={findItems(searchText)}
        ListHeaderComponent={isSearching ? null : header}
        ListFooterComponent={isSearching ? null : footer}
        ListEmptyComponent={<NoResults message={noResultsMessage}>{noResultsButton}</NoResults>}
        {...listProps}
      />
    </>
  );
}
