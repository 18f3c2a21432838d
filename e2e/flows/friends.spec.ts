import { createAccount, createFriends } from '../support/accounts';
import { getQueuedIcon, getStoredEvents, getTimeline, openChat, sendText } from '../support/chat';
import { getButton, getHeading, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { pickPhotos } from '../support/media';
import { sendKitten } from '../support/people';

test('an accepted request lists each user under Friends for the other', async ({ openApp }) => {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);

  await openTab(rubyPage, 'Friends');
  await getButton(rubyPage, 'Add friend').click();
  await rubyPage.getByRole('searchbox').fill(` ${theo.displayName.toUpperCase()} `);
  await getButton(rubyPage, `Add ${theo.displayName}`).click();
  await getButton(rubyPage, 'Back').click();
  await openTab(theoPage, 'Friends');
  await getButton(theoPage, `Accept ${ruby.displayName}`).click();

  await expect(getButton(rubyPage, `Message ${theo.displayName}`)).toBeVisible();
  await expect(getButton(theoPage, `Message ${ruby.displayName}`)).toBeVisible();
});

test("a blocked user's message looks sent and never arrives", async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);
  await Promise.all([openChat(rubyPage, theo), openChat(theoPage, ruby)]);
  await getButton(rubyPage, 'Chat options').click();
  await getButton(rubyPage, 'Block').click();
  await getHeading(rubyPage, `Block ${theo.displayName}?`).waitFor();
  await getButton(rubyPage, 'Block').click();
  await getHeading(rubyPage, 'Chats').waitFor();

  await Promise.all([theoPage.waitForResponse(/resolveDeniedEvent/), sendText(theoPage, 'Hello?')]);

  await expect(getTimeline(theoPage).getByText('Hello?')).toBeVisible();
  await expect(getQueuedIcon(theoPage)).toBeHidden();
  await expect(theoPage.getByText('Tap to retry')).toBeHidden();
  await expect(getHeading(rubyPage, 'No chats yet — invite a friend')).toBeVisible();
  expect(await getStoredEvents(conversationId)).toEqual([]);
});

test("a friend's profile loads their photo and gift after airplane mode", async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  await sendKitten(conversationId, theo, ruby);
  const theoPage = await openApp(theo, { permissions: { photos: 'granted' } });
  await openChat(theoPage, ruby);
  await pickPhotos(theoPage);
  await getButton(theoPage, 'Send photo').click();
  await expect.poll(async () => (await getStoredEvents(conversationId)).length).toBe(2);
  const rubyPage = await openApp(ruby);
  await rubyPage.reload();
  await openChat(rubyPage, theo);
  await rubyPage.context().setOffline(true);
  await getButton(rubyPage, 'Chat options').click();
  await getButton(rubyPage, /See your friendship$/).click();
  await expect(rubyPage.getByText("Couldn't load your gifts")).toBeVisible();

  await rubyPage.context().setOffline(false);

  await expect(rubyPage.getByText(/^Friends since /)).toBeVisible();
  await expect(rubyPage.getByText('1 gift')).toBeVisible();
  await expect(getButton(rubyPage, `Photo from ${theo.displayName}`)).toBeVisible();
});
