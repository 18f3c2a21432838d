import { createAccount } from '../support/accounts';
import { getButton, openTab } from '../support/controls';
import { test } from '../support/fixtures';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';
import { openCloset, selectTile } from '../support/store';

const AFTER_REACTION = { delayMs: 1800 };

test('Avatar Setup', async ({ openApp }) => {
  const page = await openApp(await createAccount('Ruby', { avatar: null }));
  await getButton(page, 'Ivory').waitFor();
  await saveScreenshotInAllSizes(page, 'closet-setup');

  await getButton(page, 'Sign out').click();
  await saveScreenshot(page, 'closet-setup-sign-out');
  await getButton(page, 'Cancel').click();

  await openTab(page, 'Headwear');
  await selectTile(page, /^Party hat/);
  await getButton(page, 'Get in Store').click();
  await saveScreenshot(page, 'closet-setup-store');
});

test('Closet slots', async ({ openApp }) => {
  const page = await openApp(await createAccount('Ruby'));
  await openCloset(page);
  await openTab(page, /^Hair/);
  await saveScreenshotInAllSizes(page, 'closet-hair');

  await page.getByRole('radio', { name: 'Teal' }).click();
  await saveScreenshot(page, 'closet-hair-color', AFTER_REACTION);
  await getButton(page, 'Undo').click();

  for (const slotName of [
    'Eyes',
    'Nose',
    'Mouth',
    'Facial hair',
    'Glasses',
    'Headwear',
    'Top',
    'Bottom',
  ]) {
    await openTab(page, slotName);
    await saveScreenshot(page, `closet-${slotName.toLowerCase().replace(' ', '-')}`);
  }
});

test('Closet with unsaved changes', async ({ openApp }) => {
  const page = await openApp(await createAccount('Theo'));
  await openCloset(page);
  await openTab(page, 'Glasses');
  await selectTile(page, /^Aviator/);
  await openTab(page, 'Headwear');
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
