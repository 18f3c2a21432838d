import { createUser, setQuotaUsage } from '../../testing/fixtures';
import { context } from '../../testing/testContext';
import { checkDisplayName, updateDisplayName } from './displayNames';

const renameUser = (userId, displayName) => updateDisplayName(context, userId, { displayName });

async function isAvailable(displayName, userId = null) {
  return (await checkDisplayName(context, userId, { displayName }, { ipAddress: '203.0.113.1' }))
    .isAvailable;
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
  { difference: 'a leading small l for I', taken: 'Ian', candidate: 'lan' },
  { difference: 'case and capital I', taken: 'Bill', candidate: 'biII' },
  { difference: 'a half-space', taken: 'علی\u200Cرضا', candidate: 'علیرضا' },
  { difference: 'zero for O', taken: 'Otto', candidate: '0tto' },
  { difference: 'case and a Cyrillic capital', taken: 'MIKA', candidate: '\u041Cika' },
])('treats names that differ in $difference as the same', async ({ taken, candidate }) => {
  await renameUser('ann', taken);

  expect(await isAvailable(candidate)).toBe(false);
});

it.each([
  { taken: 'Mia', candidate: 'Mila' },
  { taken: 'Ian', candidate: 'Lan' },
  { taken: 'Lan', candidate: 'Ian' },
  { taken: 'Arnie', candidate: 'Amie' },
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
  ['Poppet Support', 'display_name_not_allowed'],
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

it('keeps the name when the daily limit is reached', async () => {
  await setQuotaUsage('ann', 'nameChanges', 10);

  await expect(renameUser('ann', 'Annie')).rejects.toMatchObject({
    code: 'name_change_limit_reached',
  });
  expect(await isAvailable('Ann')).toBe(false);
});
