import { createAccount } from '../support/accounts';
import { getButton, getHeading } from '../support/controls';
import { expect, test } from '../support/fixtures';
import {
  getBalanceButton,
  getSavedAvatar,
  openCloset,
  openClosetTab,
  selectTile,
} from '../support/store';

test('an unsaved look survives buying a locked item, and is saved with it', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  const page = await openApp(ruby);
  await openCloset(page);
  await openClosetTab(page, 'Hair');
  await selectTile(page, 'Bob');
  await openClosetTab(page, 'Outfit');
  await openClosetTab(page, 'Headwear');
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

test('a saved outfit is there on a second phone', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  const firstPage = await openApp(ruby);
  await openCloset(firstPage);
  await openClosetTab(firstPage, 'Outfit');
  await selectTile(firstPage, 'Polo');
  await openClosetTab(firstPage, 'Saved');
  await getButton(firstPage, 'Add this outfit').click();
  await expect(firstPage.getByText('1 of 5 saved')).toBeVisible();

  const secondPage = await openApp(ruby);
  await openCloset(secondPage);
  await openClosetTab(secondPage, 'Outfit');
  await openClosetTab(secondPage, 'Saved');
  await getButton(secondPage, 'Polo').click();
  await getButton(secondPage, 'Save').click();

  await expect.poll(async () => (await getSavedAvatar(ruby)).slots.top).toBe('top_polo');
});
