import { MAX_GIFT_NOTE_LENGTH } from '@poppet/core';
import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ERROR_TEXT } from '../../../text/errorText';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { Button } from '../../common/controls/Button';
import { IconButton } from '../../common/controls/IconButton';
import { Touchable } from '../../common/controls/Touchable';
import { TextField } from '../../common/forms/TextField';
import { Sheet } from '../../common/sheets/Sheet';
import { AppText } from '../../common/typography/AppText';
import type { GiftNoteDraft } from './useGiftNote';

function NoteForm({ draft }: { draft: GiftNoteDraft }) {
  // A prop reaches the content of a Sheet one render late, which would move the cursor.
  const [text, setText] = useState(draft.text);
  const { length } = text.trim();
  const excessLength = length - MAX_GIFT_NOTE_LENGTH;

  function changeText(newText: string) {
    setText(newText);
    draft.setText(newText);
  }

  function finishEditing() {
    if (excessLength <= 0) draft.setIsEditing(false);
  }

  return (
    <View style={styles.form}>
      <TextField
        autoFocus
        label="Note for your next gift"
        placeholder="Saw this and thought of you"
        value={text}
        hint={`${length} / ${MAX_GIFT_NOTE_LENGTH}`}
        errorText={
          excessLength > 0 ? `${ERROR_TEXT.gift_note_too_long} Remove ${excessLength}.` : undefined
        }
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={finishEditing}
      />
      <Button label="Choose a gift" isDisabled={excessLength > 0} onPress={finishEditing} />
    </View>
  );
}

export function AddNoteButton({ onPress }: { onPress: () => void }) {
  return (
    <Touchable accessibilityLabel="Add a note" onPress={onPress} style={styles.addButton}>
      <PenLine size={16} color={colors.accentText} />
      <AppText variant="tileLabel" color="accentText">
        Note
      </AppText>
    </Touchable>
  );
}

/** The note that the next gift will carry, and the sheet that edits it. */
export function GiftNote({ draft }: { draft: GiftNoteDraft }) {
  const { body, isEditing, setIsEditing, setText } = draft;

  return (
    <>
      {body !== null && (
        <View style={styles.bar}>
          <Touchable
            accessibilityLabel={`Edit the note: ${body}`}
            onPress={() => setIsEditing(true)}
            style={styles.barText}
          >
            <AppText variant="caption" color="accentText">
              Goes with the gift that you tap
            </AppText>
            <AppText variant="secondary" numberOfLines={1}>
              “{body}”
            </AppText>
          </Touchable>
          <IconButton icon={X} accessibilityLabel="Discard the note" onPress={() => setText('')} />
        </View>
      )}
      <Sheet isOpen={isEditing} onClose={() => setIsEditing(false)} accessibilityLabel="Gift note">
        <NoteForm draft={draft} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
  addButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.bubble,
    backgroundColor: colors.accentBackground,
  },
  barText: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingVertical: spacing.xs,
  },
});
