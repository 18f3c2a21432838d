import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet, View } from 'react-native';
import type { Chat } from '../../../state/chats/chat';
import { selectRelationship } from '../../../state/friends/friendSelectors';
import { useAppSelector } from '../../../state/hooks';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/typography/AppText';
import { useRelationshipTask } from '../../friends/useRelationshipTask';

const CONTENT_BY_RELATIONSHIP = {
  none: { hint: 'Share with care', button: { label: 'Add as friend', icon: UserPlus } },
  cooldown: { hint: 'You asked recently. They can still add you.', button: null },
  sent_request: { hint: 'Awaiting an answer', button: { label: 'Request sent', icon: Check } },
  incoming_request: {
    hint: 'Sent you a request',
    button: { label: 'Accept request', icon: UserPlus },
  },
};

export function MatchBanner({ chat }: { chat: Chat }) {
  const { partnerId } = chat;
  const partnerName = chat.partner.displayName;
  const relationship = useAppSelector(state => selectRelationship(state, partnerId));
  const endpointName =
    relationship === 'incoming_request' ? 'acceptFriendRequest' : 'sendFriendRequest';
  const task = useRelationshipTask(endpointName, { userId: partnerId, displayName: partnerName });
  if (relationship === 'friend' || relationship === 'blocked') return null;

  const { hint, button } = CONTENT_BY_RELATIONSHIP[relationship];
  return (
    <View style={styles.banner}>
      <View style={styles.text}>
        <AppText variant="label">New match</AppText>
        <AppText variant="caption" color="accentText">
          {hint}
        </AppText>
      </View>
      {button && (
        <Button
          {...button}
          size="compact"
          isBusy={task.isRunning}
          isDisabled={relationship === 'sent_request'}
          onPress={task.run}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.md,
    marginBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 10,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.accentBackground,
  },
  text: { flex: 1 },
});
