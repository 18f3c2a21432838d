import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';

/** The number of rows that every supported screen shows without scrolling. */
const VISIBLE_ROW_COUNT = 2;

/**
 * Returns the props that open a TileGrid with row `rowIndex` in view. Rows have no fixed height,
 * which `initialScrollIndex` needs, so the grid mounts the rows up to that one and measures them.
 */
export function useInitialRow<Item>(rowIndex: number, paddingBottom: number) {
  const ref = useRef<FlatList<Item>>(null);
  const hasScrolled = useRef(false);
  const [rowCount] = useState(rowIndex + 1);

  function scrollToRow(_contentWidth: number, contentHeight: number) {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    const rowHeight = (contentHeight - paddingBottom) / rowCount;
    const offset = (rowCount - VISIBLE_ROW_COUNT) * rowHeight;
    ref.current?.scrollToOffset({ offset, animated: false });
  }

  return rowCount > VISIBLE_ROW_COUNT
    ? { ref, initialNumToRender: rowCount, onContentSizeChange: scrollToRow }
    : {};
}
