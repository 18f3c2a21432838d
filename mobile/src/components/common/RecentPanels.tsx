import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Bounds the memory that the images of hidden panels take. */
const MAX_MOUNTED_PANEL_COUNT = 4;

/** Keeps the `children` of its last visible render while it is hidden. */
const PanelContent = memo(
  function PanelContent({ children }: { isVisible: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, { isVisible }) => !isVisible,
);

/**
 * Shows `children` as the panel `selectedId`. The previous panels stay mounted, so they return at
 * once and at their scroll position.
 */
export function RecentPanels({
  selectedId,
  children,
}: {
  selectedId: string;
  children: ReactNode;
}) {
  const [recentIds, setRecentIds] = useState([selectedId]);
  if (recentIds[0] !== selectedId) {
    setRecentIds([...new Set([selectedId, ...recentIds])].slice(0, MAX_MOUNTED_PANEL_COUNT));
  }
  // A view that moves among its siblings loses its scroll position.
  const sortedIds = [...recentIds].sort();

  return (
    <View style={styles.container}>
      {sortedIds.map(id => {
        const isVisible = id === selectedId;
        return (
          <View
            key={id}
            collapsable={false}
            aria-hidden={!isVisible}
            style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
          >
            <PanelContent isVisible={isVisible}>{children}</PanelContent>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  hidden: { transform: [{ translateX: '-100%' }] },
});
