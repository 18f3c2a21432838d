import LogOut from 'lucide-react-native/icons/log-out';
import { createContext } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { SessionEndReason } from '../../state/account/sessionEnd';
import { colors, sizes } from '../../theme/tokens';
import { NoticeCard } from '../common/states/NoticeCard';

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
    <NoticeCard
      role="alert"
      icon={<LogOut size={sizes.icon} color={colors.coinColor} />}
      {...notice}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { alignSelf: 'stretch', backgroundColor: colors.accentBackground },
});
