import { memo, type ReactElement } from 'react';
import { View, type CellRendererProps } from 'react-native';
import { shallowEqual } from 'react-redux';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';

type TimelineCellProps = CellRendererProps<TimelineEvent>;

/** FlatList passes the result of `renderItem` and a separator as `children`. */
function getRowProps({ children }: TimelineCellProps): unknown {
  return (children as ReactElement[])[0]?.props;
}

/**
 * The view that FlatList puts around each row. A new event changes the `index` of every cell, so the
 * default cell would render once for each mounted row.
 */
export const TimelineCell = memo(
  function TimelineCell({ style, onLayout, onFocusCapture, children }: TimelineCellProps) {
    return <View {...{ style, onLayout, onFocusCapture }}>{children}</View>;
  },
  (previous, next) => shallowEqual(getRowProps(previous), getRowProps(next)),
);
