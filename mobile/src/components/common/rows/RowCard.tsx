import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';

/** A rounded card of rows. */
export function RowCard({ children }: { children: ReactNode }) {
  return <View style={styles.card}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.cardBackground,
  },
});
