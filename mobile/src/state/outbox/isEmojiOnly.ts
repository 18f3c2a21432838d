const KEYCAP = /[#*0-9]\uFE0F?\u20E3/u;
const FLAG = /\p{Regional_Indicator}{2}/u;
// A pictograph with its skin tone, presentation selector, joiner or subdivision flag tags.
const PICTOGRAPH =
  /\p{Extended_Pictographic}(?:\p{Emoji_Modifier}|\uFE0F|\u200D|[\u{E0020}-\u{E007F}])*/u;
const EMOJI = new RegExp([KEYCAP, FLAG, PICTOGRAPH].map(({ source }) => source).join('|'), 'gu');

/** Returns true if `text` has an emoji, and otherwise only white space. */
export function isEmojiOnly(text: string): boolean {
  return text.trim() !== '' && text.replace(EMOJI, '').trim() === '';
}
