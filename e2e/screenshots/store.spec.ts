import { ITEMS_BY_KIND, listContainedItems } from '@poppet/core';
import { createAccount, createFriends } from '../support/accounts';
import { closeSheet, getButton, getChatRow, getField, openTab } from '../support/controls';
import { DEMO_ACCOUNT } from '../support/demoAccount';
import { adminFirestore } from '../support/emulators';
import { test } from '../support/fixtures';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';
import {
  buyItem,
  makeDailyRewardDue,
  openInventoryFromStore,
  selectTile,
  setBalance,
} from '../support/store';

const DURING_CLIP = { delayMs: 1500 };

async function openItem(page, categoryName, tileLabel) {
  await openTab(page, categoryName);
  await selectTile(page, tileLabel);
}

test('Store categories and search', async ({ openApp }) => {
  const page = await openApp(DEMO_ACCOUNT);
  await openTab(page, 'Store');
  await saveScreenshotInAllSizes(page, 'store-actions');

  for (const categoryName of ['Gifts', 'Moods', 'Places', 'Closet', 'Packs']) {
    await openTab(page, categoryName);
    await saveScreenshot(page, `store-${categoryName.toLowerCase()}`, DURING_CLIP);
  }

  await getButton(page, 'Search').click();
  await saveScreenshot(page, 'store-search-start');
  await page.getByRole('searchbox').fill('cat');
  await saveScreenshot(page, 'store-search-results');
  await page.getByRole('searchbox').fill('zzz');
  await saveScreenshot(page, 'store-search-no-results');
});

test('item sheets', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  await buyItem(ruby, 'headwear_bunny_ears');
  const page = await openApp(ruby);
  await openTab(page, 'Store');

  for (const { kind, categoryName, tileLabel } of [
    { kind: 'action', categoryName: 'Actions', tileLabel: /^Fireworks/ },
    { kind: 'mood', categoryName: 'Moods', tileLabel: /^Cool/ },
    { kind: 'closet', categoryName: 'Closet', tileLabel: /^Bunny ears/ },
  ]) {
    await openItem(page, categoryName, tileLabel);
    await saveScreenshot(page, `store-item-${kind}`, DURING_CLIP);
    await closeSheet(page);
  }

  await openItem(page, 'Packs', /^Headbands/);
  await saveScreenshotInAllSizes(page, 'store-item-pack');
  await closeSheet(page);

  await openItem(page, 'Places', /^Castle/);
  await openTab(page, 'Night');
  await saveScreenshot(page, 'store-item-place');

  await getButton(page, /^Buy for/).click();
  await saveScreenshotInAllSizes(page, 'store-not-enough-coins');
});

test('theme packs', async ({ openApp }) => {
  const page = await openApp(DEMO_ACCOUNT);
  await openTab(page, 'Store');

  for (const kind of ['action', 'gift']) {
    const pack = ITEMS_BY_KIND.pack.find(item => listContainedItems(item)[0].kind === kind);
    await openItem(page, 'Packs', `${pack.name}, ${pack.price} coins`);
    await saveScreenshotInAllSizes(page, `store-item-${kind}-pack`);
    await closeSheet(page);
  }
  await saveScreenshot(page, 'store-theme-packs');
});

test('purchase', async ({ openApp }) => {
  const { ruby } = await createFriends();
  const page = await openApp(ruby);
  await openTab(page, 'Store');
  await openItem(page, 'Gifts', /^Kitten/);
  await saveScreenshot(page, 'store-item-gift', DURING_CLIP);

  await getButton(page, /^Buy for/).click();
  await saveScreenshotInAllSizes(page, 'store-confirmation');

  await getButton(page, 'Confirm').click();
  await page.getByText("It's yours!").waitFor();
  await saveScreenshot(page, 'store-purchased', { delayMs: 300 });

  await getButton(page, 'Add a note').click();
  await getField(page, 'Note for your gift').fill('Her name is Miso');
  await saveScreenshotInAllSizes(page, 'store-gift-note');

  await getButton(page, 'Send it').click();
  await saveScreenshot(page, 'store-chat-picker');
  await closeSheet(page);

  await enableAirplaneMode(page);
  await saveScreenshot(page, 'store-offline');
  await selectTile(page, /^Kitten/);
  await getButton(page, /^Buy for/).click();
  await saveScreenshot(page, 'store-connection-needed');
});

test('earning and coin history', async ({ openApp }) => {
  const mika = await createAccount('Mika');
  for (const itemId of ['gift_candy', 'mood_cool', 'pack_headbands']) await buyItem(mika, itemId);
  await makeDailyRewardDue(mika);
  const page = await openApp(mika);
  await getButton(page, 'Nice!').waitFor();
  await saveScreenshotInAllSizes(page, 'store-daily-reward');
  await getButton(page, 'Nice!').click();

  await openTab(page, 'Store');
  await getButton(page, /^Earn coins/).click();
  await saveScreenshotInAllSizes(page, 'store-earn-coins');

  await getButton(page, 'Coin history').click();
  await page.getByText('Welcome bonus').waitFor();
  await saveScreenshot(page, 'store-coin-history');

  await getButton(page, 'Back').click();
  await enableAirplaneMode(page);
  await getButton(page, /^Earn coins/).click();
  await getButton(page, 'Coin history').click();
  await saveScreenshot(page, 'store-coin-history-error');
});

test('Inventory with gifts', async ({ openApp }) => {
  const page = await openApp(DEMO_ACCOUNT);
  await openInventoryFromStore(page);
  await saveScreenshotInAllSizes(page, 'store-inventory');
});

test('Inventory without gifts or chats', async ({ openApp }) => {
  const noor = await createAccount('Noor');
  const page = await openApp(noor);
  await openInventoryFromStore(page);
  await saveScreenshot(page, 'store-inventory-empty');

  await buyItem(noor, 'gift_candy');
  await getButton(page, 'Use Candy').click();
  await saveScreenshot(page, 'store-gift-in-practice', DURING_CLIP);
});

test('A free action without chats', async ({ openApp }) => {
  const page = await openApp(await createAccount('Noor'));
  await openTab(page, 'Store');
  await getButton(page, /^Free today/)
    .first()
    .click();
  await getButton(page, 'Send it').click();
  await saveScreenshot(page, 'store-chat-picker-empty');
});

test('Store over a chat', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const page = await openApp(ruby);
  await getChatRow(page, theo).click();
  await getButton(page, 'Inventory').click();
  await getButton(page, 'Browse gifts').click();
  await saveScreenshotInAllSizes(page, 'store-overlay');

  await selectTile(page, /^Flowers/);
  await getButton(page, /^Buy for/).click();
  await getButton(page, 'Confirm').click();
  await page.getByText("It's yours!").waitFor();
  await saveScreenshotInAllSizes(page, 'store-overlay-purchased');

  await getButton(page, /^Send to Theo/).click();
  await saveScreenshot(page, 'store-overlay-sent', DURING_CLIP);
});

test('large balance and gift counts', async ({ openApp }) => {
  const sam = await createAccount('Sam');
  for (const itemId of ['gift_kitten', 'gift_candy']) await buyItem(sam, itemId);
  await adminFirestore
    .doc(`ownership/${sam.userId}_gift_candy`)
    .update({ quantity: 1200, readyQuantity: 34 });
  await setBalance(sam, 12_345);
  const page = await openApp(sam);
  await openTab(page, 'Store');
  await openTab(page, 'Gifts');
  await saveScreenshotInAllSizes(page, 'store-full');

  await getButton(page, 'Inventory').click();
  await saveScreenshotInAllSizes(page, 'store-inventory-full');
});
