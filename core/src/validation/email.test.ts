import { isValidEmail, normalizeEmail } from './email';

describe('normalizeEmail', () => {
  it.each([' Ann@Example.COM ', '\u202Aann@example.com\u202C', 'ａｎｎ＠example.com'])(
    'normalizes %j',
    input => {
      expect(normalizeEmail(input)).toBe('ann@example.com');
    },
  );
});

describe('isValidEmail', () => {
  it.each(['ann+chat@mail.example.com', "o'neil@example.com", 'ann@bücher.example'])(
    'accepts %j',
    input => {
      expect(isValidEmail(input)).toBe(true);
    },
  );

  it.each([
    '',
    'ann',
    'ann@example',
    'ann@example.com,bob@example.com',
    'ann@example.com\nBcc: bob',
  ])('rejects %j', input => {
    expect(isValidEmail(input)).toBe(false);
  });
});
