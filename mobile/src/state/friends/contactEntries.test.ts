import { buildContactEntries, filterContactEntries, mergeContacts } from './contactEntries';

function getEntries(deviceContacts, lookups = {}) {
  return buildContactEntries(mergeContacts(deviceContacts, 'ann@example.com'), lookups);
}

const getKeys = entries => entries.map(({ key }) => key);

it('lists an address once, whatever its case, spacing and contact', () => {
  const entries = getEntries([
    { name: 'Sam', emails: ['sam@example.com', 'Sam@Example.com'] },
    { name: 'Sam (climbing)', emails: [' SAM@example.com '] },
  ]);

  expect(getKeys(entries)).toEqual(['email:sam@example.com']);
});

it('offers each address of a contact without an account', () => {
  const entries = getEntries([{ name: 'Sam', emails: ['sam@work.com', 'sam@home.com'] }]);

  expect(getKeys(entries)).toEqual(['email:sam@work.com', 'email:sam@home.com']);
});

it('offers no invite to a contact whose second address has an account', () => {
  const entries = getEntries([{ name: 'Sam', emails: ['sam@work.com', 'sam@home.com'] }], {
    'sam@home.com': { userId: 'sam' },
  });

  expect(getKeys(entries)).toEqual(['user:sam']);
});

it('offers the link to a contact without a valid address', () => {
  expect(getKeys(getEntries([{ name: 'Rose', emails: ['none'] }]))).toEqual(['link:rose']);
});

it('merges a contact without an address into the one with the same name', () => {
  const entries = getEntries([
    { name: 'rose', emails: [] },
    { name: 'Rose', emails: ['rose@example.com'] },
  ]);

  expect(getKeys(entries)).toEqual(['email:rose@example.com']);
});

it("omits the user's own contact card", () => {
  expect(getEntries([{ name: 'Me', emails: ['Ann@example.com'] }])).toEqual([]);
});

it('sorts users first, and the rest by name without accents', () => {
  const entries = getEntries(
    [
      { name: 'Fay', emails: [] },
      { name: 'Zoe', emails: ['zoe@example.com'] },
      { name: 'Émile', emails: [] },
    ],
    { 'zoe@example.com': { userId: 'zoe' } },
  );

  expect(getKeys(entries)).toEqual(['user:zoe', 'link:emile', 'link:fay']);
});

it.each([' EMI', 'fournier@'])('finds a contact by "%s"', searchText => {
  const entries = getEntries([
    { name: 'Émile', emails: ['fournier@example.com'] },
    { name: 'Fay', emails: [] },
  ]);

  expect(getKeys(filterContactEntries(entries, searchText))).toEqual([
    'email:fournier@example.com',
  ]);
});
