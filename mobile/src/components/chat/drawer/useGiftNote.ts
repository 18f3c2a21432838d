import { MAX_GIFT_NOTE_LENGTH } from '@poppet/core';
import { useState } from 'react';
import type { ItemContent } from '../../../state/composer/sendThunks';

/** Holds a note until `sendItem` sends it with the next gift. */
export function useGiftNote(onSendItem: (content: ItemContent) => void) {
  const [text, setText] = useState('');
  const [isEditing, setIsEditing] = useState(false);
  const body = text.trim() || null;

  function sendItem(content: ItemContent) {
    if (content.type !== 'gift' || body === null) return onSendItem(content);
    // The sheet shows the error, and keeps the text.
    if (body.length > MAX_GIFT_NOTE_LENGTH) return setIsEditing(true);
    onSendItem({ ...content, body });
    setText('');
  }

  return { text, body, isEditing, setText, setIsEditing, sendItem };
}

export type GiftNoteDraft = ReturnType<typeof useGiftNote>;
