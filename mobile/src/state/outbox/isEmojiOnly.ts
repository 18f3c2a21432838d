// A keycap, or any part of a pictograph or flag: skin tone, presentation selector, joiner or tag.
const EMOJI_PART =
  /[#*0-9]\uFE0F?\u20E3|\p{Extended_Pictographic}|\p{Regional_Indicator}|\p{Emoji_Modifier}|\uFE0F|\u200D|[\u{E0020}-\u{E007F}]/gu;

/** Returns true if `text` has an emoji, and otherwise only white space. */
export function isEmojiOnly(text: string): boolean {
  return text.trim() !== '' && text.replace(EMOJI_PART, '').trim() === '';
}
