import { createAccount } from '../support/accounts';
import { getButton, getHeading, getToggle, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { allowMatching } from '../support/people';

// All users share the match queue, so no other flow may join it.
test('two users who turn Private Chats Only off meet in a match chat', async ({ openApp }) => {
  const [ruby, theo] = await Promise.all([createAccount('Ruby'), createAccount('Theo')]);
  await allowMatching(theo);
  const [rubyPage, theoPage] = await Promise.all([openApp(ruby), openApp(theo)]);
  await openTab(rubyPage, 'Friends');
  await getHeading(rubyPage, 'No friends here yet').waitFor();
  await expect(getButton(rubyPage, 'Find me a new friend')).toBeHidden();

  await openTab(rubyPage, 'Settings');
  await getToggle(rubyPage, 'Private Chats Only').click();
  await getButton(rubyPage, "I'm 18 or older").click();
  for (const page of [rubyPage, theoPage]) {
    await openTab(page, 'Friends');
    await getButton(page, 'Find me a new friend').click();
  }

  for (const page of [rubyPage, theoPage]) {
    await expect(getButton(page, 'Add as friend')).toBeVisible();
    await expect(page.getByText('New match').filter({ visible: true })).toBeVisible();
  }
});
