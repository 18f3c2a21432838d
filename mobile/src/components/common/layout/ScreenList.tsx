import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useListBottomPadding } from '../../../hooks/useListBottomPadding';

/** The main list of a screen. It clears the tab bar, and a tap on its tab scrolls it to the top. */
export function ScreenList<Item>(props: FlatListProps<Item>) {
  const list = useRef<FlatList<Item>>(null);
  const paddingBottom = useListBottomPadding();
  useScrollToTop(list);

  return (
    <FlatList
      ref={list}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom }}
      {...props}
    />
  );
}
