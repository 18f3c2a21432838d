import { useRef, useState } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/** The number of rows that every supported screen shows without scrolling. */
const VISIBLE_ROW_COUNT = 2;
/** The number of rows above the viewport whose art is drawn. */
const PRELOADED_ROW_COUNT = 2;

/**
 * Opens a TileGrid with row `rowIndex` in view. Rows have no fixed height, which
 * `initialScrollIndex` needs, so the grid mounts the rows up to that one and measures them. The
 * rows before `firstDrawnRowIndex` are far above the viewport, and need no art yet.
 */
export function useInitialRow<Item>(rowIndex: number, paddingBottom: number) {
  const ref = useRef<FlatList<Item>>(null);
  const rowHeight = useRef<number>(null);
  const [rowCount] = useState(rowIndex + 1);
  const topRowIndex = rowCount - VISIBLE_ROW_COUNT;
  const [firstDrawnRowIndex, setFirstDrawnRowIndex] = useState(topRowIndex - PRELOADED_ROW_COUNT);

  function scrollToRow(_contentWidth: number, contentHeight: number) {
    if (rowHeight.current !== null) return;
    rowHeight.current = (contentHeight - paddingBottom) / rowCount;
    ref.current?.scrollToOffset({ offset: topRowIndex * rowHeight.current, animated: false });
  }

  function drawRowsAbove({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    if (rowHeight.current === null || firstDrawnRowIndex <= 0) return;
    const scrolledRowCount = Math.round(nativeEvent.contentOffset.y / rowHeight.current);
    setFirstDrawnRowIndex(Math.min(firstDrawnRowIndex, scrolledRowCount - PRELOADED_ROW_COUNT));
  }

  const gridProps = topRowIndex > 0 && {
    ref,
    initialNumToRender: rowCount,
    onContentSizeChange: scrollToRow,
    onScroll: drawRowsAbove,
  };
  return { gridProps, firstDrawnRowIndex };
}
