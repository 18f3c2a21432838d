import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DelayedMount } from '../../deferred/DelayedMount';
import { useNextCommitValue } from '../../deferred/useNextCommitValue';

interface TabPanelsProps {
  selectedId: string;
  /** Shown above the panel, and replaced together with it. */
  toolbar?: ReactNode;
  children: ReactNode;
}

/** Keeps its previous `children` while `isFrozen`. */
const Freeze = memo(
  function Freeze({ children }: { isFrozen: boolean; children: ReactNode }) {
    return children;
  },
  (_previousProps, { isFrozen }) => isFrozen,
);

/** Visited panels stay mounted, so they return at once and at their scroll position. */
function VisitedPanels({ selectedId, children }: TabPanelsProps) {
  const [visitedIds, setVisitedIds] = useState([selectedId]);
  if (!visitedIds.includes(selectedId)) setVisitedIds([...visitedIds, selectedId]);

  return (
    <View style={styles.panels}>
      {visitedIds.map((id, index) => {
        const isHidden = id !== selectedId;
        return (
          <View
            key={id}
            collapsable={false}
            aria-hidden={isHidden}
            style={[StyleSheet.absoluteFill, isHidden && styles.hidden]}
          >
            <Freeze isFrozen={isHidden}>
              {/* The first panel waits for the screen that is opening. */}
              {index === 0 ? <DelayedMount>{children}</DelayedMount> : children}
            </Freeze>
          </View>
        );
      })}
    </View>
  );
}

/**
 * Shows `children` as the panel `selectedId`, one commit after its tab has responded. Until then
 * the previous panel is under the wrong tab, so neither a tap nor a screen reader reaches it.
 */
export function TabPanels({ selectedId, toolbar, children }: TabPanelsProps) {
  const isSwitching = useNextCommitValue(selectedId) !== selectedId;

  return (
    <View collapsable={false} aria-hidden={isSwitching} style={styles.container}>
      <Freeze isFrozen={isSwitching}>
        {toolbar}
        <VisitedPanels selectedId={selectedId}>{children}</VisitedPanels>
      </Freeze>
      {isSwitching && (
        <View testID="tapBlocker" collapsable={false} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  panels: { flex: 1, overflow: 'hidden' },
  hidden: { transform: [{ translateX: '-100%' }] },
});
