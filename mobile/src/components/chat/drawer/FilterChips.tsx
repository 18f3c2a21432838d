import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/typography/AppText';

const MAX_CHIP_WIDTH = 140;

interface FilterChipsProps<Id extends string> {
  options: readonly { id: Id; label: string }[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

/** A single choice that is visually subordinate to the drawer's tabs. */
export function FilterChips<Id extends string>({
  options,
  selectedId,
  onSelect,
}: FilterChipsProps<Id>) {
  return (
    <ScrollView role="radiogroup" horizontal showsHorizontalScrollIndicator={false}>
      {options.map(({ id, label }) => (
        <Touchable
          key={id}
          role="radio"
          accessibilityLabel={label}
          aria-checked={id === selectedId}
          onPress={() => onSelect(id)}
          style={styles.touchTarget}
        >
          <View style={[styles.pill, id === selectedId && styles.selectedPill]}>
            <AppText
              variant="tileLabel"
              color={id === selectedId ? 'accentText' : 'textSecondary'}
              numberOfLines={1}
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  pill: {
    maxWidth: MAX_CHIP_WIDTH,
    paddingHorizontal: spacing.md + 1,
    paddingVertical: 6,
    borderRadius: radii.full,
  },
  selectedPill: { backgroundColor: colors.accentBackground },
});
