import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ERROR_TEXT } from '../../text/errorText';
import { colors, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

export function PrivateModeHint() {
  const navigation = useAppNavigation();

  return (
    <Touchable
      accessibilityLabel={ERROR_TEXT.private_mode_enabled}
      onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      style={styles.row}
    >
      <Lock size={14} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" align="left" style={styles.text}>
        To meet new people, turn off{' '}
        <AppText variant="captionStrong" color="accentText">
          Private Chats Only
        </AppText>{' '}
        in Settings.
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1 },
});
