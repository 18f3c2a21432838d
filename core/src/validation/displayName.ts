import type { ErrorCode } from '../errors';
import { MAX_DISPLAY_NAME_LENGTH, MIN_DISPLAY_NAME_LENGTH } from '../limits';

const APOSTROPHE_VARIANTS = /[‘’ʼ`´]/g;
const ALLOWED_NAME = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} '._·・-]*$/u;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;
const STACKED_MARKS = /\p{M}{4}/u;

export function normalizeDisplayName(input: string): string {
  return input.replace(APOSTROPHE_VARIANTS, "'").normalize('NFKC').replace(/\s+/g, ' ').trim();
}

/** Returns the reason why `input` is not a valid display name, or null if it is valid. */
export function findDisplayNameError(input: string): ErrorCode | null {
  const displayName = normalizeDisplayName(input);
  const codePointCount = Array.from(displayName).length;
  if (codePointCount < MIN_DISPLAY_NAME_LENGTH) return 'display_name_too_short';
  if (codePointCount > MAX_DISPLAY_NAME_LENGTH) return 'display_name_too_long';

  const hasValidCharacters =
    ALLOWED_NAME.test(displayName) &&
    !INVISIBLE_CHARACTER.test(displayName) &&
    !STACKED_MARKS.test(displayName);
  return hasValidCharacters ? null : 'display_name_invalid_characters';
}
