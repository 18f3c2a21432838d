import { createAccount, createFriends } from '../support/accounts';
import { addEvent, openChat, pickPhoto } from '../support/chat';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import { createMatch } from '../support/people';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

const PERMISSIONS = { photos: 'granted', camera: 'denied' };

test('Chat with a photo', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const page = await openApp(ruby, { permissions: PERMISSIONS });
  await openChat(page, theo);
  await getButton(page, 'Add a photo').click();
  await saveScreenshot(page, 'chat-photo-sources');

  await getButton(page, 'Take a photo').click();
  await saveScreenshot(page, 'chat-photo-permission');
  await getButton(page, 'Not now').click();
  await page.getByText('Not now').waitFor({ state: 'detached' });

  await pickPhoto(page);
  await saveScreenshot(page, 'chat-photo-preview');

  await page.route(/upload/i, route => route.abort());
  await getButton(page, 'Send photo').click();
  await getButton(page, 'Not sent. Tap to retry.').waitFor();
  await saveScreenshot(page, 'chat-photo-failed');
  await page.unroute(/upload/i);

  const heldUpload = new Promise(resolve => page.route(/upload/i, resolve, { times: 1 }));
  await getButton(page, 'Not sent. Tap to retry.').click();
  await saveScreenshot(page, 'chat-photo-uploading');

  await (await heldUpload).continue();
  await page.getByRole('progressbar', { name: 'Sending photo' }).waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'chat-photo-sent');

  await getButton(page, 'Photo from you').click();
  await saveScreenshot(page, 'chat-photo-viewer');

  await page.getByRole('img', { name: 'Photo', exact: true }).dblclick();
  await saveScreenshot(page, 'chat-photo-zoomed');
});

test('Chat with a new match', async ({ openApp }) => {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  const conversationId = await createMatch(ruby, theo);
  const theoPage = await openApp(theo, { permissions: PERMISSIONS });
  await openChat(theoPage, ruby);
  await saveScreenshotInAllSizes(theoPage, 'chat-match');

  await pickPhoto(theoPage);
  await getButton(theoPage, 'Send photo').click();
  await getButton(theoPage, 'Add as friend').click();
  await getButton(theoPage, 'Request sent').waitFor();
  await saveScreenshot(theoPage, 'chat-match-request-sent');
  await getButton(theoPage, 'Back').click();

  await addEvent(conversationId, theo, { body: 'holy shit, see example.com' });
  const rubyPage = await openApp(ruby);
  await openChat(rubyPage, theo);
  await saveScreenshot(rubyPage, 'chat-match-covered-photo');
});
