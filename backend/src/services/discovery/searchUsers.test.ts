import { createUser } from '../../testing/fixtures';
import { context } from '../../testing/testContext';
import { updateDisplayName } from '../profiles/displayNames';
import { searchUsers } from './searchUsers';

async function searchNames(searchText) {
  const { users } = await searchUsers(context, 'ann', { searchText });
  return users.map(user => user.displayName);
}

beforeEach(() => Promise.all([createUser('ann'), createUser('bob')]));

it.each([
  { displayName: 'Zoë Smith', searchText: ' ZOE  s' },
  { displayName: 'Zoe Smith', searchText: 'zoë' },
  { displayName: 'Bob Marley', searchText: 'marley' },
  { displayName: 'BobMarley', searchText: 'marl' },
  { displayName: "Sinéad O'Connor", searchText: 'oconnor' },
  { displayName: 'Søren', searchText: 'soren' },
  { displayName: 'Łukasz Weiß', searchText: 'weiss' },
  { displayName: 'علی\u200Cرضا', searchText: 'علي رضا' },
  { displayName: 'İpek', searchText: 'ipe' },
  { displayName: 'Наташа', searchText: 'нат' },
  { displayName: 'Κώστας', searchText: 'ΚΩΣ' },
  { displayName: '山田太𠮷', searchText: '山田太' },
])('finds $displayName by $searchText', async ({ displayName, searchText }) => {
  await updateDisplayName(context, 'bob', { displayName });

  expect(await searchNames(searchText)).toEqual([displayName]);
});

it('returns only the limited profile for an e-mail address', async () => {
  const response = await searchUsers(context, 'ann', { searchText: ' Bob@Example.COM ' });

  expect(response).toEqual({
    users: [{ userId: 'bob', displayName: 'Bob', avatar: null, mood: null }],
  });
});

it('does not find an unverified address', async () => {
  await context.auth.updateUser('bob', { emailVerified: false });

  expect(await searchNames('bob@example.com')).toEqual([]);
});

it('follows a change of address', async () => {
  await context.auth.updateUser('bob', { email: 'robert@example.com', emailVerified: true });

  expect(await searchNames('robert@example.com')).toEqual(['Bob']);
  expect(await searchNames('bob@example.com')).toEqual([]);
});

it.each(['ann', 'bob@exam', '../bob'])('finds nobody for %j', async searchText => {
  expect(await searchNames(searchText)).toEqual([]);
});

it('refuses fewer than 3 characters', async () => {
  await expect(searchNames(' bo ')).rejects.toMatchObject({ code: 'search_too_short' });
});
