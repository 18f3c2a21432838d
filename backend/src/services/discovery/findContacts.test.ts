import { createUser } from '../../testing/fixtures';
import { getDocument } from '../../testing/storedData';
import { context } from '../../testing/testContext';
import { findContacts } from './findContacts';

function createEmails(emailCount) {
  return Array.from({ length: emailCount }, (_, index) => `contact${index}@example.com`);
}

beforeEach(() => Promise.all([createUser('ann'), createUser('bob')]));

it('ignores duplicates, case, malformed addresses and the caller', async () => {
  const emails = ['BOB@example.com ', '\u202Abob@example.com\u202C', 'n/a', '', 'ann@example.com'];

  const { users } = await findContacts(context, 'ann', { emails });

  expect(users).toEqual([
    { userId: 'bob', email: 'bob@example.com', displayName: 'Bob', avatar: null, mood: null },
  ]);
});

it('finds the last of 500 addresses', async () => {
  const emails = [...createEmails(499), 'bob@example.com'];

  expect(await findContacts(context, 'ann', { emails })).toMatchObject({
    users: [{ userId: 'bob' }],
  });
});

it('refuses 501 addresses', async () => {
  const result = findContacts(context, 'ann', { emails: createEmails(501) });

  await expect(result).rejects.toMatchObject({ code: 'contact_limit_reached' });
});

it('counts each address toward the daily limit', async () => {
  await findContacts(context, 'ann', { emails: createEmails(3) });

  expect(await getDocument('rateLimits/ann_contactEmails')).toMatchObject({ usedCount: 3 });
});
