import { createAccount, createFriends } from '../support/accounts';
import { openChat } from '../support/chat';
import { getButton, getHeading, openTab } from '../support/controls';
import { adminFirestore } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { getBalance, getBalanceButton, makeDailyRewardDue, setBalance } from '../support/store';

test('a user with 30 coins cannot buy a 50-coin item', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  await setBalance(ruby, 30);
  const page = await openApp(ruby);
  await openTab(page, 'Store');
  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search the Store' }).fill('fireworks');
  await getButton(page, 'Fireworks, 50 coins').click();

  await getButton(page, 'Buy for 50 coins').click();

  await expect(getHeading(page, 'Not enough coins')).toBeVisible();
  await expect(page.getByText('You have 30 coins and need 20 more.')).toBeVisible();
  expect(await getBalance(ruby)).toBe(30);
});

test('returning to the app on a new day pays the daily reward', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  const page = await openApp(ruby);
  await openTab(page, 'Store');
  await getButton(page, 'Home indicator').click();
  await makeDailyRewardDue(ruby);

  await getButton(page, 'Unlock phone').click();

  await expect(getHeading(page, '+10 coins')).toBeVisible();
  await getButton(page, 'Nice!').click();
  await expect(getBalanceButton(page, 110)).toHaveText('110');
});

test("the day's free action reaches a friend without a purchase", async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const page = await openApp(ruby);
  await openChat(page, theo);

  await getButton(page, 'Actions, gifts, moods and places').click();
  await getButton(page, /^Free today/).click();

  const conversationRef = adminFirestore.doc(`conversations/${conversationId}`);
  await expect.poll(async () => (await conversationRef.get()).get('lastEvent.type')).toBe('action');
});
