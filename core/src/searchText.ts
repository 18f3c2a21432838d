import { normalizeDisplayName } from './validation/displayName';

const LATIN_ACCENTS = /[\u0300-\u036f]/g;
const FINAL_SIGMA = /ς/g;

/** Returns `text` without the differences that a search ignores: case, accents and spacing. */
export function normalizeSearchText(text: string): string {
  return normalizeDisplayName(text)
    .toLowerCase()
    .replace(FINAL_SIGMA, 'σ')
    .normalize('NFD')
    .replace(LATIN_ACCENTS, '');
}

export function matchesSearchText(candidate: string, searchText: string): boolean {
  return normalizeSearchText(candidate).includes(normalizeSearchText(searchText));
}
