import { createAccount, createFriends, createFriendship, getUserRef } from '../support/accounts';
import { addEvent } from '../support/chat';
import { getButton, getChatRow, getHeading } from '../support/controls';
import { adminFirestore, callEndpoint } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { sendKitten } from '../support/people';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

test('The permission explainer, Notifications and a missing chat', async ({ openApp }) => {
  const [mika, theo, sam] = await Promise.all(
    ['Mika', 'Theo', 'Sam'].map(name => createAccount(name)),
  );
  const page = await openApp(mika, { permissions: { notifications: 'requestable' } });
  await getButton(page, 'Notifications').click();
  await saveScreenshot(page, 'notifications-empty');

  const conversationId = await createFriendship(mika, theo);
  await getButton(page, /accepted your friend request/).waitFor();
  await getButton(page, 'Back').click();
  await getHeading(page, 'Never miss a poke').waitFor();
  await saveScreenshotInAllSizes(page, 'notifications-explainer');
  await getButton(page, 'Not now').click();

  await sendKitten(conversationId, theo, mika);
  await callEndpoint(sam, 'sendFriendRequest', { userId: mika.userId });
  await getButton(page, 'Notifications, 2 new').click();
  await saveScreenshotInAllSizes(page, 'notifications-list');

  await adminFirestore.doc(`conversations/${conversationId}`).delete();
  await getButton(page, /accepted your friend request/).click();
  await saveScreenshot(page, 'chat-missing-loading');
  await getButton(page, 'Go back').waitFor();
  await saveScreenshot(page, 'chat-missing');
});

test('A banner and a push', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const page = await openApp(ruby, { permissions: { notifications: 'granted' } });
  await getChatRow(page, theo).waitFor();
  await addEvent(conversationId, theo, { body: 'guess who just landed' });
  await getButton(page.getByRole('region', { name: 'Banner' }), /landed/).waitFor();
  await saveScreenshot(page, 'notifications-banner');

  await expect.poll(async () => (await getUserRef(ruby).get()).get('pushToken')).not.toBeNull();
  await getButton(page, 'Home indicator').click();
  await sendKitten(conversationId, theo, ruby);
  await getButton(page.getByRole('region', { name: 'Lock screen' }), /kitten/).waitFor();
  await saveScreenshot(page, 'notifications-push');
});
