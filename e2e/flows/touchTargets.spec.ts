import { createFriends } from '../support/accounts';
import { getButton, getChatRow, getField, getHeading, openTab } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { findSmallTouchTargets } from '../support/touchTargets';

test.use({ viewport: { width: 320, height: 568 } });

test('sign-up has no control under 44 points', async ({ openApp }) => {
  const page = await openApp();

  await getButton(page, 'Create account').click();
  await getField(page, 'Display name').waitFor();

  expect(await findSmallTouchTargets(page)).toEqual([]);
});

test('the tabs have no control under 44 points', async ({ openApp }) => {
  const { ruby, theo } = await createFriends();
  const page = await openApp(ruby);
  await getChatRow(page, theo).waitFor();

  for (const tabName of ['Chats', 'Friends', 'Store', 'Settings']) {
    await openTab(page, tabName);
    await getHeading(page, tabName).waitFor();

    expect(await findSmallTouchTargets(page), tabName).toEqual([]);
  }
});
