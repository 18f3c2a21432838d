import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';
import { ColorSwatch } from './ColorSwatch';
import type { Swatch } from './swatches';

interface SwatchGridProps<Id> {
  label: string;
  /** Each run of `columnCount` swatches is one family of colors. */
  swatches: Swatch<Id>[];
  columnCount: number;
  selectedId: Id;
  onSelect: (id: Id) => void;
  /** A control beside the name of the selected color. */
  children?: ReactNode;
}

export function SwatchGrid<Id>({
  label,
  swatches,
  columnCount,
  selectedId,
  onSelect,
  children,
}: SwatchGridProps<Id>) {
  const scrollView = useRef<ScrollView>(null);
  const paddingBottom = useBottomPadding();
  const selectedIndex = swatches.findIndex(({ id }) => id === selectedId);
  const rows = Array.from({ length: Math.ceil(swatches.length / columnCount) }, (_row, index) =>
    swatches.slice(index * columnCount, (index + 1) * columnCount),
  );

  function revealSelectedRow({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const bottomY = (Math.floor(selectedIndex / columnCount) + 2) * sizes.touchTarget;
    scrollView.current?.scrollTo({ y: Math.max(0, bottomY - layout.height), animated: false });
  }

  return (
    <>
      <View style={styles.header}>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {swatches[selectedIndex]?.name}
        </AppText>
        {children}
      </View>
      <ScrollView
        ref={scrollView}
        role="radiogroup"
        aria-label={label}
        onLayout={revealSelectedRow}
        contentContainerStyle={{ paddingBottom }}
      >
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {row.map(({ id, name, color }) => (
              <ColorSwatch
                key={name}
                name={name}
                color={color}
                isSelected={id === selectedId}
                onPress={() => onSelect(id)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: spacing.xl,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
  name: { flex: 1 },
  // Seven touch targets fill a 320-point window.
  row: { flexDirection: 'row', alignSelf: 'center', width: '92%', minWidth: 7 * sizes.touchTarget },
});
