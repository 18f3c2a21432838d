import { createFriends } from '../support/accounts';
import {
  addEvent,
  getDrawer,
  getQueuedIcon,
  getScene,
  getStoredEvents,
  getTimeline,
  openChat,
  openChatOnBothPhones,
  openDrawer,
  recordSceneLabels,
  sendItem,
  sendText,
} from '../support/chat';
import { getButton } from '../support/controls';
import { adminFirestore, EMULATOR_URL } from '../support/emulators';
import { expect, test } from '../support/fixtures';

test.describe('with full motion', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a poke plays on both phones and appears in the timeline', async ({ openApp }) => {
    const { ruby, theo } = await createFriends();
    const { rubyPage, theoPage } = await openChatOnBothPhones(openApp, { ruby, theo });
    await openDrawer(rubyPage);
    await getDrawer(rubyPage).getByRole('radio', { name: 'Mischief' }).click();
    const listRubyLabels = await recordSceneLabels(rubyPage);
    const listTheoLabels = await recordSceneLabels(theoPage);

    await getButton(getDrawer(rubyPage), 'Poke').click();

    await expect.poll(listRubyLabels).toContain(`You poked ${theo.displayName}`);
    await expect.poll(listTheoLabels).toContain(`${ruby.displayName} poked you`);
    await expect(getTimeline(theoPage).getByText(`${ruby.displayName} poked you`)).toBeVisible();
  });
});

test('a place changes on both phones, and its event records night', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  await adminFirestore.doc(`conversations/${conversationId}`).update({ placeId: 'place_paris' });
  const { rubyPage, theoPage } = await openChatOnBothPhones(openApp, { ruby, theo });

  await sendItem(rubyPage, 'Places', 'Beach');

  await expect(getScene(rubyPage, /: Beach/)).toBeVisible();
  const [{ night }] = await getStoredEvents(conversationId);
  expect([true, false]).toContain(night);
  const expectedLabel = night ? /: Beach · night$/ : /: Beach$/;
  await expect(getScene(rubyPage, expectedLabel)).toBeVisible();
  await expect(getScene(theoPage, expectedLabel)).toBeVisible();
});

test('a text sent in airplane mode is queued, and then sent once', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const page = await openApp(ruby);
  await openChat(page, theo);
  await page.context().setOffline(true);
  await sendText(page, 'in a tunnel');
  await expect(getQueuedIcon(page)).toBeVisible();

  await page.context().setOffline(false);

  await expect(getQueuedIcon(page)).toBeHidden();
  await expect(getTimeline(page).getByText('in a tunnel')).toHaveCount(1);
  expect(await getStoredEvents(conversationId)).toMatchObject([{ body: 'in a tunnel' }]);
});

test('a cold start without the server shows saved chats and accepts a message', async ({
  openApp,
}) => {
  const { ruby, theo, conversationId } = await createFriends();
  await addEvent(conversationId, theo, { body: 'first message' });
  await addEvent(conversationId, theo, { body: 'second message' });
  const page = await openApp(ruby);
  await openChat(page, theo);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('first message'));
  await page.route(EMULATOR_URL, route => route.abort());

  await page.reload();
  await openChat(page, theo);
  await sendText(page, 'no signal here');

  await expect(getTimeline(page).getByText('first message')).toBeVisible();
  await expect(getTimeline(page).getByText('no signal here')).toBeVisible();
  await expect(getQueuedIcon(page)).toBeVisible();
});

test('the screenshot button opens the share sheet with the scene', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const page = await openApp(ruby);
  await openChat(page, theo);
  const sceneBox = await getScene(page).boundingBox();

  await getButton(page, 'Share a screenshot').click();

  const shareSheet = page.getByRole('dialog', { name: 'Share sheet' });
  const image = shareSheet.getByRole('img', { name: 'Shared image' });
  await expect(image).toHaveJSProperty('naturalWidth', sceneBox.width);
  await expect(image).toHaveJSProperty('naturalHeight', sceneBox.height);
  await expect(getButton(shareSheet, 'Facebook')).toBeVisible();
});

test('1,000 letters and right-to-left text stay inside their bubbles', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const page = await openApp(ruby);
  await openChat(page, theo);

  for (const text of ['W'.repeat(1000), 'مرحبا بالعالم'.repeat(12)]) {
    await sendText(page, text);

    const { bubble, glyphs } = await getButton(page, `You: ${text}`).evaluate(element => {
      const range = document.createRange();
      range.selectNodeContents(element);
      return {
        bubble: element.getBoundingClientRect().toJSON(),
        glyphs: range.getBoundingClientRect().toJSON(),
      };
    });
    expect(bubble.left).toBeGreaterThan(0);
    expect(glyphs.left).toBeGreaterThan(bubble.left);
    expect(glyphs.right).toBeLessThan(bubble.right);
    expect(bubble.right).toBeLessThan(page.viewportSize().width);
  }
});
