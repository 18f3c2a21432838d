import { splitSnippet } from './splitSnippet';

it.each([
  ['The DOOR code', 'code door', 'The [DOOR] [code]'],
  ['Die Straße zum Cafe\u0301', 'strasse café', 'Die [Straße] zum [Cafe\u0301]'],
  ['outdoor doors', 'door', 'outdoor [door]s'],
  ['门禁密码是4821', '密码 48', '门禁[密码]是[48]21'],
  ['one\n\ntwo 🍕', '🍕', 'one two [🍕]'],
  [`${'a'.repeat(40)} door`, 'door', `…${'a'.repeat(23)} [door]`],
])('marks in %j the matches of %j', (text, query, expected) => {
  const parts = splitSnippet(text, query);

  expect(parts.map(part => (part.isMatch ? `[${part.text}]` : part.text)).join('')).toBe(expected);
});
