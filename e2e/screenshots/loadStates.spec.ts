import { createAccount } from '../support/accounts';
import { getButton, getHeading, openTab } from '../support/controls';
import { test } from '../support/fixtures';
import { enableAirplaneMode, saveScreenshot } from '../support/screenshots';

/** `buttonNames` lead from the tab to the screen. */
const LOADED_SCREENS = [
  // This is first, because Firestore fails a query once the server has been silent for 10 seconds.
  { name: 'store-coin-history', tabName: 'Store', buttonNames: [/^Balance/, 'Coin history'] },
  { name: 'chats', tabName: 'Chats', buttonNames: [] },
  { name: 'chats-new-chat', tabName: 'Chats', buttonNames: ['New chat'] },
  { name: 'notifications', tabName: 'Chats', buttonNames: ['Notifications'] },
  { name: 'friends', tabName: 'Friends', buttonNames: [] },
  { name: 'store', tabName: 'Store', buttonNames: [] },
  { name: 'store-inventory', tabName: 'Store', buttonNames: ['Inventory'] },
  { name: 'closet', tabName: 'Settings', buttonNames: [/Closet/] },
  { name: 'settings-blocked', tabName: 'Settings', buttonNames: ['Blocked users'] },
];

/** Restarts the app with only the user's profile in storage, and with a server that never answers. */
async function restartWithoutLists(page, account) {
  const keyPrefix = `poppet/${account.userId}/`;
  await page.waitForFunction(prefix => `${prefix}user` in localStorage, keyPrefix);
  await page.addInitScript(prefix => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(prefix) && key !== `${prefix}user`) localStorage.removeItem(key);
    }
  }, keyPrefix);
  await page.route(/Firestore\/Listen/, () => undefined);
  await page.reload();
}

async function saveLoadedScreens(page, stateName) {
  for (const { name, tabName, buttonNames } of LOADED_SCREENS) {
    await openTab(page, tabName);
    for (const buttonName of buttonNames) await getButton(page, buttonName).click();
    await saveScreenshot(page, `${name}-${stateName}`);
    if (buttonNames.length > 0) await getButton(page, 'Back').click();
  }
}

test('Screens whose data is loading or failed to load', async ({ openApp }) => {
  const ruby = await createAccount('Ruby');
  const page = await openApp(ruby);
  await getHeading(page, 'No chats yet — invite a friend').waitFor();
  await restartWithoutLists(page, ruby);
  await saveLoadedScreens(page, 'loading');

  await enableAirplaneMode(page);
  await saveLoadedScreens(page, 'error');
});
