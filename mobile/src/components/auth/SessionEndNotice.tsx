import LogOut from 'lucide-react-native/icons/log-out';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SessionEndReason } from '../../state/account/sessionEnd';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/typography/AppText';

const NOTICES: Record<SessionEndReason, { title: string; text: string }> = {
  active: {
    title: 'You were signed out',
    text: 'Your password or e-mail changed. Sign in with the new one.',
  },
  deleted: { title: 'This account was deleted', text: 'Its chats are gone from this phone too.' },
  disabled: { title: 'You were signed out', text: 'This account has been turned off.' },
  unknown: { title: 'You were signed out', text: 'Your session ended. Sign in to carry on.' },
};

export const SessionEndContext = createContext<SessionEndReason | undefined>(undefined);

/** Says why the last session ended, unless the user signed out. */
export function SessionEndNotice() {
  const reason = use(SessionEndContext);
  const insets = useSafeAreaInsets();
  const notice = reason && NOTICES[reason];
  useAnnouncement(notice && `${notice.title}. ${notice.text}`);
  if (!notice) return null;

  return (
    <View role="alert" style={[styles.notice, { top: insets.top + spacing.sm }]}>
      <LogOut size={sizes.icon} color={colors.coinColor} />
      <View style={styles.text}>
        <AppText variant="label">{notice.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {notice.text}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.raisedBackground,
    boxShadow: `0 6px 20px ${colors.backdrop}`,
  },
  text: { flex: 1, gap: 2 },
});
