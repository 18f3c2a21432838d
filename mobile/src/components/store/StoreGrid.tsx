import type { Avatar, CatalogItem } from '@poppet/core';
import { useScrollToTop } from '@react-navigation/native';
import { memo, useRef, type ReactElement } from 'react';
import { useWindowDimensions, type FlatList } from 'react-native';
import { useListBottomPadding } from '../../hooks/useListBottomPadding';
import { NoResults } from '../common/states/NoResults';
import { TileGrid, useTileArtSize } from '../common/tiles/TileGrid';
import { getSceneHeight } from '../scene/sceneLayout';
import { StoreTile } from './StoreTile';

const COLUMN_COUNTS = { small: 3, large: 2, landscape: 2 };
// Approximate heights, from which the grid estimates how many rows are on screen.
const CONTROLS_HEIGHT = 270;
const HEADER_HEIGHT = 120;
const ROW_HEIGHT_WITHOUT_ART = 64;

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
  const rowsHeight = useWindowDimensions().height - CONTROLS_HEIGHT - (header ? HEADER_HEIGHT : 0);
  useScrollToTop(list);

  return (
    <TileGrid
      ref={list}
      items={items}
      initialNumToRender={Math.ceil(rowsHeight / (artHeight + ROW_HEIGHT_WITHOUT_ART))}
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
