import { maskProfanity } from './maskProfanity';

describe('maskProfanity', () => {
  it.each(['oh shit', 'oh SHIT', 'oh sh1t'])('masks %j', text => {
    expect(maskProfanity(text)).toBe('oh ****');
  });

  it.each([
    'shiitake soup',
    'Fukuoka and Fukushima',
    'Penistone',
    'Scunthorpe',
    'a pinch of cumin',
    'rapeseed oil',
    'the cockpit',
    'Emily Dickinson',
    'flame retardant',
    'Georgy',
    'room 455',
    'summa cum laude',
  ])('keeps %j', text => {
    expect(maskProfanity(text)).toBe(text);
  });

  it.each([
    ['bullshit', 'bull****'],
    ['shitty', '****ty'],
    ['assholes', '***holes'],
    ['fuckyou', '****you'],
    ['dickhead', '****head'],
    ['这是shit啊', '这是****啊'],
  ])('masks the derived word %j', (text, expected) => {
    expect(maskProfanity(text)).toBe(expected);
  });

  it('keeps a harmless word that contains a profane one', () => {
    expect(maskProfanity('a classic assignment')).toBe('a classic assignment');
  });
});
