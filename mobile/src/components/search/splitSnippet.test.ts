import { splitSnippet } from './splitSnippet';

it.each([
  ['The DOOR code', 'code door', 'The [DOOR] [code]'],
  ['Die Straße zum Cafe\u0301', 'strasse café', 'Die [Straße] zum [Cafe\u0301]'],
  ['outdoor doors', 'door', 'outdoor [door]s'],
  ['门禁密码是4821', '密码 48', '门禁[密码]是[48]21'],
  ['one\n\ntwo 🍕', '🍕', 'one two [🍕]'],
  ['past the market, and the little blue door', 'door', '…and the little blue [door]'],
  [`${'门'.repeat(40)}密码`, '密码', `…${'门'.repeat(24)}[密码]`],
])('splits %j at the matches of %j', (text, query, expected) => {
  const parts = splitSnippet(text, query);

  expect(parts.map(part => (part.isMatch ? `[${part.text}]` : part.text)).join('')).toBe(expected);
});
