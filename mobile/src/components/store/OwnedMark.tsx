import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';

export function OwnedMark() {
  return (
    <View style={styles.row}>
      <Check size={15} strokeWidth={3} color={colors.successColor} />
      <AppText variant="label" color="successColor">
        Owned
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
