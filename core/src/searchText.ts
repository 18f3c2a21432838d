import { normalizeDisplayName } from './validation/displayName';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
/** Lower-case letters without a canonical decomposition, and what people type for them. */
const TYPED_LETTERS: Record<string, string> = {
  ς: 'σ',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  // The Persian forms of yeh and kaf, as on an Arabic keyboard.
  '\u06CC': '\u064A',
  '\u06A9': '\u0643',
};
const REPLACED_LETTERS = new RegExp(`[${Object.keys(TYPED_LETTERS).join('')}]`, 'g');

/** Returns `text` without the differences that a search ignores: case, accents and spacing. */
export function normalizeSearchText(text: string): string {
  return normalizeDisplayName(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '')
    .replace(REPLACED_LETTERS, letter => TYPED_LETTERS[letter] ?? letter);
}

export function matchesSearchText(candidate: string, searchText: string): boolean {
  return normalizeSearchText(candidate).includes(normalizeSearchText(searchText));
}
