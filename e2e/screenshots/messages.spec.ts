import { createFriends } from '../support/accounts';
import {
  addEvent,
  addHistory,
  chooseEventOption,
  getScene,
  getTimeline,
  openChat,
  openEventMenu,
  sendText,
  startDrag,
} from '../support/chat';
import { getButton, getChatRow, getField } from '../support/controls';
import { adminFirestore, callEndpoint } from '../support/emulators';
import { test } from '../support/fixtures';
import { createSampleChat } from '../support/sampleChat';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

test('Chat with replies, reactions and edits', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createSampleChat();
  const questionId = await addEvent(conversationId, ruby, { body: 'longboard or the short one?' });
  const answer = { body: 'longboard, the waves are tiny', replyToId: questionId };
  const answerId = await addEvent(conversationId, theo, answer);
  await callEndpoint(theo, 'setReaction', { conversationId, clientId: questionId, emoji: '😂' });
  await callEndpoint(ruby, 'setReaction', { conversationId, clientId: answerId, emoji: '👍' });
  const page = await openApp(ruby);
  await openChat(page, theo);
  const answerLabel = `Theo: ${answer.body}`;

  await startDrag(getButton(page, answerLabel), { x: 90 });
  await saveScreenshot(page, 'chat-reply-swipe');
  await page.mouse.up();
  await getField(page, 'Message').fill('see you at the pire');
  await saveScreenshotInAllSizes(page, 'chat-reply-composer');

  await getButton(page, 'Send').click();
  await openEventMenu(page, 'You: see you at the pire');
  await saveScreenshotInAllSizes(page, 'chat-own-message-menu');
  await getButton(page, 'Edit').click();
  await getField(page, 'Message').fill('see you at the pier');
  await saveScreenshot(page, 'chat-edit-composer');
  await getButton(page, 'Save edit').click();

  await openEventMenu(page, answerLabel);
  await getButton(page, 'More reactions').click();
  await saveScreenshot(page, 'chat-reaction-picker');
  await page.getByRole('searchbox', { name: 'Search emojis' }).fill('heart');
  await saveScreenshot(page, 'chat-emoji-search');
  await getButton(page, '😍').click();
  await saveScreenshot(page, 'chat-reaction', { delayMs: 900 });

  await getScene(page).waitFor();
  await startDrag(getScene(page), { y: -150 });
  await page.mouse.up();
  await saveScreenshotInAllSizes(page, 'chat-scene-collapsed');

  // The server decides whether an edit is in time.
  await chooseEventOption(page, 'You: longboard or the short one?', 'Edit');
  await adminFirestore
    .doc(`conversations/${conversationId}/events/${questionId}`)
    .update({ createdAt: new Date(Date.now() - 20 * 60_000) });
  await getField(page, 'Message').fill('longboard or foam board?');
  await getButton(page, 'Save edit').click();
  await getButton(page, 'Send as new').scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'chat-edit-refused');
});

test('Chat with unread messages and a run of actions', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const bodies = [
    'landed!',
    'the door code is 4417',
    'in case you get there first',
    'taxi queue is endless',
    'ok moving',
    'do we have milk?',
    'never mind, found a shop',
    'and cake',
    'ten minutes',
    'five',
    'can you hear me on the stairs?',
  ];
  const ids = await addHistory(conversationId, [
    [ruby, 'safe flight'],
    ...bodies.map(body => [theo, body]),
  ]);
  for (const itemId of ['action_poke', 'action_wave', 'action_hug', 'action_poke']) {
    await addEvent(conversationId, theo, { type: 'action', itemId });
  }
  await addEvent(conversationId, theo, { body: 'it worked', replyToId: ids[2] });
  const page = await openApp(ruby);
  await getChatRow(page, theo).getByText('it worked').waitFor();
  await openChat(page, theo);
  await getButton(page, 'Jump to new messages').waitFor();
  await saveScreenshot(page, 'chat-unread-divider');

  await getButton(page, 'Jump to new messages').click();
  await saveScreenshotInAllSizes(page, 'chat-folded-actions');

  await getButton(getTimeline(page), /^Reply to/).click();
  await saveScreenshot(page, 'chat-quote-jump');

  const sendWindow = { startedAt: new Date(), eventCount: 60 };
  await adminFirestore
    .doc(`conversations/${conversationId}`)
    .update({ [`sendWindows.${ruby.userId}`]: sendWindow });
  await sendText(page, 'welcome home');
  await page.getByText('The rest will follow').waitFor();
  await saveScreenshot(page, 'chat-send-rate');
});
