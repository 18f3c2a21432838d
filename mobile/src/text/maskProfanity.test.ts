import { maskProfanity } from './maskProfanity';

describe('maskProfanity', () => {
  it.each(['oh shit', 'oh SHIT', 'oh sh1t'])('masks %j', text => {
    expect(maskProfanity(text)).toBe('oh ****');
  });

  it('keeps a harmless word that contains a profane one', () => {
    expect(maskProfanity('a classic assignment')).toBe('a classic assignment');
  });
});
