import {
  isValidEmail,
  MIN_SEARCH_LENGTH,
  normalizeDisplayName,
  normalizeEmail,
  normalizeSearchText,
} from '@poppet/core';

type UserSearchInput =
  | { type: 'name' | 'email'; searchText: string }
  | { type: 'empty' | 'short_name' | 'incomplete_email' | 'own_email' };

export function parseUserSearchInput(typedText: string, ownEmail: string): UserSearchInput {
  // A leading `@` is removed, because users type names like handles.
  const text = normalizeDisplayName(typedText).replace(/^@ ?/, '');
  if (text === '') return { type: 'empty' };

  if (text.includes('@')) {
    // Phone keyboards insert a space after a period or an accepted suggestion.
    const email = normalizeEmail(text).replaceAll(' ', '');
    if (email === ownEmail) return { type: 'own_email' };
    return isValidEmail(email)
      ? { type: 'email', searchText: email }
      : { type: 'incomplete_email' };
  }

  const isTooShort = Array.from(normalizeSearchText(text)).length < MIN_SEARCH_LENGTH;
  return isTooShort ? { type: 'short_name' } : { type: 'name', searchText: text };
}
