import { createFriends } from '../support/accounts';
import {
  addEvent,
  closeDrawer,
  getQueuedIcon,
  getScene,
  getStoredEvents,
  getTimeline,
  openChat,
  openDrawer,
  sendText,
} from '../support/chat';
import { getButton, getChatRow, getField } from '../support/controls';
import { adminFirestore, callEndpoint } from '../support/emulators';
import { test } from '../support/fixtures';
import {
  enableAirplaneMode,
  saveScreenshot,
  saveScreenshotInAllSizes,
} from '../support/screenshots';

const ONE_HOUR_MS = 3_600_000;

test('Chat without events', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const page = await openApp(ruby);
  await openChat(page, theo);
  await saveScreenshotInAllSizes(page, 'chat-empty');

  await adminFirestore
    .doc(`conversations/${conversationId}/typingIndicators/${theo.userId}`)
    .set({ updatedAt: new Date() });
  await saveScreenshot(page, 'chat-typing');

  await addEvent(conversationId, theo, { body: 'hello! guess who just landed' });
  await getScene(page, /landed/).waitFor();
  await saveScreenshot(page, 'chat-speech');

  await addEvent(conversationId, theo, { type: 'action', itemId: 'action_from_a_later_release' });
  await addEvent(conversationId, theo, { type: 'action', itemId: 'action_poke' });
  await getScene(page, /poked you/).waitFor();
  await saveScreenshot(page, 'chat-received-action', { delayMs: 300 });

  await getButton(page, 'Share a screenshot').click();
  await page.getByRole('img', { name: 'Shared image' }).waitFor();
  await saveScreenshot(page, 'chat-screenshot');
  await getButton(page, 'Cancel').click();

  await openDrawer(page, 'Gifts');
  await saveScreenshot(page, 'chat-drawer-no-gifts');

  await closeDrawer(page);
  await adminFirestore.doc(`conversations/${conversationId}`).update({
    placeId: 'place_snowy_peaks',
    [`memberProfiles.${theo.userId}.mood`]: 'mood_unhappy',
  });
  await getScene(page, /Snowy Peaks/).waitFor();
  await saveScreenshotInAllSizes(page, 'chat-long-place-name');
});

test('Chat while its events load', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  await addEvent(conversationId, theo, { body: 'are you there?' });
  const page = await openApp(ruby);
  await getChatRow(page, theo).getByText('are you there?').waitFor();
  // A handler that does not answer leaves each request to Firestore pending.
  await page.route(/:8080\//, () => {});
  await openChat(page, theo);
  await saveScreenshot(page, 'chat-loading');
});

test('Chat that closes while offline', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  await addEvent(conversationId, theo, { body: 'see you on the other side' });
  const page = await openApp(ruby);
  await getChatRow(page, theo).getByText('see you').waitFor();
  await enableAirplaneMode(page);
  await openChat(page, theo);
  await saveScreenshot(page, 'chat-load-error');

  await sendText(page, 'in a tunnel');
  await sendText(page, 'back soon');
  await saveScreenshot(page, 'chat-offline');

  await callEndpoint(theo, 'removeFriend', { userId: ruby.userId });
  await page.context().setOffline(false);
  await getButton(page, 'Discard').nth(1).waitFor();
  await saveScreenshot(page, 'chat-read-only');

  await adminFirestore
    .doc(`conversations/${conversationId}`)
    .update({ status: 'active', closedReason: null });
  await getButton(page, 'Retry all').waitFor();
  await saveScreenshot(page, 'chat-failed');

  await getButton(page, 'Retry all').click();
  await getQueuedIcon(page).first().waitFor({ state: 'hidden' });
  await callEndpoint(theo, 'deleteAccount');
  await page.getByText('This person deleted their account.').waitFor();
  await saveScreenshot(page, 'chat-deleted-user');
});

test('Chat with long content', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  for (let index = 32; index > 0; index--) {
    const createdAt = new Date(Date.now() - index * 8 * ONE_HOUR_MS);
    await addEvent(conversationId, index % 3 ? ruby : theo, { body: `${index} to go`, createdAt });
  }
  await addEvent(conversationId, ruby, { body: 'W'.repeat(1000) });
  await addEvent(conversationId, theo, {
    body: 'مرحبا! كيف حالك اليوم؟ هل نذهب إلى الشاطئ بعد الظهر معا؟',
  });
  const lastReadEventId = (await getStoredEvents(conversationId)).at(-1).clientId;
  await callEndpoint(ruby, 'markConversationRead', { conversationId, lastReadEventId });
  const page = await openApp(ruby);
  await openChat(page, theo);
  await getField(page, 'Message').fill('a long story '.repeat(80));
  await saveScreenshotInAllSizes(page, 'chat-full');

  await getField(page, 'Message').fill('');
  await getTimeline(page).hover();
  await page.mouse.wheel(0, -3200);
  await getButton(page, 'Jump to newest').waitFor();
  await saveScreenshot(page, 'chat-history');

  await addEvent(conversationId, theo, { body: 'still there?' });
  await getButton(page, 'Jump to new messages').waitFor();
  await saveScreenshot(page, 'chat-history-new-event');
});
