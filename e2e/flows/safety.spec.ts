import { createFriends } from '../support/accounts';
import { openChat } from '../support/chat';
import { getHeading } from '../support/controls';
import { callEndpoint } from '../support/emulators';
import { expect, test } from '../support/fixtures';
import { runModeration } from '../support/moderation';

test('the operator suspends a reported user, whose app says why', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const page = await openApp(theo);
  await openChat(page, ruby);
  await callEndpoint(ruby, 'reportUser', { userId: theo.userId, reason: 'spam' });
  expect(await runModeration('list')).toContain(theo.displayName);

  await runModeration('suspend', theo.userId, 'spam');

  await expect(getHeading(page, 'Your account is suspended')).toBeVisible();
  await expect(page.getByText('for spam or a scam')).toBeVisible();
});
