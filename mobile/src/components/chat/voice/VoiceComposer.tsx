import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../hooks/useServices';
import { useTask } from '../../../hooks/useTask';
import { selectVoiceDraft } from '../../../state/composer/voiceDraftsSlice';
import { discardVoiceDraft, sendVoiceDraft } from '../../../state/composer/voiceThunks';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { selectUserId } from '../../../state/session/sessionSlice';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { Sheet } from '../../common/sheets/Sheet';
import { PermissionMessage } from '../PermissionMessage';
import { useSendEvent } from '../useSendEvent';
import { RecordButton } from './RecordButton';
import { RecordingPill } from './RecordingPill';
import { useVoiceRecorder } from './useVoiceRecorder';
import { VoiceControls } from './VoiceControls';

const BAR_PADDING = spacing.md;
const BUTTON_WIDTH = sizes.touchTarget + spacing.sm;

interface VoiceComposerProps {
  conversationId: string;
  hasText: boolean;
  /** An edit needs the text field, so it hides the voice draft. */
  isEditing?: boolean;
  /** The text controls. They are hidden during a recording and while a voice draft exists. */
  children: ReactNode;
}

export function VoiceComposer({
  conversationId,
  hasText,
  isEditing,
  children,
}: VoiceComposerProps) {
  const dispatch = useAppDispatch();
  const sendEvent = useSendEvent();
  const { fileStore } = useServices();
  const senderId = useAppSelector(selectUserId);
  const [isPermissionSheetOpen, setIsPermissionSheetOpen] = useState(false);
  const closePermissionSheet = () => setIsPermissionSheetOpen(false);
  const recorder = useVoiceRecorder(conversationId, () => setIsPermissionSheetOpen(true));
  const draft = useAppSelector(state => selectVoiceDraft(state, conversationId));

  const isActive = recorder.mode !== null || (draft !== undefined && !isEditing);
  const hasRecordButton = isActive || (!hasText && !isEditing);
  const hasButtons = isActive && recorder.mode !== 'held';
  const pillWidth =
    useWindowDimensions().width - 2 * BAR_PADDING - (hasButtons ? 2 : 1) * BUTTON_WIDTH;

  const discardTask = useTask(async () => {
    if (recorder.mode) recorder.finish('discard');
    else await dispatch(discardVoiceDraft(conversationId));
  });

  function sendVoice() {
    if (recorder.mode) recorder.finish('send');
    else sendEvent(sendVoiceDraft(conversationId));
  }

  return (
    <>
      {/* The field stays mounted, because closing the keyboard would move the held button. */}
      <View aria-hidden={isActive} style={[styles.textControls, isActive && styles.hidden]}>
        {children}
      </View>
      {hasButtons && (
        <IconButton icon={Trash} accessibilityLabel="Delete recording" onPress={discardTask.run} />
      )}
      {isActive && (
        <View style={styles.pill}>
          {recorder.mode || !draft ? (
            <RecordingPill recorder={recorder} width={pillWidth} />
          ) : (
            <VoiceControls
              track={{
                ...draft,
                id: draft.fileName,
                senderId,
                loadUri: async () => fileStore.getFileUri(draft.fileName),
              }}
              description="recording"
              width={pillWidth}
            />
          )}
        </View>
      )}
      {hasButtons ? (
        <IconButton
          icon={ArrowUp}
          variant="accent"
          accessibilityLabel="Send voice message"
          onPress={sendVoice}
          style={styles.sendButton}
        />
      ) : (
        hasRecordButton && <RecordButton recorder={recorder} />
      )}
      <Sheet
        isOpen={isPermissionSheetOpen}
        onClose={closePermissionSheet}
        accessibilityLabel="Microphone access"
      >
        <PermissionMessage purpose="microphone" onClose={closePermissionSheet} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  textControls: { flex: 1, flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  hidden: { position: 'absolute', width: '100%', opacity: 0, pointerEvents: 'none' },
  pill: { flex: 1, borderRadius: radii.full, backgroundColor: colors.inputBackground },
  sendButton: { padding: 0 },
});
