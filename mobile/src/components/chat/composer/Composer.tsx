import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import type { ItemContent } from '../../../state/composer/sendThunks';
import { spacing } from '../../../theme/tokens';
import { IconButton } from '../../common/controls/IconButton';
import { LengthNotice } from '../notices/LengthNotice';
import { VoiceComposer } from '../voice/VoiceComposer';
import { ActionSuggestion } from './ActionSuggestion';
import { KeyboardArea } from './KeyboardArea';
import { MessageField, type MessageFieldProps } from './MessageField';
import { useCursorEditing } from './useCursorEditing';

interface ComposerProps extends Omit<MessageFieldProps, 'onChangeSelection'> {
  onSendItem: (content: ItemContent) => void;
  /** The conversation that receives voice messages. Recording is unavailable without it. */
  voiceConversationId?: string;
}

export function Composer({ onSendItem, voiceConversationId, ...fieldProps }: ComposerProps) {
  const { text, inputPanel, onChangeText } = fieldProps;
  const { saveSelection, insertAtCursor, deleteAtCursor } = useCursorEditing(text, onChangeText);
  const textControls = (
    <>
      <IconButton
        icon={Sparkles}
        variant="accent"
        accessibilityLabel="Actions, gifts, moods and places"
        onPress={() => inputPanel.show('drawer')}
        style={styles.drawerButton}
      />
      <MessageField {...fieldProps} onChangeSelection={saveSelection} />
    </>
  );

  return (
    <>
      {!fieldProps.isEditing && (
        <ActionSuggestion text={text} onChangeText={onChangeText} onSendItem={onSendItem} />
      )}
      <LengthNotice length={text.trim().length} />
      <View style={styles.bar}>
        {voiceConversationId ? (
          <VoiceComposer
            conversationId={voiceConversationId}
            hasText={text.trim() !== ''}
            isEditing={fieldProps.isEditing}
          >
            {textControls}
          </VoiceComposer>
        ) : (
          textControls
        )}
      </View>
      <KeyboardArea
        inputPanel={inputPanel}
        onSelectEmoji={insertAtCursor}
        onDelete={deleteAtCursor}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  drawerButton: { padding: 0 },
});
