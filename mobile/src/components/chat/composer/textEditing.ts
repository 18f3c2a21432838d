export interface TextSelection {
  start: number;
  end: number;
}

export interface TextEdit {
  text: string;
  cursorIndex: number;
}

// Hermes has no Intl.Segmenter. A grapheme here is a flag, or code points joined by U+200D, each
// with its combining marks, skin tone and tags.
const LAST_GRAPHEME =
  /(?:\p{Regional_Indicator}{2}|[^](?:\p{M}|\p{Emoji_Modifier}|[\u{E0020}-\u{E007F}]|\u200D[^])*)$/u;

export function insertText(
  text: string,
  { start, end }: TextSelection,
  insertion: string,
): TextEdit {
  const prefix = text.slice(0, start) + insertion;
  return { text: prefix + text.slice(end), cursorIndex: prefix.length };
}

/** Deletes the selected text, or else the whole character before the cursor. */
export function deleteBackward(text: string, { start, end }: TextSelection): TextEdit {
  const prefix =
    start === end ? text.slice(0, start).replace(LAST_GRAPHEME, '') : text.slice(0, start);
  return { text: prefix + text.slice(end), cursorIndex: prefix.length };
}
