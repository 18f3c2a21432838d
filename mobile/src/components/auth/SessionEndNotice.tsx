import LogOut from 'lucide-react-native/icons/log-out';
import { createContext } from 'react';
import { StyleSheet, View } from 'react-native';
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

/** Why the last session ended. Undefined if the user signed out. */
export const SessionEndContext = createContext<SessionEndReason | undefined>(undefined);

export function SessionEndNotice({ reason }: { reason: SessionEndReason }) {
  const notice = NOTICES[reason];
  useAnnouncement(`${notice.title}. ${notice.text}`);

  return (
    <View role="alert" style={styles.notice}>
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
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.tile,
    backgroundColor: colors.accentBackground,
  },
  text: { flex: 1, gap: 2 },
});
