import { createAccount, createFriends } from '../support/accounts';
import { addEvent, openChat } from '../support/chat';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { pickPhotos, swipeLeft } from '../support/media';
import { createMatch } from '../support/people';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

const PERMISSIONS = { photos: 'granted', camera: 'denied' };

async function waitForPhotos(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0, { timeout: 60_000 });
}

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

  await pickPhotos(page);
  await saveScreenshot(page, 'chat-photo-preview');

  await page.route(/upload/i, route => route.abort());
  await getButton(page, 'Send photo').click();
  await getButton(page, 'Not sent. Tap to retry.').waitFor({ timeout: 60_000 });
  await saveScreenshot(page, 'chat-photo-failed');
  await page.unroute(/upload/i);

  const heldUpload = new Promise(resolve => page.route(/upload/i, resolve, { times: 1 }));
  await getButton(page, 'Not sent. Tap to retry.').click();
  await saveScreenshot(page, 'chat-photo-uploading');

  await (await heldUpload).continue();
  await page.getByRole('progressbar', { name: 'Sending photo' }).waitFor({ state: 'hidden' });
  await saveScreenshot(page, 'chat-photo-sent');

  await getButton(page, 'Photo from you').click();
  await getButton(page, 'Save photo').waitFor();
  await waitForPhotos(page);
  await saveScreenshot(page, 'chat-photo-viewer');

  await page.getByRole('img', { name: 'Photo', exact: true }).dblclick();
  await saveScreenshot(page, 'chat-photo-zoomed');
});

test('Chat with albums', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const theoPage = await openApp(theo, { permissions: PERMISSIONS });
  await openChat(theoPage, ruby);
  await pickPhotos(theoPage, 7);
  await getField(theoPage, 'Caption').fill('Best week of the year. Where next?');
  await saveScreenshotInAllSizes(theoPage, 'chat-album-preview');
  await getButton(theoPage, 'Send 7 photos').click();
  await getButton(theoPage, 'Back').click();

  const page = await openApp(ruby, { permissions: { photos: 'denied' } });
  await page.route(/\/media\//, route => route.abort(), { times: 1 });
  await openChat(page, theo);
  const retryButton = getButton(page, "Couldn't load this photo. Try again");
  await retryButton.waitFor();
  await saveScreenshot(page, 'chat-album-download-failed');
  await retryButton.click();
  await waitForPhotos(page);
  await saveScreenshotInAllSizes(page, 'chat-album');

  await getButton(page, `Photo 1 of 7 from ${theo.displayName}`).click();
  await page.getByText('1 of 7').waitFor();
  await swipeLeft(page);
  await waitForPhotos(page);
  await saveScreenshotInAllSizes(page, 'chat-album-viewer');
  await getButton(page, 'Save photo').click();
  await saveScreenshot(page, 'chat-album-save-permission');
});

test('Chat with a new match', async ({ openApp }) => {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  const conversationId = await createMatch(ruby, theo);
  const theoPage = await openApp(theo, { permissions: PERMISSIONS });
  await openChat(theoPage, ruby);
  await saveScreenshotInAllSizes(theoPage, 'chat-match');

  await pickPhotos(theoPage);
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
