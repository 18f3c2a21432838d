import type { NotificationDocument, NotificationType } from '@poppet/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { AvatarHead } from '../../avatar/AvatarHead';
import type { Expression } from '../../avatar/pose';
import { colors, radii } from '../../theme/tokens';

const APPEARANCES: Record<NotificationType, { icon: LucideIcon; expression: Expression }> = {
  friend_request: { icon: UserPlus, expression: 'happy' },
  friend_accepted: { icon: Check, expression: 'content' },
  gift: { icon: Gift, expression: 'winking' },
  match: { icon: Sparkles, expression: 'starstruck' },
  invite_joined: { icon: PartyPopper, expression: 'laughing' },
};

export function NotificationHead({ notification }: { notification: NotificationDocument }) {
  const { icon: Icon, expression } = APPEARANCES[notification.type];

  return (
    <View>
      <AvatarHead avatar={notification.actorProfile.avatar} expression={expression} size={52} />
      <View style={styles.badge}>
        <Icon size={12} strokeWidth={2.6} color={colors.textPrimary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -5,
    bottom: -3,
    width: 25,
    height: 25,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.screenBackground,
    backgroundColor: colors.accentFill,
  },
});
