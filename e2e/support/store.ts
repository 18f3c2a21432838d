import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { getUserRef } from './accounts';
import { getButton, getHeading, openTab } from './controls';
import { adminFirestore, callEndpoint } from './emulators';

export function buyItem(account, itemId) {
  return callEndpoint(account, 'purchase', { itemId, requestId: randomUUID() });
}

export async function getBalance(account) {
  return (await getUserRef(account).get()).get('coins');
}

/** Also writes the difference to the ledger, so that the balance stays equal to its sum. */
export async function setBalance(account, coins) {
  const delta = coins - (await getBalance(account));
  await adminFirestore.collection('coinLedger').add({
    userId: account.userId,
    delta,
    reason: delta < 0 ? 'purchase' : 'first_invite_joined',
    refId: null,
    createdAt: new Date(),
  });
  await getUserRef(account).update({ coins });
}

export async function getSavedAvatar(account) {
  return (await getUserRef(account).get()).get('avatar');
}

export function makeDailyRewardDue(account) {
  return getUserRef(account).update({ lastDailyRewardDay: '2020-01-01' });
}

export function getBalanceButton(page, coins) {
  return getButton(page, `Balance: ${coins} coins`);
}

export function getInventoryGift(page, name) {
  return page.getByRole('listitem', { name, exact: true });
}

export async function openInventoryFromStore(page) {
  await openTab(page, 'Store');
  await getButton(page, 'Inventory').click();
}

export async function openCloset(page) {
  await getButton(page, /Closet/).click();
  await getHeading(page, 'Closet').waitFor();
}

/** Matches the whole name, because "Hair" is also the start of "Hair color". */
export function openClosetTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Scrolls the grid until it has mounted the tile whose label matches `name`, and taps that tile. */
export async function selectTile(page, name) {
  const tile = getButton(page, name);
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height * 0.8);
  await expect(async () => {
    if (!(await tile.isVisible())) await page.mouse.wheel(0, 150);
    await expect(tile).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 20_000 });
  await tile.click();
}
