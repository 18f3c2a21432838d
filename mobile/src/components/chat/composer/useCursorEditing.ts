import { useRef } from 'react';
import useLatestCallback from 'use-latest-callback';
import { deleteBackward, insertText, type TextEdit, type TextSelection } from './textEditing';

const END_OF_TEXT = { start: Infinity, end: Infinity };

/**
 * Edits `text` at the field's cursor. The edit functions keep their identity, so that a change of
 * `text` does not render the emoji picker again.
 */
export function useCursorEditing(text: string, onChangeText: (text: string) => void) {
  const selection = useRef<TextSelection>(END_OF_TEXT);

  function saveSelection(nextSelection: TextSelection) {
    selection.current = nextSelection;
  }

  function applyEdit({ text: nextText, cursorIndex }: TextEdit) {
    saveSelection({ start: cursorIndex, end: cursorIndex });
    onChangeText(nextText);
  }

  const insertAtCursor = useLatestCallback((insertion: string) =>
    applyEdit(insertText(text, selection.current, insertion)),
  );
  const deleteAtCursor = useLatestCallback(() =>
    applyEdit(deleteBackward(text, selection.current)),
  );

  return { saveSelection, insertAtCursor, deleteAtCursor };
}
