import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme/tokens';
import { AppText } from '../typography/AppText';

export function QuantityMark({ quantity }: { quantity: number }) {
  return (
    <View style={styles.mark}>
      <AppText variant="captionStrong">×{quantity}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radii.full,
    backgroundColor: colors.raisedBackground,
  },
});
