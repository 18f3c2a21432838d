import { randomUUID } from 'node:crypto';
import { MATCH_TIMEOUT_MS } from '@poppet/core';
import { createAccount } from '../support/accounts';
import { getButton, getHeading, openTab } from '../support/controls';
import { callEndpoint } from '../support/emulators';
import { test } from '../support/fixtures';
import { allowMatching } from '../support/people';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';

// This is one test, because all users share the match queue.
test('Matching', async ({ openApp }) => {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  await Promise.all([allowMatching(ruby), allowMatching(theo)]);
  const page = await openApp(ruby);
  await page.clock.install();
  await page.reload();
  await openTab(page, 'Friends');
  await getButton(page, 'Find me a new friend').click();
  await saveScreenshotInAllSizes(page, 'matching-searching');

  await page.clock.fastForward(MATCH_TIMEOUT_MS);
  await getHeading(page, 'No one available, try later').waitFor();
  await saveScreenshotInAllSizes(page, 'matching-timeout');

  await getButton(page, 'Try again').click();
  await Promise.all([
    callEndpoint(theo, 'joinMatchQueue', { requestId: randomUUID() }),
    getHeading(page, `Meet ${theo.displayName}!`)
      .waitFor()
      .then(() => saveScreenshot(page, 'matching-found', { delayMs: 200 })),
  ]);

  await getButton(page, 'Chat options').waitFor();
  await getButton(page, 'Back').click();
  await enableAirplaneMode(page);
  await getButton(page, 'Find me a new friend').click();
  await saveScreenshot(page, 'matching-offline');
});
