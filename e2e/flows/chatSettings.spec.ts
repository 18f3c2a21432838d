import { createFriends, getUserRef } from '../support/accounts';
import { addEvent, getTimeline, openChat, sendText } from '../support/chat';
import { chooseFromChatMenu } from '../support/chatMenu';
import { getButton, getChatRow, getField, getToggle, openTab } from '../support/controls';
import { adminFirestore, EMULATOR_URL } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { getUserRow, sendKitten } from '../support/people';

test('a chat that is muted, archived and deleted offline stays so after a restart', async ({
  openApp,
}) => {
  const { ruby, theo, conversationId } = await createFriends();
  await addEvent(conversationId, theo, { body: 'old message' });
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);
  await rubyPage.getByText('old message').waitFor();
  await rubyPage.route(EMULATOR_URL, route => route.abort());

  await chooseFromChatMenu(rubyPage, theo, 'Mute', 'For 8 hours');
  await chooseFromChatMenu(rubyPage, theo, 'Archive');
  await getButton(rubyPage, /^Archived, 1 chat/).click();
  await chooseFromChatMenu(rubyPage, theo, 'Delete for me', 'Delete for me');
  await rubyPage.waitForFunction(() => JSON.stringify(localStorage).includes('clearedUntil'));
  await rubyPage.reload();
  await expect(rubyPage.getByText('No chats here')).toBeVisible();
  await rubyPage.unroute(EMULATOR_URL);

  await expect
    .poll(async () => (await getUserRef(ruby).get()).get('privateReadMarks'), { timeout: 20_000 })
    .toBeDefined();
  await openChat(theoPage, ruby);
  await sendText(theoPage, 'new message');
  await rubyPage.reload();
  await expect(getChatRow(rubyPage, theo)).toHaveAccessibleName(/, 1 unread, .*, muted$/);
  await chooseFromChatMenu(rubyPage, theo, 'Pin');
  await expect(getChatRow(rubyPage, theo)).toHaveAccessibleName(/, pinned/);
  await openChat(rubyPage, theo);
  await expect(getTimeline(rubyPage).getByText('new message')).toBeVisible();
  await expect(getTimeline(rubyPage).getByText('old message')).toBeHidden();
  await expect(getTimeline(theoPage).getByText('old message')).toBeVisible();
});

test('a friend gets no Seen, typing or last activity that the user withholds', async ({
  openApp,
}) => {
  const { ruby, theo, conversationId } = await createFriends();
  await sendKitten(conversationId, theo, ruby);
  const conversation = adminFirestore.doc(`conversations/${conversationId}`);
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);
  await openTab(rubyPage, 'Settings');
  await getToggle(rubyPage, 'Seen and typing').click();
  await getToggle(rubyPage, 'Last active').click();
  await expect
    .poll(async () => (await getUserRef(ruby).get()).get('privacySettings'))
    .toEqual({ sharesSeenAndTyping: false, sharesLastActive: false });

  await openTab(rubyPage, 'Chats');
  await Promise.all([rubyPage.waitForResponse(/markConversationRead/), openChat(rubyPage, theo)]);
  await getField(rubyPage, 'Message').fill('a draft');
  await openTab(theoPage, 'Friends');
  await getUserRow(theoPage, ruby).click();

  await expect(theoPage.getByRole('group', { name: 'From you' })).toContainText('1 gift');
  await expect(theoPage.getByText('Last active')).toBeHidden();
  expect((await conversation.get()).get('unread')[ruby.userId]).toBe(1);
  expect((await conversation.collection('typingIndicators').get()).size).toBe(0);
  const secondPhone = await openApp(ruby);
  await expect(getChatRow(secondPhone, theo)).toHaveAccessibleName(/kitten, (now|\dm)$/);
});
