import { memo, useDeferredValue, useEffect, useState, type ReactNode } from 'react';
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
  // The first panel mounts in an interruptible render, which yields to the screen that is opening.
  const hasOpened = useDeferredValue(true, false);
  // Any other panel mounts in the next commit, because the user is waiting for it.
  const [committedId, setCommittedId] = useState(selectedId);
  useEffect(() => setCommittedId(selectedId), [selectedId]);
  if (hasOpened && committedId === selectedId && !visitedIds.includes(selectedId)) {
    setVisitedIds([...visitedIds, selectedId]);
  }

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
