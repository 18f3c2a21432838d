import type { Avatar, CatalogItem } from '@poppet/core';
import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import type { FlatList } from 'react-native';
import { useListBottomPadding } from '../../hooks/useListBottomPadding';
import { NoResults } from '../common/states/NoResults';
import { TileGrid, useTileArtSize } from '../common/tiles/TileGrid';
import { getSceneHeight } from '../scene/sceneLayout';
import { StoreTile } from './StoreTile';

const COLUMN_COUNTS = { small: 3, large: 2, landscape: 2 };

export type TileLayout = keyof typeof COLUMN_COUNTS;

interface StoreGridProps {
  items: CatalogItem[];
  avatar: Avatar;
  tileLayout?: TileLayout;
  header?: ReactElement;
  onSelect: (item: CatalogItem) => void;
}

export const StoreGrid = memo(function StoreGrid({
  items,
  avatar,
  tileLayout = 'small',
  header,
  onSelect,
}: StoreGridProps) {
  const list = useRef<FlatList<CatalogItem>>(null);
  const columnCount = COLUMN_COUNTS[tileLayout];
  const { width, height } = useTileArtSize(columnCount);
  const artHeight = tileLayout === 'landscape' ? getSceneHeight(width) : height;
  const paddingBottom = useListBottomPadding();
  useScrollToTop(list);

  return (
    <TileGrid
      ref={list}
      items={items}
      columnCount={columnCount}
      paddingBottom={paddingBottom}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoResults message="Nothing in the Store matches that. Try another word." />
      }
      renderTile={item => (
        <StoreTile
          item={item}
          avatar={avatar}
          artWidth={width}
          artHeight={artHeight}
          onSelect={onSelect}
        />
      )}
    />
  );
});
