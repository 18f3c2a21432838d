import { matchesSearchText } from './searchText';

describe('matchesSearchText', () => {
  it.each([
    ['case', 'Mika', 'MIK'],
    ['accents', 'Zoë', 'zoe'],
    ['the form of a Greek sigma', 'Κώστας', 'ΚΩΣ'],
    ['spacing', 'Mary Ann', ' mary   ann '],
    ['the apostrophe variant', "O'Neil", 'o’n'],
  ])('ignores %s', (_description, candidate, searchText) => {
    expect(matchesSearchText(candidate, searchText)).toBe(true);
  });

  it('treats pattern characters as text', () => {
    expect(matchesSearchText('Mika', '.*')).toBe(false);
  });
});
