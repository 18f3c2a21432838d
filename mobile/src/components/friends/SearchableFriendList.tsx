import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type FlatListProps } from 'react-native';
import { spacing } from '../../theme/tokens';
import { SearchField } from '../common/forms/SearchField';
import { ScreenList } from '../common/layout/ScreenList';
import { NoResults } from '../common/states/NoResults';

interface SearchableFriendListProps<Item> extends Pick<
  FlatListProps<Item>,
  'renderItem' | 'keyExtractor'
> {
  findItems: (searchText: string) => Item[];
  /** Hidden during a search, like `footer`. */
  header?: ReactElement;
  footer?: ReactElement;
  noResultsButton?: ReactNode;
}

export function SearchableFriendList<Item>({
  findItems,
  header,
  footer,
  noResultsButton,
  ...listProps
}: SearchableFriendListProps<Item>) {
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';

  return (
    <>
      <SearchField
        accessibilityLabel="Search friends"
        value={searchText}
        onChangeText={setSearchText}
      />
      <ScreenList
        data={findItems(searchText)}
        ListHeaderComponent={isSearching ? null : header}
        ListHeaderComponentStyle={styles.header}
        ListFooterComponent={isSearching ? null : footer}
        ListEmptyComponent={
          <NoResults message="No friends with that name.">{noResultsButton}</NoResults>
        }
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs },
});
