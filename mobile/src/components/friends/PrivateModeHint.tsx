import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../routing/useAppNavigation';
import { colors, sizes, spacing } from '../../theme/tokens';
import { Touchable } from '../common/controls/Touchable';
import { AppText } from '../common/typography/AppText';

const HINT_PREFIX = 'Private Chats Only is on. Change it in';

export function PrivateModeHint() {
  const navigation = useAppNavigation();

  return (
    <Touchable
      accessibilityLabel={`${HINT_PREFIX} Settings`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Settings' })}
      style={styles.row}
    >
      <Lock size={14} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" align="left" style={styles.text}>
        {HINT_PREFIX}{' '}
        <AppText variant="captionStrong" color="accentText">
          Settings
        </AppText>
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
