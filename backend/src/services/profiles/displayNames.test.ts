import { createUser } from '../../testing/fixtures';
import { context } from '../../testing/testContext';
import { checkDisplayName, updateDisplayName } from './displayNames';

const renameUser = (userId, displayName) => updateDisplayName(context, userId, { displayName });

async function isAvailable(displayName, userId = null) {
  return (await checkDisplayName(context, userId, { displayName })).isAvailable;
}

beforeEach(() => Promise.all([createUser('ann'), createUser('bob')]));

it.each([
  { difference: 'case', taken: 'Mika', candidate: 'MIKA' },
  { difference: 'spacing', taken: 'Mary Jo', candidate: ' Mary   Jo ' },
  { difference: 'width', taken: 'Mika', candidate: 'Ｍｉｋａ' },
  { difference: 'a Cyrillic capital', taken: 'mika', candidate: '\u041Cika' },
  { difference: 'a Cyrillic small letter', taken: 'MIKA', candidate: 'mik\u0430' },
  { difference: 'a Greek capital', taken: 'Noor', candidate: '\u039Door' },
  { difference: 'an accented homoglyph', taken: 'Zoë', candidate: 'Zo\u0451' },
  { difference: 'capital I for small l', taken: 'Bill', candidate: 'BiII' },
  { difference: 'zero for O', taken: 'Otto', candidate: '0tto' },
  { difference: 'case and a Cyrillic capital', taken: 'MIKA', candidate: '\u041Cika' },
])('treats names that differ in $difference as the same', async ({ taken, candidate }) => {
  await renameUser('ann', taken);

  expect(await isAvailable(candidate)).toBe(false);
});

it.each([
  { taken: 'Mia', candidate: 'Mila' },
  { taken: 'Ali', candidate: 'All' },
  { taken: 'Zoe', candidate: 'Zoë' },
  { taken: 'ノリコ', candidate: 'ノリカ' },
])('treats $taken and $candidate as different names', async ({ taken, candidate }) => {
  await renameUser('ann', taken);

  expect(await isAvailable(candidate)).toBe(true);
});

it("reports the caller's own name as available", async () => {
  expect(await isAvailable('ANN', 'ann')).toBe(true);
});

it.each([
  ['ab', 'display_name_too_short'],
  ['a'.repeat(21), 'display_name_too_long'],
  ['ann/bob', 'display_name_invalid_characters'],
])('refuses to check %j with %s', async (displayName, code) => {
  await expect(isAvailable(displayName)).rejects.toMatchObject({ code });
});

it('releases the previous name', async () => {
  await renameUser('ann', 'Annie');

  expect(await isAvailable('Ann')).toBe(true);
});

it('keeps the reservation when only the case changes', async () => {
  await renameUser('ann', 'ANN');

  expect(await isAvailable('ann')).toBe(false);
});

it("refuses another user's name", async () => {
  await expect(renameUser('ann', 'BOB')).rejects.toMatchObject({ code: 'display_name_taken' });
});

it('gives concurrently requested look-alike names to one user', async () => {
  const results = await Promise.allSettled([
    renameUser('ann', 'Mika'),
    renameUser('bob', '\u041Cika'),
  ]);

  const errorCodes = results.map(result => result.reason?.code).sort();
  expect(errorCodes).toEqual(['display_name_taken', undefined]);
});
