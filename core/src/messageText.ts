import { AppError } from './errors';
import { EDIT_WINDOW_MINUTES, MAX_EVENT_BODY_LENGTH, MAX_GIFT_NOTE_LENGTH } from './limits';

// A keycap, or any part of a pictograph or flag: skin tone, presentation selector, joiner or tag.
const EMOJI_PART =
  /[#*0-9]\uFE0F?\u20E3|\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\uFE0F|\u200D|[\u{E0020}-\u{E007F}]/gu;

/** Returns true if `text` has an emoji, and otherwise only white space. */
export function isEmojiOnly(text: string): boolean {
  return text.trim() !== '' && text.replace(EMOJI_PART, '').trim() === '';
}

export function createTextContent(body: string) {
  return { type: isEmojiOnly(body) ? 'emoji' : 'text', body } as const;
}

export function assertBodyLength(body: string): void {
  if (body.length > MAX_EVENT_BODY_LENGTH) {
    throw new AppError('body_too_long', `length ${body.length} exceeds ${MAX_EVENT_BODY_LENGTH}`);
  }
}

export function assertGiftNoteLength(note: string): void {
  if (note.length > MAX_GIFT_NOTE_LENGTH) {
    throw new AppError(
      'gift_note_too_long',
      `length ${note.length} exceeds ${MAX_GIFT_NOTE_LENGTH}`,
    );
  }
}

/** Both parameters are server times in milliseconds. */
export function isEditWindowOpen(createdAt: number, currentTime: number): boolean {
  return currentTime - createdAt <= EDIT_WINDOW_MINUTES * 60_000;
}
