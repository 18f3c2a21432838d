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
