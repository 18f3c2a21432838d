import type { Expression } from '@poppet/animation/engine/rig/pose';
import type { NotificationDocument, NotificationType } from '@poppet/core';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import { AvatarHead } from '../avatar/AvatarHead';
import { IconBadge } from '../common/indicators/IconBadge';

const APPEARANCES: Record<NotificationType, { icon: LucideIcon; expression: Expression }> = {
  friend_request: { icon: UserPlus, expression: 'happy' },
  invite_accepted: { icon: Check, expression: 'happy' },
  friend_accepted: { icon: Check, expression: 'content' },
  gift: { icon: Gift, expression: 'winking' },
  match: { icon: Sparkles, expression: 'starstruck' },
  invite_joined: { icon: PartyPopper, expression: 'laughing' },
};

export function NotificationHead({ notification }: { notification: NotificationDocument }) {
  const { icon, expression } = APPEARANCES[notification.type];

  return (
    <View>
      <AvatarHead avatar={notification.actorProfile.avatar} expression={expression} size={52} />
      <IconBadge icon={icon} style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { right: -5, bottom: -3 },
});
