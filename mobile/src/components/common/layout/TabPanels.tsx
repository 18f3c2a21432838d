import { memo, startTransition, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Keeps the `children` of its last visible render while it is hidden. */
const PanelContent = memo(
  function PanelContent({ children }: { isVisible: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, { isVisible }) => !isVisible,
);

/**
 * Shows `children` as the panel `selectedId`. Visited panels stay mounted, so they return at
 * once and at their scroll position. A new panel mounts in a later render, after its tab has
 * responded; the previous panel is hidden meanwhile, so that it takes no tap under the wrong tab.
 */
export function TabPanels({ selectedId, children }: { selectedId: string; children: ReactNode }) {
  const [visitedIds, setVisitedIds] = useState<string[]>([]);
  // Follows `selectedId` one commit later.
  const [committedId, setCommittedId] = useState<string>();
  if (committedId === selectedId && !visitedIds.includes(selectedId)) {
    setVisitedIds([...visitedIds, selectedId]);
  }

  const isFirstPanel = visitedIds.length === 0;
  useEffect(() => {
    // The first panel yields to the screen that is opening. The user is waiting for any other one,
    // which an interruptible render would delay.
    if (isFirstPanel) startTransition(() => setCommittedId(selectedId));
    else setCommittedId(selectedId);
  }, [isFirstPanel, selectedId]);

  return (
    <View style={styles.container}>
      {visitedIds.map(id => {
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
