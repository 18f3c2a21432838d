import type { Avatar, CatalogItem } from '@poppet/core';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton';
import { sizes, spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { SearchField } from '../common/forms/SearchField';
import { NoResults } from '../common/states/NoResults';
import { OwnershipBoundary } from '../common/states/OwnershipBoundary';
import { StoreGrid } from './StoreGrid';
import { searchItems } from './storeItems';

interface StoreSearchProps {
  avatar: Avatar;
  onSelectItem: (item: CatalogItem) => void;
  onCancel: () => void;
}

export function StoreSearch({ avatar, onSelectItem, onCancel }: StoreSearchProps) {
  const [fieldText, setFieldText] = useState('');
  const searchText = useDeferredValue(fieldText.trim());
  const items = useMemo(() => (searchText === '' ? null : searchItems(searchText)), [searchText]);
  useBackButton(useIsFocused(), onCancel);

  return (
    <>
      <View style={styles.header}>
        <SearchField
          accessibilityLabel="Search the Store"
          autoFocus
          value={fieldText}
          onChangeText={setFieldText}
          style={styles.field}
        />
        <Button label="Cancel" variant="text" size="compact" onPress={onCancel} />
      </View>
      <OwnershipBoundary>
        {items ? (
          <StoreGrid key={searchText} items={items} avatar={avatar} onSelect={onSelectItem} />
        ) : (
          <NoResults message="Find any action, gift, mood, place or look." />
        )}
      </OwnershipBoundary>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    marginBottom: spacing.xs,
  },
  field: { flex: 1, marginRight: 0, marginBottom: 0 },
});
