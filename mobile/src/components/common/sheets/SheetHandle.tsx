import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme/tokens';

export function SheetHandle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 5,
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raisedBackground,
  },
});
