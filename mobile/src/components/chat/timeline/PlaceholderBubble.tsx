import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';

/** Replaces an event whose content cannot be shown. */
export function PlaceholderBubble({ text }: { text: string }) {
  return (
    <View style={styles.bubble}>
      <AppText variant="secondary" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '76%',
    paddingHorizontal: 13,
    paddingVertical: 8,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.raisedBackground,
  },
});
