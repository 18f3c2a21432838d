import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme/tokens';

/** Groups rows inside a sheet. */
export function RowCard({ children }: { children: ReactNode }) {
  return <View style={styles.card}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.cardBackground },
});
