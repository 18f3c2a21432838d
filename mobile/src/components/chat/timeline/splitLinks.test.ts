import { splitLinks } from './splitLinks';

function getUrls(text) {
  return splitLinks(text).flatMap(({ url }) => url ?? []);
}

it('leaves punctuation outside a link', () => {
  expect(splitLinks('see example.com, ok?')).toEqual([
    { text: 'see ', url: null },
    { text: 'example.com', url: 'https://example.com' },
    { text: ', ok?', url: null },
  ]);
});

it('links an e-mail address', () => {
  expect(getUrls('ann@example.com')).toEqual(['mailto:ann@example.com']);
});

it('lowercases a scheme that the keyboard capitalized', () => {
  expect(getUrls('Https://example.com/Surf')).toEqual(['https://example.com/Surf']);
});

it.each(['file:///notes.txt', 'ftp://example.com', 'it costs 3.50'])(
  'finds no link in "%s"',
  text => {
    expect(getUrls(text)).toEqual([]);
  },
);

it.each([
  'https://example.org/a。很好',
  '看（https://example.org/a）吧',
  'https://example.org/a、ね',
])('ends the link of "%s" before the punctuation', text => {
  expect(getUrls(text)).toEqual(['https://example.org/a']);
});

it('keeps the letters of any script in a path', () => {
  expect(getUrls('https://example.org/wiki/東京')).toEqual(['https://example.org/wiki/東京']);
});
