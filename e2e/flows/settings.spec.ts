import { createFriends } from '../support/accounts';
import { addEvent, getTimeline, openChat } from '../support/chat';
import { getButton, getField } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openSetting } from '../support/people';

test('after a deletion the partner keeps a read-only chat with "Deleted user"', async ({
  openApp,
}) => {
  const { ruby, theo, conversationId } = await createFriends();
  await addEvent(conversationId, ruby, { body: 'So long!' });
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);

  await openSetting(rubyPage, 'Delete account');
  await getField(rubyPage, 'Password').fill(ruby.password);
  await getButton(rubyPage, 'Delete my account').click();
  await openChat(theoPage, { displayName: 'Deleted user' });

  await expect(getButton(rubyPage, 'Create account')).toBeVisible();
  await expect(getTimeline(theoPage).getByText('So long!')).toBeVisible();
  await expect(getField(theoPage, 'Message')).toBeHidden();
});
