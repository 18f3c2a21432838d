import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type FlatListProps } from 'react-native';
import { spacing } from '../../../theme/tokens';
import { TILE_INSET } from './Tile';

const DEFAULT_COLUMN_COUNT = 3;
/** A grid that mounts after its screen has responded mounts its visible rows together. */
export const DEFERRED_INITIAL_ROW_COUNT = 3;
const TILE_GAP = 10;
const ART_ASPECT_RATIO = 1.08;

function useTileWidth(columnCount: number): number {
  const rowWidth = useWindowDimensions().width - 2 * spacing.lg;
  return (rowWidth - (columnCount - 1) * TILE_GAP) / columnCount;
}

/** Returns the size of the art inside a Tile of a TileGrid. */
export function useTileArtSize(columnCount = DEFAULT_COLUMN_COUNT) {
  const width = Math.floor(useTileWidth(columnCount) - 2 * TILE_INSET);
  return { width, height: Math.round(width / ART_ASPECT_RATIO) };
}

interface TileGridProps<Item> extends Pick<
  FlatListProps<Item>,
  | 'initialNumToRender'
  | 'onContentSizeChange'
  | 'onScroll'
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'renderScrollComponent'
> {
  ref?: Ref<FlatList<Item>>;
  items: readonly Item[];
  renderTile: (item: Item, index: number) => ReactElement;
  columnCount?: number;
  paddingBottom?: number;
  /** Mounts no rows ahead of the viewport, for a grid that the user cannot scroll yet. */
  isOffScreen?: boolean;
}

/** A full-width grid. After its initial rows it mounts one row at a time, because art is slow to draw. */
export function TileGrid<Item extends { id: string }>({
  items,
  renderTile,
  columnCount = DEFAULT_COLUMN_COUNT,
  paddingBottom,
  isOffScreen = false,
  ...listProps
}: TileGridProps<Item>) {
  const width = useTileWidth(columnCount);

  return (
    <FlatList
      // A mounted FlatList cannot change `numColumns`.
      key={columnCount}
      role="list"
      data={items}
      renderItem={({ item, index }) => <View style={{ width }}>{renderTile(item, index)}</View>}
      numColumns={columnCount}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      updateCellsBatchingPeriod={0}
      windowSize={isOffScreen ? 1 : 3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      columnWrapperStyle={styles.row}
      contentContainerStyle={{ paddingBottom }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { gap: TILE_GAP, paddingBottom: TILE_GAP, paddingHorizontal: spacing.lg },
});
