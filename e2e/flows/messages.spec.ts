import { createFriends } from '../support/accounts';
import {
  addEvent,
  addHistory,
  chooseEventOption,
  getQueuedIcon,
  getStoredEvents,
  getTimeline,
  openChat,
  openChatOnBothPhones,
  recordSceneLabels,
  sendText,
  startDrag,
} from '../support/chat';
import { getButton, getField } from '../support/controls';
import { adminFirestore, EMULATOR_URL } from '../support/emulators';
import { expect, test } from '../support/fixtures';

async function editMessage(page, label, text) {
  await chooseEventOption(page, label, 'Edit');
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Save edit').click();
}

test('typing, Seen, a reply, a reaction, an edit and Unsend reach the partner', async ({
  openApp,
}) => {
  const { ruby, theo } = await createFriends();
  const { rubyPage, theoPage } = await openChatOnBothPhones(openApp, { ruby, theo });
  const question = getButton(theoPage, `${ruby.displayName}: dinner at 7?`);

  await test.step('typing and Seen', async () => {
    await expect(async () => {
      await getField(rubyPage, 'Message').press('a');
      await expect(theoPage.getByText('Typing…')).toBeVisible({ timeout: 2000 });
    }).toPass();
    await sendText(rubyPage, 'dinner at 7?');
    await expect(getTimeline(rubyPage).getByText('Seen')).toBeVisible();
  });

  await test.step('a double tap reacts, and both avatars act it out', async () => {
    const listRubyLabels = await recordSceneLabels(rubyPage);
    const listTheoLabels = await recordSceneLabels(theoPage);
    await question.dblclick({ delay: 60 });
    await expect(getButton(rubyPage, `${theo.displayName} reacted with ❤️`)).toBeVisible();
    await expect.poll(listTheoLabels).toContain('You reacted with ❤️');
    await expect.poll(listRubyLabels).toContain(`${theo.displayName} reacted with ❤️`);
  });

  await test.step('a swipe replies', async () => {
    const { x: restingX } = await question.boundingBox();
    await startDrag(question, { x: 110 });
    await theoPage.mouse.up();
    await expect.poll(async () => (await question.boundingBox()).x).toBeCloseTo(restingX, 0);
    await expect(getButton(theoPage, 'Cancel reply')).toBeVisible();
    await sendText(theoPage, 'yes');
    await expect(getButton(rubyPage, 'Reply to: You: dinner at 7?')).toBeVisible();
  });

  await test.step('the quote follows an edit', async () => {
    await editMessage(rubyPage, 'You: dinner at 7?', 'dinner at 8?');
    await expect(getButton(theoPage, `Reply to: ${ruby.displayName}: dinner at 8?`)).toBeVisible();
    await expect(getTimeline(theoPage).getByText(/^Edited/)).toBeVisible();
  });

  await test.step('Unsend leaves no copy', async () => {
    await chooseEventOption(rubyPage, 'You: dinner at 8?', /^Unsend/);
    await expect(
      getButton(theoPage, `Reply to: ${ruby.displayName} unsent a message`),
    ).toBeVisible();
    await expect(theoPage.getByText('dinner at').filter({ visible: true })).toHaveCount(0);
  });
});

test('changes made without a connection arrive after a restart', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  await addEvent(conversationId, theo, { body: 'coming?' });
  await addEvent(conversationId, ruby, { body: 'on my wya' });
  await addEvent(conversationId, ruby, { body: 'wrong chat' });
  const { rubyPage, theoPage } = await openChatOnBothPhones(openApp, { ruby, theo });
  const questionLabel = `${theo.displayName}: coming?`;
  await getButton(rubyPage, questionLabel).waitFor();
  await rubyPage.route(EMULATOR_URL, route => route.abort());

  await chooseEventOption(rubyPage, questionLabel, 'React with 👍');
  await editMessage(rubyPage, 'You: on my wya', 'on my way');
  await chooseEventOption(rubyPage, 'You: wrong chat', /^Unsend/);
  await sendText(rubyPage, 'never mind');
  await chooseEventOption(rubyPage, 'You: never mind', 'Cancel sending');
  await chooseEventOption(rubyPage, questionLabel, 'Reply');
  await sendText(rubyPage, 'five minutes');
  await rubyPage.reload();
  await openChat(rubyPage, theo);
  await expect(getQueuedIcon(rubyPage)).toHaveCount(4);
  await rubyPage.unroute(EMULATOR_URL);

  await expect(getQueuedIcon(rubyPage)).toHaveCount(0, { timeout: 45_000 });
  await expect(getButton(theoPage, `${ruby.displayName} reacted with 👍`)).toBeVisible();
  await expect(getButton(theoPage, 'Reply to: You: coming?')).toBeVisible();
  const bodies = (await getStoredEvents(conversationId)).flatMap(({ body }) => body ?? []);
  expect(bodies).toEqual(['coming?', 'on my way', 'five minutes']);
});

test('a chat opens at its first unread message, and a quote jumps to its original', async ({
  openApp,
}) => {
  const { ruby, theo, conversationId } = await createFriends();
  const messages = Array.from({ length: 70 }, (_, index) => [theo, `message ${index + 1}`]);
  const [firstId] = await addHistory(conversationId, messages);
  await addEvent(conversationId, theo, { body: 'about that', replyToId: firstId });
  const conversationRef = adminFirestore.doc(`conversations/${conversationId}`);
  const getUnreadCount = async () => (await conversationRef.get()).data().unread[ruby.userId];
  await expect.poll(getUnreadCount, { timeout: 60_000 }).toBe(71);
  const page = await openApp(ruby);
  const firstMessage = getButton(page, `${theo.displayName}: message 1`);

  await test.step('only what is on the screen is read', async () => {
    await openChat(page, theo);
    await expect(page.getByRole('heading', { name: 'Unread messages' })).toBeInViewport();
    await expect(firstMessage).toBeInViewport();
    await expect.poll(getUnreadCount).toBeLessThan(71);
    expect(await getUnreadCount()).toBeGreaterThan(50);
  });

  await test.step('the jump bar reads the rest', async () => {
    await getButton(page, 'Jump to new messages').click();
    await expect.poll(getUnreadCount).toBe(0);
  });

  await test.step('the quote jumps back, and scrolling returns to the newest message', async () => {
    await getButton(page, `Reply to: ${theo.displayName}: message 1`).click();
    await expect(firstMessage).toBeInViewport();
    await getTimeline(page).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(getButton(page, `${theo.displayName}: about that`)).toBeInViewport({
        timeout: 300,
      });
    }).toPass({ intervals: [0], timeout: 40_000 });
  });
});
