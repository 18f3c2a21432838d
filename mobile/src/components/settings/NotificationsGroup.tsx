import type { NotificationSettings } from '@poppet/core';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import Eye from 'lucide-react-native/icons/eye';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { usePermission } from '../../hooks/usePermission';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectUser } from '../../state/user/userSlice';
import { setNotificationSetting } from '../../state/user/userThunks';
import { colors, spacing } from '../../theme/tokens';
import { MenuGroup } from '../common/rows/MenuGroup';
import { Row } from '../common/rows/Row';
import { ToggleRow } from '../common/rows/ToggleRow';

const TOGGLES: { name: keyof NotificationSettings; icon: LucideIcon; title: string }[] = [
  { name: 'messages', icon: MessageCircle, title: 'Messages and gifts' },
  { name: 'friendRequests', icon: UserPlus, title: 'Friend requests' },
  { name: 'matches', icon: Sparkles, title: 'Matches' },
  { name: 'previews', icon: Eye, title: 'Show message text' },
];

export function NotificationsGroup() {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const settings = useAppSelector(state => selectUser(state).notificationSettings);
  const permission = usePermission('notificationPresenter');
  const isDenied = permission.status === 'denied';

  return (
    <MenuGroup title="Notifications">
      {(isDenied || permission.status === 'requestable') && (
        <View style={styles.hint}>
          <Row
            isLink
            icon={BellOff}
            title="Off on this phone"
            subtitle={
              isDenied ? "Allow them in your phone's Settings" : 'Tap to turn notifications on'
            }
            subtitleLineCount={2}
            onPress={isDenied ? permission.openSettings : permission.request}
          />
        </View>
      )}
      {TOGGLES.map(({ name, ...rowProps }) => (
        <ToggleRow
          key={name}
          {...rowProps}
          isOn={settings[name] ?? true}
          onChange={isEnabled => dispatch(setNotificationSetting(name, isEnabled)).catch(showError)}
        />
      ))}
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  hint: {
    marginTop: -spacing.xs,
    paddingVertical: spacing.xs,
    backgroundColor: colors.accentBackground,
  },
});
