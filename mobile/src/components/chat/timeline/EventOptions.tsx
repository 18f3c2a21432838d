import { isMessageType } from '@poppet/core';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import Share from 'lucide-react-native/icons/share';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useTask } from '../../../hooks/useTask';
import { useToast } from '../../../hooks/useToast';
import type { Chat } from '../../../state/chats/chat';
import { selectCanEdit, unsendEvent } from '../../../state/composer/changeThunks';
import { composerModeChanged, type ComposerMode } from '../../../state/composer/composerModesSlice';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectCanCancelEvent } from '../../../state/outbox/outboxSelectors';
import { cancelEvent } from '../../../state/outbox/retryThunks';
import type { TimelineEvent } from '../../../state/timeline/timelineEvent';
import { colors, radii, spacing } from '../../../theme/tokens';
import { MenuGroup } from '../../common/rows/MenuGroup';
import { Row } from '../../common/rows/Row';
import { AppText } from '../../common/typography/AppText';
import { getExportNoun } from '../../share/ClipExportSheet';
import type { ExportedClip } from '../../share/useClipExport';
import { describeChatEvent, getDisplayedText } from '../eventText';
import { toExportedClip } from '../scene/toExportedClip';
import { useSendEvent } from '../useSendEvent';
import { formatEventTime } from './eventTimeText';

interface EventOptionsProps {
  event: TimelineEvent;
  chat: Chat;
  onExport: (clip: ExportedClip) => void;
  onClose: () => void;
}

/** A preview of `event`, and one row for each command that applies to it. */
export function EventOptions({ event, chat, onExport, onClose }: EventOptionsProps) {
  const { clientId, body } = event;
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  const { showSuccess } = useToast();
  const currentTime = useCurrentTime();
  const isActive = chat.status === 'active';
  const canEdit = useAppSelector(state => isActive && selectCanEdit(state, event));
  const canCancel = useAppSelector(state => selectCanCancelEvent(state, clientId));
  const isSentByUser = event.senderId === chat.userId && event.delivery.status === 'sent';
  const hasNote = event.type === 'gift' && body !== null;
  const canUnsend = isSentByUser && (isMessageType(event.type) || hasNote);
  const text = body === null ? null : getDisplayedText(body, chat);
  const exportedClip = event.delivery.status === 'sent' && toExportedClip(event, chat);
  const hasOptions = isActive || text !== null || Boolean(exportedClip) || canCancel || canUnsend;

  const copyTask = useTask(async (copiedText: string) => {
    await setStringAsync(copiedText);
    showSuccess('Copied');
    onClose();
  });

  function setComposerMode(mode: ComposerMode) {
    dispatch(composerModeChanged({ conversationId: chat.id, mode }));
    onClose();
  }

  function shareClip(clip: ExportedClip) {
    onExport(clip);
    onClose();
  }

  function cancelSending() {
    dispatch(cancelEvent(clientId));
    onClose();
  }

  function unsendMessage() {
    sendEvent(unsendEvent(event));
    onClose();
  }

  return (
    <>
      <View style={styles.preview}>
        <AppText numberOfLines={3}>{text ?? describeChatEvent(event, chat)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {formatEventTime(event.createdAt, currentTime)}
        </AppText>
      </View>
      {hasOptions && (
        <MenuGroup>
          {isActive && (
            <Row
              icon={Reply}
              title="Reply"
              onPress={() => setComposerMode({ type: 'reply', clientId })}
            />
          )}
          {canEdit && body !== null && (
            <Row
              icon={Pencil}
              title="Edit"
              onPress={() => setComposerMode({ type: 'edit', clientId, text: body })}
            />
          )}
          {text !== null && <Row icon={Copy} title="Copy" onPress={() => copyTask.run(text)} />}
          {exportedClip && (
            <Row
              icon={Share}
              title={`Share as a ${getExportNoun(event.itemId)}`}
              onPress={() => shareClip(exportedClip)}
            />
          )}
          {canCancel && (
            <Row icon={X} title="Cancel sending" isDestructive onPress={cancelSending} />
          )}
          {canUnsend && (
            <Row
              icon={Undo2}
              title={hasNote ? 'Remove note' : 'Unsend'}
              subtitle={hasNote ? 'For both of you. The gift stays' : 'Removes it for both of you'}
              isDestructive
              onPress={unsendMessage}
            />
          )}
        </MenuGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    gap: 2,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.bubble,
    borderWidth: 1,
    borderColor: colors.borderColor,
  },
});
