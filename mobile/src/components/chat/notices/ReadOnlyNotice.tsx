import type { ClosedReason } from '@poppet/core';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../../../theme/tokens';
import { AppText } from '../../common/typography/AppText';

const REASON_TEXT: Record<ClosedReason, string> = {
  friend_removed: "You're no longer friends. It reopens if you add each other again.",
  private_mode: 'One of you turned on Private Chats Only. It reopens if you become friends.',
  match_left: 'One of you left this match.',
  account_deleted: 'This person deleted their account.',
};

export function ReadOnlyNotice({ closedReason }: { closedReason: ClosedReason | null }) {
  const marginBottom = useSafeAreaInsets().bottom + spacing.sm;

  return (
    <View accessible role="status" style={[styles.notice, { marginBottom }]}>
      <Lock size={20} color={colors.textSecondary} />
      <View style={styles.text}>
        <AppText variant="label">This chat is read-only</AppText>
        {closedReason !== null && (
          <AppText variant="caption" color="textSecondary">
            {REASON_TEXT[closedReason]}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.sm,
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
    backgroundColor: colors.cardBackground,
  },
  text: { flex: 1, gap: 2 },
});
