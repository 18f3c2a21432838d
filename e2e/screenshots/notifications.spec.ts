import { createAccount, createFriendship } from '../support/accounts';
import { getButton, getHeading } from '../support/controls';
import { callEndpoint } from '../support/emulators';
import { test } from '../support/fixtures';
import { sendKitten } from '../support/people';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

test('The permission explainer and Notifications', async ({ openApp }) => {
  const [mika, theo, sam] = await Promise.all(
    ['Mika', 'Theo', 'Sam'].map(name => createAccount(name)),
  );
  const page = await openApp(mika, { permissions: { notifications: 'requestable' } });
  await getHeading(page, 'Never miss a poke').waitFor();
  await saveScreenshotInAllSizes(page, 'notifications-explainer');
  await getButton(page, 'Not now').click();

  await getButton(page, 'Notifications').click();
  await saveScreenshot(page, 'notifications-empty');

  const conversationId = await createFriendship(mika, theo);
  await getButton(page, /accepted your friend request/).waitFor();
  await getButton(page, 'Back').click();
  await sendKitten(conversationId, theo, mika);
  await callEndpoint(sam, 'sendFriendRequest', { userId: mika.userId });
  await getButton(page, 'Notifications, 2 new').click();
  await saveScreenshotInAllSizes(page, 'notifications-list');
});
