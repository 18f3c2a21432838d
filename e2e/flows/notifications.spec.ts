import { createFriends, getUserRef } from '../support/accounts';
import { addEvent, getStoredEvents, getTimeline, openChat } from '../support/chat';
import { getButton } from '../support/controls';
import { callEndpoint } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { sendKitten } from '../support/people';

async function getPushToken(account) {
  return (await getUserRef(account).get()).get('pushToken');
}

test('a tap on the push for a gift opens the chat', async ({ openApp }) => {
  const { ruby, theo, conversationId } = await createFriends();
  const page = await openApp(ruby, { permissions: { notifications: 'granted' } });
  await expect.poll(() => getPushToken(ruby)).not.toBeNull();
  await getButton(page, 'Home indicator').click();

  await sendKitten(conversationId, theo, ruby);
  await getButton(page.getByRole('region', { name: 'Lock screen' }), /sent you a kitten/).click();

  await expect(getTimeline(page).getByText(`${theo.displayName} sent you a kitten`)).toBeVisible();
});

test("a chat's one notification follows its events, and goes when another phone reads it", async ({
  openApp,
}) => {
  const { ruby, theo, conversationId } = await createFriends();
  const page = await openApp(ruby, { permissions: { notifications: 'granted' } });
  await expect.poll(() => getPushToken(ruby)).not.toBeNull();
  const otherPage = await openApp(ruby);
  await getButton(page, 'Home indicator').click();
  const notifications = getButton(
    page.getByRole('region', { name: 'Lock screen' }),
    new RegExp(theo.displayName),
  );

  for (const body of ['first', 'second']) {
    await addEvent(conversationId, theo, { body });
    await expect(notifications).toHaveText([new RegExp(body)]);
  }
  const { clientId } = (await getStoredEvents(conversationId)).at(-1);
  await callEndpoint(theo, 'deleteEvent', { conversationId, clientId });
  await expect(notifications).toHaveText([/unsent a message/]);
  await openChat(otherPage, theo);

  await expect(notifications).toHaveCount(0);
});
