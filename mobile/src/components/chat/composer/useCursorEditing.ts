import { useLayoutEffect, useMemo, useRef } from 'react';
import { deleteBackward, insertText, type TextEdit, type TextSelection } from './textEditing';

const END_OF_TEXT = { start: Infinity, end: Infinity };

/** Edits `text` at the field's cursor. The functions are stable, so an edit renders no emoji. */
export function useCursorEditing(text: string, onChangeText: (text: string) => void) {
  const selection = useRef<TextSelection>(END_OF_TEXT);
  const field = useRef({ text, onChangeText });
  useLayoutEffect(() => {
    field.current = { text, onChangeText };
  });

  return useMemo(() => {
    function applyEdit(edit: TextEdit) {
      selection.current = { start: edit.cursorIndex, end: edit.cursorIndex };
      field.current.onChangeText(edit.text);
    }
    return {
      saveSelection: (nextSelection: TextSelection) => {
        selection.current = nextSelection;
      },
      insertAtCursor: (insertion: string) =>
        applyEdit(insertText(field.current.text, selection.current, insertion)),
      deleteAtCursor: () => applyEdit(deleteBackward(field.current.text, selection.current)),
    };
  }, []);
}
