/** Latin, Spanish, full-width, Arabic, Armenian, Ethiopic and Greek marks, ligatures and emoji. */
const QUESTION_MARK = /[?¿？؟՞፧\u037E⁇⁈⁉‽❓❔]/u;

/** Greek keyboards type a semicolon for the question mark. */
const GREEK_QUESTION = /\p{Script=Greek} ?;/u;

const UPPERCASE_LETTER = /\p{Lu}/u;
const LETTERS = /\p{L}/gu;

/** Fewer capitals are usually an abbreviation, such as "FYI". */
const MIN_SHOUT_LETTER_COUNT = 4;

export function isQuestion(text: string): boolean {
  return QUESTION_MARK.test(text) || GREEK_QUESTION.test(text);
}

export function isShouting(text: string): boolean {
  const letters = text.match(LETTERS) ?? [];
  return (
    letters.length >= MIN_SHOUT_LETTER_COUNT &&
    letters.every(letter => UPPERCASE_LETTER.test(letter))
  );
}
