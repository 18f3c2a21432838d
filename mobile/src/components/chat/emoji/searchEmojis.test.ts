import { searchEmojis } from './searchEmojis';

it.each([
  ['pizza', '🍕'],
  [' Red  HEART ', '❤️'],
  ['heart', '❤️'],
  ['thumbs u', '👍'],
  ['ice-cream', '🍨'],
  ['🎉', '🎉'],
])('finds the emoji for %j first', (searchText, expected) => {
  expect(searchEmojis(searchText)[0]).toBe(expected);
});

it('finds an emoji by a keyword that is not in its name', () => {
  expect(searchEmojis('kitten')).toContain('🐱');
});

it('finds nothing for an unknown word', () => {
  expect(searchEmojis('zzxq')).toEqual([]);
});
