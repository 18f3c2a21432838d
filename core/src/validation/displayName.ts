import type { ErrorCode } from '../errors';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../limits';

const APOSTROPHE_VARIANTS = /[‘’ʼ`´]/g;
const ALLOWED_NAME = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} '._·・-]*$/u;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;
const STACKED_MARKS = /\p{M}{4}/u;
/** The Persian half-space: a non-joiner between two letters of the Arabic script. */
const ARABIC_NON_JOINER = /([\u0620-\u06D3])\u200C(?=[\u0620-\u06D3])/g;
/** A joiner or non-joiner after the virama of an Indic script selects the form of a conjunct. */
const VIRAMA_JOINER =
  /(\u094D|\u09CD|\u0A4D|\u0ACD|\u0B4D|\u0BCD|\u0C4D|\u0CCD|\u0D4D|\u0DCA)(?:\u200C|\u200D)/g;

/** Removes the zero-width joiners that Persian and Indic spelling uses, and no other character. */
export function removeJoiners(displayName: string): string {
  return displayName.replace(ARABIC_NON_JOINER, '$1').replace(VIRAMA_JOINER, '$1');
}

export function normalizeDisplayName(input: string): string {
  return input.replace(APOSTROPHE_VARIANTS, "'").normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** Returns the reason why `input` is not a valid display name, or null if it is valid. */
export function findDisplayNameError(input: string): ErrorCode | null {
  const displayName = normalizeDisplayName(input);
  const codePointCount = Array.from(displayName).length;
  if (codePointCount < MIN_DISPLAY_NAME_LENGTH) return 'display_name_too_short';
  if (codePointCount > MAX_DISPLAY_NAME_LENGTH) return 'display_name_too_long';

  const visibleName = removeJoiners(displayName);
  const hasValidCharacters =
    ALLOWED_NAME.test(visibleName) &&
    !INVISIBLE_CHARACTER.test(visibleName) &&
    !STACKED_MARKS.test(visibleName);
  return hasValidCharacters ? null : 'display_name_invalid_characters';
}
