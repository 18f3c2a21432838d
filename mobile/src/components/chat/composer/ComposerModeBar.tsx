import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { selectChat } from '../../../state/chats/chatSelectors';
import { composerModeChanged, type ComposerMode } from '../../../state/composer/composerModesSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectEventsById } from '../../../state/timeline/timelineSelectors';
import { colors, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { AppText } from '../../common/typography/AppText';
import { getQuoteText } from '../eventText';

interface ComposerModeBarProps {
  conversationId: string;
  mode: ComposerMode;
}

/** Shows the event that the composer answers or edits. */
export function ComposerModeBar({ conversationId, mode }: ComposerModeBarProps) {
  const dispatch = useAppDispatch();
  const chat = useAppSelector(state => selectChat(state, conversationId));
  const event = useAppSelector(state => selectEventsById(state, conversationId).get(mode.clientId));
  if (!chat) return null;

  const isEdit = mode.type === 'edit';
  const Icon = isEdit ? Pencil : Reply;
  const senderName = event?.senderId === chat.userId ? 'yourself' : chat.partner.displayName;
  const replyTitle = event ? `Replying to ${senderName}` : 'Replying';

  return (
    <View style={styles.bar}>
      <Icon size={20} color={colors.accentText} />
      <View style={styles.text}>
        <AppText variant="captionStrong" color="accentText" align="left" numberOfLines={1}>
          {isEdit ? 'Editing your message' : replyTitle}
        </AppText>
        <AppText variant="secondary" color="textSecondary" align="left" numberOfLines={1}>
          {getQuoteText(event ?? 'unloaded', chat)}
        </AppText>
      </View>
      <IconButton
        icon={X}
        accessibilityLabel={isEdit ? 'Cancel edit' : 'Cancel reply'}
        onPress={() => dispatch(composerModeChanged({ conversationId, mode: null }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginTop: spacing.xs,
    paddingTop: spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.raisedBackground,
  },
  text: { flex: 1 },
});
