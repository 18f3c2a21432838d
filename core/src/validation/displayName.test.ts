import { findDisplayNameError, normalizeDisplayName } from './displayName';

describe('normalizeDisplayName', () => {
  it.each([
    ['trims and collapses whitespace', '  Mary \u00A0 Ann ', 'Mary Ann'],
    ['replaces a typographic apostrophe', 'O’Neil', "O'Neil"],
    ['composes combining accents', 'Zoe\u0308', 'Zoë'],
    ['replaces full-width letters', 'Ａｎｎ', 'Ann'],
  ])('%s', (_description, input, expected) => {
    expect(normalizeDisplayName(input)).toBe(expected);
  });
});

describe('findDisplayNameError', () => {
  it.each([
    'Ann',
    "D'Arcy O'Neil",
    'さくら',
    'محمد',
    'प्रिया',
    'Анна-Мария',
    'علی\u200Cرضا',
    'ශ්\u200Dරියා',
  ])('accepts %s', input => {
    expect(findDisplayNameError(input)).toBeNull();
  });

  it('rejects 2 characters surrounded by spaces', () => {
    expect(findDisplayNameError(' Al ')).toBe('display_name_too_short');
  });

  it('rejects 21 characters', () => {
    expect(findDisplayNameError('a'.repeat(21))).toBe('display_name_too_long');
  });

  it.each([
    ['a zero-width space', 'An\u200Bn'],
    ['a non-joiner between Latin letters', 'An\u200Cn'],
    ['two non-joiners', 'علی\u200C\u200Cرضا'],
    ['a trailing non-joiner', 'علی\u200C'],
    ['a direction override', 'Ann\u202E'],
    ['Hangul fillers', '\u3164\u3164\u3164'],
    ['a path separator', 'Ann/Bob'],
    ['an at sign', 'ann@example.com'],
    ['only punctuation', '...'],
  ])('rejects a name with %s', (_description, input) => {
    expect(findDisplayNameError(input)).toBe('display_name_invalid_characters');
  });
});
