import type { ClosedReason } from '@poppet/core';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../../../theme/tokens';
import { NoticeCard } from '../../common/states/NoticeCard';

const REASON_TEXT: Record<ClosedReason, string> = {
  friend_removed: "You're no longer friends. It reopens if you add each other again.",
  private_mode: 'One of you turned on Private Chats Only. It reopens if you become friends.',
  match_left: 'One of you left this match.',
  account_deleted: 'This person deleted their account.',
};

export function ReadOnlyNotice({ closedReason }: { closedReason: ClosedReason | null }) {
  const marginBottom = useSafeAreaInsets().bottom + spacing.sm;

  return (
    <NoticeCard
      role="status"
      icon={<Lock size={20} color={colors.textSecondary} />}
      title="This chat is read-only"
      text={closedReason && REASON_TEXT[closedReason]}
      style={[styles.notice, { marginBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.sm, marginHorizontal: spacing.md },
});
