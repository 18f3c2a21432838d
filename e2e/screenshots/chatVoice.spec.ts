import { createAccount, createFriends } from '../support/accounts';
import { openChat } from '../support/chat';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import { holdRecordButton, sendVoice } from '../support/media';
import { createMatch } from '../support/people';
import { saveScreenshot, saveScreenshotInAllSizes } from '../support/screenshots';

const PERMISSIONS = { microphone: 'granted' };

test('Chat with voice messages', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const theoPage = await openApp(theo, { permissions: PERMISSIONS });
  await openChat(theoPage, ruby);
  const slideBy = await holdRecordButton(theoPage, 3);
  await saveScreenshot(theoPage, 'chat-voice-held');
  await slideBy(0, -90);
  await theoPage.mouse.up();
  await saveScreenshotInAllSizes(theoPage, 'chat-voice-locked');
  await getButton(theoPage, 'Stop recording').click();
  await saveScreenshot(theoPage, 'chat-voice-draft');
  await getButton(theoPage, 'Send voice message').click();
  await getButton(theoPage, 'Back').click();

  const page = await openApp(ruby, { permissions: PERMISSIONS });
  await openChat(page, theo);
  await sendVoice(page, 2);
  await getButton(page, `Play voice message from ${theo.displayName}`).click();
  await getButton(page, 'Speed 1×').click();
  await saveScreenshot(page, 'chat-voice-playing', { delayMs: 1500 });
  await getButton(page, `Pause voice message from ${theo.displayName}`).click();
  await saveScreenshotInAllSizes(page, 'chat-voice-paused');
});

test('Voice messages in a match, and a denied microphone', async ({ openApp }) => {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  await createMatch(ruby, theo);
  const theoPage = await openApp(theo, { permissions: PERMISSIONS });
  await openChat(theoPage, ruby);
  await sendVoice(theoPage, 1);
  await getButton(theoPage, 'Back').click();

  const page = await openApp(ruby, { permissions: { microphone: 'denied' } });
  await openChat(page, theo);
  await getButton(page, 'Show covered voice message').waitFor();
  await saveScreenshot(page, 'chat-voice-covered');
  await getButton(page, 'Record a voice message').click();
  await saveScreenshot(page, 'chat-voice-permission');
});
