import { MAX_GIFT_NOTE_LENGTH } from '@poppet/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ERROR_TEXT } from '../../text/errorText';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/controls/Button';
import { TextField } from '../common/forms/TextField';
import { Sheet } from '../common/sheets/Sheet';

interface NoteFormProps {
  label: string;
  submitLabel: string;
  initialText: string;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

interface GiftNoteSheetProps extends NoteFormProps {
  isOpen: boolean;
  onClose: () => void;
}

function NoteForm({ label, submitLabel, initialText, onChangeText, onSubmit }: NoteFormProps) {
  // A prop reaches the content of a Sheet one render late, which would move the cursor.
  const [text, setText] = useState(initialText);
  const { length } = text.trim();
  const excessLength = length - MAX_GIFT_NOTE_LENGTH;

  function changeText(newText: string) {
    setText(newText);
    onChangeText(newText);
  }

  function submit() {
    if (excessLength <= 0) onSubmit();
  }

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        label={label}
        placeholder="Saw this and thought of you"
        value={text}
        hint={`${length} / ${MAX_GIFT_NOTE_LENGTH}`}
        errorText={
          excessLength > 0 ? `${ERROR_TEXT.gift_note_too_long} Remove ${excessLength}.` : undefined
        }
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submit}
      />
      <Button label={submitLabel} isDisabled={excessLength > 0} onPress={submit} />
    </View>
  );
}

export function GiftNoteSheet({ isOpen, onClose, ...formProps }: GiftNoteSheetProps) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} accessibilityLabel="Gift note">
      <NoteForm {...formProps} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
