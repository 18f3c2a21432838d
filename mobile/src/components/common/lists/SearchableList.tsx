import { useState, type ReactElement, type ReactNode } from 'react';
import type { FlatListProps } from 'react-native';
import { Deferred } from '../../deferred/Deferred';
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
  /** Returns results of another kind, which follow the items and have their own empty state. */
  renderOtherResults?: (searchText: string) => ReactElement;
  noResultsMessage?: string;
  noResultsButton?: ReactNode;
}

export function SearchableList<Item>({
  searchLabel,
  findItems,
  header,
  footer,
  renderOtherResults,
  noResultsMessage,
  noResultsButton,
  ...listProps
}: SearchableListProps<Item>) {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';

  return (
    <>
      <SearchField
        accessibilityLabel={searchLabel}
        value={searchText}
        onChangeText={setSearchText}
      />
      <Deferred>
        <ScreenList
          data={findItems(searchText)}
          ListHeaderComponent={isSearching ? null : header}
          ListFooterComponent={isSearching ? renderOtherResults?.(searchText) : footer}
          ListEmptyComponent={
            noResultsMessage ? (
              <NoResults message={noResultsMessage}>{noResultsButton}</NoResults>
            ) : null
          }
          {...listProps}
        />
      </Deferred>
    </>
  );
}
