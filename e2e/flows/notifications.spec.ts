import { createFriends, getUserRef } from '../support/accounts';
import { getTimeline } from '../support/chat';
import { getButton } from '../support/controls';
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
