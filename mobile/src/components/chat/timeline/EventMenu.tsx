import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTask } from '../../../hooks/useTask';
import { useToast } from '../../../hooks/useToast';
import type { Chat } from '../../../state/chats/chat';
import { unsendEvent } from '../../../state/composer/changeThunks';
import { useAppDispatch } from '../../../state/hooks';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Row } from '../../common/rows/Row';
import { AppText } from '../../common/typography/AppText';
import { getDisplayedText } from '../eventText';
import { TimeLabel } from './TimeLabel';

interface EventMenuProps {
  event: TimelineEvent;
  chat: Chat;
  onClose: () => void;
}

export function EventMenu({ event, chat, onClose }: EventMenuProps) {
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const text = event.body === null ? null : getDisplayedText(event.body, chat);

  const copyTask = useTask(async (copiedText: string) => {
    await setStringAsync(copiedText);
    showSuccess('Copied');
    onClose();
  });
  const unsendTask = useTask(async () => {
    await dispatch(unsendEvent(event));
    onClose();
  });

  return (
    <>
      <TimeLabel time={event.createdAt} />
      {text !== null && (
        <>
          <View style={styles.quote}>
            <AppText numberOfLines={3}>{text}</AppText>
          </View>
          <Row icon={Copy} title="Copy" onPress={() => copyTask.run(text)} />
        </>
      )}
      {event.senderId === chat.userId && event.delivery.status === 'sent' && (
        <Row
          icon={Undo2}
          title="Unsend"
          subtitle="Removes it for both of you"
          isDestructive
          trailing={unsendTask.isRunning && <ActivityIndicator color={colors.textSecondary} />}
          onPress={unsendTask.run}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quote: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    backgroundColor: colors.cardBackground,
  },
});
