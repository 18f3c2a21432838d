import { createAccount } from '../support/accounts';
import { getButton, getHeading, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getBalanceButton, getSavedAvatar, openCloset, selectTile } from '../support/store';

test('an unsaved look survives buying a locked item, and is saved with it', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  const page = await openApp(ruby);
  await openCloset(page);
  await openTab(page, /^Hair/);
  await selectTile(page, 'Bob');
  await openTab(page, 'Headwear');
  await selectTile(page, 'Cat ears, locked, 25 coins');

  await getButton(page, 'Get in Store').click();
  await getButton(page, 'Buy for 25 coins').click();
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Wear it').click();
  await expect(getButton(page, 'Get in Store')).toBeHidden();
  await expect(getBalanceButton(page, 75)).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Chats')).toBeVisible();
  const { slots } = await getSavedAvatar(ruby);
  expect(slots).toMatchObject({ hair: 'hair_bob', headwear: 'headwear_cat_ears' });
});
