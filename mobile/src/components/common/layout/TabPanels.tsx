import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DeferredMount, NextCommitMount } from '../../deferred/Deferred';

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
  const [visitedIds, setVisitedIds] = useState([selectedId]);
  if (!visitedIds.includes(selectedId)) setVisitedIds([...visitedIds, selectedId]);

  return (
    <View style={styles.container}>
      {visitedIds.map((id, index) => {
        const isVisible = id === selectedId;
        // The first panel yields to the screen that is opening. The user is waiting for any other.
        const Mount = index === 0 ? DeferredMount : NextCommitMount;
        return (
          <View
            key={id}
            collapsable={false}
            aria-hidden={!isVisible}
            style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
          >
            <PanelContent isVisible={isVisible}>
              <Mount>{children}</Mount>
            </PanelContent>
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
