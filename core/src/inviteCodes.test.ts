import { findInviteCode, formatInviteCode } from './inviteCodes';

it.each([
  'K7M10QRS9XYZ',
  'k7m1-0qrs-9xyz',
  ' k7m1 0qrs–9xyz\n',
  'K7Ml-OQRS-9XYZ',
  'Ｋ７Ｍ１０ＱＲＳ９ＸＹＺ',
  'poppet://invite/K7M10QRS9XYZ',
  'Join me on Poppet! https://poppet.test/web/invite/K7M10QRS9XYZ?fbclid=abc.',
])('finds the code in %j', input => {
  expect(findInviteCode(input)).toBe('K7M10QRS9XYZ');
});

it.each(['', 'Ruby', 'K7M10QRS9XY', 'K7M10QRS9XYZZ', 'K7M10QRS9XYÜ', 'poppet://store'])(
  'finds no code in %j',
  input => {
    expect(findInviteCode(input)).toBeNull();
  },
);

it('formats a code in groups of four', () => {
  expect(formatInviteCode('K7M10QRS9XYZ')).toBe('K7M1-0QRS-9XYZ');
});
