import sharp from 'sharp';
import { createFriends } from '../support/accounts';
import { getQueuedIcon, getStoredEvents, getTimeline, openChat, sendText } from '../support/chat';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getSearchResult, pickFiles, pickPhotos, sendVoice, swipeLeft } from '../support/media';

const EMULATOR_URL = /:(5001|8080|9099)\//;
const PERMISSIONS = { photos: 'granted', microphone: 'granted' };

async function restartWithoutServer(page, savedText) {
  await page.waitForFunction(text => JSON.stringify(localStorage).includes(text), savedText);
  await page.route(EMULATOR_URL, route => route.abort());
  await page.context().setOffline(false);
  await page.reload();
}

test('a voice message and an album outlast airplane mode and a restart', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const rubyPage = await openApp(ruby, { permissions: PERMISSIONS });
  await openChat(rubyPage, theo);
  await rubyPage.context().setOffline(true);
  await sendVoice(rubyPage, 3);
  await pickPhotos(rubyPage, 5);
  await getField(rubyPage, 'Caption').fill('our trip');
  await getButton(rubyPage, 'Send 5 photos').click();
  await restartWithoutServer(rubyPage, '"body\\":\\"our trip');
  await openChat(rubyPage, theo);
  await expect(getQueuedIcon(rubyPage)).toHaveCount(2);

  await rubyPage.unroute(EMULATOR_URL);
  await rubyPage.reload();

  await expect
    .poll(() => getStoredEvents(conversationId))
    .toMatchObject([{ type: 'voice' }, { body: 'our trip', extraPhotoUrls: { length: 4 } }]);
  const theoPage = await openApp(theo, { permissions: PERMISSIONS });
  await openChat(theoPage, ruby);

  await test.step('the partner swipes through the album and saves a photo', async () => {
    await getButton(theoPage, `Photo 4 of 5 from ${ruby.displayName}`).click();
    await expect(theoPage.getByText('4 of 5')).toBeVisible();
    await swipeLeft(theoPage);
    await expect(theoPage.getByText('5 of 5')).toBeVisible();
    const download = theoPage.waitForEvent('download');
    await getButton(theoPage, 'Save photo').click();
    expect(await sharp(await (await download).path()).metadata()).toMatchObject({ width: 1200 });
    await getButton(theoPage, 'Close photo').click();
  });

  await test.step('the partner plays the voice message, and again without a server', async () => {
    const playButton = getButton(theoPage, `Play voice message from ${ruby.displayName}`);
    const speaker = theoPage.getByLabel('Playing a voice message');
    await playButton.click();
    await expect(speaker).toBeVisible();
    await expect(playButton).toBeVisible();
    await restartWithoutServer(theoPage, 'loudness');
    await openChat(theoPage, ruby);
    await playButton.click();
    await expect(speaker).toBeVisible();
  });
});

test('a transparent PNG arrives on white', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const [rubyPage, theoPage] = await Promise.all([
    openApp(ruby, { permissions: PERMISSIONS }),
    openApp(theo),
  ]);
  await Promise.all([openChat(rubyPage, theo), openChat(theoPage, ruby)]);
  const create = { width: 300, height: 200, channels: 4, background: '#00000000' };
  const buffer = await sharp({ create }).png().toBuffer();
  await pickFiles(rubyPage, { name: 'logo.png', mimeType: 'image/png', buffer });

  await getButton(rubyPage, 'Send photo').click();

  const photo = getButton(theoPage, `Photo from ${ruby.displayName}`);
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 300);
  await expect
    .poll(async () => (await sharp(await photo.screenshot()).stats()).dominant.r)
    .toBeGreaterThan(240);
});

test('the partner finds a message from Chats, and among saved ones when offline', async ({
  openApp,
}) => {
  const { ruby, theo } = await createFriends();
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);
  await openChat(rubyPage, theo);
  await sendText(rubyPage, 'The café door code is 4821');
  await theoPage.getByText('The café door code').waitFor();

  await theoPage.getByRole('searchbox', { name: 'Search chats' }).fill('CODE cafe');
  await getSearchResult(theoPage, '4821').click();

  await expect(getTimeline(theoPage).getByText('door code is 4821')).toBeVisible();

  await restartWithoutServer(theoPage, 'syncedUntilId');
  await openChat(theoPage, ruby);
  await theoPage.context().setOffline(true);
  await getButton(theoPage, 'Search this chat').click();
  await theoPage.getByRole('searchbox', { name: 'Search messages' }).fill('door');

  await expect(getSearchResult(theoPage, '4821')).toBeVisible();
  await expect(theoPage.getByText('saved on this phone')).toBeVisible();
});
