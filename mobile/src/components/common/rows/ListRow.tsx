import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../../theme/tokens';
import { Touchable } from '../controls/Touchable';

type ListRowProps = Omit<ComponentProps<typeof Touchable>, 'style' | 'pressedStyle'>;

/** A tappable row of a ScreenList, for content that does not fit the title and subtitle of a Row. */
export function ListRow(props: ListRowProps) {
  return <Touchable {...props} style={styles.row} pressedStyle={styles.pressed} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.cardBackground },
});
