import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { spacing } from '../../../theme/tokens';
import { Chip } from './Chip';

interface ChipTabsProps<Id extends string> {
  tabs: readonly { id: Id; label: string }[];
  selectedId: Id;
  /** Reduces the spacing, so that a short row fits a narrow window. */
  isDense?: boolean;
  onSelect: (id: Id) => void;
}

interface TabChipProps {
  id: string;
  label: string;
  isSelected: boolean;
  onSelect(id: string): void;
  onLayout(id: string, layout: LayoutRectangle): void;
}

/** A selection renders only the two chips whose state changes. */
const TabChip = memo(function TabChip({ id, onSelect, onLayout, ...chipProps }: TabChipProps) {
  return (
    <Chip
      {...chipProps}
      onPress={() => onSelect(id)}
      onLayout={event => onLayout(id, event.nativeEvent.layout)}
    />
  );
});

/** A horizontal row of chips that keeps the selected chip centered. */
export function ChipTabs<Id extends string>({
  tabs,
  selectedId,
  isDense = false,
  onSelect,
}: ChipTabsProps<Id>) {
  const scrollView = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const centerXById = useRef(new Map<Id, number>());

  const centerSelectedChip = useLatestCallback(() => {
    const centerX = centerXById.current.get(selectedId);
    if (centerX === undefined) return;
    scrollView.current?.scrollTo({ x: Math.max(0, centerX - windowWidth / 2) });
  });

  const selectTab = useLatestCallback(onSelect);
  const saveCenterX = useLatestCallback((id: Id, { x, width }: LayoutRectangle) => {
    centerXById.current.set(id, x + width / 2);
    if (id === selectedId) centerSelectedChip();
  });

  useEffect(() => centerSelectedChip(), [centerSelectedChip, selectedId, windowWidth]);

  return (
    <ScrollView
      ref={scrollView}
      role="tablist"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={isDense ? styles.denseContent : styles.content}
    >
      {tabs.map(({ id, label }) => (
        <TabChip
          key={id}
          id={id}
          label={label}
          isSelected={id === selectedId}
          onSelect={selectTab}
          onLayout={saveCenterX}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  denseContent: { gap: spacing.xs, paddingHorizontal: spacing.md },
});
