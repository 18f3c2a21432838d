import { PANEL_LABELS, PANELS_BY_GROUP } from '@poppet/mobile/src/components/closet/closetTabs';
import { createAccount } from '../support/accounts';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';
import { openCloset, openClosetTab, selectTile } from '../support/store';

const AFTER_REACTION = { delayMs: 1800 };

test('Avatar Setup', async ({ openApp }) => {
  const page = await openApp(await createAccount('Ruby', { avatar: null }));
  await getButton(page, /long box braids/).waitFor();
  await saveScreenshotInAllSizes(page, 'closet-setup');

  await getButton(page, 'Sign out').click();
  await saveScreenshot(page, 'closet-setup-sign-out');
  await getButton(page, 'Cancel').click();

  await getButton(page, /long box braids/).click();
  await saveScreenshotInAllSizes(page, 'closet-setup-skin');

  await openClosetTab(page, 'Outfit');
  await openClosetTab(page, 'Headwear');
  await selectTile(page, /^Party hat/);
  await getButton(page, 'Get in Store').click();
  await saveScreenshot(page, 'closet-setup-store');
});

test('Closet slots', async ({ openApp }) => {
  const page = await openApp(await createAccount('Ruby'));
  await openCloset(page);
  await openClosetTab(page, 'Hair');
  await saveScreenshotInAllSizes(page, 'closet-hair');

  for (const [groupName, panelIds] of Object.entries(PANELS_BY_GROUP)) {
    await openClosetTab(page, groupName);
    for (const panelId of panelIds) {
      await openClosetTab(page, PANEL_LABELS[panelId]);
      await saveScreenshot(page, `closet-panel-${panelId}`);
    }
  }

  await getButton(page, 'Add this outfit').click();
  await getButton(page, 'Remove outfit').waitFor();
  await saveScreenshotInAllSizes(page, 'closet-outfits');
});

test('Closet with unsaved changes', async ({ openApp }) => {
  const page = await openApp(await createAccount('Theo'));
  await openCloset(page);
  await openClosetTab(page, 'Glasses');
  await selectTile(page, /^Aviator/);
  await openClosetTab(page, 'Outfit');
  await openClosetTab(page, 'Headwear');
  await selectTile(page, /^Wizard hat/);
  await saveScreenshotInAllSizes(page, 'closet-locked');

  await getButton(page, 'Save').click();
  await saveScreenshot(page, 'closet-unowned-items');
  await getButton(page, 'Keep editing').click();

  await getButton(page, 'Back').click();
  await saveScreenshot(page, 'closet-discard');
  await getButton(page, 'Keep editing').click();

  await getButton(page, 'Shuffle').click();
  await enableAirplaneMode(page);
  await getButton(page, 'Save').click();
  await saveScreenshot(page, 'closet-offline', AFTER_REACTION);
});
